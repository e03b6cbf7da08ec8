import { chunks } from '@/domain/chunks';
import { ITEM_KINDS, type Kind, type Unstamped } from '@/domain/records/kinds';
import type { Services } from '@/services';
import type { Reader } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';
import { removeOrphanFiles } from '@/services/photos/orphans';
import type { Task } from '@/services/task';

import { buildAdditions, type Additions } from './additions';
import type { PreviewItem } from './duplicates';
import { getIndexKey, readItemIndex } from './item-index';
import { copyPhotos, type PhotoCopy } from './photos';
import type { ImportFile } from './read-file';
import { buildRecords, IMPORTED_KINDS, type ImportRecords } from './records';

const SAVE_BATCH_SIZE = 250;
const PHOTO_PROGRESS_SHARE = 0.9;

export interface ImportResult {
  /** Every new record, including those among `additions`. */
  readonly records: ImportRecords;
  readonly additions: Additions;
  readonly unreadablePhotoCount: number;
  /** Ids that another device may hold too. Empty when the pull before the import succeeded. */
  readonly unverifiedIds: ReadonlySet<string>;
}

const isIncomplete = ({ status }: PreviewItem) => status === 'incomplete';

function planPhotoCopies(services: Services, file: ImportFile, items: readonly PreviewItem[]) {
  const { source, zipEntries } = file;
  if (!source) return [];
  const photoPaths = new Set(
    items.flatMap(({ candidate }) => (candidate.kind === 'entry' ? candidate.photoPaths : [])),
  );
  return zipEntries
    .filter(({ name }) => photoPaths.has(name))
    .map((zipEntry): PhotoCopy => ({ id: services.ports.device.randomId(), source, zipEntry }));
}

/** Sync can store an item with the same derived id after the preview was built. */
async function excludeStoredItems(reader: Reader, items: readonly PreviewItem[]) {
  const index = await readItemIndex(reader);
  return items.filter(({ id, contentId, candidate: { kind } }) =>
    [id, contentId].every((ownId) => index.get(getIndexKey({ kind, id: ownId }))?.isErased ?? true),
  );
}

/** The later parts of a split entry can still be stored, and edited, after the first is deleted. */
async function excludeStoredEntryParts(reader: Reader, records: ImportRecords) {
  const partIds = records.entry.map(({ id }) => id);
  const storedParts = await reader.getMany('entry', partIds);
  return { ...records, entry: records.entry.filter(({ id }) => !storedParts.has(id)) };
}

/** Adds the new records among `additions`, and omits the photos that no entry uses. */
function combineRecords(records: ImportRecords, additions: Additions): ImportRecords {
  const entry = [...records.entry, ...additions.overflowEntries];
  const photoIds = new Set(
    [...entry, ...additions.extendedEntries].flatMap((part) => part.photoIds),
  );
  const photo = records.photo.filter(({ id }) => photoIds.has(id));
  return { ...records, entry, photo, checkIn: [...records.checkIn, ...additions.checkIns] };
}

/** Returns the ids without a tombstone, among the records that Undo would erase one by one. */
async function findUnknownIds(
  reader: Reader,
  records: ImportRecords,
  { checkIns }: Additions,
): Promise<Set<string>> {
  const unknownIds = new Set<string>();
  for (const kind of [...ITEM_KINDS, 'category', 'timeline', 'checkIn'] as const) {
    const ids = (kind === 'checkIn' ? checkIns : records[kind]).map(({ id }) => id);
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
  const { library, lock, pack, photos, sync, time } = services;
  const copies = planPhotoCopies(services, file, items);
  const photoIds = copies.map(({ id }) => id);
  const photoShare = copies.length > 0 ? PHOTO_PROGRESS_SHARE : 0;
  try {
    const photoByPath = await copyPhotos(services, copies, task.createSubtask(0, photoShare));
    // Another device may have imported the same items, and edited or archived them since.
    const wasPulled = (await task.waitFor(sync.pullNow())) === 'pulled';
    const isPackOwned = await pack.owned();
    const context = { now: time.now(), today: time.today(), isPackOwned, photoByPath };
    const storeItems = async (tx: Transaction): Promise<ImportResult> => {
      const newItems = await excludeStoredItems(
        tx,
        items.filter((item) => !isIncomplete(item)),
      );
      const newRecords = await excludeStoredEntryParts(
        tx,
        await buildRecords(tx, newItems, context),
      );
      const additions = await buildAdditions(tx, lock, items.filter(isIncomplete), context);
      const records = combineRecords(newRecords, additions);
      const unverifiedIds = wasPulled
        ? new Set<string>()
        : await findUnknownIds(tx, records, additions);
      await saveRecords(tx, records, task.createSubtask(photoShare, 1));
      await tx.saveAll('entry', additions.extendedEntries);
      return {
        records,
        additions,
        unverifiedIds,
        unreadablePhotoCount: copies.length - photoByPath.size,
      };
    };
    return await library.write(storeItems, 'import', /* source */ 'import');
  } finally {
    photos.release(photoIds);
    await removeOrphanFiles(services, photoIds);
  }
}
