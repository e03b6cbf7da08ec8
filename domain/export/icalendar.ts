import ICAL from 'ical.js';

import { addDays, addMonths, dateParts, type IsoDate } from '@/domain/calendar/iso-date';
import { isoInstant } from '@/domain/calendar/local-time';
import { buildRecurrenceRule, EXTENSION_PROPERTIES } from '@/domain/calendar/recurrence-rule';
import { countDay } from '@/domain/days/count';
import { nextOccurrence } from '@/domain/days/occurrences';
import type { Day, Moment } from '@/domain/records/kinds';

/** A property in jCal form (RFC 7265), which ical.js escapes and folds. */
type JcalProperty = [name: string, parameters: object, type: string, value: string];

interface ExportContext {
  readonly now: number;
  readonly today: IsoDate;
  readonly categoryNameById: ReadonlyMap<string | null, string>;
}

const EXPANDED_YEAR_COUNT = 30;

export const CALENDAR_HEADER =
  'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Countdown Memory//EN\r\nCALSCALE:GREGORIAN\r\n';
export const CALENDAR_FOOTER = 'END:VCALENDAR\r\n';

function buildTextProperty(name: string, text: string): JcalProperty {
  // ical.js escapes only LF. RFC 5545 forbids the other control characters, and a CR ends the line.
  const validText = text.replace(/\r\n?/g, '\n').replace(/[^\t\n -~\u0080-\uffff]/g, ' ');
  return [name, {}, 'text', validText];
}

function buildInstantProperty(name: string, instant: string): JcalProperty {
  return [name, {}, 'date-time', `${instant.slice(0, 19)}Z`];
}

function serializeEvent(
  item: Day | Moment,
  uid: string,
  extraProperties: readonly JcalProperty[],
  context: ExportContext,
): string {
  const properties = [
    buildTextProperty('uid', `${uid}@countdown-memory`),
    buildInstantProperty('dtstamp', isoInstant(context.now)),
    buildTextProperty('summary', item.title),
    ...extraProperties,
  ];
  if (item.note) properties.push(buildTextProperty('description', item.note));
  return ICAL.stringify(['vevent', properties, []]);
}

function listOccurrences(day: Day, today: IsoDate): IsoDate[] {
  const firstDate = countDay(day, today).target;
  const endDate = addMonths(firstDate, EXPANDED_YEAR_COUNT * 12);
  const dates: IsoDate[] = [];
  let date: IsoDate | null = firstDate;
  while (date !== null && date < endDate) {
    dates.push(date);
    date = nextOccurrence(day, addDays(date, 1));
  }
  return day.repeat === 'yearly' ? dates.slice(0, EXPANDED_YEAR_COUNT) : dates;
}

/** Not all calendars support RSCALE, or the BYSETPOS that days 29 and 30 of the month require. */
function hasPortableRule({ isLunar, repeat, date }: Day): boolean {
  return !isLunar && !(repeat === 'monthly' && [29, 30].includes(dateParts(date).day));
}

/** Returns one VEVENT for `day`, or one per occurrence when its rule is not portable. */
export function serializeDay(day: Day, context: ExportContext): string {
  const properties: JcalProperty[] = [];
  const categoryName = context.categoryNameById.get(day.categoryId);
  if (categoryName) properties.push(buildTextProperty('categories', categoryName));
  if (!day.yearKnown) properties.push([EXTENSION_PROPERTIES.yearUnknown, {}, 'unknown', 'TRUE']);
  const serializeOccurrence = (uid: string, date: IsoDate) =>
    serializeEvent(day, uid, [['dtstart', {}, 'date', date], ...properties], context);

  if (day.repeat === 'none') return serializeOccurrence(day.id, day.date);
  if (hasPortableRule(day)) {
    properties.push(ICAL.parse.property(`RRULE:${buildRecurrenceRule(day)}`));
    return serializeOccurrence(day.id, day.date);
  }
  properties.push(
    [EXTENSION_PROPERTIES.originalStart, {}, 'date', day.date],
    [EXTENSION_PROPERTIES.originalRule, {}, 'unknown', buildRecurrenceRule(day)],
  );
  return listOccurrences(day, context.today)
    .map((date) => serializeOccurrence(`${day.id}-${date}`, date))
    .join('');
}

export function serializeMoment(moment: Moment, context: ExportContext): string {
  const start = buildInstantProperty('dtstart', moment.targetAt);
  return serializeEvent(moment, moment.id, [start], context);
}
