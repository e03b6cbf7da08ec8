import { monthEnd, type IsoDate } from '@/domain/calendar/iso-date';
import type { Core } from '@/services/core';

import { selectEntryPreviews, type EntryPreview } from './entry-previews';

/** Returns active entries from this date in earlier years. In a common year, 28 February includes the 29th. */
export function listEntriesOnThisDay({ library }: Core, today: IsoDate): Promise<EntryPreview[]> {
  const monthAndDay = today.slice(5);
  const includesLeapDay = monthAndDay === '02-28' && monthEnd(today) === today;
  // Without INDEXED BY, the planner scans the date index to avoid the sort.
  return selectEntryPreviews(
    library,
    `INDEXED BY entries_by_month_and_day
     WHERE state = 'active' AND substr(date, 6) IN (?, ?) AND date < ?
     ORDER BY date DESC, id DESC`,
    [monthAndDay, includesLeapDay ? '02-29' : monthAndDay, today],
  );
}
