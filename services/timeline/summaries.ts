import type { IsoDate } from '@/domain/calendar/iso-date';
import type { Core } from '@/services/core';

import { buildTimelineCondition, selectEntryPreviews, type EntryPreview } from './entry-previews';
import { listTimelines } from './timelines';

const LATEST_ENTRY_COUNT = 3;

export interface TimelineSummary {
  readonly entryCount: number;
  readonly latestDate: IsoDate | null;
}

/** Returns summaries by timeline id. Each read queues separately, so other screens' reads interleave. */
export async function readTimelineSummaries({ library }: Core) {
  const summaries = new Map<string, TimelineSummary>();
  for (const { id } of await listTimelines(library)) {
    const [summary] = await library.all<TimelineSummary>(
      `SELECT count(*) AS entryCount, max(date) AS latestDate FROM entries
       WHERE ${buildTimelineCondition(id)}`,
      [id],
    );
    summaries.set(id, summary!);
  }
  return summaries;
}

/** Returns the newest active entries of all timelines. */
export function listLatestEntries({ library }: Core): Promise<EntryPreview[]> {
  const clause = `WHERE state = 'active' ORDER BY date DESC, id DESC LIMIT ?`;
  return selectEntryPreviews(library, clause, [LATEST_ENTRY_COUNT]);
}
