import { belongsToArchive, placeInArchive } from '@/domain/records/items';
import { ITEM_KINDS, type Item, type ItemKind } from '@/domain/records/kinds';
import { stampGroups } from '@/domain/records/stamps';
import { isConflictCopy } from '@/domain/sync/conflict-copy';

import type { ChangeSet } from './changes';
import { selectExposedCopies } from './exposed-copies';
import type { Transaction } from './transaction';
import { resolveVersion1Copies } from './version-1-copies';

const canAffectPrivacy = (item: Item | null) =>
  !item || isConflictCopy(item) || belongsToArchive(item);

function writeStateChanges(tx: Transaction, kind: ItemKind, copies: readonly Item[]) {
  const stampedCopies = copies.map((copy) => ({
    ...copy,
    ...stampGroups(copy, ['state'], { ...tx.author, source: 'automatic' }),
  }));
  return tx.writeRecords(kind, stampedCopies, { enqueueUpload: true });
}

/** Moves a conflict copy behind Archive Lock when `changes` leave its original there. */
export async function protectConflictCopies(tx: Transaction, changes: ChangeSet): Promise<void> {
  for (const kind of ITEM_KINDS) {
    const changedItems = changes.records[kind];
    if (!changedItems || ![...changedItems.values()].some(canAffectPrivacy)) continue;
    const linkedCopies = await resolveVersion1Copies(tx, kind, [...changedItems.keys()]);
    await writeStateChanges(tx, kind, linkedCopies);
    await writeStateChanges(tx, kind, (await selectExposedCopies(tx, kind)).map(placeInArchive));
  }
}
