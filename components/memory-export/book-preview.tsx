import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Photo from '@/components/ui/photo';
import Text from '@/components/ui/text';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useQuery } from '@/hooks/use-query';
import { useTheme } from '@/hooks/use-theme';
import { formatBookCounts } from '@/services/memory-export/book';
import type { TimelineYear } from '@/services/memory-export/entries';
import { BOOK_SUMMARY_QUERY } from '@/stores/memory-export-queries';

/** The cover photo and the size of the book. */
export default function BookPreview({ timelineId, year }: TimelineYear) {
  const language = useLanguage();
  const { colors } = useTheme();
  const summary = useQuery(BOOK_SUMMARY_QUERY, timelineId, year).data;
  return (
    <View style={styles.preview}>
      {summary?.coverPhotoId ? (
        <Photo id={summary.coverPhotoId} size="thumbnail" style={styles.cover} />
      ) : (
        <View style={[styles.cover, { backgroundColor: colors.wash }]}>
          <Icon name="book-open-page-variant-outline" size={SIZE.touch} tone="accent" />
        </View>
      )}
      <View style={styles.summary}>
        <Text variant="number" tone="accent">
          {year}
        </Text>
        {summary && (
          <Text variant="small" tone="muted">
            {formatBookCounts(language, {
              memories: summary.entryCount,
              photos: summary.photoCount,
            })}
          </Text>
        )}
        {summary && summary.volumeCount > 1 && (
          <Text variant="small" tone="muted">
            {language.t('exporting.book.volumes', { total: summary.volumeCount })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.lg },
  cover: {
    width: SIZE.emblem,
    height: SIZE.emblem,
    borderRadius: RADIUS.photo,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { flexShrink: 1 },
});
