import type { IsoDate } from '@/domain/calendar/iso-date';
import {
  compareDays,
  rankDay,
  type DayOrder,
  type DaySummary,
  type SortedDays,
} from '@/domain/days/list';
import { listOccurrences } from '@/domain/days/occurrences';
import type { DayOccurrences } from '@/domain/days/year-overview';
import type { Reader } from '@/services/library/reader';
import { mapInBatches } from '@/services/task';

const NO_LIMIT = -1;
/** Finding the next occurrence of this many Days takes a few milliseconds. */
export const DAYS_PER_BATCH = 150;

// One JSON value crosses from SQLite several times faster than thousands of row objects.
const SELECT_SUMMARIES = `
  SELECT json_group_array(json_object(
    'id', id, 'title', title, 'date', date, 'repeat', repeat, 'occasion', occasion,
    'repeatInterval', repeatInterval, 'repeatOn', repeatOn,
    'repeatUntil', repeatUntil, 'weekendShift', weekendShift,
    'lunarMonth', lunarMonth, 'lunarDay', lunarDay,
    'categoryId', categoryId, 'coverImageId', coverImageId, 'sortIndex', sortIndex,
    'yearKnown', json(iif(yearKnown, 'true', 'false')),
    'isLunar', json(iif(isLunar, 'true', 'false')),
    'lunarLeap', json(iif(lunarLeap, 'true', 'false')),
    'pinned', json(iif(pinned, 'true', 'false'))
  )) AS summaries`;

/** The active Days that meet `condition`, in the `own` order. The last parameter is the limit. */
async function readSummaries(
  reader: Reader,
  condition: string,
  params: (string | number)[],
): Promise<DaySummary[]> {
  const [row] = await reader.all<{ summaries: string }>(
    `${SELECT_SUMMARIES} FROM (SELECT * FROM days WHERE state = 'active' AND (${condition})
     ORDER BY pinned DESC, sortIndex, id LIMIT ?)`,
    params,
  );
  return JSON.parse(row?.summaries ?? '[]') as DaySummary[];
}

/**
 * Reads the active Days in display order. `limit` applies to the `own` order only, because
 * `soonest` depends on the next occurrence of every Day.
 */
export async function readSortedDays(
  reader: Reader,
  order: DayOrder,
  limit = NO_LIMIT,
): Promise<SortedDays> {
  const rowLimit = order.sort === 'own' ? limit : NO_LIMIT;
  const days = await readSummaries(reader, 'TRUE', [rowLimit]);
  const entries = await mapInBatches(days, DAYS_PER_BATCH, (day) => rankDay(day, order));
  return { order, entries: entries.sort(compareDays), isComplete: days.length !== rowLimit };
}

/** The active Days that occur from `first` to `last`, in the `own` order, with their dates. */
export async function readOccurrences(
  reader: Reader,
  first: IsoDate,
  last: IsoDate,
): Promise<DayOccurrences[]> {
  const condition = "repeat != 'none' OR date BETWEEN ? AND ?";
  const days = await readSummaries(reader, condition, [first, last, NO_LIMIT]);
  return days
    .map((day) => ({ day, dates: listOccurrences(day, first, last) }))
    .filter(({ dates }) => dates.length > 0);
}
