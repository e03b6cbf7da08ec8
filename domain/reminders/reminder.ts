import { SECOND_MS } from '@/constants/time';
import { dayOrdinal, type IsoDate } from '@/domain/calendar/iso-date';
import { localTime, type Zone } from '@/domain/calendar/local-time';
import type { Milestone } from '@/domain/days/milestones';
import type { Day, Goal, Moment } from '@/domain/records/kinds';
import type { Settings } from '@/domain/settings';

import { applyDoNotDisturb } from './do-not-disturb';

export const REMINDER_SETTINGS = [
  'notificationsOn',
  'dayReminderTime',
  'dndStart',
  'dndEnd',
] as const;

// Long enough to reach the system before it passes.
const OVERDUE_DELAY_MS = 5 * SECOND_MS;

export interface PlanContext {
  readonly now: number;
  readonly zone: Zone;
  readonly settings: Pick<Settings, (typeof REMINDER_SETTINGS)[number]>;
  /** Reminders that have fired. A later change of settings or zone must not repeat them. */
  readonly firedIds: ReadonlySet<string>;
  /** The `fireAt` of each undelivered reminder, by id. Such a change must not lose them. */
  readonly pendingTimes: ReadonlyMap<string, number>;
}

export interface ReminderTiming {
  /** Independent of the settings and the zone, so it identifies a reminder that they move. */
  readonly id: string;
  /** The instant before Do Not Disturb is applied. */
  readonly dueAt: number;
  readonly fireAt: number;
}

export interface DayReminder extends ReminderTiming {
  readonly kind: 'day';
  readonly item: Day;
  /** The date of the occurrence or milestone. */
  readonly targetDate: IsoDate;
  readonly milestone: Milestone | null;
}

export interface MomentReminder extends ReminderTiming {
  readonly kind: 'moment';
  readonly item: Moment;
}

export interface GoalReminder extends ReminderTiming {
  readonly kind: 'goal';
  readonly item: Goal;
  /** The day whose check-in cancels this reminder, even if `fireAt` is on the next day. */
  readonly checkInDay: IsoDate;
  /** True for the Goal's last reminder in a plan. */
  readonly isLast: boolean;
}

export type Reminder = DayReminder | MomentReminder | GoalReminder;

/** Planning starts yesterday, because Do Not Disturb can move a reminder past midnight. */
export function getFirstPlannedOrdinal({ now, zone }: PlanContext): number {
  return dayOrdinal(localTime(now, zone).date) - 1;
}

/**
 * Applies Do Not Disturb to `dueAt`. If the result is past, a pending reminder fires as soon as it
 * may. Returns null for any other past reminder, and for one that has fired.
 */
export function resolveTiming(
  id: string,
  dueAt: number,
  { now, zone, settings, firedIds, pendingTimes }: PlanContext,
): ReminderTiming | null {
  if (firedIds.has(id)) return null;
  const fireAt = applyDoNotDisturb(dueAt, settings, zone);
  if (fireAt > now) return { id, dueAt, fireAt };

  const pendingAt = pendingTimes.get(id);
  if (pendingAt === undefined) return null;
  const isImminent = pendingAt > now && pendingAt < now + OVERDUE_DELAY_MS;
  const earliestAt = isImminent ? pendingAt : now + OVERDUE_DELAY_MS;
  return { id, dueAt, fireAt: applyDoNotDisturb(earliestAt, settings, zone) };
}

export function compareTimings(left: ReminderTiming, right: ReminderTiming): number {
  return left.fireAt - right.fireAt || left.dueAt - right.dueAt;
}
