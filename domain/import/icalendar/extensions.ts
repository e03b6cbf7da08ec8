// Properties that particular applications add to an event.
import { isIsoDate, type IsoDate } from '@/domain/calendar/iso-date';
import { nextOccurrence } from '@/domain/days/occurrences';
import {
  EXPORTED_DAY_FIELDS,
  EXTENSION_PROPERTIES,
  UID_SUFFIX,
  VERSION_1_PROPERTIES,
} from '@/domain/export/icalendar-extensions';
import { buildYearlessSchedule } from '@/domain/import/day-candidate';
import { findOccasion } from '@/domain/import/occasions';
import type { DayCandidate, ImportedSchedule } from '@/domain/import/types';
import { DEFAULT_DAY } from '@/domain/records/defaults';
import { SCHEMAS } from '@/domain/records/schemas';

import { getPropertyText, type CalendarEvent } from './calendar-event';

const OCCURRENCE_SUFFIX = /-\d{4}-\d\d-\d\d$/;

/** The id of the item from which this app wrote `event`, if it did. */
export function findExportedId(event: CalendarEvent): string | undefined {
  const uid = getPropertyText(event, 'uid');
  if (!uid.endsWith(UID_SUFFIX)) return undefined;
  return uid.slice(0, -UID_SUFFIX.length).replace(OCCURRENCE_SUFFIX, '');
}

/**
 * The fields that this app wrote beside the standard properties, unless another calendar has since
 * moved the event to a `startDate` that they do not describe. Throws when they are invalid.
 */
export function findExportedDayFields(
  event: CalendarEvent,
  startDate: IsoDate,
): Pick<DayCandidate, 'occasion' | 'schedule'> | undefined {
  const json = getPropertyText(event, EXTENSION_PROPERTIES.dayFields);
  if (!json) return undefined;
  const values = { ...DEFAULT_DAY, ...JSON.parse(json) };
  const fields = Object.fromEntries(EXPORTED_DAY_FIELDS.map((name) => [name, values[name]]));
  const { occasion, ...schedule } = SCHEMAS.day
    .pick(EXPORTED_DAY_FIELDS)
    .validateSync(fields, { strict: true });
  const isUnmoved =
    startDate === schedule.date || startDate === nextOccurrence(schedule, startDate);
  return isUnmoved ? { occasion, schedule } : undefined;
}

/** The occasion of an event that Nextcloud, KDE or Google generated from a contact. */
export function findContactOccasion(event: CalendarEvent): DayCandidate['occasion'] | undefined {
  const { lineByName } = event;
  if (lineByName.has('x-nextcloud-bc-unknown-year')) {
    return findOccasion(getPropertyText(event, 'x-nextcloud-bc-field-type')) ?? 'birthday';
  }
  if (lineByName.has('x-kde-kabc-anniversary')) return 'anniversary';
  const isBirthday =
    lineByName.has('x-kde-kabc-birthday') ||
    /BIRTHDAY_\w+@google\.com/.test(lineByName.get('uid') ?? '');
  return isBirthday ? 'birthday' : undefined;
}

/** Nextcloud starts in 1970 when the real year is earlier or unknown, and states it separately. */
export function applyStatedYear(
  event: CalendarEvent,
  schedule: ImportedSchedule,
): ImportedSchedule {
  if (event.lineByName.has(VERSION_1_PROPERTIES.yearUnknown))
    return { ...schedule, yearKnown: false };
  if (schedule.repeat !== 'yearly' || schedule.isLunar) return schedule;
  if (getPropertyText(event, 'x-nextcloud-bc-unknown-year') === '1') {
    return buildYearlessSchedule(schedule.date);
  }
  const date = getPropertyText(event, 'x-nextcloud-bc-year') + schedule.date.slice(4);
  return isIsoDate(date) && date < schedule.date ? { ...schedule, date } : schedule;
}
