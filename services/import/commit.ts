import { chunks } from '@/domain/chunks';
import { ITEM_KINDS, type Kind, type Unstamped } from '@/domain/records/kinds';
import type { Services } from '@/services';
import type { Reader } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';
import { removeOrphanFiles } from '@/services/photos/orphans';
import type { Task } from '@/services/task';

import { copyPhotos, type PhotoCopy } from './photos';
import type { PreviewItem } from './preview';
import type { ImportFile } from './read-file';
import { buildRecords, IMPORTED_KINDS, type ImportRecords } from './records';

const SAVE_BATCH_SIZE = 250;
const PHOTO_PROGRESS_SHARE = 0.9;

export interface ImportResult {
  readonly records: ImportRecords;
  readonly unreadablePhotoCount: number;
  /** Ids that another device may hold too. Empty when the pull before the import succeeded. */
  readonly unverifiedIds: ReadonlySet<string>;
}

function planPhotoCopies(services: Services, file: ImportFile, items: readonly PreviewItem[]) {
  const photoPaths = new Set(
    items.flatMap(({ candidate }) => (candidate.kind === 'entry' ? candidate.photoPaths : [])),
  );
  return file.zipEntries
    .filter(({ name }) => photoPaths.has(name))
    .map((zipEntry): PhotoCopy => ({ id: services.ports.device.randomId(), zipEntry }));
}

/** Sync can store an item with the same derived id after the preview was built. */
async function excludeStoredItems(reader: Reader, items: readonly PreviewItem[]) {
  let newItems = items;
  for (const kind of ITEM_KINDS) {
    const ids = items.filter(({ candidate }) => candidate.kind === kind).map(({ id }) => id);
    const storedItems = await reader.getMany(kind, ids);
    newItems = newItems.filter(({ id }) => !storedItems.has(id));
  }
  return newItems;
}

/** The later parts of a split entry can still be stored, and edited, after the first is deleted. */
async function excludeStoredEntryParts(reader: Reader, records: ImportRecords) {
  const partIds = records.entry.map(({ id }) => id);
  const storedParts = await reader.getMany('entry', partIds);
  const entry = records.entry.filter(({ id }) => !storedParts.has(id));
  const photoIds = new Set(entry.flatMap((part) => part.photoIds));
  return { ...records, entry, photo: records.photo.filter(({ id }) => photoIds.has(id)) };
}

/** Returns the ids of the items, categories and timelines in `records` that have no tombstone. */
async function findUnknownIds(reader: Reader, records: ImportRecords): Promise<Set<string>> {
  const unknownIds = new Set<string>();
  for (const kind of [...ITEM_KINDS, 'category', 'timeline'] as const) {
    const ids = records[kind].map(({ id }) => id);
    const tombstones = await reader.tombstones(kind, ids);
    for (const id of ids) if (!tombstones.has(id)) unknownIds.add(id);
  }
  return unknownIds;
}

async function saveRecords(tx: Transaction, records: ImportRecords, task: Task): Promise<void> {
  const totalCount = IMPORTED_KINDS.reduce((total, kind) => total + records[kind].length, 0);
  let savedCount = 0;
  for (const kind of IMPORTED_KINDS) {
    for (const batch of chunks<Unstamped<Kind>>(records[kind], SAVE_BATCH_SIZE)) {
      await tx.saveAll<Kind>(kind, batch);
      savedCount += batch.length;
      await task.reportProgress(savedCount / totalCount);
    }
  }
}

/** Stores `items` in one transaction. A failure or cancellation leaves no records or files. */
export async function commitImport(
  services: Services,
  file: ImportFile,
  items: readonly PreviewItem[],
  task: Task,
): Promise<ImportResult> {
  const { library, pack, photos, sync, time } = services;
  const copies = planPhotoCopies(services, file, items);
  const photoIds = copies.map(({ id }) => id);
  const photoShare = copies.length > 0 ? PHOTO_PROGRESS_SHARE : 0;
  try {
    const photoByPath = await copyPhotos(services, file, copies, task.createSubtask(0, photoShare));
    // Another device may have imported the same items, and edited or archived them since.
    const wasPulled = (await task.waitFor(sync.pullNow())) === 'pulled';
    const isPackOwned = await pack.owned();
    const context = { now: time.now(), today: time.today(), isPackOwned, photoByPath };
    const storeItems = async (tx: Transaction): Promise<ImportResult> => {
      const newItems = await excludeStoredItems(tx, items);
      const records = await excludeStoredEntryParts(tx, await buildRecords(tx, newItems, context));
      const unverifiedIds = wasPulled ? new Set<string>() : await findUnknownIds(tx, records);
      await saveRecords(tx, records, task.createSubtask(photoShare, 1));
      return { records, unverifiedIds, unreadablePhotoCount: copies.length - photoByPath.size };
    };
    return await library.write(storeItems, 'import', /* source */ 'import');
  } finally {
    photos.release(photoIds);
    await removeOrphanFiles(services, photoIds);
  }
}
