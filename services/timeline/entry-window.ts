import type { Entry } from '@/domain/records/kinds';
import type { Core } from '@/services/core';

import { buildTimelineCondition, selectEntryPreviews, type EntryPreview } from './entry-previews';

export const PAGE_SIZE = 20;
/** From this length on, adding a page at one end of the window drops one at the other. */
export const WINDOW_CAPACITY = 120;

/** An entry's position in a timeline, which is sorted by date and then id, both descending. */
export type EntryCursor = Pick<Entry, 'date' | 'id'>;

export interface WindowRange {
  readonly anchor: EntryCursor;
  /** How many entries to include before the anchor. */
  readonly newerCount: number;
  /** How many entries to include from the anchor on. */
  readonly olderCount: number;
}

/** A bounded, contiguous slice of a timeline, newest first. */
export interface EntryWindow {
  readonly entries: readonly EntryPreview[];
  readonly anchorIndex: number;
  /** The lengths of the adjacent pages, which are 0 at the ends of the timeline. */
  readonly newerPageSize: number;
  readonly olderPageSize: number;
}

function isNewerThan(cursor: EntryCursor, other: EntryCursor): boolean {
  return cursor.date === other.date ? cursor.id > other.id : cursor.date > other.date;
}

/** Returns the index of the entry at `cursor` or, when it is absent, of the nearest one. */
export function findCursorIndex(entries: readonly EntryCursor[], cursor: EntryCursor): number {
  const index = entries.findIndex((entry) => !isNewerThan(entry, cursor));
  return index === -1 ? entries.length - 1 : index;
}

/** Returns a cursor just before the newest entry of `year`. '~' sorts after every id. */
export function getYearCursor(year: number): EntryCursor {
  return { date: `${String(year).padStart(4, '0')}-12-31`, id: '~' };
}

export const NEWEST_CURSOR = getYearCursor(9999);

export function getRangeAround({ date, id }: EntryCursor): WindowRange {
  return { anchor: { date, id }, newerCount: PAGE_SIZE, olderCount: PAGE_SIZE };
}

// Drops one entry more than the page adds: FlashList keeps the scroll position across a large
// index shift only when the data length changes.
function getRetainedCount(length: number, addedCount: number): number {
  return length < WINDOW_CAPACITY ? length : length - addedCount - 1;
}

/** Returns null at the oldest entry. */
export function getOlderRange({ entries, olderPageSize }: EntryWindow): WindowRange | null {
  const last = entries.at(-1);
  if (!last || olderPageSize === 0) return null;
  return {
    anchor: { date: last.date, id: last.id },
    newerCount: getRetainedCount(entries.length, olderPageSize) - 1,
    olderCount: 1 + PAGE_SIZE,
  };
}

/** Returns null at the newest entry. */
export function getNewerRange({ entries, newerPageSize }: EntryWindow): WindowRange | null {
  const [first] = entries;
  if (!first || newerPageSize === 0) return null;
  return {
    anchor: { date: first.date, id: first.id },
    newerCount: PAGE_SIZE,
    olderCount: getRetainedCount(entries.length, newerPageSize),
  };
}

export function readEntryWindow(
  { library }: Core,
  timelineId: string,
  { anchor, newerCount, olderCount }: WindowRange,
): Promise<EntryWindow> {
  const condition = buildTimelineCondition(timelineId);
  return library.read(async (reader) => {
    const newerEntries = await selectEntryPreviews(
      reader,
      `WHERE ${condition} AND (date, id) > (?, ?) ORDER BY date, id LIMIT ?`,
      [timelineId, anchor.date, anchor.id, newerCount + PAGE_SIZE],
    );
    const olderEntries = await selectEntryPreviews(
      reader,
      `WHERE ${condition} AND (date, id) <= (?, ?) ORDER BY date DESC, id DESC LIMIT ?`,
      [timelineId, anchor.date, anchor.id, olderCount + PAGE_SIZE],
    );
    const beforeAnchor = newerEntries.slice(0, newerCount).reverse();
    return {
      entries: [...beforeAnchor, ...olderEntries.slice(0, olderCount)],
      anchorIndex: beforeAnchor.length,
      newerPageSize: Math.max(0, newerEntries.length - newerCount),
      olderPageSize: Math.max(0, olderEntries.length - olderCount),
    };
  });
}

/** Returns the years that hold active entries, newest first, with one index seek per year. */
export async function listEntryYears({ library }: Core, timelineId: string): Promise<number[]> {
  const rows = await library.all<{ year: string }>(
    `WITH RECURSIVE years (year) AS (
       VALUES ('~')
       UNION ALL
       SELECT (SELECT substr(date, 1, 4) FROM entries
               WHERE ${buildTimelineCondition(timelineId)} AND date < years.year
               ORDER BY date DESC LIMIT 1)
       FROM years WHERE year IS NOT NULL)
     SELECT year FROM years WHERE year < '~' ORDER BY year DESC`,
    [timelineId],
  );
  return rows.map(({ year }) => Number(year));
}
