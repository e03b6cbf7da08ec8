import { StyleSheet, View } from 'react-native';

import Photo from '@/components/ui/photo';
import Touch from '@/components/ui/touch';
import { SPACE } from '@/constants/tokens';
import type { Entry } from '@/domain/records/kinds';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';

import Grid from './grid';

const GAP = SPACE.xs + SPACE.xxs;

/** Shows the first photo at full width and the others as thumbnails. Each opens the viewer. */
export default function EntryPhotos({ entry: { id, photoIds } }: { readonly entry: Entry }) {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const [leadPhoto, ...thumbnails] = photoIds.map((photoId, index) => (
    <Touch
      key={index}
      aria-label={t('timeline.photoPosition', { position: index + 1, total: photoIds.length })}
      onPress={() => navigator.navigate('PhotoViewer', { id, index })}
    >
      {index === 0 ? (
        <Photo id={photoId} size="full" style={styles.leadPhoto} />
      ) : (
        <Photo id={photoId} size="thumbnail" style={styles.thumbnail} />
      )}
    </Touch>
  ));
  // Prefers a column count that fills every row.
  const columnCount = [3, 4, 2].find((count) => thumbnails.length % count === 0) ?? 3;
  return (
    <View style={styles.photos}>
      {leadPhoto}
      {thumbnails.length > 0 && (
        <Grid columnCount={columnCount} gap={GAP}>
          {thumbnails}
        </Grid>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { gap: GAP, marginTop: SPACE.lg },
  leadPhoto: { aspectRatio: 4 / 3 },
  thumbnail: { aspectRatio: 1 },
});
