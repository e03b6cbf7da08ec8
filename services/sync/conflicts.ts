import { isoInstant } from '@/domain/calendar/local-time';
import { pickFieldGroup } from '@/domain/records/field-groups';
import type { Item, Kind } from '@/domain/records/kinds';
import { getContentStamp } from '@/domain/records/stamps';
import { buildConflictCopy } from '@/domain/sync/conflict-copy';
import type { Transaction } from '@/services/library/transaction';

import { META_KEYS } from './meta-keys';

type Fields = Readonly<Record<string, unknown>>;

interface EditorSave {
  readonly kind: Kind;
  /** The version that the editor opened. */
  readonly opened: Fields;
  readonly stored: Item;
  /** The version that is about to replace `stored`. */
  readonly saved: Fields;
}

export async function addConflictCount(tx: Transaction, count: number): Promise<void> {
  if (count === 0) return;
  const total = Number(await tx.meta(META_KEYS.conflictCount)) + count;
  await tx.setMeta(META_KEYS.conflictCount, String(total));
}

/** Skips the `copies` that exist or were erased here, and returns the others. */
export async function writeConflictCopies(
  tx: Transaction,
  kind: Kind,
  copies: readonly Item[],
): Promise<Item[]> {
  if (copies.length === 0) return [];
  const ids = copies.map(({ id }) => id);
  const records = await tx.getMany(kind, ids);
  const tombstones = await tx.tombstones(kind, ids);
  const newCopies = copies.filter(({ id }) => !records.has(id) && !tombstones.has(id));
  await tx.put(kind, newCopies, 'synced');
  await addConflictCount(tx, newCopies.length);
  return newCopies;
}

/** Keeps a conflict copy when a save overwrites content that synced in while the editor was open. */
export async function keepOverwrittenContent(
  tx: Transaction,
  { kind, opened, stored, saved }: EditorSave,
): Promise<void> {
  if (getContentStamp(stored).updatedBy === tx.author.deviceId) return;
  const isOverwritten = Object.entries(pickFieldGroup(stored, 'content')).some(([name, value]) =>
    [opened, saved].every((version) => JSON.stringify(version[name]) !== JSON.stringify(value)),
  );
  if (!isOverwritten) return;
  await writeConflictCopies(tx, kind, [
    buildConflictCopy(stored, false, isoInstant(tx.author.now)),
  ]);
}
