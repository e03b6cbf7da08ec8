import type { IsoDate } from '@/domain/calendar/iso-date';
import type { Core } from '@/services/core';

import { buildTimelineCondition, selectEntryPreviews } from './entry-previews';
import { listTimelines } from './timelines';

const RECENT_ENTRY_COUNT = 10;

export interface TimelineSummary {
  readonly entryCount: number;
  readonly latestId: string | undefined;
  readonly latestDate: IsoDate | undefined;
  readonly recentPhotoIds: readonly string[];
}

/** Returns summaries by timeline id. Each read queues separately, so other screens' reads interleave. */
export async function readTimelineSummaries({ library }: Core) {
  const summaries = new Map<string, TimelineSummary>();
  for (const { id } of await listTimelines(library)) {
    const filter = `WHERE ${buildTimelineCondition(id)}`;
    const recentEntries = await selectEntryPreviews(
      library,
      `${filter} ORDER BY date DESC, id DESC LIMIT ${RECENT_ENTRY_COUNT}`,
      [id],
    );
    summaries.set(id, {
      entryCount: await library.count('entry', filter, [id]),
      latestId: recentEntries[0]?.id,
      latestDate: recentEntries[0]?.date,
      recentPhotoIds: recentEntries.flatMap((entry) => entry.photoIds),
    });
  }
  return summaries;
}
