import { StyleSheet, View } from 'react-native';

import SizedBackdrop from '@/components/backdrop/sized-backdrop';
import { CARD_FORMAT_METRICS, CARD_SIZE } from '@/constants/cards';
import { PALETTES } from '@/constants/tokens';
import { getCardScheme } from '@/domain/cards/contrast';
import type { Card } from '@/services/cards/card';

import CardConfetti from './card-confetti';
import CardPhoto from './card-photo';
import { CardThemeContext } from './card-theme';
import CenteredLayout from './centered-layout';
import LeftLayout from './left-layout';
import SplitLayout from './split-layout';

const LAYOUTS = {
  centered: { Layout: CenteredLayout, minPageHeight: 0 },
  left: { Layout: LeftLayout, minPageHeight: 0 },
  split: { Layout: SplitLayout, minPageHeight: CARD_SIZE.splitMinPageHeight },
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
  const { content, textColor, backdrop, format, message } = card;
  const { Layout, minPageHeight } = LAYOUTS[card.layout];
  const scale = width / CARD_SIZE.width;
  const scheme = getCardScheme(textColor);
  const height = (width * CARD_FORMAT_METRICS[format].height) / CARD_SIZE.width;
  const backdropSize = { width, height: height - minPageHeight * scale };
  return (
    <CardThemeContext value={{ scale, textColor, scheme }}>
      <View style={[styles.card, { width, height, backgroundColor: PALETTES[scheme].page }]}>
        <Layout
          content={content}
          format={format}
          message={message}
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
              <>
                <SizedBackdrop {...backdropSize} background={backdrop.background} scheme={scheme} />
                {content.tone === 'festive' && <CardConfetti />}
              </>
            )
          }
        />
      </View>
    </CardThemeContext>
  );
}

const styles = StyleSheet.create({ card: { overflow: 'hidden' } });
