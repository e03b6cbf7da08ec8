import { clampedDate } from '@/domain/calendar/iso-date';
import type { DayOccurrences } from '@/domain/days/year-overview';
import { ITEM_KINDS } from '@/domain/records/kinds';
import { readOccurrences } from '@/services/days/list';
import { readMonthItems, readYearsWithItems } from '@/services/month-items';

import type { Query } from './query';

const QUERY_TRIGGERS = { kinds: [...ITEM_KINDS, 'checkIn'], events: ['time'] } as const;
export const MONTH_QUERY = { ...QUERY_TRIGGERS, read: readMonthItems };
export const YEARS_QUERY = { ...QUERY_TRIGGERS, read: readYearsWithItems };

export const YEAR_OCCURRENCES_QUERY: Query<DayOccurrences[], [year: number]> = {
  kinds: ['day'],
  read: ({ library }, year) =>
    readOccurrences(library, clampedDate(year, 1, 1), clampedDate(year, 12, 31)),
};

export const HAS_LUNAR_DAY_QUERY: Query<boolean> = {
  kinds: ['day'],
  read: async ({ library }) =>
    (await library.count('day', "WHERE state = 'active' AND isLunar")) > 0,
};
