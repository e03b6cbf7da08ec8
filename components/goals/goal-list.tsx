import { KIND_ICONS } from '@/components/ui/kind-icons';
import AddButton from '@/components/ui/list/add-button';
import EmptyState from '@/components/ui/list/empty-state';
import ImportLink from '@/components/ui/list/import-link';
import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import SearchButton from '@/components/ui/screen/search-button';
import TabHeader from '@/components/ui/screen/tab-header';
import type { GoalHistory } from '@/domain/goals/history';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useDefaultDetail } from '@/hooks/navigation/use-split-pane';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import { goalListStore } from '@/stores/goal-queries';

import GoalSections from './goal-sections';
import TodayProgress from './today-progress';

export default function GoalList() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const goalList = useAppStore(goalListStore, (state) => state);
  return (
    <Screen>
      <TabHeader title={t('screens.goals')}>
        <SearchButton />
      </TabHeader>
      <Loaded from={goalList}>{(histories) => <GoalRows histories={histories} />}</Loaded>
      <AddButton label={t('goals.add')} onPress={() => navigator.navigate('NewGoal')} />
    </Screen>
  );
}

function GoalRows({ histories }: { readonly histories: readonly GoalHistory[] }) {
  const { t } = useLanguage();
  // Not the first listed Goal, which would change when the detail pane pauses it.
  useDefaultDetail(histories[0]?.goal.id);
  if (histories.length === 0) {
    return (
      <EmptyState
        icon={KIND_ICONS.goal}
        title={t('goals.emptyTitle')}
        message={t('goals.emptyMessage')}
      >
        <ImportLink />
      </EmptyState>
    );
  }
  return (
    <>
      <TodayProgress histories={histories} />
      <GoalSections histories={histories} />
    </>
  );
}
