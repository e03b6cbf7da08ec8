import type { IsoDate } from '@/domain/calendar/iso-date';
import { listMemoryDates } from '@/domain/days/memory-dates';
import type { Day } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { IN_LIST } from '@/services/library/reader';
import { selectEntryPreviews, type EntryPreview } from '@/services/timeline/entry-previews';

export interface DayMemory extends EntryPreview {
  readonly isOnOccurrence: boolean;
}

export interface DayMemories {
  readonly entries: readonly DayMemory[];
  readonly hasMore: boolean;
}

/** The newest `limit` active entries that are linked to an active Day or dated on an occurrence. */
export function readDayMemories(
  { library, time }: Core,
  dayId: string,
  limit: number,
): Promise<DayMemories> {
  return library.read(async (reader) => {
    const day = await reader.get('day', dayId);
    const [oldest] = await reader.all<{ date: IsoDate }>(
      `SELECT date FROM entries WHERE state = 'active' ORDER BY date LIMIT 1`,
    );
    if (day?.state !== 'active' || !oldest) return { entries: [], hasMore: false };
    const dates = listMemoryDates(day, oldest.date, time.today());
    const previews = await selectEntryPreviews(
      reader,
      `WHERE id IN (
         SELECT id FROM entries WHERE dayId = ? AND state = 'active'
         UNION SELECT id FROM entries WHERE state = 'active' AND date ${IN_LIST})
       ORDER BY date DESC, id DESC LIMIT ?`,
      [dayId, JSON.stringify(dates), limit + 1],
    );
    return {
      entries: previews
        .slice(0, limit)
        .map((entry) => ({ ...entry, isOnOccurrence: dates.includes(entry.date) })),
      hasMore: previews.length > limit,
    };
  });
}

/** The active Days to which any entry is linked, by id. */
export async function readLinkedDays({ library }: Core): Promise<Map<string, Day>> {
  const days = await library.select(
    'day',
    `WHERE state = 'active' AND EXISTS (SELECT 1 FROM entries WHERE dayId = days.id)`,
  );
  return new Map(days.map((day) => [day.id, day]));
}
