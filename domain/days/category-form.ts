import { object } from 'yup';

import { LIMITS } from '@/constants/limits';
import { days as englishStrings } from '@/constants/strings/en/days';
import { days as chineseStrings } from '@/constants/strings/zh/days';
import * as field from '@/domain/records/fields';
import type { Category } from '@/domain/records/kinds';

export const normalizeCategoryName = (name: string) => name.normalize('NFKC').toLowerCase();

const RESERVED_NAMES = [
  ...[englishStrings, chineseStrings].flatMap(({ categories }) => [
    categories.all,
    categories.none,
  ]),
  'Uncategorized',
].map(normalizeCategoryName);

/** Whether `name` is the label of a built-in filter chip, in any of the app's languages. */
export function isReservedCategoryName(name: string): boolean {
  return RESERVED_NAMES.includes(normalizeCategoryName(name));
}

/** A category's editable fields. Its name must differ from those of `otherCategories`. */
export function buildCategoryFormSchema(otherCategories: readonly Pick<Category, 'name'>[]) {
  const takenNames = new Set(otherCategories.map(({ name }) => normalizeCategoryName(name)));
  return object({
    name: field
      .title(LIMITS.categoryName)
      .test('nameReserved', 'nameReserved', (name) => !isReservedCategoryName(name))
      .test('nameTaken', 'nameTaken', (name) => !takenNames.has(normalizeCategoryName(name))),
    color: field.hexColor(),
  });
}
