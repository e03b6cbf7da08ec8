import type { IsoDate } from '@/domain/calendar/iso-date';
import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import type { Entry } from '@/domain/records/kinds';
import type { Core } from '@/services/core';

import { buildTimelineCondition, selectEntryPreviews } from './entry-previews';

/** An entry's position in a timeline, which is sorted by date and then id, both descending. */
export type EntryCursor = Pick<Entry, 'date' | 'id'>;

export interface EntryFilter {
  readonly timelineId: string;
  readonly requiresPhotos: boolean;
}

export interface AdjacentEntries {
  readonly newer: EntryCursor | undefined;
  readonly older: EntryCursor | undefined;
}

/** Returns a cursor just before the newest entry of `date`. */
export function getDateCursor(date: IsoDate): EntryCursor {
  // '~' sorts after every id.
  return { date, id: '~' };
}

function buildCondition({ timelineId, requiresPhotos }: EntryFilter): string {
  return buildTimelineCondition(timelineId) + (requiresPhotos ? ` AND photoIds != '[]'` : '');
}

/** Returns up to `count` entries that compare with `cursor` by `operator`, nearest first. */
export function readEntryPage(
  { library }: Core,
  filter: EntryFilter,
  operator: '<' | '>' | '>=',
  cursor: EntryCursor,
  count: number,
) {
  const order = operator === '<' ? 'date DESC, id DESC' : 'date, id';
  return selectEntryPreviews(
    library,
    `WHERE ${buildCondition(filter)} AND (date, id) ${operator} (?, ?) ORDER BY ${order} LIMIT ?`,
    [filter.timelineId, cursor.date, cursor.id, count],
  );
}

/** Returns an entry's neighbours in its timeline. An archived or trashed entry has none. */
export async function readAdjacentEntries(core: Core, id: string): Promise<AdjacentEntries> {
  const entry = await core.library.get('entry', id);
  if (entry?.state !== 'active') return { newer: undefined, older: undefined };
  const timeline = await core.library.get('timeline', entry.timelineId);
  const filter = { timelineId: timeline?.id ?? DEFAULT_TIMELINE_ID, requiresPhotos: false };
  const [newer] = await readEntryPage(core, filter, '>', entry, 1);
  const [older] = await readEntryPage(core, filter, '<', entry, 1);
  return { newer, older };
}

/** Returns the first day of each month that has entries, newest first, with one seek per month. */
export async function listEntryMonths({ library }: Core, filter: EntryFilter): Promise<IsoDate[]> {
  const rows = await library.all<{ month: string }>(
    `WITH RECURSIVE months (month) AS (
       VALUES ('~')
       UNION ALL
       SELECT (SELECT substr(date, 1, 7) FROM entries
               WHERE ${buildCondition(filter)} AND date < months.month
               ORDER BY date DESC LIMIT 1)
       FROM months WHERE month IS NOT NULL)
     SELECT month FROM months WHERE month < '~' ORDER BY month DESC`,
    [filter.timelineId],
  );
  return rows.map(({ month }) => `${month}-01`);
}
