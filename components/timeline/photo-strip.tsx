import { StyleSheet, View } from 'react-native';

import Photo from '@/components/ui/photo';
import Text from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

import Grid from './grid';

// A thumbnail has too few pixels to fill a whole row.
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 4;

/** One row of thumbnails. The last one shows how many photos did not fit. */
export default function PhotoStrip({ photoIds }: { readonly photoIds: readonly string[] }) {
  const { colors } = useTheme();
  const overflowCount = photoIds.length - MAX_COLUMN_COUNT;
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(MIN_COLUMN_COUNT, photoIds.length));
  const photoStyle = columnCount === MIN_COLUMN_COUNT ? styles.widePhoto : styles.squarePhoto;
  return (
    <View style={styles.strip}>
      <Grid columnCount={columnCount} gap={SPACE.xs + SPACE.xxs}>
        {/* Keyed by index, so that a recycled list row reuses its image views. */}
        {photoIds.slice(0, MAX_COLUMN_COUNT).map((id, index) => (
          <View key={index}>
            <Photo id={id} size="thumbnail" style={photoStyle} />
            {overflowCount > 0 && index === MAX_COLUMN_COUNT - 1 && (
              <View style={[styles.overflow, { backgroundColor: colors.scrim }]}>
                <Text variant="heading" tone="onViewer" maxFontSizeMultiplier={1.3}>
                  {`+${overflowCount}`}
                </Text>
              </View>
            )}
          </View>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: SPACE.md },
  widePhoto: { aspectRatio: 4 / 3 },
  squarePhoto: { aspectRatio: 1 },
  overflow: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.photo,
  },
});
