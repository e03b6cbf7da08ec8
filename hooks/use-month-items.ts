import type { IsoDate } from '@/domain/calendar/iso-date';
import { MONTH_QUERY, YEARS_QUERY } from '@/stores/calendar-queries';

import { useQuery } from './use-query';

export function useMonthItems(firstDate: IsoDate) {
  return useQuery(MONTH_QUERY, firstDate);
}

export function useYearsWithItems() {
  return useQuery(YEARS_QUERY).data;
}
