import { belongsToArchive, placeInArchive } from '@/domain/records/items';
import { ITEM_KINDS, type Item } from '@/domain/records/kinds';
import { stampGroups } from '@/domain/records/stamps';

import type { ChangeSet } from './changes';
import { BELONGS_TO_ARCHIVE, TABLES } from './tables';
import type { Transaction } from './transaction';

const canAffectPrivacy = (item: Item | null) => !item || !!item.copyOf || belongsToArchive(item);

/** Moves a conflict copy behind Archive Lock when `changes` leave its original there. */
export async function protectConflictCopies(tx: Transaction, changes: ChangeSet): Promise<void> {
  for (const kind of ITEM_KINDS) {
    if (![...(changes.records[kind]?.values() ?? [])].some(canAffectPrivacy)) continue;
    const exposedCopies = await tx.select(
      kind,
      `AS copy WHERE copyOf IS NOT NULL AND trashedFrom = 'active' AND (
         EXISTS (SELECT 1 FROM ${TABLES[kind]} WHERE id = copy.copyOf AND ${BELONGS_TO_ARCHIVE})
         OR EXISTS (SELECT 1 FROM tombstones
           WHERE kind = '${kind}' AND id = copy.copyOf AND details ->> 'wasArchived'))`,
    );
    const protectedCopies = exposedCopies.map((copy) => ({
      ...placeInArchive(copy),
      ...stampGroups(copy, ['state'], { ...tx.author, source: 'automatic' }),
    }));
    await tx.writeRecords(kind, protectedCopies, { enqueueUpload: true });
  }
}
