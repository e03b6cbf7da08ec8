import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import type { ItemKind } from '@/domain/records/kinds';
import { useSummaryText } from '@/hooks/items/use-summary-text';
import { useLineHeight } from '@/hooks/use-line-height';
import { useTheme } from '@/hooks/use-theme';
import type { ItemSummary } from '@/services/items/summaries';

import Icon, { iconNamed, type IconName } from './icon';
import Photo from './photo';
import Text from './text';

const KIND_ICONS: Record<ItemKind, IconName> = {
  day: 'calendar-heart',
  moment: 'timer-sand',
  entry: 'book-open-page-variant-outline',
  goal: 'check-circle-outline',
};

// In line heights, so that `children` wrap below the text sooner as the text size grows.
const MIN_TEXT_WIDTH = 5;

interface Props {
  readonly summary: ItemSummary;
  /** Rendered at the right, usually a `BigNumber`. */
  readonly children?: ReactNode;
}

/** An item's photo or icon, its title, its kind and its date. */
export default function SummaryHeading({ summary, children }: Props) {
  const { colors } = useTheme();
  const { title, subtitle } = useSummaryText(summary);
  const minWidth = useLineHeight('body') * MIN_TEXT_WIDTH;
  return (
    <View style={styles.heading}>
      {summary.photoId ? (
        <Photo id={summary.photoId} size="thumbnail" style={styles.thumbnail} />
      ) : (
        <View style={[styles.thumbnail, { backgroundColor: colors.wash }]}>
          <Icon name={iconNamed(summary.icon ?? KIND_ICONS[summary.kind])} tone="muted" />
        </View>
      )}
      <View style={[styles.text, children !== undefined && { flexBasis: minWidth }]}>
        <Text variant="heading" numberOfLines={summary.kind === 'entry' ? 2 : undefined}>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  thumbnail: {
    width: SIZE.thumbnail,
    height: SIZE.thumbnail,
    borderRadius: RADIUS.photo,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
});
