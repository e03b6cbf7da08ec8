import { useEffect } from 'react';

import { useAppStore } from '@/hooks/use-services';
import { daySelectionStore } from '@/stores/day-selection-store';
import { daysStore } from '@/stores/days-store';

import { useDayFilter } from './use-day-filter';
import { useVisibleDays } from './use-visible-days';

/** `selectedIds` omits the Days that the filter hides, so an action never changes an unseen Day. */
export function useDaySelection() {
  const selection = useAppStore(daySelectionStore, (state) => state);
  const loadAll = useAppStore(daysStore, (state) => state.loadAll);
  const { filter } = useDayFilter();
  const visibleIds = useVisibleDays(filter).data?.days.map(({ id }) => id) ?? [];

  // "Select all" must include the rows that the list has not loaded yet.
  useEffect(() => loadAll(), [loadAll]);

  return {
    ...selection,
    visibleIds,
    selectedIds: visibleIds.filter((id) => selection.selectedIds?.has(id)),
  };
}
