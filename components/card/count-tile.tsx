import { StyleSheet, View } from 'react-native';

import { CARD_ROTATION, CARD_SIZE } from '@/constants/cards';
import { PALETTES, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import type { CardContent } from '@/services/cards/content';

import CardCount, { type CountSize } from './card-count';
import CardIcon from './card-icon';
import { CardThemeContext, useCardTheme } from './card-theme';

interface Props {
  readonly content: CardContent;
  readonly lineWidth: number;
  readonly size: CountSize;
}

/** The count on a tile filled with the text colour, under a badge with the item's icon. */
export default function CountTile({ content, lineWidth, size }: Props) {
  const theme = useCardTheme();
  const { scale, textColor, scheme } = theme;
  const pageColor = PALETTES[scheme].page;
  const badgeSize = CARD_SIZE.badge * scale;
  const tileStyle = {
    minWidth: CARD_SIZE.tileMinWidth * scale,
    marginTop: badgeSize / 2,
    marginBottom: SPACE.lg * scale,
    paddingHorizontal: SPACE.xl * scale,
    paddingBottom: (content.caption ? SPACE.lg : SPACE.xl) * scale,
    borderRadius: CARD_SIZE.tileRadius * scale,
    backgroundColor: textColor,
  };
  const badgeStyle = {
    width: badgeSize,
    height: badgeSize,
    marginTop: -badgeSize / 2,
    borderWidth: SIZE.ringStroke * scale,
    borderColor: textColor,
    backgroundColor: pageColor,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <View style={[styles.badge, badgeStyle]}>
        <CardIcon content={content} />
      </View>
      <CardThemeContext value={{ ...theme, textColor: pageColor }}>
        <CardCount
          content={content}
          size={size}
          lineWidth={lineWidth - 2 * SPACE.xl}
          textAlign="center"
        />
      </CardThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', transform: [{ rotate: CARD_ROTATION.tile }] },
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
