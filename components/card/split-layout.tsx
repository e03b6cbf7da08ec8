import { StyleSheet, View } from 'react-native';

import { CARD_FONT_SIZE, CARD_FORMAT_METRICS, CARD_SIZE } from '@/constants/cards';
import { SPACE } from '@/constants/tokens';
import { estimateTextWidth } from '@/domain/cards/text-fit';
import { useLanguage } from '@/hooks/use-language';

import CardCount from './card-count';
import CardExcerpt from './card-excerpt';
import CardIcon from './card-icon';
import CardMessage from './card-message';
import CardText from './card-text';
import { useCardTheme } from './card-theme';
import CardTitle from './card-title';
import CheckInDots from './check-in-dots';
import type { LayoutProps } from './layout-props';

const LINE_WIDTH = CARD_SIZE.width - CARD_SIZE.spine - 2 * CARD_SIZE.splitPadding;
const EXCERPT_LINE_COUNT = 4;

/** The backdrop above a page. The count is on the page when it would otherwise cover a photo. */
export default function SplitLayout({ content, format, message, backdrop, hasPhoto }: LayoutProps) {
  const { t } = useLanguage();
  const { scale, textColor } = useCardTheme();
  const { tone, title, occasion, value, subtitle, text, recentCheckIns } = content;
  const { safeInset, extraExcerptLines } = CARD_FORMAT_METRICS[format];
  const countWidth = estimateTextWidth(value) * CARD_FONT_SIZE.compactValue;
  const maxCountWidth = LINE_WIDTH - CARD_SIZE.splitMinTitleWidth;
  const trailingWidth = hasPhoto ? Math.min(countWidth, maxCountWidth) : CARD_SIZE.icon;
  const pageStyle = {
    minHeight: CARD_SIZE.splitMinPageHeight * scale,
    padding: CARD_SIZE.splitPadding * scale,
    paddingBottom: (CARD_SIZE.splitPadding + safeInset) * scale,
    gap: SPACE.md * scale,
    borderLeftWidth: CARD_SIZE.spine * scale,
    borderLeftColor: textColor,
  };
  return (
    <>
      <View style={[styles.backdrop, { paddingTop: safeInset * scale }]}>
        {backdrop}
        {!hasPhoto && (
          <CardCount
            size={tone === 'solemn' ? 'compact' : 'large'}
            content={content}
            lineWidth={LINE_WIDTH}
            textAlign="center"
          />
        )}
        {recentCheckIns && <CheckInDots checkIns={recentCheckIns} />}
      </View>
      <View style={[styles.page, pageStyle]}>
        <View style={[styles.heading, { gap: SPACE.md * scale }]}>
          <View style={[styles.labels, { gap: SPACE.xs * scale }]}>
            <CardTitle isCompact title={title} lineWidth={LINE_WIDTH - SPACE.md - trailingWidth} />
            <CardText variant="occasion">{occasion}</CardText>
            <CardText variant="subtitle">{subtitle}</CardText>
          </View>
          {hasPhoto ? (
            <CardCount
              size="compact"
              content={content}
              lineWidth={maxCountWidth}
              textAlign="right"
            />
          ) : (
            <CardIcon content={content} />
          )}
        </View>
        {text ? (
          <CardExcerpt
            isCompact
            text={text}
            lineWidth={LINE_WIDTH}
            lineCount={EXCERPT_LINE_COUNT + extraExcerptLines}
          />
        ) : null}
        {message ? <CardMessage message={message} lineWidth={LINE_WIDTH} /> : null}
        <CardText variant="wordmark">{t('appName')}</CardText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  page: { justifyContent: 'space-between' },
  heading: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1 },
});
