import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { InferType } from 'yup';

import type { IsoDate } from '@/domain/calendar/iso-date';
import type { DatedDay } from '@/domain/days/anniversary';
import { applyScheduleChanges, isYearless } from '@/domain/days/edit-date';
import type { OccasionDay } from '@/domain/days/occasion-age';
import { getOccasionDefaults, OCCASION_DEFAULT_FIELDS } from '@/domain/days/occasion-defaults';
import { SCHEDULE_FIELD_NAMES } from '@/domain/days/schedule';
import type { Unstamped } from '@/domain/records/kinds';
import { SCHEMAS } from '@/domain/records/schemas';
import { useToday } from '@/hooks/use-today';

const FIELD_NAMES = [
  ...SCHEDULE_FIELD_NAMES,
  'title',
  'occasion',
  'categoryId',
  'coverImageId',
  'reminderOffsets',
  'reminderMonths',
  'remindMilestones',
  'note',
] as const;

export const buildDayFormSchema = () => SCHEMAS.day.pick(FIELD_NAMES);

export type DayFormValues = InferType<ReturnType<typeof buildDayFormSchema>>;
export type DayForm = UseFormReturn<DayFormValues>;

function pickFields<Values, Name extends keyof Values>(values: Values, names: readonly Name[]) {
  return Object.fromEntries(names.map((name) => [name, values[name]])) as Pick<Values, Name>;
}

export function pickFormValues(day: Unstamped<'day'>): DayFormValues {
  return pickFields(day, FIELD_NAMES);
}

/** The form keeps `yearKnown` under every repeat, for when the Day becomes yearly again. */
export function resolveYearKnown(values: DayFormValues): DayFormValues {
  return { ...values, yearKnown: !isYearless(values) };
}

function selectSchedule(values: DayFormValues): OccasionDay {
  return pickFields(resolveYearKnown(values), [...SCHEDULE_FIELD_NAMES, 'occasion']);
}

/** Marks the fields in `changes` as touched, which means that the owner has set them. */
function setScheduleValues(form: DayForm, changes: Partial<DatedDay>, today: IsoDate) {
  const current = pickFields(form.getValues(), SCHEDULE_FIELD_NAMES);
  const next = applyScheduleChanges(current, changes, today);
  for (const name of SCHEDULE_FIELD_NAMES) {
    const shouldTouch = name in changes;
    if (shouldTouch || next[name] !== current[name]) {
      form.setValue(name, next[name], { shouldDirty: true, shouldTouch });
    }
  }
  // A half-typed date is empty. Its error waits for Save.
  if (next.date && next.repeatUntil !== '') {
    void form.trigger(['date', 'repeatInterval', 'repeatUntil']);
  }
}

/** Gives the occasion's defaults to the fields that the owner has not set. */
export function applyOccasionDefaults(form: DayForm, today: IsoDate) {
  const defaults = getOccasionDefaults(form.getValues(), today);
  for (const name of OCCASION_DEFAULT_FIELDS) {
    if (!form.getFieldState(name).isTouched) form.setValue(name, defaults[name]);
  }
  // Corrects the fields that depend on `repeat`.
  setScheduleValues(form, {}, today);
}

export interface ScheduleField {
  readonly schedule: OccasionDay;
  readonly updateSchedule: (changes: Partial<DatedDay>) => void;
}

/** The date, lunar and repeat fields as one value, because they change together. */
export function useScheduleField(form: DayForm): ScheduleField {
  const today = useToday();
  const schedule = useWatch({ control: form.control, compute: selectSchedule });
  return { schedule, updateSchedule: (changes) => setScheduleValues(form, changes, today) };
}
