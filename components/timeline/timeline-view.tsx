import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/button';
import { iconNamed } from '@/components/ui/icon';
import IconButton from '@/components/ui/icon-button';
import AddButton from '@/components/ui/list/add-button';
import EmptyState from '@/components/ui/list/empty-state';
import ImportLink from '@/components/ui/list/import-link';
import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import SearchButton from '@/components/ui/screen/search-button';
import TopBar from '@/components/ui/screen/top-bar';
import { SPACE } from '@/constants/tokens';
import { monthEnd, type IsoDate } from '@/domain/calendar/iso-date';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useTimelines } from '@/hooks/timeline/use-timelines';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedState } from '@/hooks/use-retained-state';
import { getTimelineName } from '@/services/timeline/timelines';

import ReadOnlyNotice from './read-only-notice';
import TimelineEntries from './timeline-entries';
import TimelineMenu from './timeline-menu';

export default function TimelineView({ id }: { readonly id: string }) {
  const language = useLanguage();
  const { t } = language;
  const navigator = useNavigator();
  const timelines = useTimelines();
  const [isPhotoGrid, setPhotoGrid] = useRetainedState('isPhotoGrid', false);
  const [jump, setJump] = useRetainedState<{ date?: IsoDate; count: number }>('jump', { count: 0 });
  const isNarrowLayout = useIsNarrowLayout();
  const [isMenuOpen, setMenuOpen] = useRetainedState('isMenuOpen', false);
  const topDateRef = useRef<IsoDate>(undefined);
  const timeline = timelines.data?.find((candidate) => candidate.id === id);

  const jumpToDate = (date: IsoDate | undefined) => setJump({ date, count: jump.count + 1 });

  function recordTopDate(date: IsoDate | undefined) {
    topDateRef.current = date;
  }

  function togglePhotoGrid() {
    setPhotoGrid(!isPhotoGrid);
    jumpToDate(topDateRef.current && monthEnd(topDateRef.current));
  }

  if (!timeline) {
    return (
      <Screen>
        <TopBar />
        <Loaded from={timelines}>
          {() => (
            <EmptyState
              icon="file-question-outline"
              title={t('timeline.missingTitle')}
              message={t('item.missingMessage')}
            />
          )}
        </Loaded>
      </Screen>
    );
  }

  const emptyState = timeline.isReadOnly ? (
    <EmptyState
      icon={iconNamed(timeline.icon)}
      title={t(isPhotoGrid ? 'timeline.noPhotos' : 'timeline.noEntries')}
    />
  ) : (
    <EmptyState
      icon={iconNamed(timeline.icon)}
      title={t(isPhotoGrid ? 'timeline.noPhotos' : 'timeline.emptyTitle')}
      message={t('timeline.emptyMessage')}
    >
      <Button
        look="secondary"
        icon="image-multiple-outline"
        label={t('fromPhotos.title')}
        onPress={() => navigator.navigate('FromPhotos', { timelineId: id })}
      />
      {timeline.isDefault && <ImportLink />}
    </EmptyState>
  );

  return (
    <Screen>
      <TopBar
        title={getTimelineName(language, timeline)}
        actions={
          <>
            {/* A third button would leave large text no room. Search is also on the tab. */}
            {(timeline.isDefault || !isNarrowLayout) && <SearchButton />}
            <IconButton
              icon={isPhotoGrid ? 'view-agenda-outline' : 'view-grid-outline'}
              label={t(isPhotoGrid ? 'timeline.showList' : 'timeline.showPhotoGrid')}
              onPress={togglePhotoGrid}
            />
            {!timeline.isDefault && (
              <IconButton
                icon="dots-vertical"
                label={t('timeline.options')}
                onPress={() => setMenuOpen(true)}
              />
            )}
          </>
        }
      />
      {timeline.isReadOnly && (
        <View style={styles.notice}>
          <ReadOnlyNotice />
        </View>
      )}
      <TimelineEntries
        key={`${isPhotoGrid}/${jump.count}`}
        timeline={timeline}
        isPhotoGrid={isPhotoGrid}
        startDate={jump.date}
        emptyState={emptyState}
        onJump={jumpToDate}
        onTopDateChange={recordTopDate}
      />
      {!timeline.isReadOnly && (
        <AddButton
          label={t('timeline.addEntry')}
          onPress={() => navigator.navigate('NewEntry', { timelineId: id })}
        />
      )}
      {isMenuOpen && (
        <TimelineMenu
          timeline={timeline}
          onClose={() => setMenuOpen(false)}
          onDeleted={() => navigator.popTo('Timelines')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
