// The ids of archived items, kept outside the database so that restoring an older snapshot can
// archive them again.
import { belongsToArchive, placeInArchive } from '@/domain/records/items';
import { ITEM_KINDS } from '@/domain/records/kinds';
import { stampGroups } from '@/domain/records/stamps';
import { arrayOf, parseStoredValue, text } from '@/domain/stored-value';
import type { ChangeSet } from '@/services/library/changes';
import { IN_LIST, type Reader } from '@/services/library/reader';
import { BELONGS_TO_ARCHIVE, TABLES } from '@/services/library/tables';
import type { Transaction } from '@/services/library/transaction';
import type { KeyValue } from '@/services/ports/key-value';

const STORAGE_KEY = 'recovery.archivedIds';
const UNARCHIVED_IN_LIST = `WHERE id ${IN_LIST} AND NOT ${BELONGS_TO_ARCHIVE}`;

async function readJournal(keyValue: KeyValue): Promise<string[]> {
  return parseStoredValue(await keyValue.get(STORAGE_KEY), arrayOf(text())) ?? [];
}

/** Call before `changes` commit, so that no archived item is ever missing from the journal. */
export async function journalArchivedItems(keyValue: KeyValue, changes: ChangeSet): Promise<void> {
  const archivedIds = ITEM_KINDS.flatMap((kind) =>
    [...(changes.records[kind]?.values() ?? [])].flatMap((item) =>
      item && belongsToArchive(item) ? item.id : [],
    ),
  );
  if (archivedIds.length === 0) return;
  const storedIds = await readJournal(keyValue);
  const ids = [...new Set([...storedIds, ...archivedIds])];
  if (ids.length !== storedIds.length) await keyValue.set(STORAGE_KEY, JSON.stringify(ids));
}

/** Removes the items that have left the Archive. */
export async function pruneArchiveJournal(keyValue: KeyValue, reader: Reader): Promise<void> {
  const ids = new Set(await readJournal(keyValue));
  if (ids.size === 0) return;
  for (const kind of ITEM_KINDS) {
    const query = `SELECT id FROM ${TABLES[kind]} ${UNARCHIVED_IN_LIST}`;
    const rows = await reader.all<{ id: string }>(query, [JSON.stringify([...ids])]);
    for (const { id } of rows) ids.delete(id);
  }
  await keyValue.set(STORAGE_KEY, JSON.stringify([...ids]));
}

export async function replayArchiveJournal(keyValue: KeyValue, tx: Transaction): Promise<void> {
  const ids = JSON.stringify(await readJournal(keyValue));
  for (const kind of ITEM_KINDS) {
    const exposedItems = await tx.select(kind, UNARCHIVED_IN_LIST, [ids]);
    const archivedItems = exposedItems.map((item) => ({
      ...placeInArchive(item),
      ...stampGroups(item, ['state'], tx.author),
    }));
    await tx.writeRecords(kind, archivedItems, { enqueueUpload: true });
  }
}
