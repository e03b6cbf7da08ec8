import {
  changeRule,
  pauseSchedules,
  resumeSchedules,
  type RuleScope,
  type ScheduleRule,
} from '@/domain/goals/schedule';
import type { Unstamped } from '@/domain/records/kinds';
import { planReorder } from '@/domain/reorder';
import type { Core } from '@/services/core';
import { requireItem } from '@/services/items/move';
import { saveItem } from '@/services/items/save';
import { readNextSortIndex } from '@/services/library/sort-index';

import { readActiveGoals } from './summaries';

export interface RuleChange {
  readonly rule: ScheduleRule;
  readonly scope: RuleScope;
}

/** A new Goal is appended to the list. `ruleChange` applies to the schedules as now stored. */
export function saveGoal(
  core: Core,
  opened: Unstamped<'goal'>,
  edited: Partial<Unstamped<'goal'>>,
  ruleChange?: RuleChange,
): Promise<void> {
  return saveItem(core, {
    kind: 'goal',
    opened,
    edited,
    finish: async (goal, tx, isNew) => ({
      ...goal,
      schedules: ruleChange
        ? changeRule(goal, ruleChange.rule, ruleChange.scope, core.time.today())
        : goal.schedules,
      sortIndex: isNew ? await readNextSortIndex(tx, 'goal') : goal.sortIndex,
    }),
  });
}

/** Whether a changed rule could alter what an earlier day counts for. */
export async function hasPastCheckIns({ library, time }: Core, goalId: string): Promise<boolean> {
  const rows = await library.all('SELECT 1 FROM check_ins WHERE goalId = ? AND day < ? LIMIT 1', [
    goalId,
    time.today(),
  ]);
  return rows.length > 0;
}

export function setGoalPaused(
  { library, time }: Core,
  id: string,
  isPaused: boolean,
): Promise<void> {
  return library.write(async (tx) => {
    const goal = await requireItem(tx, { kind: 'goal', id });
    const updateSchedules = isPaused ? pauseSchedules : resumeSchedules;
    await tx.save('goal', { ...goal, schedules: updateSchedules(goal, time.today()) });
  });
}

/** Moves a Goal to the position of `targetId`. */
export function reorderGoal({ library }: Core, id: string, targetId: string): Promise<void> {
  return library.write(async (tx) => {
    const goals = await readActiveGoals(tx);
    const ids = goals.map((goal) => goal.id);
    if (!ids.includes(id) || !ids.includes(targetId)) return;
    const updates = planReorder(goals, ids.indexOf(id), ids.indexOf(targetId));
    await tx.saveAll(
      'goal',
      updates.map((update) => ({ ...goals[ids.indexOf(update.id)]!, sortIndex: update.sortIndex })),
    );
  });
}
