import type { IsoDate } from '@/domain/calendar/iso-date';
import type { TimeOfDay } from '@/domain/calendar/local-time';
import type { DateOrder } from '@/domain/calendar/written-date';
import type { DeviceLocale } from '@/services/ports/device';

const DATE_STYLES = {
  /** Sun, 17 Jan 2027 */
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** 17 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Sunday, 17 January 2027 */
  spoken: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Sun 17 Jan */
  noYear: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Sunday 17 January */
  heading: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 17 January */
  longMonthAndDay: { day: 'numeric', month: 'long' },
  /** 17 Jan */
  shortMonthAndDay: { day: 'numeric', month: 'short' },
  /** 17/01/2027 */
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Hermes calls the platform's formatter, which converts earlier dates to the Julian calendar. */
const GREGORIAN_START_DATE: IsoDate = '1582-10-15';
/** A multiple of 400, the number of years after which weekdays and leap days repeat. */
const EQUIVALENT_YEAR_OFFSET = 2000;

export type DateStyle = keyof typeof DATE_STYLES;

interface DateInputFormat {
  readonly order: DateOrder;
  readonly example: string;
}

export interface Format extends Pick<DeviceLocale, 'firstWeekday' | 'uses24Hours'> {
  date(date: IsoDate, style: DateStyle): string;
  /** Shows seconds when `time` has them. */
  time(time: TimeOfDay): string;
  number(value: number): string;
  /** How the device's own locale writes a date in digits, whatever the app's language is. */
  getDateInputFormat(): DateInputFormat;
}

function readDateInputFormat({ languages, region }: DeviceLocale): DateInputFormat {
  const [languageCode] = (languages[0] ?? 'en').split('-');
  const tag = region ? `${languageCode}-${region}` : languageCode;
  const options = { ...DATE_STYLES.numeric, timeZone: 'UTC' };
  const formatter = new Intl.DateTimeFormat(`${tag}-u-ca-gregory-nu-latn`, options);
  const example = formatter.format(Date.parse('1990-12-31T12:00Z'));
  return { example, order: /31.*12/.test(example) ? 'dayFirst' : 'monthFirst' };
}

export function createFormat(tag: string, locale: DeviceLocale): Format {
  const { firstWeekday, uses24Hours } = locale;
  const formatters = new Map<string, Intl.DateTimeFormat>();
  let dateInputFormat: DateInputFormat | undefined;
  let numbers: Intl.NumberFormat | undefined;

  // Wall-clock values are printed as UTC, so the engine's idea of the zone never matters.
  function print(wall: string, name: string, options: Intl.DateTimeFormatOptions): string {
    const formatter =
      formatters.get(name) ??
      new Intl.DateTimeFormat(`${tag}-u-ca-gregory`, { ...options, timeZone: 'UTC' });
    formatters.set(name, formatter);
    return formatter.format(Date.parse(`${wall}Z`));
  }

  function formatDate(date: IsoDate, style: DateStyle): string {
    if (date >= GREGORIAN_START_DATE) return print(`${date}T12:00`, style, DATE_STYLES[style]);
    const year = Number(date.slice(0, 4));
    const equivalentYear = String(year + EQUIVALENT_YEAR_OFFSET);
    return formatDate(equivalentYear + date.slice(4), style).replace(equivalentYear, String(year));
  }

  function formatTime(time: TimeOfDay): string {
    // Hermes on Android treats `hourCycle: 'h23'` as 'h24', and would print 00:30 as 24:30.
    if (uses24Hours) return time;
    return print(`2000-01-01T${time}`, `time${time.length}`, {
      hour: 'numeric',
      hourCycle: 'h12',
      minute: '2-digit',
      ...(time.length > 5 && { second: '2-digit' }),
    });
  }

  return {
    firstWeekday,
    uses24Hours,
    date: formatDate,
    time: formatTime,
    number: (value) => (numbers ??= new Intl.NumberFormat(tag.slice(0, 2))).format(value),
    getDateInputFormat: () => (dateInputFormat ??= readDateInputFormat(locale)),
  };
}
