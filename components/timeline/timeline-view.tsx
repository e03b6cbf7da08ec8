import { StyleSheet, View } from 'react-native';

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
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useEntryWindow } from '@/hooks/timeline/use-entry-window';
import { useTimelines } from '@/hooks/timeline/use-timelines';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedState } from '@/hooks/use-retained-state';
import { getTimelineName } from '@/services/timeline/timelines';

import EntryList from './entry-list';
import ReadOnlyNotice from './read-only-notice';
import TimelineMenu from './timeline-menu';

export default function TimelineView({ id }: { readonly id: string }) {
  const language = useLanguage();
  const { t } = language;
  const navigator = useNavigator();
  const timelines = useTimelines();
  const { entryWindow, loadNewerPage, loadOlderPage, jumpToCursor } = useEntryWindow(id);
  const [isMenuOpen, setMenuOpen] = useRetainedState('isMenuOpen', false);
  const timeline = timelines.data?.find((candidate) => candidate.id === id);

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
    <EmptyState icon={iconNamed(timeline.icon)} title={t('timeline.noEntries')} />
  ) : (
    <EmptyState
      icon={iconNamed(timeline.icon)}
      title={t('timeline.emptyTitle')}
      message={t('timeline.emptyMessage')}
    >
      {timeline.isDefault && <ImportLink />}
    </EmptyState>
  );

  return (
    <Screen>
      <TopBar
        title={getTimelineName(language, timeline)}
        actions={
          <>
            <SearchButton />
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
      <Loaded from={entryWindow}>
        {(loadedWindow) =>
          loadedWindow.entries.length === 0 ? (
            emptyState
          ) : (
            <EntryList
              key={loadedWindow.jumpCount}
              timeline={timeline}
              entryWindow={loadedWindow}
              onStartReached={loadNewerPage}
              onEndReached={loadOlderPage}
              onJump={jumpToCursor}
            />
          )
        }
      </Loaded>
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
