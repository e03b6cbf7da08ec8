import { ScrollView, StyleSheet } from 'react-native';

import AddButton, { ADD_BUTTON_ROOM } from '@/components/ui/list/add-button';
import EmptyState from '@/components/ui/list/empty-state';
import ImportLink from '@/components/ui/list/import-link';
import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import { SPACE } from '@/constants/tokens';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useDefaultDetail, useIsScreenVisible } from '@/hooks/navigation/use-split-pane';
import { useOpenDraft } from '@/hooks/timeline/use-open-draft';
import { useTimelines } from '@/hooks/timeline/use-timelines';
import { useAddButtonScrollHandler } from '@/hooks/use-add-button';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { latestEntriesStore, timelineSummariesStore } from '@/stores/timelines-store';

import DraftList from './draft-list';
import LatestEntries from './latest-entries';
import OnThisDay from './on-this-day';
import TimelineGrid from './timeline-grid';
import TimelineHeader from './timeline-header';

/** Remounts the list whenever the screen becomes visible, which reads the drafts again. */
function CurrentDrafts() {
  const { t } = useLanguage();
  const openDraft = useOpenDraft();
  return useIsScreenVisible() && <DraftList label={t('timeline.draft')} onSelect={openDraft} />;
}

export default function TimelineHome() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const updateAddButton = useAddButtonScrollHandler();
  const timelines = useTimelines();
  const summaries = useAppStore(timelineSummariesStore, ({ data }) => data);
  const latestEntries = useAppStore(latestEntriesStore, ({ data }) => data);
  const showsOnThisDay = useSetting('onThisDay');
  useDefaultDetail(latestEntries?.[0]?.id);
  return (
    <Screen>
      <TimelineHeader />
      <Loaded from={timelines}>
        {(loadedTimelines) => (
          <ScrollView
            onScroll={updateAddButton}
            scrollEventThrottle={1}
            contentContainerStyle={styles.content}
          >
            <TimelineGrid timelines={loadedTimelines} summaries={summaries} />
            <CurrentDrafts />
            {showsOnThisDay && <OnThisDay />}
            {latestEntries && <LatestEntries entries={latestEntries} />}
            {latestEntries?.length === 0 && (
              <EmptyState
                icon="image-multiple-outline"
                title={t('timeline.emptyTitle')}
                message={t('timeline.emptyMessage')}
              >
                <ImportLink />
              </EmptyState>
            )}
          </ScrollView>
        )}
      </Loaded>
      <AddButton label={t('timeline.addEntry')} onPress={() => navigator.navigate('NewEntry')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: ADD_BUTTON_ROOM,
  },
});
