import type { IsoDate } from '@/domain/calendar/iso-date';
import type { Entry } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { describeLinkedDay } from '@/services/days/memory-wording';
import type { Reader } from '@/services/library/reader';
import { selectInBatches } from '@/services/library/select-in-batches';
import { LISTED_TIMELINE_ID } from '@/services/timeline/entry-previews';

/** One year of one timeline. */
export interface TimelineYear {
  readonly timelineId: string;
  /** Four digits. */
  readonly year: string;
}

export interface ExportedEntry extends Entry {
  /** Its Day, with the age on its date. Undefined unless that Day is active. */
  readonly linkedDay: string | undefined;
}

export function getYearRange(year: string): [first: IsoDate, last: IsoDate] {
  return [`${year}-01-01`, `${year}-12-31`];
}

/** The years that have active entries, the latest first. */
export function listTimelineYears(reader: Reader): Promise<TimelineYear[]> {
  return reader.all<TimelineYear>(
    `SELECT ${LISTED_TIMELINE_ID} AS timelineId, substr(date, 1, 4) AS year FROM entries
     WHERE state = 'active' GROUP BY 1, year ORDER BY year DESC`,
  );
}

/** The active entries of `year` in date order, from every timeline unless one is given. */
export async function readYearEntries(
  core: Core,
  year: string,
  timelineId?: string,
): Promise<ExportedEntry[]> {
  const today = core.time.today();
  const entries = await selectInBatches(core.library, 'entry', {
    where: `state = 'active' AND date BETWEEN ? AND ? AND coalesce(${LISTED_TIMELINE_ID} = ?, TRUE)`,
    orderBy: 'date, id',
    params: [...getYearRange(year), timelineId ?? null],
  });
  const dayIds = entries.flatMap(({ dayId }) => dayId ?? []);
  const days = await core.library.getMany('day', dayIds);
  return entries.map((entry) => {
    const day = entry.dayId ? days.get(entry.dayId) : undefined;
    const linkedDay =
      day?.state === 'active'
        ? describeLinkedDay(core.language(), day, entry.date, today).headline
        : undefined;
    return { ...entry, linkedDay };
  });
}
