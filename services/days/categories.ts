import { SORT_GAP } from '@/domain/ordering';
import type { Category } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import type { Reader } from '@/services/library/reader';

export function readCategories(reader: Reader): Promise<Category[]> {
  return reader.select('category', 'ORDER BY sortIndex, id');
}

/** Updates the category with this id, or appends a new one. */
export function saveCategory(
  { library }: Core,
  fields: Pick<Category, 'id' | 'name' | 'color'>,
): Promise<void> {
  return library.write(async (tx) => {
    const categories = await readCategories(tx);
    const stored = categories.find(({ id }) => id === fields.id);
    const sortIndex = (categories.at(-1)?.sortIndex ?? 0) + SORT_GAP;
    await tx.save('category', { sortIndex, ...stored, ...fields });
  });
}

/** Deletes a category and moves its Days to Uncategorised. */
export function deleteCategory({ library }: Core, id: string): Promise<void> {
  return library.write(async (tx) => {
    const days = await tx.select('day', 'WHERE categoryId = ?', [id]);
    await tx.saveAll(
      'day',
      days.map((day) => ({ ...day, categoryId: null })),
    );
    await tx.erase('category', [id]);
  });
}
