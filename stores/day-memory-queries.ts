import type { DaySummary } from '@/domain/days/list';
import { readSortedDays } from '@/services/days/list';
import { readDayMemories, readLinkedDays, type DayMemories } from '@/services/days/memories';

import { defineQueryStore, type Query } from './query';

export const DAY_MEMORIES_QUERY: Query<DayMemories, [dayId: string, limit: number]> = {
  kinds: ['day', 'entry'],
  events: ['time'],
  read: readDayMemories,
};

export const linkedDaysStore = defineQueryStore({ kinds: ['day', 'entry'], read: readLinkedDays });

interface DayLinkState {
  readonly hasActiveDays: boolean;
  /** Null unless `dayId` is that of an active Day. */
  readonly title: string | null;
}

export const DAY_LINK_QUERY: Query<DayLinkState, [dayId: string | null]> = {
  kinds: ['day'],
  async read({ library }, dayId) {
    const day = dayId === null ? undefined : await library.get('day', dayId);
    if (day?.state === 'active') return { hasActiveDays: true, title: day.title };
    const activeCount = await library.count('day', "WHERE state = 'active'");
    return { hasActiveDays: activeCount > 0, title: null };
  },
};

export const LINKABLE_DAYS_QUERY: Query<DaySummary[]> = {
  kinds: ['day'],
  async read({ library, time }) {
    const { entries } = await readSortedDays(library, { sort: 'own', today: time.today() });
    return entries.map(({ day }) => day);
  },
};
