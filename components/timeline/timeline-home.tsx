import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import AddButton, { ADD_BUTTON_ROOM } from '@/components/ui/add-button';
import Loaded from '@/components/ui/loaded';
import Screen from '@/components/ui/screen';
import SearchButton from '@/components/ui/search-button';
import TabHeader from '@/components/ui/tab-header';
import { SPACE } from '@/constants/tokens';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useTimelines } from '@/hooks/timeline/use-timelines';
import { useLanguage } from '@/hooks/use-language';
import { useSetting } from '@/hooks/use-setting';

import DraftList from './draft-list';
import OnThisDay from './on-this-day';
import TimelineGrid from './timeline-grid';

export default function TimelineHome() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const isFocused = useIsFocused();
  const timelines = useTimelines();
  const showsOnThisDay = useSetting('onThisDay');
  return (
    <Screen>
      <TabHeader title={t('screens.timeline')}>
        <SearchButton />
      </TabHeader>
      <Loaded from={timelines}>
        {(loadedTimelines) => (
          <ScrollView contentContainerStyle={styles.content}>
            <TimelineGrid timelines={loadedTimelines} />
            {isFocused && <DraftList />}
            {showsOnThisDay && <OnThisDay />}
          </ScrollView>
        )}
      </Loaded>
      <AddButton label={t('timeline.addEntry')} onPress={() => navigator.navigate('NewEntry')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: ADD_BUTTON_ROOM,
  },
});
