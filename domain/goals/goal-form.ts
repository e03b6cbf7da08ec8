import { array, boolean, number, string, type InferType } from 'yup';

import { DAYS_PER_WEEK } from '@/constants/time';
import { LIMITS } from '@/constants/limits';
import * as field from '@/domain/records/fields';
import type { Unstamped } from '@/domain/records/kinds';
import { SCHEMAS } from '@/domain/records/schemas';

import { buildAmountSchema, parseAmount } from './amount-text';
import { getActiveRule, type ScheduleRule } from './schedule';

export const RULE_KINDS = ['daily', 'weekdays', 'weekly', 'monthly'] as const;
export const MAX_TIMES = { weekly: DAYS_PER_WEEK, monthly: 31 } as const;
const DEFAULT_TIMES = { weekly: 3, monthly: 4 } as const;

/** A hidden field keeps its value, and is not validated. */
export function buildGoalFormSchema() {
  return SCHEMAS.goal.pick(['title', 'icon', 'color', 'reminderTime', 'startDate']).shape({
    kind: field.choice(RULE_KINDS),
    weekdays: array(number().defined())
      .defined()
      .when('kind', { is: 'weekdays', then: (schema) => schema.min(1, 'noWeekdays') }),
    weeklyTimes: field.whole(1, MAX_TIMES.weekly),
    monthlyTimes: field.whole(1, MAX_TIMES.monthly),
    weekStart: field.whole(1, DAYS_PER_WEEK),
    hasTarget: boolean().defined(),
    targetText: string()
      .defined()
      .when('hasTarget', { is: true, then: () => buildAmountSchema({ isZeroAllowed: false }) }),
    unitText: string()
      .defined()
      .when('hasTarget', { is: true, then: () => field.prose(LIMITS.goalUnit).trim() }),
  });
}

export type GoalFormValues = InferType<ReturnType<typeof buildGoalFormSchema>>;

export function getGoalFormValues(
  goal: Unstamped<'goal'>,
  deviceWeekStart: number,
): GoalFormValues {
  const { title, icon, color, reminderTime, startDate } = goal;
  const { kind, weekdays = [], times, weekStart = deviceWeekStart, target } = getActiveRule(goal);
  return {
    title,
    icon,
    color,
    reminderTime,
    startDate,
    kind: kind === 'paused' ? 'daily' : kind,
    weekdays,
    weeklyTimes: kind === 'weekly' && times ? times : DEFAULT_TIMES.weekly,
    monthlyTimes: kind === 'monthly' && times ? times : DEFAULT_TIMES.monthly,
    weekStart,
    hasTarget: target !== undefined,
    targetText: String(target ?? ''),
    unitText: goal.unit ?? '',
  };
}

function buildFrequency(values: GoalFormValues): ScheduleRule {
  const { kind, weekStart } = values;
  switch (kind) {
    case 'daily':
      return { kind };
    case 'weekdays':
      if (values.weekdays.length === DAYS_PER_WEEK) return { kind: 'daily' };
      return { kind, weekdays: [...values.weekdays].sort() };
    case 'weekly':
      return { kind, times: values.weeklyTimes, weekStart };
    case 'monthly':
      return { kind, times: values.monthlyTimes };
  }
}

export function buildRule(values: GoalFormValues): ScheduleRule {
  const frequency = buildFrequency(values);
  return values.hasTarget ? { ...frequency, target: parseAmount(values.targetText) } : frequency;
}

/** Without a target the stored unit is kept, since earlier days may still count it. */
export function getGoalFields(values: GoalFormValues): Partial<Unstamped<'goal'>> {
  const { title, icon, color, reminderTime, startDate } = values;
  const fields = { title, icon, color, reminderTime, startDate };
  return values.hasTarget ? { ...fields, unit: values.unitText || null } : fields;
}
