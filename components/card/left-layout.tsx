import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { CARD_FORMAT_METRICS, CARD_OPACITY, CARD_ROTATION, CARD_SIZE } from '@/constants/cards';
import { SPACE } from '@/constants/tokens';
import { getScrimColor } from '@/domain/cards/contrast';
import { useLanguage } from '@/hooks/use-language';

import CardIcon from './card-icon';
import CardText from './card-text';
import { useCardTheme } from './card-theme';
import ContentColumn from './content-column';
import type { LayoutProps } from './layout-props';

/** Tall enough for any text; the card clips the excess. */
const SCRIM_HEIGHT = CARD_SIZE.scrimFade + CARD_FORMAT_METRICS.story.height;
const FADE_END = CARD_SIZE.scrimFade / SCRIM_HEIGHT;
const FADE_LOCATIONS = [0, FADE_END * 0.25, FADE_END * 0.5, FADE_END * 0.75, FADE_END] as const;

/** Text at the bottom left. A photo's scrim fades out above the text. */
export default function LeftLayout({ backdrop, ...columnProps }: LayoutProps) {
  const { content, format, hasPhoto } = columnProps;
  const { t } = useLanguage();
  const { scale, textColor } = useCardTheme();
  const padding = CARD_SIZE.padding * scale;
  const safeInset = CARD_FORMAT_METRICS[format].safeInset * scale;
  const getStopColor = (strength: number) => getScrimColor(textColor, strength);
  return (
    <>
      {backdrop}
      {!hasPhoto && (
        <View
          style={[
            styles.watermark,
            content.tone !== 'solemn' && styles.rotated,
            { top: safeInset, right: -padding },
          ]}
        >
          <CardIcon content={content} size={CARD_SIZE.watermark} />
        </View>
      )}
      <View style={styles.bottom}>
        {hasPhoto && (
          <LinearGradient
            // Eased stops, because a linear fade has a visible edge at each end.
            colors={[
              getStopColor(0),
              getStopColor(0.15),
              getStopColor(0.5),
              getStopColor(0.85),
              getStopColor(1),
            ]}
            locations={FADE_LOCATIONS}
            style={[
              styles.scrim,
              { top: -CARD_SIZE.scrimFade * scale, height: SCRIM_HEIGHT * scale },
            ]}
          />
        )}
        <View
          style={{
            paddingHorizontal: padding,
            paddingBottom: padding + safeInset,
            gap: SPACE.md * scale,
          }}
        >
          <ContentColumn {...columnProps} textAlign="left" />
          <CardText variant="wordmark">{t('appName')}</CardText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  watermark: { position: 'absolute', opacity: CARD_OPACITY.watermark },
  rotated: { transform: [{ rotate: CARD_ROTATION.watermark }] },
  bottom: { marginTop: 'auto' },
  scrim: { position: 'absolute', width: '100%' },
});
