import { StyleSheet, View } from 'react-native';

import Photo from '@/components/ui/photo';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { FONTS, SIZE, SPACE } from '@/constants/tokens';
import { useTodayMetrics } from '@/hooks/days/use-today-metrics';
import { useOpenItem } from '@/hooks/navigation/use-open-item';
import { useLanguage } from '@/hooks/use-language';
import type { EntryPreview } from '@/services/timeline/entry-previews';

const EXCERPT_LINE_COUNT = 3;

interface Props {
  readonly entry: EntryPreview;
  readonly caption: string;
  readonly captionColor?: string;
  /** Fits a row of Today, with a smaller photo and a shorter excerpt. */
  readonly isCompact?: boolean;
}

export default function MemoryRow({ entry, caption, captionColor, isCompact }: Props) {
  const { id, excerpt, photoIds } = entry;
  const { t } = useLanguage();
  const openItem = useOpenItem();
  const { lineCount } = useTodayMetrics();
  const [photoId] = photoIds;
  const photoCountText = photoId && t('timeline.photoCount', { count: photoIds.length });
  return (
    <Touch
      aria-label={[caption, excerpt, photoCountText].filter(Boolean).join(', ')}
      onPress={() => openItem({ kind: 'entry', id })}
      style={[styles.row, isCompact ? styles.compactRow : styles.paddedRow]}
    >
      {photoId && (
        <Photo id={photoId} size="thumbnail" style={isCompact ? styles.smallPhoto : styles.photo} />
      )}
      <View style={styles.texts}>
        <Text variant="caption" color={captionColor} numberOfLines={isCompact ? 1 : undefined}>
          {caption}
        </Text>
        <Text
          tone={excerpt ? 'ink' : 'muted'}
          numberOfLines={isCompact ? lineCount : EXCERPT_LINE_COUNT}
          style={excerpt ? styles.excerpt : undefined}
        >
          {excerpt || photoCountText}
        </Text>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  paddedRow: { paddingVertical: SPACE.md },
  compactRow: { flex: 1 },
  photo: { width: SIZE.thumbnail, height: SIZE.thumbnail },
  smallPhoto: { width: SIZE.touch, height: SIZE.touch },
  texts: { flex: 1 },
  excerpt: { fontFamily: FONTS.italic },
});
