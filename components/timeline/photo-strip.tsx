import { StyleSheet, View } from 'react-native';

import Photo from '@/components/ui/photo';
import Text from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

import Grid from './grid';

// A thumbnail has too few pixels to fill a whole row.
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 4;

interface Props {
  readonly photoIds: readonly string[];
  /** By default, as many as fill the row. */
  readonly columnCount?: number;
}

function fitColumnCount(photoCount: number): number {
  return Math.min(MAX_COLUMN_COUNT, Math.max(MIN_COLUMN_COUNT, photoCount));
}

/** One row of thumbnails. The last one shows how many photos did not fit. */
export default function PhotoStrip(props: Props) {
  const { photoIds } = props;
  const columnCount = props.columnCount ?? fitColumnCount(photoIds.length);
  const { colors } = useTheme();
  const overflowCount = photoIds.length - columnCount;
  const photoStyle = columnCount === MIN_COLUMN_COUNT ? styles.widePhoto : styles.squarePhoto;
  return (
    <View style={styles.strip}>
      <Grid columnCount={columnCount} gap={SPACE.xs + SPACE.xxs}>
        {/* Keyed by index, so that a recycled list row reuses its image views. */}
        {photoIds.slice(0, columnCount).map((id, index) => (
          <View key={index}>
            <Photo id={id} size="thumbnail" style={photoStyle} />
            {overflowCount > 0 && index === columnCount - 1 && (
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
