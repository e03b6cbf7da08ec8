import { StyleSheet, View } from 'react-native';

import { CARD_OPACITY, CARD_SIZE } from '@/constants/cards';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { getScrimColor } from '@/domain/cards/contrast';
import { useLanguage } from '@/hooks/use-language';

import CardIcon from './card-icon';
import CardText from './card-text';
import { useCardTheme } from './card-theme';
import ContentColumn from './content-column';
import type { LayoutProps } from './layout-props';

/** Centred text inside a thin frame, over the whole backdrop. */
export default function CenteredLayout({ content, backdrop, hasPhoto }: LayoutProps) {
  const { t } = useLanguage();
  const { scale, textColor } = useCardTheme();
  const frameStyle = {
    inset: CARD_SIZE.frameInset * scale,
    borderRadius: RADIUS.page * scale,
    borderWidth: SIZE.line * scale,
    borderColor: textColor,
  };
  return (
    <>
      {backdrop}
      <View
        style={[
          styles.column,
          { padding: CARD_SIZE.padding * scale, gap: SPACE.xs * scale },
          hasPhoto && { backgroundColor: getScrimColor(textColor) },
        ]}
      >
        <View style={[styles.content, { paddingTop: CARD_SIZE.icon * scale }]}>
          <ContentColumn content={content} textAlign="center" countSize="large" />
        </View>
        <CardIcon content={content} />
        <CardText variant="wordmark">{t('appName')}</CardText>
      </View>
      <View style={[styles.frame, frameStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center' },
  content: { flex: 1, justifyContent: 'center' },
  frame: { position: 'absolute', opacity: CARD_OPACITY.line },
});
