import { getIdFingerprint } from '@/domain/import/identity';
import { ITEM_KINDS, type ItemRef } from '@/domain/records/kinds';
import type { Reader } from '@/services/library/reader';
import { TABLES } from '@/services/library/tables';

export interface IndexedItem extends ItemRef {
  /** True when only its tombstone remains. */
  readonly isErased: boolean;
}

export function getIndexKey({ kind, id }: ItemRef): string {
  return `${kind}|${kind === 'entry' ? getIdFingerprint(id) : id}`;
}

/** Returns every stored or erased item by its `getIndexKey`. */
export async function readItemIndex(reader: Reader): Promise<Map<string, IndexedItem>> {
  const index = new Map<string, IndexedItem>();
  for (const kind of ITEM_KINDS) {
    // Stored items come last, so that each replaces a tombstone with the same key.
    const rows = await reader.all<{ id: string; isErased: number }>(
      `SELECT id, 1 AS isErased FROM tombstones WHERE kind = ?
       UNION ALL SELECT id, 0 FROM ${TABLES[kind]} ORDER BY isErased DESC`,
      [kind],
    );
    for (const { id, isErased } of rows) {
      index.set(getIndexKey({ kind, id }), { kind, id, isErased: isErased === 1 });
    }
  }
  return index;
}
