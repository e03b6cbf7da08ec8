import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import Icon, { iconNamed } from '@/components/ui/icon';
import Text from '@/components/ui/text';
import { getTint } from '@/constants/theme';
import { RADIUS, SIZE } from '@/constants/tokens';
import type { GoalSummary } from '@/domain/goals/summary';
import { useTheme } from '@/hooks/use-theme';

export const GOAL_RING_SIZE = SIZE.row;
const STROKE_WIDTH = SIZE.ringStroke;
const CENTER = GOAL_RING_SIZE / 2;
const ARC_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * ARC_RADIUS;

function ProgressArc({ fraction }: { readonly fraction: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={GOAL_RING_SIZE} height={GOAL_RING_SIZE} style={styles.arc}>
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={ARC_RADIUS}
        fill="none"
        stroke={colors.accent}
        strokeWidth={STROKE_WIDTH}
        strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
    </Svg>
  );
}

function RingContent({ summary }: { readonly summary: GoalSummary }) {
  const { goal, schedule, amount, isCompleted } = summary;
  if (isCompleted) return <Icon name="check-bold" tone="onAccent" />;
  if (schedule.target === undefined) return <Icon name={iconNamed(goal.icon)} tone="accent" />;
  return (
    <>
      {amount > 0 && <ProgressArc fraction={amount / schedule.target} />}
      <Text variant="label" tone="accent" maxFontSizeMultiplier={1.15}>
        +1
      </Text>
    </>
  );
}

/** A Goal's progress on one day, in the theme's accent. */
export default function GoalRing({ summary }: { readonly summary: GoalSummary }) {
  const { colors } = useTheme();
  const ringColors = summary.isCompleted
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: getTint(colors.accent), backgroundColor: colors.clear };
  return (
    <View aria-hidden style={[styles.ring, ringColors]}>
      <RingContent summary={summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: GOAL_RING_SIZE,
    height: GOAL_RING_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: STROKE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arc: { position: 'absolute', top: -STROKE_WIDTH, left: -STROKE_WIDTH },
});
