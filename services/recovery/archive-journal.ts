// The ids of archived items, kept outside the database so that restoring an older snapshot can
// archive them again. They are stored in segments, so that no write reads all of them.
import { chunks } from '@/domain/chunks';
import { belongsToArchive, placeInArchive } from '@/domain/records/items';
import { ITEM_KINDS } from '@/domain/records/kinds';
import { stampGroups } from '@/domain/records/stamps';
import { arrayOf, parseStoredValue, text } from '@/domain/stored-value';
import type { Library } from '@/services/library';
import type { ChangeSet } from '@/services/library/changes';
import { IN_LIST, selectValues, type Reader } from '@/services/library/reader';
import { BELONGS_TO_ARCHIVE, TABLES } from '@/services/library/tables';
import type { Transaction } from '@/services/library/transaction';
import type { KeyValue } from '@/services/ports/key-value';

/** The segment that receives new ids. Once it is full, they move to a numbered segment. */
const HEAD_KEY = 'recovery.archivedIds';
const SEGMENT_SIZE = 1000;
const EMPTY_SEGMENT = '[]';
const UNARCHIVED_IN_LIST = `WHERE id ${IN_LIST} AND NOT ${BELONGS_TO_ARCHIVE}`;

const getSegmentKey = (index: number) => `${HEAD_KEY}.${index}`;

async function readSegment(keyValue: KeyValue, key: string): Promise<string[]> {
  return parseStoredValue(await keyValue.get(key), arrayOf(text())) ?? [];
}

async function listSegmentKeys(keyValue: KeyValue): Promise<string[]> {
  const keys = [HEAD_KEY];
  while ((await keyValue.get(getSegmentKey(keys.length))) !== null) {
    keys.push(getSegmentKey(keys.length));
  }
  return keys;
}

/** Stores each of `segments` under the first number that is unused or empty. */
async function writeFullSegments(keyValue: KeyValue, segments: string[][]): Promise<void> {
  for (let index = 1; segments.length > 0; index++) {
    const key = getSegmentKey(index);
    const isFree = ((await keyValue.get(key)) ?? EMPTY_SEGMENT) === EMPTY_SEGMENT;
    if (isFree) await keyValue.set(key, JSON.stringify(segments.shift()));
  }
}

/** Call before `changes` commit, so that no archived item is ever missing from the journal. */
export async function journalArchivedItems(keyValue: KeyValue, changes: ChangeSet): Promise<void> {
  const archivedIds = ITEM_KINDS.flatMap((kind) =>
    [...(changes.records[kind]?.values() ?? [])].flatMap((item) =>
      item && belongsToArchive(item) ? item.id : [],
    ),
  );
  if (archivedIds.length === 0) return;
  const storedIds = await readSegment(keyValue, HEAD_KEY);
  const ids = [...new Set([...storedIds, ...archivedIds])];
  if (ids.length === storedIds.length) return;
  const segments = chunks(ids, SEGMENT_SIZE);
  await writeFullSegments(keyValue, segments.slice(0, -1));
  await keyValue.set(HEAD_KEY, JSON.stringify(segments.at(-1)));
}

/** Removes the items that have left the Archive, and the ids that are in two segments. */
export async function pruneArchiveJournal(keyValue: KeyValue, library: Library): Promise<void> {
  const keptIds = new Set<string>();

  async function pruneSegment(reader: Reader, key: string) {
    const storedIds = await readSegment(keyValue, key);
    const ids = new Set(storedIds.filter((id) => !keptIds.has(id)));
    for (const kind of ITEM_KINDS) {
      if (ids.size === 0) break;
      const source = `${TABLES[kind]} ${UNARCHIVED_IN_LIST}`;
      for (const id of await selectValues(reader, 'id', source, [JSON.stringify([...ids])])) {
        ids.delete(id);
      }
    }
    for (const id of ids) keptIds.add(id);
    if (ids.size < storedIds.length) await keyValue.set(key, JSON.stringify([...ids]));
  }

  // The head is last: otherwise, ids that leave it between two turns would count as duplicates.
  for (const key of (await listSegmentKeys(keyValue)).reverse()) {
    await library.read((reader) => pruneSegment(reader, key));
  }
}

export async function replayArchiveJournal(keyValue: KeyValue, tx: Transaction): Promise<void> {
  const keys = await listSegmentKeys(keyValue);
  const segments = await Promise.all(keys.map((key) => readSegment(keyValue, key)));
  const ids = JSON.stringify(segments.flat());
  for (const kind of ITEM_KINDS) {
    const exposedItems = await tx.select(kind, UNARCHIVED_IN_LIST, [ids]);
    const archivedItems = exposedItems.map((item) => ({
      ...placeInArchive(item),
      ...stampGroups(item, ['state'], tx.author),
    }));
    await tx.writeRecords(kind, archivedItems, { enqueueUpload: true });
  }
}
