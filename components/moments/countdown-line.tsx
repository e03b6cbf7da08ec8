import { StyleSheet, View } from 'react-native';

import ProgressLine from '@/components/ui/progress-line';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { countMoment, getElapsedFraction } from '@/domain/moments/countdown';
import type { MomentSummary } from '@/domain/moments/list-order';
import { useTick } from '@/hooks/moments/use-tick';
import { useColumnWidth } from '@/hooks/navigation/use-split-pane';
import { useLanguage } from '@/hooks/use-language';
import { countdownText } from '@/services/language/wording';

/** The column width that one character of the large digits needs, with its share of the margins. */
const WIDTH_PER_LARGE_CHARACTER = 32;

interface Props {
  readonly moment: MomentSummary;
  readonly color: string;
}

/** The digits and progress line of a row: the only part that renders each second. */
export default function CountdownLine({ moment, color }: Props) {
  const language = useLanguage();
  const now = useTick((instant) => instant);
  const countdown = countMoment(moment, now);
  const digits = countdownText(language, countdown);
  const fitsLargeDigits = useColumnWidth() >= digits.length * WIDTH_PER_LARGE_CHARACTER;
  return (
    <View aria-hidden style={styles.countdown}>
      <View style={styles.digits}>
        <Text
          variant={fitsLargeDigits ? 'timer' : 'number'}
          color={color}
          maxFontSizeMultiplier={1}
          style={styles.shrinkable}
        >
          {digits}
        </Text>
        {countdown.reached && (
          <Text variant="label" color={color}>
            {language.t('moments.ago')}
          </Text>
        )}
      </View>
      <ProgressLine thin color={color} fraction={getElapsedFraction(moment, now)} />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: SPACE.xxs, paddingTop: SPACE.xxs, paddingBottom: SPACE.sm },
  digits: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  shrinkable: { flexShrink: 1 },
});
