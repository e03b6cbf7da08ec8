import type { IsoDate } from '@/domain/calendar/iso-date';
import { applyCheckInChanges, updateRecentCheckIns } from '@/domain/goals/check-in-changes';
import { streakOn } from '@/domain/goals/streak';
import { useQuery } from '@/hooks/use-query';
import { useToday } from '@/hooks/use-today';
import type { GoalTotals } from '@/services/goals/history';
import {
  GOAL_TOTALS_QUERY,
  MONTH_CHECK_INS_QUERY,
  RECENT_CHECK_INS_QUERY,
} from '@/stores/goal-queries';
import { LOADING, type Loadable } from '@/stores/query';

import { usePendingCheckIns } from './use-check-ins';

interface GoalHistory extends GoalTotals {
  readonly streak: number;
  readonly isCheckedToday: boolean;
  /** Empty while another month loads, so that the rest of the page stays mounted. */
  readonly checkedDaysInMonth: readonly IsoDate[];
}

/** The data of a Goal's detail. `month` is the first day of the heatmap's month. */
export function useGoalHistory(goalId: string, month: IsoDate): Loadable<GoalHistory> {
  const today = useToday();
  const pendingChanges = usePendingCheckIns(goalId);
  const monthResult = useQuery(MONTH_CHECK_INS_QUERY, goalId, month);
  const recentResult = useQuery(RECENT_CHECK_INS_QUERY, goalId);
  const totalsResult = useQuery(GOAL_TOTALS_QUERY, goalId);

  const failures = [monthResult, recentResult, totalsResult].filter(
    (result) => result.status === 'failed',
  );
  if (failures[0]) return { ...failures[0], retry: () => failures.forEach(({ retry }) => retry()) };
  if (!recentResult.data || !totalsResult.data) return LOADING;

  const recent = updateRecentCheckIns(recentResult.data.recent, pendingChanges);
  return {
    status: 'ready',
    data: {
      ...totalsResult.data,
      streak: streakOn(recent, today),
      isCheckedToday: recent.days.includes(today),
      checkedDaysInMonth: applyCheckInChanges(monthResult.data?.days ?? [], pendingChanges),
    },
  };
}
