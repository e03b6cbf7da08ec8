import { StyleSheet, View } from 'react-native';

import SizedBackdrop from '@/components/backdrop/sized-backdrop';
import { CARD_SIZE } from '@/constants/cards';
import { PALETTES } from '@/constants/tokens';
import { getCardScheme } from '@/domain/cards/contrast';
import type { Card } from '@/services/cards/card';

import CardPhoto from './card-photo';
import { CardThemeContext } from './card-theme';
import CenteredLayout from './centered-layout';
import LeftLayout from './left-layout';
import SplitLayout from './split-layout';

const LAYOUTS = {
  centered: { Layout: CenteredLayout, backdropHeight: CARD_SIZE.height },
  left: { Layout: LeftLayout, backdropHeight: CARD_SIZE.height },
  split: { Layout: SplitLayout, backdropHeight: CARD_SIZE.height - CARD_SIZE.splitMinPageHeight },
};

interface Props {
  readonly card: Card;
  /** In points. Every other length scales with it. */
  readonly width: number;
  readonly onPhotoDisplay?: () => void;
  readonly onPhotoError?: (error: unknown) => void;
}

/** The card itself, for both the preview and the exported image. */
export default function CardView({ card, width, onPhotoDisplay, onPhotoError }: Props) {
  const { content, textColor, backdrop } = card;
  const { Layout, backdropHeight } = LAYOUTS[card.layout];
  const scale = width / CARD_SIZE.width;
  const scheme = getCardScheme(textColor);
  const height = (width * CARD_SIZE.height) / CARD_SIZE.width;
  const backdropSize = { width, height: backdropHeight * scale };
  return (
    <CardThemeContext value={{ scale, textColor, scheme }}>
      <View style={[styles.card, { width, height, backgroundColor: PALETTES[scheme].page }]}>
        <Layout
          content={content}
          hasPhoto={backdrop.photo !== undefined}
          backdrop={
            backdrop.photo ? (
              <CardPhoto
                {...backdropSize}
                photo={backdrop.photo}
                onDisplay={onPhotoDisplay}
                onError={onPhotoError}
              />
            ) : (
              <SizedBackdrop {...backdropSize} background={backdrop.background} scheme={scheme} />
            )
          }
        />
      </View>
    </CardThemeContext>
  );
}

const styles = StyleSheet.create({ card: { overflow: 'hidden' } });
