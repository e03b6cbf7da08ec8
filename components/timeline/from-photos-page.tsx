import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/button';
import ProgressDialog from '@/components/ui/dialog/progress-dialog';
import EmptyState from '@/components/ui/list/empty-state';
import Section from '@/components/ui/list/section';
import Screen from '@/components/ui/screen/screen';
import TopBar from '@/components/ui/screen/top-bar';
import Text from '@/components/ui/text';
import { LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/tokens';
import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import { useAddPhotoEntries } from '@/hooks/timeline/use-add-photo-entries';
import { usePhotoGroups } from '@/hooks/timeline/use-photo-groups';
import { useStagedPhotos } from '@/hooks/timeline/use-staged-photos';
import { useTimelines } from '@/hooks/timeline/use-timelines';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedState } from '@/hooks/use-retained-state';
import { splitIntoEntries } from '@/services/timeline/photo-import';

import PhotoDateDialog from './photo-date-dialog';
import PhotoGroupCard from './photo-group-card';
import TimelineRow from './timeline-row';
import UnreadablePhotos from './unreadable-photos';

interface Props {
  /** From a link, so it may name no writable timeline. */
  readonly timelineId?: string;
}

export default function FromPhotosPage({ timelineId: initialTimelineId }: Props) {
  const { t } = useLanguage();
  const paddingBottom = useBottomInset() + SPACE.xl;
  const { photos, unreadablePictures, canPickMore, pickPhotos, progress } = useStagedPhotos();
  const { groups, selectedDays, toggleGroup, assignedDate, assignDate } = usePhotoGroups(photos);
  const [isDateDialogOpen, setDateDialogOpen] = useRetainedState('isDateDialogOpen', false);
  const [chosenTimelineId, setTimelineId] = useRetainedState('timelineId', initialTimelineId);
  const writableTimelines = useTimelines().data?.filter(({ isReadOnly }) => !isReadOnly) ?? [];
  const timelineId =
    writableTimelines.find(({ id }) => id === chosenTimelineId)?.id ?? DEFAULT_TIMELINE_ID;
  const addEntries = useAddPhotoEntries(photos.length > 0);
  const entryCount = splitIntoEntries(selectedDays).length;

  const addButton = (
    <View style={styles.addButton}>
      <Button
        pill
        label={t('fromPhotos.add', { total: entryCount })}
        disabled={entryCount === 0}
        onPress={() => addEntries(timelineId, selectedDays)}
      />
    </View>
  );

  const header = (
    <View style={styles.header}>
      {photos.length > 0 && (
        <Text tone="muted">{t('fromPhotos.summary', { count: photos.length })}</Text>
      )}
      {unreadablePictures.length > 0 && <UnreadablePhotos pictures={unreadablePictures} />}
      {writableTimelines.length > 1 && (
        <Section>
          <TimelineRow timelineId={timelineId} onChange={setTimelineId} />
        </Section>
      )}
    </View>
  );

  return (
    <Screen>
      <TopBar exit="close" title={t('fromPhotos.title')} actions={photos.length > 0 && addButton} />
      {photos.length === 0 && unreadablePictures.length === 0 ? (
        <EmptyState
          icon="image-multiple-outline"
          title={t('fromPhotos.startTitle')}
          message={t('fromPhotos.startMessage', { limit: LIMITS.importedPhotos })}
        >
          <Button label={t('fromPhotos.choose')} onPress={pickPhotos} />
        </EmptyState>
      ) : (
        <FlashList
          data={groups}
          keyExtractor={({ takenOn }) => String(takenOn)}
          renderItem={({ item }) => (
            <PhotoGroupCard
              group={item}
              onToggle={() => toggleGroup(item)}
              onPickDate={() => setDateDialogOpen(true)}
            />
          )}
          ListHeaderComponent={header}
          ListFooterComponent={
            canPickMore ? (
              <Button
                look="secondary"
                icon="image-plus"
                label={t('fromPhotos.chooseMore')}
                onPress={pickPhotos}
              />
            ) : null
          }
          contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom }}
        />
      )}
      {isDateDialogOpen && (
        <PhotoDateDialog
          initialDate={assignedDate}
          onSelect={assignDate}
          onClose={() => setDateDialogOpen(false)}
        />
      )}
      <ProgressDialog progress={progress} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: { marginHorizontal: SPACE.sm },
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
});
