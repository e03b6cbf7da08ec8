import { LIMITS } from '@/constants/limits';
import type { GoalHistory } from '@/domain/goals/history';
import type { Day, Item, Moment } from '@/domain/records/kinds';

import { planDayReminders, planLaterDayReminders } from './day-reminders';
import { planGoalReminders } from './goal-reminders';
import { planMomentReminders } from './moment-reminders';
import { compareTimings, type PlanContext, type Reminder } from './reminder';

// Without a quota, eight Goals would fill the plan in a week and displace a Day a month ahead.
const GOAL_QUOTA = 30;

export interface PlanRecords {
  readonly days: readonly Day[];
  readonly moments: readonly Moment[];
  /** Each must cover the week or month of yesterday, and every later day. */
  readonly goalHistories: readonly GoalHistory[];
}

const isActive = ({ state }: Item) => state === 'active';

function markLastGoalReminders(plan: readonly Reminder[]): Reminder[] {
  const lastByItemId = new Map(plan.map((reminder) => [reminder.item.id, reminder]));
  return plan.map((reminder) =>
    reminder.kind === 'goal' && lastByItemId.get(reminder.item.id) === reminder
      ? { ...reminder, isLast: true }
      : reminder,
  );
}

/** Returns the reminders that should be pending at `context.now`, in delivery order. */
export function buildPlan(
  { days, moments, goalHistories }: PlanRecords,
  context: PlanContext,
  limit: number = LIMITS.pendingReminders,
): Reminder[] {
  if (!context.settings.notificationsOn) return [];

  const activeDays = days.filter(isActive);
  const activeHistories = goalHistories.filter(({ goal }) => isActive(goal));
  const goalReminders = planGoalReminders(activeHistories, context, limit);
  const laterQuota = Math.max(0, GOAL_QUOTA - goalReminders.next.length);
  const nearest = [
    ...planMomentReminders(moments.filter(isActive), context),
    ...planDayReminders(activeDays, context, limit),
    ...goalReminders.next,
    ...goalReminders.later.slice(0, laterQuota),
  ].sort(compareTimings);

  const spareCount = Math.max(0, limit - nearest.length);
  const spare = [
    ...goalReminders.later.slice(laterQuota),
    ...planLaterDayReminders(activeDays, context, spareCount),
  ].sort(compareTimings);
  return markLastGoalReminders([...nearest, ...spare].slice(0, limit).sort(compareTimings));
}

/** Omits the Days that nearer reminders keep out of any plan of at most `limit`. */
export function omitDistantDays(
  days: readonly Day[],
  context: PlanContext,
  limit: number,
): readonly Day[] {
  if (days.length <= limit) return days;
  const nearest = planDayReminders(days.filter(isActive), context, limit);
  if (nearest.length < limit) return days;
  const nearDays = new Set(nearest.map(({ item }) => item));
  return days.filter((day) => nearDays.has(day));
}
