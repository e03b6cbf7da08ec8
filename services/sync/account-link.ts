import type { Core } from '@/services/core';
import { countItems } from '@/services/items/summaries';
import type { Transaction } from '@/services/library/transaction';
import { BELONGS_TO_ARCHIVE } from '@/services/library/tables';
import { SyncError } from '@/services/ports/sync-store';

import { insertBlobs, listMarkerRefs } from './cloud-blobs';
import { META_KEYS } from './meta-keys';
import { enqueueAllRecords } from './outbox';

/** Links the library to its first account. Returns false when it is linked to a different one. */
export async function linkAccount(tx: Transaction, accountId: string): Promise<boolean> {
  const linkedAccountId = await tx.meta(META_KEYS.accountId);
  if (linkedAccountId === null) await tx.setMeta(META_KEYS.accountId, accountId);
  return linkedAccountId === null || linkedAccountId === accountId;
}

/** Discards all knowledge of the previous cloud data, and queues the whole library for upload. */
export async function relinkAccount({ library }: Core, accountId: string): Promise<void> {
  // The link changes last, so an interruption leaves the question open.
  await enqueueAllRecords(library);
  await library.write(async (tx) => {
    await tx.setMeta(META_KEYS.accountId, accountId);
    await tx.setMeta(META_KEYS.markerRef, null);
    await tx.setMeta(META_KEYS.cursor, null);
    await tx.setMeta(META_KEYS.firstPullCompleted, null);
    await tx.setMeta(META_KEYS.declinedAccountId, null);
    await tx.run('DELETE FROM superseded_tombstones');
  }, 'sync');
}

/** Call after a complete pull. A library without a marker adopts an existing one. */
export async function adoptMarker(tx: Transaction): Promise<void> {
  if (await tx.meta(META_KEYS.markerRef)) return;
  const [markerRef = null] = await listMarkerRefs(tx);
  await tx.setMeta(META_KEYS.markerRef, markerRef);
}

/** Whether the marker that this library knew is gone from the cloud. */
export async function isCloudWiped({ library, ports }: Core): Promise<boolean> {
  const markerRef = await library.meta(META_KEYS.markerRef);
  return markerRef !== null && !(await ports.syncStore.hasMarker(markerRef));
}

/** Ends a run during which the account was wiped or switched. The retry reports which. */
export async function throwIfLinkLost({ library, ports }: Core): Promise<void> {
  const markerRef = await library.meta(META_KEYS.markerRef);
  // The library has no marker until its first pull completes.
  const isLinked =
    markerRef === null
      ? (await ports.syncStore.status()).accountId === (await library.meta(META_KEYS.accountId))
      : await ports.syncStore.hasMarker(markerRef);
  if (!isLinked) throw new SyncError('unavailable');
}

export async function ensureMarker({ library, ports }: Core): Promise<void> {
  if (await library.meta(META_KEYS.markerRef)) return;
  const marker = await ports.syncStore.initialize();
  await library.write(async (tx) => {
    await insertBlobs(tx, [marker]);
    await tx.setMeta(META_KEYS.markerRef, marker.ref);
  }, 'sync');
}

/**
 * Without a usable account the first pull cannot complete. Its remaining pages may hold a
 * `lockRequest`, so archived items stay behind the setting, which the user can turn off.
 */
export async function cancelFirstPull({ library, lock, ports, settings }: Core): Promise<void> {
  if (!(await library.meta(META_KEYS.firstPullPending))) return;
  const hasArchivedItems = (await countItems(library, BELONGS_TO_ARCHIVE)) > 0;
  if (hasArchivedItems && (await ports.deviceLock.hasPasscode())) {
    await settings.update({ archiveLock: true });
  }
  await library.write((tx) => tx.setMeta(META_KEYS.firstPullPending, null), 'sync');
  await lock.refresh();
}
