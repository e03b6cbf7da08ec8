import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import CardView from '@/components/card/card-view';
import { CARD_FORMAT_METRICS, CARD_SIZE } from '@/constants/cards';
import { RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { useColumnWidth } from '@/hooks/navigation/use-split-pane';
import { useLanguage } from '@/hooks/use-language';
import type { Card } from '@/services/cards/card';

/** The height of the top bar, the controls and the buttons at the default text size. */
const CONTROLS_HEIGHT = 550;
const MIN_PREVIEW_HEIGHT = 240;

interface Props {
  readonly card: Card;
}

/** The card, as large as fits above the controls. */
export default function CardPreview({ card }: Props) {
  const { t } = useLanguage();
  const windowHeight = useWindowDimensions().height;
  const insets = useSafeAreaInsets();
  const availableHeight = windowHeight - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const maxHeight = Math.max(MIN_PREVIEW_HEIGHT, availableHeight);
  const maxWidth = useColumnWidth() - 2 * SPACE.lg;
  const aspectRatio = CARD_SIZE.width / CARD_FORMAT_METRICS[card.format].height;
  const width = Math.floor(Math.min(maxWidth, maxHeight * aspectRatio));

  const { title, occasion, value, caption, subtitle } = card.content;
  const description = [title, occasion, `${value} ${caption}`.trim(), subtitle, card.message]
    .filter(Boolean)
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('studio.preview', { description })}
      style={styles.preview}
    >
      <CardView card={card} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    marginBottom: SPACE.md,
    borderRadius: RADIUS.page,
    overflow: 'hidden',
    boxShadow: SHADOW.raised,
  },
});
