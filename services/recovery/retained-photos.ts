// An empty or older database does not know every photo on the device. Such files are retained,
// which exempts them from the sweep, until a backup or the cloud brings back their items.
import { arrayOf, finiteNumber, parseStoredValue, text } from '@/domain/stored-value';
import type { Transaction } from '@/services/library/transaction';
import { filterUnreferencedPhotos, listPhotoFileIds } from '@/services/photos/orphans';
import type { Ports } from '@/services/ports';

const RETAINED_IDS_KEY = 'photos.retainedIds';
/** Counts the writes of photo records, both in `meta` and in the key-value store. */
const REVISION_KEY = 'photos.revision';

const parseRevision = (json: string | null) => parseStoredValue(json, finiteNumber()) ?? 0;

async function retainUnreferenced(tx: Transaction, photoIds: readonly string[]) {
  const retainedIds = await filterUnreferencedPhotos(tx, photoIds);
  await tx.setMeta(RETAINED_IDS_KEY, retainedIds.length > 0 ? JSON.stringify(retainedIds) : null);
  return retainedIds;
}

export async function retainPhotoFiles({ files }: Ports, tx: Transaction): Promise<string[]> {
  return retainUnreferenced(tx, await listPhotoFileIds(files, 'photos'));
}

/** Retains the photo files if the database was replaced by an older one. Returns the revision. */
async function reconcileRevision(ports: Ports, tx: Transaction): Promise<number> {
  const revision = parseRevision(await tx.meta(REVISION_KEY));
  const latestRevision = parseRevision(await ports.keyValue.get(REVISION_KEY));
  if (revision >= latestRevision) return revision;
  await retainPhotoFiles(ports, tx);
  await tx.setMeta(REVISION_KEY, String(latestRevision));
  return latestRevision;
}

/** Pass the result to `savePhotoRevision` once `tx` has committed. */
export async function incrementPhotoRevision(ports: Ports, tx: Transaction): Promise<number> {
  const revision = (await reconcileRevision(ports, tx)) + 1;
  await tx.setMeta(REVISION_KEY, String(revision));
  return revision;
}

/** Never rejects: the write has committed, and the next one stores a higher revision. */
export function savePhotoRevision({ keyValue }: Ports, revision: number): Promise<void> {
  return keyValue.set(REVISION_KEY, String(revision)).catch(() => undefined);
}

/** Releases the retained photos that are referenced again, and returns the ids of the rest. */
export async function refreshRetainedPhotos(ports: Ports, tx: Transaction): Promise<string[]> {
  await reconcileRevision(ports, tx);
  const json = await tx.meta(RETAINED_IDS_KEY);
  if (json === null) return [];
  const photoIds = parseStoredValue(json, arrayOf(text()));
  return photoIds ? retainUnreferenced(tx, photoIds) : retainPhotoFiles(ports, tx);
}
