import { StyleSheet, View } from 'react-native';

import ProgressLine from '@/components/ui/progress-line';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { countMoment, getProgress } from '@/domain/moments/countdown';
import type { MomentSummary } from '@/domain/moments/list-order';
import { useTick } from '@/hooks/moments/use-tick';
import { useLanguage } from '@/hooks/use-language';
import { countdownText } from '@/services/language/wording';

/** Above this day count, the large digits would not fit on one line of a phone. */
const MAX_DAYS_FOR_LARGE_DIGITS = 9;

interface Props {
  readonly moment: MomentSummary;
  readonly color: string;
}

/** The digits and progress line of a row: the only part that renders each second. */
export default function CountdownLine({ moment, color }: Props) {
  const language = useLanguage();
  const now = useTick((instant) => instant);
  const countdown = countMoment(moment, now);
  return (
    <View aria-hidden style={styles.countdown}>
      <View style={styles.digits}>
        <Text
          variant={countdown.days > MAX_DAYS_FOR_LARGE_DIGITS ? 'number' : 'timer'}
          color={color}
          maxFontSizeMultiplier={1}
          style={styles.shrinkable}
        >
          {countdownText(language, countdown)}
        </Text>
        {countdown.reached && (
          <Text variant="label" color={color}>
            {language.t('moments.ago')}
          </Text>
        )}
      </View>
      <ProgressLine thin color={color} fraction={getProgress(moment, now)} />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: SPACE.xxs, paddingTop: SPACE.xxs, paddingBottom: SPACE.sm },
  digits: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  shrinkable: { flexShrink: 1 },
});
