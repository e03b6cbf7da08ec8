import { memo } from 'react';

import DraggableList from '@/components/ui/list/draggable-list';
import Text from '@/components/ui/text';
import type { GoalHistory } from '@/domain/goals/history';
import { useGoalSections } from '@/hooks/goals/use-goal-sections';
import { useRecentDays } from '@/hooks/goals/use-recent-days';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useScrollToAddedItem } from '@/hooks/use-scroll-to-added-item';
import { useVisibleRowCount } from '@/hooks/use-visible-row-count';
import { reorderGoal } from '@/services/goals/save';

import GoalRow from './goal-row';
import { useGoalMenuBuilder } from './use-goal-menu-builder';

interface ListItem {
  readonly id: string;
  /** Absent from the heading, which is an item of its own so that no Goal drags it along. */
  readonly history?: GoalHistory;
}

const TYPICAL_ROW_HEIGHT = 104;
const NOT_DUE_HEADING: ListItem = { id: 'not-due-heading' };

// The list creates row elements outside the React Compiler's memoization.
const MemoizedGoalRow = memo(GoalRow);

const getGoalId = ({ goal }: GoalHistory) => goal.id;
const createItem = (history: GoalHistory): ListItem => ({ id: history.goal.id, history });

/** The Goals that are due today, then the rest. Each can be dragged within its section. */
export default function GoalSections({
  histories,
}: {
  readonly histories: readonly GoalHistory[];
}) {
  const { t } = useLanguage();
  const runAction = useAction();
  const recentDays = useRecentDays();
  const buildMenu = useGoalMenuBuilder();
  const initialRowCount = useVisibleRowCount(TYPICAL_ROW_HEIGHT);
  const { due, notDue, holdInPlace } = useGoalSections(histories);
  const items = [
    ...due.map(createItem),
    ...(notDue.length > 0 ? [NOT_DUE_HEADING] : []),
    ...notDue.map(createItem),
  ];

  const scrollProps = useScrollToAddedItem(items, histories.map(createItem), ({ id }) => id);

  /** A drop outside the Goal's section stops at the section's edge. */
  function moveGoal(id: string, dropId: string) {
    const isDue = due.some(({ goal }) => goal.id === id);
    const sectionIds = (isDue ? due : notDue).map(getGoalId);
    const targetId = sectionIds.includes(dropId) ? dropId : sectionIds.at(isDue ? -1 : 0)!;
    return runAction((services) => reorderGoal(services, id, targetId), 'tap');
  }

  return (
    <DraggableList
      {...scrollProps}
      data={items}
      onMove={moveGoal}
      initialNumToRender={initialRowCount}
      renderItem={({ item, index }) =>
        item.history ? (
          <MemoizedGoalRow
            history={item.history}
            recentDays={recentDays}
            buildMenu={buildMenu}
            previousId={items[index - 1]?.history?.goal.id}
            nextId={items[index + 1]?.history?.goal.id}
            onSkippedTap={holdInPlace}
          />
        ) : (
          <Text variant="caption" role="heading">
            {t('goals.notDue')}
          </Text>
        )
      }
    />
  );
}
