import { array, number, object, type InferType } from 'yup';

import { LIMITS } from '@/constants/limits';

import * as field from './fields';
import { SCHEDULE_KINDS } from './kinds';

const DAYS_PER_WEEK = 7;
const MAX_DAYS_PER_MONTH = 31;

/** ISO numbering: Monday is 1. */
const weekday = field.whole(1, DAYS_PER_WEEK);

/** A schedule has only the keys that its `kind` needs. */
const scheduleSchema = object({
  from: field.date(),
  kind: field.choice(SCHEDULE_KINDS),
  weekdays: array(weekday)
    .max(DAYS_PER_WEEK, 'format')
    .test(
      'chosen',
      'noWeekdays',
      (days, { parent }) => parent.kind !== 'weekdays' || !!days?.length,
    ),
  times: field
    .whole(1, MAX_DAYS_PER_MONTH)
    .optional()
    .test('fitsPeriod', 'format', (times, { parent }) => {
      if (parent.kind === 'weekly') return times !== undefined && times <= DAYS_PER_WEEK;
      return parent.kind !== 'monthly' || times !== undefined;
    }),
  weekStart: weekday
    .optional()
    .test('stored', 'required', (day, { parent }) => parent.kind !== 'weekly' || day !== undefined),
  target: number()
    .typeError('positiveNumber')
    .moreThan(0, 'positiveNumber')
    .max(LIMITS.goalAmount, `tooLarge:${LIMITS.goalAmount}`),
});

export type Schedule = Readonly<InferType<typeof scheduleSchema>>;

export const schedulesSchema = array(scheduleSchema.required('required'))
  .defined('required')
  .min(1, 'required')
  .test('rising', 'format', (schedules) =>
    (schedules ?? []).every(
      (schedule, index) => index === 0 || (schedules[index - 1]?.from ?? '') < schedule?.from,
    ),
  );
