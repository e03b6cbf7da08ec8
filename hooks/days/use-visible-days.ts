import { useEffect } from 'react';

import { ALL_CATEGORIES, filterDays, type DayOrder, type DaySummary } from '@/domain/days/list';
import { useBatchedStore } from '@/hooks/use-batched-store';
import { useAppStore } from '@/hooks/use-services';
import { daysStore } from '@/stores/days-store';
import { LOADING, type Loadable } from '@/stores/query';

import { useCategories } from './use-categories';

interface VisibleDays {
  readonly days: DaySummary[];
  readonly sort: DayOrder['sort'];
}

/** The loaded Days that match `filter`, in display order. */
export function useVisibleDays(filter: string): Loadable<VisibleDays> {
  const list = useBatchedStore(daysStore, (state) => state.list);
  const loadAll = useAppStore(daysStore, (state) => state.loadAll);
  const categories = useCategories();

  useEffect(() => {
    if (filter !== ALL_CATEGORIES) loadAll();
  }, [filter, loadAll]);

  if (list.status !== 'ready') return list;
  if (categories.status !== 'ready') return categories;
  const days = filterDays(list.data, filter, categories.data);
  if (days.length === 0 && !list.data.isComplete) return LOADING;
  return { status: 'ready', data: { days, sort: list.data.order.sort } };
}
