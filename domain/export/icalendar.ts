import ICAL from 'ical.js';

import { HOUR_MS } from '@/constants/time';
import {
  addDays,
  clampedDate,
  dateParts,
  LAST_DATE,
  type IsoDate,
} from '@/domain/calendar/iso-date';
import { isoInstant } from '@/domain/calendar/local-time';
import { buildRecurrenceRule } from '@/domain/calendar/recurrence-rule';
import { lastOccurrence, listOccurrences, nextOccurrence } from '@/domain/days/occurrences';
import { DEFAULT_DAY } from '@/domain/records/defaults';
import type { Day, Moment } from '@/domain/records/kinds';

import { EXPORTED_DAY_FIELDS, EXTENSION_PROPERTIES, UID_SUFFIX } from './icalendar-extensions';

// A line may have 75 octets, and ical.js does not count the space that starts a folded one.
ICAL.foldLength = 74;

/** A property in jCal form (RFC 7265), which ical.js escapes and folds. */
type JcalProperty = [name: string, parameters: object, type: string, value: string];

type JcalComponent = [name: string, properties: JcalProperty[], components: JcalComponent[]];

interface ExportContext {
  readonly now: number;
  readonly today: IsoDate;
  readonly includesNotes: boolean;
  /** Without it, no category is written. */
  readonly categoryNameById?: ReadonlyMap<string | null, string>;
}

const EXPANDED_YEAR_COUNT = 30;
const MAX_EXPANDED_EVENT_COUNT = 400;
const LAST_INSTANT = Date.parse(`${LAST_DATE}T23:59:59Z`);

const CALENDAR_HEADER =
  'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Countdown Memory//EN\r\nCALSCALE:GREGORIAN\r\n';
const CALENDAR_FOOTER = 'END:VCALENDAR\r\n';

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
  alarms: JcalComponent[] = [],
): string {
  const properties = [
    buildTextProperty('uid', uid + UID_SUFFIX),
    buildInstantProperty('dtstamp', isoInstant(context.now)),
    buildTextProperty('summary', item.title),
    ...extraProperties,
  ];
  if (item.note && context.includesNotes)
    properties.push(buildTextProperty('description', item.note));
  return ICAL.stringify(['vevent', properties, alarms]);
}

/** The coming occurrences of `day`, or its last one when there are none. */
function listExportedDates(day: Day, today: IsoDate): IsoDate[] {
  const firstDate = nextOccurrence(day, today);
  if (!firstDate) return [lastOccurrence(day)];
  const lastYear = Math.min(
    dateParts(firstDate).year + EXPANDED_YEAR_COUNT - 1,
    dateParts(LAST_DATE).year,
  );
  return listOccurrences(day, firstDate, clampedDate(lastYear, 12, 31), MAX_EXPANDED_EVENT_COUNT);
}

function buildDayFieldsProperty(day: Day): JcalProperty {
  const defaults: Partial<Day> = DEFAULT_DAY;
  const changedFields = EXPORTED_DAY_FIELDS.filter((name) => day[name] !== defaults[name]);
  return buildTextProperty(EXTENSION_PROPERTIES.dayFields, JSON.stringify(day, changedFields));
}

/**
 * Returns one VEVENT for `day`, or one per occurrence when it has no portable rule. RDATE is not
 * portable: Outlook rejects it without an RRULE (MS-OXCICAL 2.1.3.1.1.20.18), and others ignore it.
 */
export function serializeDay(day: Day, context: ExportContext): string {
  const properties = [buildDayFieldsProperty(day)];
  const categoryName = context.categoryNameById?.get(day.categoryId);
  if (categoryName) properties.push(buildTextProperty('categories', categoryName));
  const rule = buildRecurrenceRule(day);
  if (rule) properties.push(ICAL.parse.property(`RRULE:${rule}`));

  function serializeOccurrence(uid: string, date: IsoDate): string {
    const start: JcalProperty = ['dtstart', {}, 'date', date];
    const end: JcalProperty =
      date < LAST_DATE
        ? ['dtend', {}, 'date', addDays(date, 1)]
        : ['duration', {}, 'duration', 'P1D'];
    return serializeEvent(day, uid, [start, end, ...properties], context);
  }

  if (rule || day.repeat === 'none') return serializeOccurrence(day.id, day.date);
  return listExportedDates(day, context.today)
    .map((date) => serializeOccurrence(`${day.id}-${date}`, date))
    .join('');
}

function buildAlarm(title: string, minutesBefore: number): JcalComponent {
  const trigger: JcalProperty = ['trigger', {}, 'duration', `-PT${minutesBefore}M`];
  const action = buildTextProperty('action', 'DISPLAY');
  return ['valarm', [action, buildTextProperty('description', title), trigger], []];
}

/** Returns one VEVENT for `moment`. It lasts an hour, since an event must end after its start. */
export function serializeMoment(moment: Moment, context: ExportContext): string {
  const { targetAt, timeZone } = moment;
  const endAt = isoInstant(Math.min(Date.parse(targetAt) + HOUR_MS, LAST_INSTANT));
  const properties = [
    buildInstantProperty('dtstart', targetAt),
    buildInstantProperty('dtend', endAt),
  ];
  if (timeZone) properties.push(buildTextProperty(EXTENSION_PROPERTIES.timeZone, timeZone));
  const alarms = moment.alertMinutes.map((minutes) => buildAlarm(moment.title, minutes));
  return serializeEvent(moment, moment.id, properties, context, alarms);
}

/** Returns an iCalendar file of `events`, each from `serializeDay` or `serializeMoment`. */
export function serializeCalendar(events: readonly string[]): string {
  return CALENDAR_HEADER + events.join('') + CALENDAR_FOOTER;
}
