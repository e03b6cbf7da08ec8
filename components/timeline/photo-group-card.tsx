import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { LIMITS } from '@/constants/limits';
import { SIZE, SPACE } from '@/constants/tokens';
import type { SelectablePhotoGroup } from '@/hooks/timeline/use-photo-groups';
import { useLanguage } from '@/hooks/use-language';

import PhotoStrip from './photo-strip';

const COLUMN_COUNT = 5;

interface Props {
  readonly group: SelectablePhotoGroup;
  readonly onToggle: () => void;
  readonly onPickDate: () => void;
}

export default function PhotoGroupCard({ group, onToggle, onPickDate }: Props) {
  const { t, format } = useLanguage();
  const { takenOn, date, photos, isSelected } = group;
  const title = date ? format.date(date, 'full') : t('fromPhotos.noDate');
  const partCount = Math.ceil(photos.length / LIMITS.entryPhotos);
  const photoCount = t('timeline.photoCount', { count: photos.length });
  const countText = partCount > 1 ? t('fromPhotos.parts', { photoCount, partCount }) : photoCount;
  return (
    <Page style={styles.page}>
      <View style={styles.header}>
        <Touch
          role="checkbox"
          aria-checked={isSelected}
          aria-label={`${title}, ${countText}`}
          onPress={date ? onToggle : onPickDate}
          style={styles.checkbox}
        >
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={isSelected ? 'accent' : 'muted'}
          />
          <View style={styles.labels}>
            <Text variant="label">{title}</Text>
            {takenOn && (
              <Text variant="small" tone="muted">
                {countText}
              </Text>
            )}
          </View>
        </Touch>
        {!takenOn && (
          <Touch onPress={onPickDate} style={styles.dateButton}>
            <Text variant="smallLabel" tone="accent">
              {t(date ? 'fromPhotos.changeDate' : 'fromPhotos.pickDate')}
            </Text>
          </Touch>
        )}
      </View>
      <PhotoStrip photoIds={photos.map(({ id }) => id)} columnCount={COLUMN_COUNT} />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { marginBottom: SPACE.md, paddingTop: SPACE.xxs, paddingBottom: SPACE.md },
  // The touch targets already leave the space that the strip adds above itself.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
    marginBottom: -SPACE.md,
    zIndex: 1,
  },
  checkbox: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  labels: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  dateButton: { minHeight: SIZE.touch, minWidth: SIZE.touch, justifyContent: 'center' },
});
