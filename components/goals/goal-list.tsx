import { StyleSheet } from 'react-native';

import IconButton from '@/components/ui/icon-button';
import { KIND_ICONS } from '@/components/ui/kind-icons';
import AddButton from '@/components/ui/list/add-button';
import EmptyState from '@/components/ui/list/empty-state';
import ImportLink from '@/components/ui/list/import-link';
import PageList from '@/components/ui/list/page-list';
import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import SearchButton from '@/components/ui/screen/search-button';
import TabHeader from '@/components/ui/screen/tab-header';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import type { GoalHistory } from '@/domain/goals/history';
import { useGoalSections } from '@/hooks/goals/use-goal-sections';
import { useRecentDays } from '@/hooks/goals/use-recent-days';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useDefaultDetail } from '@/hooks/navigation/use-split-pane';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import { goalListStore } from '@/stores/goal-queries';

import GoalRow from './goal-row';
import TodayProgress from './today-progress';
import { useGoalMenuBuilder } from './use-goal-menu-builder';

export default function GoalList() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const goalList = useAppStore(goalListStore, (state) => state);
  const canReorder = (goalList.data?.length ?? 0) > 1;
  return (
    <Screen>
      <TabHeader title={t('screens.goals')}>
        {canReorder && (
          <IconButton
            icon="swap-vertical"
            label={t('goals.reorder')}
            onPress={() => navigator.navigate('GoalOrder')}
          />
        )}
        <SearchButton />
      </TabHeader>
      <Loaded from={goalList}>{(histories) => <GoalRows histories={histories} />}</Loaded>
      <AddButton label={t('goals.add')} onPress={() => navigator.navigate('NewGoal')} />
    </Screen>
  );
}

function GoalRows({ histories }: { readonly histories: readonly GoalHistory[] }) {
  const { t } = useLanguage();
  const recentDays = useRecentDays();
  const buildMenu = useGoalMenuBuilder();
  const { due, notDue, holdInPlace } = useGoalSections(histories);
  const orderedHistories = [...due, ...notDue];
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
      <PageList
        items={orderedHistories}
        getKey={({ goal }) => goal.id}
        renderItem={({ item }) => (
          <>
            {item === notDue[0] && (
              <Text variant="caption" role="heading" style={styles.sectionTitle}>
                {t('goals.notDue')}
              </Text>
            )}
            <GoalRow
              history={item}
              recentDays={recentDays}
              buildMenu={buildMenu}
              onSkippedTap={holdInPlace}
            />
          </>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
