import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import type { Task } from '@/services/task';

import { listMarkerRefs } from './cloud-blobs';
import type { Engine } from './engine';
import { META_KEYS } from './meta-keys';

/** The share of a deletion's progress that its downloads take. */
const DOWNLOAD_PROGRESS_SHARE = 0.5;

async function downloadCloudOnlyData(engine: Engine, task: Task) {
  await engine.pullRecords(() => task.reportProgress(0));
  await engine.photos.downloadCloudOnlyPhotos(task);
}

/** A new marker means that another device has uploaded since, and that data was not downloaded. */
async function canResumeDeletion({ library, ports }: Core): Promise<boolean> {
  if (!(await library.meta(META_KEYS.deletionPending))) return false;
  const knownRefs = await listMarkerRefs(library);
  const blobs = await ports.syncStore.listBlobs();
  return blobs.every(({ type, ref }) => type !== 'marker' || knownRefs.includes(ref));
}

/** Leaves the library local only, as if the user had declined to upload it again. */
async function endDeletion({ library }: Core, engine: Engine) {
  const accountId = await library.meta(META_KEYS.accountId);
  await library.write(async (tx) => {
    await tx.setMeta(META_KEYS.deletionPending, null);
    await tx.setMeta(META_KEYS.declinedAccountId, accountId);
  }, 'sync');
  await engine.link.updateLink('cloudWiped', accountId);
}

/** Deletes the app's cloud data, but only once this device holds all of it. */
export async function deleteCloudData(core: Core, engine: Engine, task: Task): Promise<void> {
  const { library, ports } = core;
  const provider = ports.syncStore.providerName;
  const link = await engine.link.checkLink();
  if (link === 'signedOut') throw new AppError('sync.errors.signedOut', { provider });
  if (link === 'accountChanged') throw new AppError('sync.accountChanged.reason', { provider });

  if (link === 'linked') {
    await downloadCloudOnlyData(engine, task.createSubtask(0, DOWNLOAD_PROGRESS_SHARE));
    if (await library.meta(META_KEYS.hasSkippedRecords)) {
      throw new AppError('sync.deletion.unreadable', { provider });
    }
  } else if (!(await canResumeDeletion(core))) {
    await endDeletion(core, engine);
    throw new AppError('sync.deletion.changedElsewhere', { provider });
  }

  await task.reportProgress(DOWNLOAD_PROGRESS_SHARE);
  await library.write((tx) => tx.setMeta(META_KEYS.deletionPending, '1'), 'sync');
  await ports.syncStore.deleteAll(task.createSubtask(DOWNLOAD_PROGRESS_SHARE, 1).reportProgress);
  await endDeletion(core, engine);
}

/** Downloads first, because the cloud data is unreachable afterwards. */
export async function disconnectAccount(core: Core, engine: Engine, task: Task): Promise<void> {
  const link = await engine.link.checkLink();
  if (link === 'signedOut') return;
  if (link === 'linked') await downloadCloudOnlyData(engine, task);
  await task.reportProgress(1);
  await core.ports.syncStore.disconnect();
  await engine.link.updateLink('signedOut', null);
}
