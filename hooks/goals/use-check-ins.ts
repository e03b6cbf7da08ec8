import { useShallow } from 'zustand/react/shallow';

import { dayOrdinal, type IsoDate } from '@/domain/calendar/iso-date';
import { localTime } from '@/domain/calendar/local-time';
import { getValueAfterTap, toggleValue, type CheckInValue } from '@/domain/goals/check-in-value';
import { applyCheckInChanges, type GoalHistory } from '@/domain/goals/history';
import { getScheduleOn } from '@/domain/goals/schedule';
import { isLateCheckIn, summarizeGoal, type GoalSummary } from '@/domain/goals/summary';
import { useAction } from '@/hooks/use-action';
import { useAppStore, useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { moveCheckInToPreviousDay } from '@/services/goals/check-ins';
import { noticeStore } from '@/stores/notice-store';
import { pendingCheckInStore, type PendingCheckIn } from '@/stores/pending-check-in-store';

/** Applies the Goal's uncommitted changes. Changes to other Goals cause no render. */
export function useOptimisticHistory(history: GoalHistory): GoalHistory {
  const pendingChanges = useAppStore(
    pendingCheckInStore,
    useShallow(({ changes }) => changes.filter(({ goalId }) => goalId === history.goal.id)),
  );
  return applyCheckInChanges(history, pendingChanges);
}

/** Today's state of a Goal from `goalListStore`, with its uncommitted changes. */
export function useGoalSummary(history: GoalHistory): GoalSummary {
  return summarizeGoal(useOptimisticHistory(history), useToday());
}

/** Sets a day's value optimistically, and reports a failed write. */
export function useSubmitCheckIn() {
  const runAction = useAction();
  return (change: PendingCheckIn) =>
    runAction(
      (services) => pendingCheckInStore(services).getState().submitChange(change),
      change.value === undefined ? 'undo' : 'check',
    );
}

/** Sets a day's value, and offers Undo for a replaced amount or skip, which a toggle cannot restore. */
export function useReplaceValue() {
  const services = useServices();
  const submitCheckIn = useSubmitCheckIn();
  return async function replaceValue(
    { goal, values }: GoalHistory,
    day: IsoDate,
    value: CheckInValue | undefined,
  ): Promise<void> {
    const previous = values.get(dayOrdinal(day));
    const isSaved = await submitCheckIn({ goalId: goal.id, day, value });
    if (!isSaved || !previous || previous === 'done') return;
    const { t, format } = services.language();
    const date = format.date(day, 'shortMonthAndDay');
    const restoreValue = () => submitCheckIn({ goalId: goal.id, day, value: previous });
    noticeStore(services)
      .getState()
      .show({
        message:
          previous === 'skipped'
            ? t('goals.skipReplaced', { date })
            : t('goals.amountReplaced', { date, amount: format.number(previous) }),
        action: { label: t('common.undo'), onPress: restoreValue },
      });
  };
}

/** Completes a day, or clears it if it is completed. */
export function useToggleDay() {
  const replaceValue = useReplaceValue();
  return function toggleDay(history: GoalHistory, day: IsoDate): Promise<void> {
    const value = toggleValue(
      history.values.get(dayOrdinal(day)),
      getScheduleOn(history.goal, day),
    );
    return replaceValue(history, day, value);
  };
}

/** Applies a tap on a Goal's ring. Shortly after midnight, it offers to move it to yesterday. */
export function useGoalTap() {
  const services = useServices();
  const runAction = useAction();
  const submitCheckIn = useSubmitCheckIn();

  function offerPreviousDay({ goal, day }: GoalSummary) {
    const { t } = services.language();
    const moveCheckIn = () => moveCheckInToPreviousDay(services, goal.id, day);
    noticeStore(services)
      .getState()
      .show({
        message: t('goals.missedYesterday'),
        action: {
          label: t('goals.countForYesterday'),
          onPress: () => runAction(moveCheckIn, 'check'),
        },
      });
  }

  return async function tapGoal(summary: GoalSummary): Promise<boolean> {
    const { goal, day, schedule } = summary;
    const { time } = services;
    const value = getValueAfterTap(summary.value, schedule);
    const isSaved = await submitCheckIn({ goalId: goal.id, day, value });
    const isLate = isLateCheckIn(summary, localTime(time.now(), time.zone).time);
    if (isSaved && value !== undefined && isLate) offerPreviousDay(summary);
    return isSaved;
  };
}
