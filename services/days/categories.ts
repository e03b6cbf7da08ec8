import type { Category } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { eraseContainer } from '@/services/items/erase-container';
import type { Reader } from '@/services/library/reader';
import { readNextSortIndex } from '@/services/library/sort-index';
import { createTask } from '@/services/task';

export function readCategories(reader: Reader): Promise<Category[]> {
  return reader.select('category', 'ORDER BY sortIndex, id');
}

/** Updates the category with this id, or appends a new one. */
export function saveCategory(
  { library }: Core,
  fields: Pick<Category, 'id' | 'name' | 'color'>,
): Promise<void> {
  return library.write(async (tx) => {
    const stored = await tx.get('category', fields.id);
    const sortIndex = stored?.sortIndex ?? (await readNextSortIndex(tx, 'category'));
    await tx.save('category', { ...stored, ...fields, sortIndex });
  });
}

/** Deletes a category and moves its Days to Uncategorised. */
export async function deleteCategory(core: Core, id: string, task = createTask()): Promise<void> {
  await eraseContainer(
    core,
    {
      kind: 'category',
      id,
      itemKind: 'day',
      itemCondition: 'categoryId = ?',
      getRemovalPatch: () => ({ categoryId: null }),
      getReversePatch: ({ categoryId }) => ({ categoryId: categoryId ?? id }),
    },
    task,
  );
}
