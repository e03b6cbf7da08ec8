import { DAY_MS } from '@/constants/time';
import { isIsoDate, type IsoDate } from '@/domain/calendar/iso-date';
import { instantAt, localTime } from '@/domain/calendar/local-time';
import type { Property } from '@/domain/import/content-lines';
import { ImportError } from '@/domain/import/errors';
import type { ImportMessage, ParseContext } from '@/domain/import/types';

import type { InstantResolver } from './time-zones';

interface EventStart {
  /** The date in the event's own zone. For a UTC time, the date in the device's zone. */
  readonly date: IsoDate;
  /** Set only for a future time of day in a known zone. */
  readonly futureInstant?: number;
  /** Applies when the event becomes a Day, which has no time of day. */
  readonly dayWarning?: ImportMessage;
}

const START_VALUE = /^(\d{4})(\d\d)(\d\d)(?:T([01]\d|2[0-3])([0-5]\d)([0-5]\d)?)?(Z)?$/i;

export function parseEventStart(
  { value, parameters }: Property,
  resolveInstant: InstantResolver,
  { now, deviceZone }: ParseContext,
): EventStart {
  const match = START_VALUE.exec(value.replace(/[-:\s]/g, ''));
  const [, year, month, day, hour, minute, second = '00', utcMarker] = match ?? [];
  const date = `${year}-${month}-${day}`;
  if (!isIsoDate(date)) throw new ImportError('invalidDate', value);
  if (hour === undefined) return { date };

  const time = `${hour}:${minute}:${second}`;
  const buildTimedStart = (startDate: IsoDate, instant: number): EventStart => ({
    date: startDate,
    futureInstant: instant > now ? instant : undefined,
    dayWarning: { code: 'timeOmitted' },
  });
  const instantIfUtc = Date.parse(`${date}T${time}Z`);
  if (utcMarker) return buildTimedStart(localTime(instantIfUtc, deviceZone).date, instantIfUtc);
  if (!parameters.tzid) return buildTimedStart(date, instantAt(date, time, deviceZone));
  // No UTC offset exceeds a day, so this start is past in every zone.
  if (instantIfUtc < now - DAY_MS) return buildTimedStart(date, instantIfUtc);

  const instant = resolveInstant({ date, time }, parameters.tzid);
  if (instant !== null) return buildTimedStart(date, instant);
  return { date, dayWarning: { code: 'unknownZone', value: parameters.tzid } };
}
