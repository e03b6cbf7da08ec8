import { StyleSheet, View } from 'react-native';

import Photo from '@/components/ui/photo';
import Text from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

import Grid from './grid';

const COLUMN_COUNT = 4;

/** One row of thumbnails. The last one shows how many photos did not fit. */
export default function PhotoStrip({ photoIds }: { readonly photoIds: readonly string[] }) {
  const { colors } = useTheme();
  const overflowCount = photoIds.length - COLUMN_COUNT;
  return (
    <View style={styles.strip}>
      <Grid columnCount={COLUMN_COUNT} gap={SPACE.xs + SPACE.xxs}>
        {/* Keyed by index, so that a recycled list row reuses its image views. */}
        {photoIds.slice(0, COLUMN_COUNT).map((id, index) => (
          <View key={index}>
            <Photo id={id} size="thumbnail" style={styles.photo} />
            {overflowCount > 0 && index === COLUMN_COUNT - 1 && (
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
  photo: { aspectRatio: 1 },
  overflow: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.photo,
  },
});
