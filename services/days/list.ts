import { sortDays, type DayOrder, type DaySummary, type SortedDays } from '@/domain/days/list';
import type { Reader } from '@/services/library/reader';

const NO_LIMIT = -1;

// One JSON value crosses from SQLite several times faster than thousands of row objects.
const SUMMARIES_QUERY = `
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
  )) AS summaries
  FROM (SELECT * FROM days WHERE state = 'active' ORDER BY pinned DESC, sortIndex, id LIMIT ?)`;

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
  const [row] = await reader.all<{ summaries: string }>(SUMMARIES_QUERY, [rowLimit]);
  const days = JSON.parse(row?.summaries ?? '[]') as DaySummary[];
  return { order, entries: sortDays(days, order), isComplete: days.length !== rowLimit };
}
