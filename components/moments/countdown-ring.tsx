import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import { countMoment, getElapsedFraction } from '@/domain/moments/countdown';
import type { Moment } from '@/domain/records/kinds';
import { useTick } from '@/hooks/moments/use-tick';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { countdownText } from '@/services/language/wording';

const STROKE_WIDTH = SIZE.spine;
const CENTER = SIZE.timerRing / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

interface Props {
  readonly moment: Moment;
  readonly color: string;
}

/** The detail's digits inside a progress ring: the only part that renders each second. */
export default function CountdownRing({ moment, color }: Props) {
  const language = useLanguage();
  const { colors } = useTheme();
  const now = useTick((instant) => instant);
  const countdown = countMoment(moment, now);
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE.timerRing} height={SIZE.timerRing} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.rule} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={CIRCUMFERENCE * (1 - getElapsedFraction(moment, now))}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      {/* The ring has a fixed diameter, so the digits must not grow. */}
      <Text variant="timer" centered color={color} maxFontSizeMultiplier={1}>
        {countdownText(language, countdown)}
      </Text>
      <Text variant="caption" centered maxFontSizeMultiplier={1.5}>
        {language.t(countdown.reached ? 'moments.elapsedCaption' : 'moments.remainingCaption')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE.timerRing,
    height: SIZE.timerRing,
    padding: SPACE.lg,
    justifyContent: 'center',
  },
});
