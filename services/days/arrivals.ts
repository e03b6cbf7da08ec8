import type { IsoDate } from '@/domain/calendar/iso-date';
import {
  findDayArrival,
  findRecentArrival,
  getOfferStart,
  type DayArrival,
  type EntryLink,
} from '@/domain/days/arrival';
import type { Core } from '@/services/core';
import { mapInBatches } from '@/services/task';

import { DAYS_PER_BATCH, readSortedDays } from './list';

export async function readRecentArrivals({ library }: Core, today: IsoDate): Promise<DayArrival[]> {
  const { entries } = await readSortedDays(library, { sort: 'own', today });
  const matches = await mapInBatches(entries, DAYS_PER_BATCH, ({ day }) =>
    findRecentArrival(day, today) ? [day.id] : [],
  );
  const ids = matches.flat();
  if (ids.length === 0) return [];
  const days = await library.getMany('day', ids);
  return [...days.values()].flatMap((day) => findDayArrival(day, today) ?? []);
}

/** The dates and links of the active entries that can be the memory of a recent arrival. */
export function readRecentEntryLinks({ library, time }: Core): Promise<EntryLink[]> {
  const today = time.today();
  return library.all<EntryLink>(
    `SELECT DISTINCT date, dayId FROM entries WHERE state = 'active' AND date BETWEEN ? AND ?`,
    [getOfferStart(today), today],
  );
}
