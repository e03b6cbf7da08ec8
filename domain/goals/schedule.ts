import { DAYS_PER_WEEK } from '@/constants/time';
import { addDays, type IsoDate } from '@/domain/calendar/iso-date';
import { isSameJson } from '@/domain/canonical-json';
import type { Goal } from '@/domain/records/kinds';
import type { Schedule } from '@/domain/records/schedule-schema';

/** A schedule without the date from which it applies. */
export type ScheduleRule = Omit<Schedule, 'from'>;

/** The days that a changed rule applies to. */
export type RuleScope = 'fromToday' | 'allHistory';

type Scheduled = Pick<Goal, 'schedules'>;

/** ISO numbering: Monday is 1. Ordinal 0 is a Thursday. */
export function getWeekday(ordinal: number): number {
  return ((((ordinal + 3) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
}

/** The first day of the week that contains `ordinal` and begins on ISO weekday `weekStart`. */
export function getWeekFirstOrdinal(ordinal: number, weekStart: number): number {
  return ordinal - ((getWeekday(ordinal) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** Converts a locale's first weekday, where Sunday is 0, to a schedule's `weekStart`. */
export function getWeekStart(firstWeekday: number): number {
  return firstWeekday || DAYS_PER_WEEK;
}

/** The first schedule also governs the days before its `from`. */
export function getScheduleOn({ schedules }: Scheduled, day: IsoDate): Schedule {
  return schedules.findLast(({ from }) => from <= day) ?? schedules[0]!;
}

function getRule({ from: _from, ...rule }: Schedule): ScheduleRule {
  return rule;
}

/** The rule that the Goal follows, or returns to after its pause. */
export function getActiveRule({ schedules }: Scheduled): ScheduleRule {
  const schedule = schedules.findLast(({ kind }) => kind !== 'paused');
  return schedule ? getRule(schedule) : { kind: 'daily' };
}

/** A pause keeps the target, so that a partial amount does not complete a paused day. */
function createPause({ target }: ScheduleRule): ScheduleRule {
  return target === undefined ? { kind: 'paused' } : { kind: 'paused', target };
}

/** A repeated rule would cut a week or month short. */
function mergeEqualNeighbours(schedules: readonly Schedule[]): Schedule[] {
  return schedules.filter(
    (schedule, index) =>
      index === 0 || !isSameJson(getRule(schedule), getRule(schedules[index - 1]!)),
  );
}

/** Makes `rule` govern `from` and every later day. */
function appendRule({ schedules }: Scheduled, rule: ScheduleRule, from: IsoDate): Schedule[] {
  const earlier = schedules.filter((schedule) => schedule.from < from);
  // The first schedule governs the days before its own `from`, which can hold check-ins.
  if (earlier.length === 0) earlier.push({ ...schedules[0]!, from: addDays(from, -1) });
  return mergeEqualNeighbours([...earlier, { ...rule, from }]);
}

export function isPaused({ schedules }: Scheduled): boolean {
  return schedules.at(-1)!.kind === 'paused';
}

export function pauseSchedules(goal: Scheduled, today: IsoDate): Schedule[] {
  const last = goal.schedules.at(-1)!;
  if (last.kind === 'paused') return goal.schedules;
  // A pause from today would replace a rule that was appended today, which resuming needs.
  const isRuleNew = goal.schedules.length > 1 && last.from >= today;
  return appendRule(goal, createPause(last), isRuleNew ? addDays(last.from, 1) : today);
}

export function resumeSchedules(goal: Scheduled, today: IsoDate): Schedule[] {
  return appendRule(goal, getActiveRule(goal), today);
}

/** With `fromToday`, a paused Goal resumes. With `allHistory`, every pause is kept. */
export function changeRule(
  goal: Scheduled,
  rule: ScheduleRule,
  scope: RuleScope,
  today: IsoDate,
): Schedule[] {
  if (scope === 'fromToday') return appendRule(goal, rule, today);
  return mergeEqualNeighbours(
    goal.schedules.map(({ from, kind }) => ({
      ...(kind === 'paused' ? createPause(rule) : rule),
      from,
    })),
  );
}
