import type { Timeline } from '@/domain/records/kinds';
import { readBookSummary, type BookSummary } from '@/services/memory-export/book';
import { listTimelineYears } from '@/services/memory-export/entries';
import { listTimelines } from '@/services/timeline/timelines';

import type { Query } from './query';

export interface ExportableTimeline extends Timeline {
  /** Never empty; the latest first. */
  readonly years: readonly string[];
}

/** The timelines that have active entries. */
export const EXPORTABLE_TIMELINES_QUERY: Query<ExportableTimeline[]> = {
  kinds: ['entry', 'timeline'],
  read: ({ library }) =>
    library.read(async (reader) => {
      const timelineYears = await listTimelineYears(reader);
      return (await listTimelines(reader))
        .map((timeline) => ({
          ...timeline,
          years: timelineYears
            .filter(({ timelineId }) => timelineId === timeline.id)
            .map(({ year }) => year),
        }))
        .filter(({ years }) => years.length > 0);
    }),
};

export const BOOK_SUMMARY_QUERY: Query<BookSummary, [timelineId: string, year: string]> = {
  kinds: ['entry', 'timeline'],
  read: readBookSummary,
};
