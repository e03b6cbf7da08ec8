import { dateOfOrdinal, dayOrdinal, LAST_DATE } from '@/domain/calendar/iso-date';
import { instantAt } from '@/domain/calendar/local-time';
import type { GoalHistory } from '@/domain/goals/history';
import { findNextOpenDay } from '@/domain/goals/requirement';

import {
  compareTimings,
  getFirstPlannedOrdinal,
  resolveTiming,
  type GoalReminder,
  type PlanContext,
} from './reminder';

const LAST_ORDINAL = dayOrdinal(LAST_DATE);

interface GoalReminders {
  /** Each Goal's next reminder. */
  readonly next: readonly GoalReminder[];
  /** The nearest `limit` reminders after those, in delivery order. */
  readonly later: readonly GoalReminder[];
}

/** A Goal reminds on each day that is due and not completed. */
export function planGoalReminders(
  histories: readonly GoalHistory[],
  context: PlanContext,
  limit: number,
): GoalReminders {
  const historyById = new Map(histories.map((history) => [history.goal.id, history]));

  function findReminder(history: GoalHistory, fromOrdinal: number): GoalReminder | null {
    const item = history.goal;
    if (item.reminderTime === null) return null;
    const ordinal = findNextOpenDay(history, fromOrdinal);
    if (ordinal === null || ordinal > LAST_ORDINAL) return null;
    const checkInDay = dateOfOrdinal(ordinal);
    const dueAt = instantAt(checkInDay, item.reminderTime, context.zone);
    const timing = resolveTiming(`goal_${item.id}_${checkInDay}`, dueAt, context);
    if (!timing) return findReminder(history, ordinal + 1);
    return { ...timing, kind: 'goal', item, checkInDay, isLast: false };
  }

  function findSuccessor({ item, checkInDay }: GoalReminder): GoalReminder | null {
    return findReminder(historyById.get(item.id)!, dayOrdinal(checkInDay) + 1);
  }

  const firstOrdinal = getFirstPlannedOrdinal(context);
  const next = histories
    .map((history) => findReminder(history, firstOrdinal))
    .filter((reminder) => reminder !== null);

  // A k-way merge: `queue` holds each Goal's earliest reminder that is not yet in the result.
  const queue = next.map(findSuccessor).filter((reminder) => reminder !== null);
  const later: GoalReminder[] = [];
  while (later.length < limit) {
    const earliest = queue.sort(compareTimings).shift();
    if (!earliest) break;
    later.push(earliest);
    const successor = findSuccessor(earliest);
    if (successor) queue.push(successor);
  }
  return { next, later };
}
