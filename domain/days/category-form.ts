import { object } from 'yup';

import { LIMITS } from '@/constants/limits';
import * as field from '@/domain/records/fields';
import type { Category } from '@/domain/records/kinds';

export const normalizeCategoryName = (name: string) => name.normalize('NFKC').toLowerCase();

/** A category's editable fields. Its name must differ from those of `otherCategories`. */
export function buildCategoryFormSchema(otherCategories: readonly Pick<Category, 'name'>[]) {
  const takenNames = new Set(otherCategories.map(({ name }) => normalizeCategoryName(name)));
  return object({
    name: field
      .title(LIMITS.categoryName)
      .test('nameTaken', 'nameTaken', (name) => !takenNames.has(normalizeCategoryName(name))),
    color: field.hexColor(),
  });
}
