import { dateOfOrdinal, dayOrdinal, LAST_DATE } from '@/domain/calendar/iso-date';
import { instantAt } from '@/domain/calendar/local-time';
import { checkInId } from '@/domain/records/ids';
import type { Goal } from '@/domain/records/kinds';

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

export function planGoalReminders(
  goals: readonly Goal[],
  checkInIds: ReadonlySet<string>,
  context: PlanContext,
  limit: number,
): GoalReminders {
  function findReminder(item: Goal, fromOrdinal: number): GoalReminder | null {
    if (item.reminderTime === null) return null;
    for (let ordinal = fromOrdinal; ordinal <= LAST_ORDINAL; ordinal++) {
      const checkInDay = dateOfOrdinal(ordinal);
      if (checkInIds.has(checkInId(item.id, checkInDay))) continue;
      const dueAt = instantAt(checkInDay, item.reminderTime, context.zone);
      const timing = resolveTiming(`goal_${item.id}_${checkInDay}`, dueAt, context);
      if (timing) return { ...timing, kind: 'goal', item, checkInDay, isLast: false };
    }
    return null;
  }

  function findSuccessor({ item, checkInDay }: GoalReminder): GoalReminder | null {
    return findReminder(item, dayOrdinal(checkInDay) + 1);
  }

  const firstOrdinal = getFirstPlannedOrdinal(context);
  const next = goals
    .map((goal) => findReminder(goal, Math.max(firstOrdinal, dayOrdinal(goal.startDate))))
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
