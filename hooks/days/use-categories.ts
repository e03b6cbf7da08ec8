import { accentOf } from '@/constants/theme';
import type { Category } from '@/domain/records/kinds';
import { useAppStore } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { categoriesStore } from '@/stores/categories-store';
import type { Loadable } from '@/stores/query';

export function useCategories(): Loadable<Category[]> {
  return useAppStore(categoriesStore, (categories) => categories);
}

/** A category's name and its colour in the current scheme. Without a category, the accent. */
export function useCategory(categoryId: string | null) {
  const { scheme, colors } = useTheme();
  const category = useAppStore(categoriesStore, ({ data }) =>
    data?.find(({ id }) => id === categoryId),
  );
  return {
    name: category?.name,
    color: category ? accentOf(category.color)[scheme] : colors.accent,
    /** For `AccentScope`. */
    storedColor: category?.color ?? null,
  };
}
