import { getIdFingerprint } from '@/domain/import/identity';
import type { Candidate } from '@/domain/import/types';
import { ITEM_KINDS, type ItemKind, type ItemRef } from '@/domain/records/kinds';
import { selectValues, type Reader } from '@/services/library/reader';
import { TABLES } from '@/services/library/tables';
import { processInBatches, type Task } from '@/services/task';

const BATCH_SIZE = 2000;

export interface IndexedItem extends ItemRef {
  /** True when only its tombstone remains. */
  readonly isErased: boolean;
}

export function getIndexKey({ kind, id }: ItemRef): string {
  return `${kind}|${kind === 'entry' ? getIdFingerprint(id) : id}`;
}

/**
 * Returns the stored and erased items that `candidates` can match, by `getIndexKey`. An item that
 * Undo erased is omitted, as if it was never imported.
 */
export async function readItemIndex(
  reader: Reader,
  candidates: readonly Candidate[],
  task: Task,
): Promise<Map<string, IndexedItem>> {
  const index = new Map<string, IndexedItem>();

  async function addItems(kind: ItemKind, source: string, { isErased }: { isErased: boolean }) {
    const ids = await selectValues(reader, 'id', source);
    await processInBatches(ids, BATCH_SIZE, task, (batch) => {
      for (const id of batch) index.set(getIndexKey({ kind, id }), { kind, id, isErased });
    });
  }

  const hasEntries = candidates.some(({ kind }) => kind === 'entry');
  for (const kind of ITEM_KINDS) {
    if (kind === 'entry' && !hasEntries) continue;
    const tombstones = `tombstones
      WHERE kind = '${kind}' AND details ->> '$.history.base.source' IS NOT 'import'`;
    await addItems(kind, tombstones, { isErased: true });
    // Stored items come last, so that each replaces a tombstone with the same key.
    await addItems(kind, TABLES[kind], { isErased: false });
  }
  return index;
}
