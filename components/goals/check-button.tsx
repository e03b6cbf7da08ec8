import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import Icon, { iconNamed } from '@/components/ui/icon';
import Touch from '@/components/ui/touch';
import { RADIUS, SIZE } from '@/constants/tokens';
import type { Goal } from '@/domain/records/kinds';
import { useSubmitCheckIn } from '@/hooks/goals/use-check-ins';
import { useLanguage } from '@/hooks/use-language';
import { useStillness } from '@/hooks/use-stillness';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';

export const CHECK_BUTTON_SIZE = SIZE.row;
const PULSE_SCALE = 1.15;
const PULSE_DURATION_MS = 90;

interface Props {
  readonly goal: Goal;
  readonly isChecked: boolean;
  readonly style?: StyleProp<ViewStyle>;
  /** Rendered after the circle, inside the touch target. */
  readonly children?: ReactNode;
}

/** Toggles today's check-in. Shows the Goal's icon until it is checked. */
export default function CheckButton({ goal, isChecked, style, children }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const today = useToday();
  const isMotionReduced = useStillness();
  const submitCheckIn = useSubmitCheckIn();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleCheckIn() {
    void submitCheckIn({ goalId: goal.id, day: today, isChecked: !isChecked });
    if (isChecked || isMotionReduced) return;
    scale.set(
      withSequence(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), withSpring(1)),
    );
  }

  return (
    <Touch
      role="checkbox"
      aria-checked={isChecked}
      aria-label={t('goals.checkIn', { title: goal.title })}
      onPress={toggleCheckIn}
      style={style}
    >
      <Animated.View
        style={[
          styles.circle,
          { borderColor: colors.accent, backgroundColor: isChecked ? colors.accent : colors.clear },
          pulseStyle,
        ]}
      >
        <Icon
          name={isChecked ? 'check-bold' : iconNamed(goal.icon)}
          tone={isChecked ? 'onAccent' : 'accent'}
        />
      </Animated.View>
      {children}
    </Touch>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: CHECK_BUTTON_SIZE,
    height: CHECK_BUTTON_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: SIZE.headingRule,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
