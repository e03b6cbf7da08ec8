import { isSameJson } from '@/domain/canonical-json';
import type { Fields } from '@/domain/records/field-groups';
import { getStamp } from '@/domain/records/history';
import { listLostContent } from '@/domain/records/items';
import type { Item, ItemKind } from '@/domain/records/kinds';
import { buildConflictCopy } from '@/domain/sync/conflict-copy';
import { countItems } from '@/services/items/summaries';
import { IS_IN_TRASH } from '@/services/items/trash-periods';
import { IN_LIST, type Reader } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';

/** The SQL condition for a copy that is still in the Trash and whose notice is unacknowledged. */
export const HAS_CONFLICT_NOTICE = `copyOf IS NOT NULL
  AND id IN (SELECT id FROM conflict_notices) AND ${IS_IN_TRASH}`;

interface EditorSave {
  readonly kind: ItemKind;
  /** The version that the editor opened. */
  readonly opened: Fields;
  readonly stored: Item;
  /** The version that is about to replace `stored`. */
  readonly saved: Fields;
}

export async function addConflictNotices(tx: Transaction, kind: ItemKind, copies: readonly Item[]) {
  for (const { id } of copies) {
    await tx.run('INSERT OR IGNORE INTO conflict_notices (kind, id) VALUES (?, ?)', [kind, id]);
  }
}

export function removeConflictNotices(tx: Transaction, kind: ItemKind, ids: readonly string[]) {
  const query = `DELETE FROM conflict_notices WHERE kind = ? AND id ${IN_LIST}`;
  return tx.run(query, [kind, JSON.stringify(ids)]);
}

export function countConflictNotices(reader: Reader): Promise<number> {
  return countItems(reader, HAS_CONFLICT_NOTICE);
}

export function clearConflictNotices(tx: Transaction): Promise<void> {
  return tx.run('DELETE FROM conflict_notices');
}

/** Skips the `copies` that exist or were erased here, and returns the others. */
export async function writeConflictCopies(
  tx: Transaction,
  kind: ItemKind,
  copies: readonly Item[],
): Promise<Item[]> {
  if (copies.length === 0) return [];
  const ids = copies.map(({ id }) => id);
  const records = await tx.getMany(kind, ids);
  const tombstones = await tx.tombstones(kind, ids);
  const newCopies = copies.filter(({ id }) => !records.has(id) && !tombstones.has(id));
  await tx.writeRecords(kind, newCopies, { enqueueUpload: true });
  await addConflictNotices(tx, kind, newCopies);
  return newCopies;
}

/** Keeps a conflict copy when a save overwrites content that synced in while the editor was open. */
export async function keepOverwrittenContent(
  tx: Transaction,
  { kind, opened, stored, saved }: EditorSave,
): Promise<void> {
  const storedFields: Fields = stored;
  const lostFields = listLostContent(stored, saved).filter(
    (name) =>
      !isSameJson(opened[name], storedFields[name]) &&
      getStamp(stored, name).writer !== tx.author.deviceId,
  );
  if (lostFields.length === 0) return;
  const copy = buildConflictCopy({ loser: stored, lostFields }, tx.author.now);
  await writeConflictCopies(tx, kind, [copy]);
}
