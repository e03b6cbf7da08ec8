import { ITEM_KINDS } from '@/domain/records/kinds';
import type { Services } from '@/services';
import type { WriteStep } from '@/services/library';
import type { Reader } from '@/services/library/reader';
import { removeOrphanFiles } from '@/services/photos/orphans';
import type { Stop } from '@/services/ports/clock';
import type { Task } from '@/services/task';

import type { PreviewItem } from './duplicates';
import { getIndexKey, readItemIndex } from './item-index';
import { copyPhotos, type PhotoCopy } from './photos';
import type { ImportFile } from './read-file';
import type { RecordContext } from './records';
import { rollBackImport } from './rollback';
import { runSteps } from './steps';
import { createImportLog, planStoreSteps, type ImportLog } from './store-steps';

const PHOTO_PROGRESS_SHARE = 0.9;

export interface ImportResult extends ImportLog {
  readonly unreadablePhotoCount: number;
  /** Ids that another device may hold too. Empty when the pull before the import succeeded. */
  readonly unverifiedIds: ReadonlySet<string>;
}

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
async function excludeStoredItems(reader: Reader, items: readonly PreviewItem[], task: Task) {
  const candidates = items.map(({ candidate }) => candidate);
  const index = await readItemIndex(reader, candidates, task);
  return items.filter(({ id, contentId, status, candidate: { kind } }) => {
    const isStored = (ownId: string) =>
      index.get(getIndexKey({ kind, id: ownId }))?.isErased === false;
    return status === 'incomplete' || !(isStored(id) || isStored(contentId));
  });
}

/** Returns the ids that had no tombstone, among the records that Undo would erase one by one. */
function findUnknownIds({ records, addedCheckIns, replacedTombstones }: ImportLog): Set<string> {
  const unknownIds = new Set<string>();
  for (const kind of [...ITEM_KINDS, 'category', 'timeline', 'checkIn'] as const) {
    for (const { id } of kind === 'checkIn' ? addedCheckIns : records[kind]) {
      if (!replacedTombstones.has(id)) unknownIds.add(id);
    }
  }
  return unknownIds;
}

async function storeItems(
  services: Services,
  items: readonly PreviewItem[],
  context: RecordContext,
  task: Task,
): Promise<ImportLog> {
  const { library } = services;
  const log = createImportLog();
  const missingItems = await excludeStoredItems(library, items, task.createSubtask(0, 0));
  const steps = await planStoreSteps(services, missingItems, context, log);

  async function runOrRollBack(writeStep: WriteStep) {
    try {
      await runSteps(steps, writeStep, task);
    } catch (error) {
      await rollBackImport(library, log);
      throw error;
    }
  }

  await library.writeInSteps(runOrRollBack, 'import', /* source */ 'import');
  return log;
}

/** Stores `items` in short transactions. A failure or cancellation leaves no records or files. */
export async function commitImport(
  services: Services,
  file: ImportFile,
  items: readonly PreviewItem[],
  task: Task,
): Promise<ImportResult> {
  const { pack, photos, sync, time } = services;
  const copies = planPhotoCopies(services, file, items);
  const photoIds = copies.map(({ id }) => id);
  const photoShare = copies.length > 0 ? PHOTO_PROGRESS_SHARE : 0;
  let resumeSync: Stop | undefined;
  try {
    const photoByPath = await copyPhotos(services, copies, task.createSubtask(0, photoShare));
    // Another device may have imported the same items, and edited or archived them since.
    const pull = sync.pullNow();
    // No step is uploaded before the last, so a rollback has nothing to remove from other devices.
    resumeSync = sync.pause();
    const wasPulled = (await task.waitFor(pull)) === 'pulled';
    const isPackOwned = await pack.owned();
    const context = { now: time.now(), today: time.today(), isPackOwned, photoByPath };
    const log = await storeItems(services, items, context, task.createSubtask(photoShare, 1));
    return {
      ...log,
      unverifiedIds: wasPulled ? new Set() : findUnknownIds(log),
      unreadablePhotoCount: copies.length - photoByPath.size,
    };
  } finally {
    resumeSync?.();
    photos.release(photoIds);
    await removeOrphanFiles(services, photoIds);
  }
}
