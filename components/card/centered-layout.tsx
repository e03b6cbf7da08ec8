import { StyleSheet, View } from 'react-native';

import { CARD_FORMAT_METRICS, CARD_SIZE } from '@/constants/cards';
import { SPACE } from '@/constants/tokens';
import { getScrimColor } from '@/domain/cards/contrast';
import { useLanguage } from '@/hooks/use-language';

import CardIcon from './card-icon';
import CardText from './card-text';
import { useCardTheme } from './card-theme';
import ContentColumn from './content-column';
import type { LayoutProps } from './layout-props';

/** Centred text over the whole backdrop. Without a photo, a tile or an icon is the focal point. */
export default function CenteredLayout({ backdrop, ...columnProps }: LayoutProps) {
  const { content, format, hasPhoto } = columnProps;
  const { t } = useLanguage();
  const { scale, textColor } = useCardTheme();
  const hasTile = !hasPhoto && !content.text && content.tone !== 'solemn';
  const paddingVertical = (SPACE.lg + CARD_FORMAT_METRICS[format].safeInset) * scale;
  return (
    <>
      {backdrop}
      <View
        style={[
          styles.column,
          { paddingVertical },
          hasPhoto && { backgroundColor: getScrimColor(textColor) },
        ]}
      >
        <View style={[styles.column, { gap: SPACE.md * scale }]}>
          {!hasPhoto && !hasTile && <CardIcon content={content} size={CARD_SIZE.badge} />}
          <ContentColumn {...columnProps} textAlign="center" hasTile={hasTile} />
        </View>
        <CardText variant="wordmark">{t('appName')}</CardText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
