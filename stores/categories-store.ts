import { bySortIndex } from '@/domain/ordering';
import type { Category } from '@/domain/records/kinds';
import { readCategories } from '@/services/days/categories';

import { defineQueryStore } from './query';

export const categoriesStore = defineQueryStore<Category[]>({
  kinds: ['category'],
  read: ({ library }) => readCategories(library),
  patch: (categories, { records: { category: changed } }) =>
    changed &&
    [
      ...categories.filter(({ id }) => !changed.has(id)),
      ...[...changed.values()].filter((category) => category !== null),
    ].sort(bySortIndex),
});
