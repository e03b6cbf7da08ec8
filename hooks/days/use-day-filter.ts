import { ALL_CATEGORIES, UNCATEGORISED } from '@/domain/days/list';
import { useAppStore } from '@/hooks/use-services';
import { daysStore } from '@/stores/days-store';

import { useCategories } from './use-categories';

/** The selected filter chip. It falls back to `ALL_CATEGORIES` when that chip no longer exists. */
export function useDayFilter() {
  const categories = useCategories().data ?? [];
  const storedFilter = useAppStore(daysStore, (state) => state.filter);
  const setFilter = useAppStore(daysStore, (state) => state.setFilter);
  const categoryId = categories.find(({ id }) => id === storedFilter)?.id ?? null;
  const isUncategorised = storedFilter === UNCATEGORISED && categories.length > 0;
  const filter = categoryId ?? (isUncategorised ? UNCATEGORISED : ALL_CATEGORIES);
  return { filter, categoryId, setFilter };
}
