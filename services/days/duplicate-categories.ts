// Categories that were created with the same name on two devices end as one.
import { normalizeCategoryName } from '@/domain/days/category-form';
import { groupBy } from '@/domain/group-by';
import type { Category } from '@/domain/records/kinds';
import { getReadOnlyCondition } from '@/services/library/read-only';
import { selectValues } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';

const MOVED_DAYS_PER_STEP = 100;

/** Each group is ordered by id, so every device keeps the same category. */
async function groupCategoriesByName(tx: Transaction) {
  const clause = `WHERE NOT ${getReadOnlyCondition('category')} ORDER BY id`;
  return groupBy(await tx.select('category', clause), ({ name }) => normalizeCategoryName(name));
}

async function addRedirect(tx: Transaction, id: string, targetId: string) {
  await tx.run('UPDATE category_redirects SET targetId = ? WHERE targetId = ?', [targetId, id]);
  await tx.run('REPLACE INTO category_redirects (id, targetId) VALUES (?, ?)', [id, targetId]);
}

/** Returns whether more Days may remain. */
async function moveRedirectedDays(tx: Transaction): Promise<boolean> {
  const redirects = await tx.all<{ id: string; targetId: string }>(
    `SELECT id, targetId FROM category_redirects
     WHERE id NOT IN (SELECT id FROM categories) AND targetId IN (SELECT id FROM categories)`,
  );
  const source = `(SELECT id FROM days
    WHERE categoryId = ? AND NOT ${getReadOnlyCondition('day')} LIMIT ${MOVED_DAYS_PER_STEP})`;
  for (const { id, targetId } of redirects) {
    const dayIds = await selectValues(tx, 'id', source, [id]);
    if (dayIds.length === 0) continue;
    await tx.patchAll('day', dayIds, () => ({ categoryId: targetId }));
    return true;
  }
  return false;
}

/** Redirects `duplicate`, which another device has merged, to the category with its name. */
export async function redirectMergedCategory(tx: Transaction, duplicate: Category): Promise<void> {
  const target = (await groupCategoriesByName(tx)).get(normalizeCategoryName(duplicate.name))?.[0];
  if (target) await addRedirect(tx, duplicate.id, target.id);
}

/**
 * Call only after a complete pull, since a later page may rename or delete a category. Returns
 * whether it must be called again.
 */
export async function mergeDuplicateCategories(tx: Transaction): Promise<boolean> {
  for (const [target, ...duplicates] of (await groupCategoriesByName(tx)).values()) {
    for (const { id } of duplicates) {
      await addRedirect(tx, id, target!.id);
      await tx.erase('category', [id]);
    }
  }
  return moveRedirectedDays(tx);
}
