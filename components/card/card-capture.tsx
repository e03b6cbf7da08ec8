import { useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef, type CaptureOptions } from 'react-native-view-shot';

import { CARD_IMAGE } from '@/constants/cards';
import type { CaptureRequest } from '@/hooks/cards/use-card-export';

import CardView from './card-view';

// `width` and `height` are omitted: they resample the captured bitmap, which blurs it.
const CAPTURE_OPTIONS: CaptureOptions = {
  format: 'jpg',
  quality: CARD_IMAGE.jpegQuality,
  result: 'base64',
  // On iOS, the default method can return a blank image for a view larger than the screen.
  useRenderInContext: true,
};

/** A width that is a multiple of its format's step gives a whole-number height. */
const WIDTH_STEPS = { post: 4, story: 9 };

/** The width in points at which a card has at least `CARD_IMAGE.pixelWidth` device pixels. */
function getCaptureWidth(format: keyof typeof WIDTH_STEPS): number {
  const step = WIDTH_STEPS[format];
  return Math.ceil(CARD_IMAGE.pixelWidth / PixelRatio.get() / step) * step;
}

/** Renders `card` invisibly at its export size, and captures it once its photo is displayed. */
export default function CardCapture({ card, resolve, reject }: CaptureRequest) {
  const cardRef = useRef<View>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const [isPhotoDisplayed, setIsPhotoDisplayed] = useState(false);
  const isReady = hasLayout && (isPhotoDisplayed || !card.backdrop.photo);

  useEffect(() => {
    if (!isReady) return;
    // `onLayout` can precede the mounting of the native views by a frame.
    const frameId = requestAnimationFrame(() => {
      captureRef(cardRef, CAPTURE_OPTIONS).then(resolve, reject);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isReady, resolve, reject]);

  return (
    <View aria-hidden collapsable={false} style={styles.invisible}>
      <View
        ref={cardRef}
        collapsable={false}
        onLayout={() => setHasLayout(true)}
        style={styles.card}
      >
        <CardView
          card={card}
          width={getCaptureWidth(card.format)}
          onPhotoDisplay={() => setIsPhotoDisplayed(true)}
          onPhotoError={reject}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  invisible: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    opacity: 0,
    pointerEvents: 'none',
  },
  card: { position: 'absolute', top: 0, left: 0 },
});
