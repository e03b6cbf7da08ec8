// Version 1 did not store the original of a conflict copy, but derived the copy's id from it.
import { placeInArchive } from '@/domain/records/items';
import { ITEM_KINDS, type Item, type ItemKind } from '@/domain/records/kinds';
import { WRITERS } from '@/domain/records/version-1';
import { findVersion1OriginalId, isVersion1Copy } from '@/domain/sync/conflict-copy';
import type { Connection } from '@/services/ports/database';

import { selectExposedCopies } from './exposed-copies';
import { createReader, type Reader } from './reader';
import { replaceRows } from './rows';
import { TABLES } from './tables';

async function listKnownIds(reader: Reader, kind: ItemKind): Promise<string[]> {
  const rows = await reader.all<{ id: string }>(
    `SELECT id FROM ${TABLES[kind]} UNION ALL SELECT id FROM tombstones WHERE kind = ?`,
    [kind],
  );
  return rows.map(({ id }) => id);
}

/**
 * The version 1 copies whose original is known, with `copyOf` set. Each comparison costs a hash, so
 * `changedIds` limits them to the pairs in which the copy or the original has changed.
 */
export async function resolveVersion1Copies(
  reader: Reader,
  kind: ItemKind,
  changedIds?: readonly string[],
): Promise<Item[]> {
  // Matches a partial index, so that a write does not scan the Trash.
  const clause = `WHERE state = 'trashed' AND copyOf IS NULL AND stateAt != trashedAt
    AND instr(history, '${WRITERS.state}')`;
  const linkedCopies: Item[] = [];
  for (const copy of (await reader.select(kind, clause)).filter(isVersion1Copy)) {
    const ids =
      changedIds && !changedIds.includes(copy.id) ? changedIds : await listKnownIds(reader, kind);
    const copyOf = findVersion1OriginalId(copy, ids);
    if (copyOf) linkedCopies.push({ ...copy, copyOf });
  }
  return linkedCopies;
}

/** Links the copies in a database of version 1, and protects those whose original is archived. */
export async function upgradeVersion1Copies(sql: Connection): Promise<void> {
  const reader = createReader(sql.all);
  for (const kind of ITEM_KINDS) {
    await replaceRows(sql, kind, await resolveVersion1Copies(reader, kind));
    await replaceRows(sql, kind, (await selectExposedCopies(reader, kind)).map(placeInArchive));
  }
}
