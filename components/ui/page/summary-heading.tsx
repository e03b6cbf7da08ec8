import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Icon, { iconNamed } from '@/components/ui/icon';
import { KIND_ICONS } from '@/components/ui/kind-icons';
import Photo from '@/components/ui/photo';
import Text from '@/components/ui/text';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useSummaryText } from '@/hooks/items/use-summary-text';
import { useLineHeight } from '@/hooks/use-line-height';
import { useTheme } from '@/hooks/use-theme';
import type { ItemSummary } from '@/services/items/summaries';

// In a window narrower than this many line heights, the text needs the thumbnail's width.
const MIN_WINDOW_WIDTH_IN_LINES = 10;

interface Props {
  readonly summary: ItemSummary;
  /** Rendered below the subtitle. */
  readonly children?: ReactNode;
}

function Thumbnail({ kind, photoId, icon }: ItemSummary) {
  const { colors } = useTheme();
  if (photoId) return <Photo id={photoId} size="thumbnail" style={styles.thumbnail} />;
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.wash }]}>
      <Icon name={icon ? iconNamed(icon) : KIND_ICONS[kind]} tone="muted" />
    </View>
  );
}

/** An item's photo or icon, its title, its kind and its date. */
export default function SummaryHeading({ summary, children }: Props) {
  const { title, subtitle } = useSummaryText(summary);
  const windowWidthInLines = useWindowDimensions().width / useLineHeight('body');
  return (
    <View style={styles.heading}>
      {windowWidthInLines >= MIN_WINDOW_WIDTH_IN_LINES && <Thumbnail {...summary} />}
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={summary.kind === 'entry' ? 2 : undefined}>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  thumbnail: {
    width: SIZE.thumbnail,
    height: SIZE.thumbnail,
    borderRadius: RADIUS.photo,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
