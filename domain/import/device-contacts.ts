import { isIsoDate } from '@/domain/calendar/iso-date';
import { FIRST_LUNAR_YEAR, toLunar } from '@/domain/lunar/lunar-date';
import { PLACEHOLDER_YEAR } from '@/domain/days/schedule';

import { buildContactDay, listUndatedContactNotices } from './contact-day';
import {
  buildLunarSchedule,
  buildSchedule,
  buildYearlessLunarSchedule,
  buildYearlessSchedule,
} from './day-candidate';
import { ImportError, parseOrSkip } from './errors';
import type { ImportedSchedule, ParseContext, ParserOutput } from './types';

export interface DeviceContactDate {
  /** `birthday`, `anniversary`, `other`, or the owner's own label. */
  readonly label: string;
  /** A CLDR calendar identifier, such as `gregorian` or `chinese`. */
  readonly calendar: string;
  readonly year: number | null;
  readonly month: number;
  readonly day: number;
}

export interface DeviceContact {
  readonly name: string;
  /** Null when the platform could not read them. */
  readonly dates: readonly DeviceContactDate[] | null;
}

function formatIsoDate({ year, month, day }: DeviceContactDate): string {
  const pad = (value: number, length: number) => String(value).padStart(length, '0');
  return `${pad(year ?? PLACEHOLDER_YEAR, 4)}-${pad(month, 2)}-${pad(day, 2)}`;
}

/**
 * The device reports a year of the 60-year cycle, without the cycle or the leap month flag. Only a
 * Gregorian birthday on the same day can supply them.
 */
function parseChineseBirthday(date: DeviceContactDate, contact: DeviceContact): ImportedSchedule {
  const { year, month, day } = date;
  const birthday = contact.dates?.find(
    ({ label, calendar }) => label === 'birthday' && calendar === 'gregorian',
  );
  const lunarDate = birthday?.year ? toLunar(formatIsoDate(birthday)) : null;
  if (lunarDate?.month === month && lunarDate.day === day) {
    return buildLunarSchedule(lunarDate, 'yearly');
  }
  return year !== null && year >= FIRST_LUNAR_YEAR
    ? buildLunarSchedule({ year, month, day, leap: false }, 'yearly')
    : buildYearlessLunarSchedule({ month, day, leap: false });
}

function parseDate(date: DeviceContactDate, contact: DeviceContact): ImportedSchedule {
  if (date.calendar === 'chinese') return parseChineseBirthday(date, contact);
  if (date.calendar !== 'gregorian') throw new ImportError('unsupportedCalendar', date.calendar);
  const isoDate = formatIsoDate(date);
  if (!isIsoDate(isoDate)) throw new ImportError('invalidDate', isoDate);
  return date.year === null ? buildYearlessSchedule(isoDate) : buildSchedule(isoDate, 'yearly');
}

export function* parseDeviceContacts(
  contacts: readonly DeviceContact[],
  context: ParseContext,
): Generator<ParserOutput> {
  for (const [index, contact] of contacts.entries()) {
    const { name, dates } = contact;
    const label = name || `#${index + 1}`;
    if (!dates) yield { kind: 'skipped', label, reason: { code: 'unreadableContactDate' } };
    for (const date of dates ?? []) {
      yield parseOrSkip(label, () => {
        if (!name) throw new ImportError('missingTitle');
        return buildContactDay(name, date.label, parseDate(date, contact), context);
      });
    }
  }
  const undatedContacts = contacts.filter(({ dates }) => dates?.length === 0);
  yield* listUndatedContactNotices(undatedContacts.length, contacts.length);
}
