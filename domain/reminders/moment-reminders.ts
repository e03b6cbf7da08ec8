import { MINUTE_MS } from '@/constants/time';
import type { Moment } from '@/domain/records/kinds';

import { NO_DND_WINDOW } from './do-not-disturb';
import {
  resolveTiming,
  type MomentReminder,
  type PlanContext,
  type ReminderTiming,
} from './reminder';

export type MomentSchedule = Pick<Moment, 'id' | 'targetAt' | 'alertMinutes' | 'ignoresDnd'>;

/**
 * Returns the reminder at the target and the early alerts, latest first. An alert that Do Not
 * Disturb moves as far as the target or the next alert is omitted.
 */
export function planMomentTimings(moment: MomentSchedule, context: PlanContext): ReminderTiming[] {
  const target = Date.parse(moment.targetAt);
  const momentContext = moment.ignoresDnd
    ? { ...context, settings: { ...context.settings, ...NO_DND_WINDOW } }
    : context;
  const timings: ReminderTiming[] = [];
  let alertDeadline = target;
  for (const minutes of [0, ...moment.alertMinutes].sort((left, right) => left - right)) {
    const id = `moment_${moment.id}_${target}_${minutes}`;
    if (context.firedIds.has(id)) break;
    const timing = resolveTiming(id, target - minutes * MINUTE_MS, momentContext);
    if (!timing || (minutes > 0 && timing.fireAt >= alertDeadline)) continue;
    timings.push(timing);
    alertDeadline = Math.min(alertDeadline, timing.fireAt);
  }
  return timings;
}

export function planMomentReminders(
  moments: readonly Moment[],
  context: PlanContext,
): MomentReminder[] {
  return moments.flatMap((item) =>
    planMomentTimings(item, context).map((timing) => ({ ...timing, kind: 'moment', item })),
  );
}
