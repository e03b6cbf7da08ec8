import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Text from '@/components/ui/text';
import { SIZE, SPACE, TYPE } from '@/constants/tokens';
import type { DayCount } from '@/domain/days/count';
import { useLanguage } from '@/hooks/use-language';
import { countParts, countText } from '@/services/language/wording';

/** The advance width of a tabular digit, as a fraction of the font size. */
const DIGIT_WIDTH = 0.63;
/** The screen's margins, and the page's padding and spine. */
const HORIZONTAL_INSETS = 4 * SPACE.lg + SIZE.spine;

interface Props {
  readonly count: DayCount;
  readonly color: string;
}

/** The detail's large number, scaled down so that it always fits on one line. */
export default function HeroCount({ count, color }: Props) {
  const language = useLanguage();
  const { width } = useWindowDimensions();
  const { value, caption } = countParts(language, count);
  const availableWidth = Math.min(width, SIZE.dialog) - HORIZONTAL_INSETS;
  const scale = Math.min(1, availableWidth / (value.length * DIGIT_WIDTH * TYPE.hero.fontSize));
  return (
    <View
      accessible
      role="group"
      aria-label={countText(language, count)}
      style={[styles.hero, !caption && styles.withoutCaption]}
    >
      <Text
        variant="hero"
        color={color}
        style={{ fontSize: TYPE.hero.fontSize * scale, lineHeight: TYPE.hero.lineHeight * scale }}
      >
        {value}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: SPACE.sm },
  withoutCaption: { paddingBottom: SPACE.xl },
});
