import type { IsoDate } from '@/domain/calendar/iso-date';
import { ITEM_KINDS } from '@/domain/records/kinds';
import { readMonthItems, readYearsWithItems } from '@/services/month-items';

import { useQuery } from './use-query';

const QUERY_TRIGGERS = { kinds: [...ITEM_KINDS, 'checkIn'], events: ['time'] } as const;
const MONTH_QUERY = { ...QUERY_TRIGGERS, read: readMonthItems };
const YEARS_QUERY = { ...QUERY_TRIGGERS, read: readYearsWithItems };

export function useMonthItems(firstDate: IsoDate) {
  return useQuery(MONTH_QUERY, firstDate);
}

export function useYearsWithItems() {
  return useQuery(YEARS_QUERY).data;
}
