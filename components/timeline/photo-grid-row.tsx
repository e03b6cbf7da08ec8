import { StyleSheet, View } from 'react-native';

import Photo from '@/components/ui/photo';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { SPACE } from '@/constants/tokens';
import { useOpenItem } from '@/hooks/navigation/use-open-item';
import { useLanguage } from '@/hooks/use-language';

import Grid from './grid';
import { PHOTO_COLUMN_COUNT, type PhotoRow } from './photo-rows';

/** Each photo opens its entry. */
export default function PhotoGridRow({ row }: { readonly row: PhotoRow }) {
  const { t, format } = useLanguage();
  const openItem = useOpenItem();
  return (
    <View style={styles.row}>
      {row.startsMonth && (
        <Text variant="caption" role="heading" style={styles.month}>
          {format.date(row.date, 'monthAndYear')}
        </Text>
      )}
      <Grid columnCount={PHOTO_COLUMN_COUNT} gap={SPACE.xs}>
        {/* Keyed by column, so that a recycled row reuses its image views. */}
        {row.photos.map(({ entry: { id, date, photoIds }, index }, column) => (
          <Touch
            key={column}
            aria-label={[
              format.date(date, 'spoken'),
              t('timeline.photoPosition', { position: index + 1, total: photoIds.length }),
            ].join(', ')}
            onPress={() => openItem({ kind: 'entry', id })}
          >
            <Photo id={photoIds[index]!} size="thumbnail" style={styles.photo} />
          </Touch>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.xs },
  month: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
  photo: { aspectRatio: 1 },
});
