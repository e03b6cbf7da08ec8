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
const MAX_INLINE_SCALE = 0.75;

interface Props {
  readonly count: DayCount;
  readonly color: string;
  /** Smaller and left-aligned, with the caption beside the number and in its colour. */
  readonly isInline?: boolean;
}

/** The detail's large number, scaled down so that it always fits on one line. */
export default function HeroCount({ count, color, isInline }: Props) {
  const language = useLanguage();
  const { width } = useWindowDimensions();
  const { value, caption } = countParts(language, count);
  const availableWidth = Math.min(width, SIZE.dialog) - HORIZONTAL_INSETS;
  const scale = Math.min(
    isInline ? MAX_INLINE_SCALE : 1,
    availableWidth / (value.length * DIGIT_WIDTH * TYPE.hero.fontSize),
  );
  return (
    <View
      accessible
      role="group"
      aria-label={countText(language, count)}
      style={isInline ? styles.inline : [styles.hero, !caption && styles.withoutCaption]}
    >
      <Text
        variant="hero"
        color={color}
        style={{ fontSize: TYPE.hero.fontSize * scale, lineHeight: TYPE.hero.lineHeight * scale }}
      >
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" color={isInline ? color : undefined}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: SPACE.sm },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  withoutCaption: { paddingBottom: SPACE.xl },
});
