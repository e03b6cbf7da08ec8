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

export interface PlanContext {
  readonly now: number;
  readonly zone: Zone;
  readonly settings: Pick<Settings, (typeof REMINDER_SETTINGS)[number]>;
  /** Reminders that have fired. A Do Not Disturb window set afterwards must not repeat them. */
  readonly firedIds: ReadonlySet<string>;
}

interface ReminderTiming {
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

/** Applies Do Not Disturb to `dueAt`. Returns null if the result is past or has already fired. */
export function resolveTiming(
  idPrefix: string,
  dueAt: number,
  { now, zone, settings, firedIds }: PlanContext,
): ReminderTiming | null {
  const id = `${idPrefix}_${dueAt}`;
  const fireAt = applyDoNotDisturb(dueAt, settings, zone);
  return fireAt > now && !firedIds.has(id) ? { id, dueAt, fireAt } : null;
}

export function compareTimings(left: ReminderTiming, right: ReminderTiming): number {
  return left.fireAt - right.fireAt || left.dueAt - right.dueAt;
}
