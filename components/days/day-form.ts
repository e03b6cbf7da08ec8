import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { InferType } from 'yup';

import type { DatedDay } from '@/domain/days/anniversary';
import type { Unstamped } from '@/domain/records/kinds';
import { SCHEMAS } from '@/domain/records/schemas';

const DATE_FIELD_NAMES = [
  'date',
  'yearKnown',
  'isLunar',
  'lunarMonth',
  'lunarDay',
  'lunarLeap',
  'repeat',
  'repeatInterval',
  'repeatOn',
  'repeatUntil',
  'weekendShift',
] as const;

const FIELD_NAMES = [
  ...DATE_FIELD_NAMES,
  'title',
  'occasion',
  'categoryId',
  'coverImageId',
  'reminderOffsets',
  'remindMilestones',
  'note',
] as const;

export const DAY_FORM_SCHEMA = SCHEMAS.day.pick(FIELD_NAMES);

export type DayFormValues = InferType<typeof DAY_FORM_SCHEMA>;
export type DayForm = UseFormReturn<DayFormValues>;

export function pickFormValues(day: Unstamped<'day'>): DayFormValues {
  return Object.fromEntries(FIELD_NAMES.map((name) => [name, day[name]])) as DayFormValues;
}

/** The date, lunar and repeat fields as one value, because they change together. */
export function useDateValues(form: DayForm) {
  const values = useWatch({
    control: form.control,
    compute: (day: DayFormValues) => day,
  });

  function updateValues(changes: Partial<DatedDay>) {
    for (const name of DATE_FIELD_NAMES) {
      const value = changes[name];
      if (value !== undefined) form.setValue(name, value, { shouldDirty: true });
    }
    // A half-typed date is empty. Its error waits for Save.
    if (changes.date) void form.trigger('date');
  }

  return { values, updateValues };
}
