import { SECOND_MS } from '@/constants/time';
import type { Services } from '@/services';
import { dropErasedCheckIns } from '@/services/items/erase';
import { replayRestoreJournal } from '@/services/items/restore-journal';
import { purgeTrash } from '@/services/items/trash';
import { expireTrash } from '@/services/items/trash-periods';
import type { Stop } from '@/services/ports/clock';
import type { Files } from '@/services/ports/files';

import { sweepPhotoFiles, sweepPhotoRecords } from './photo-sweep';

/** Lets the first screen finish its queries before the clean-up joins the database queue. */
export const CLEANUP_DELAY_MS = SECOND_MS;

async function clearScratchDirectory(files: Files): Promise<void> {
  const fileNames = await files.list('scratch');
  await Promise.all(fileNames.map((fileName) => files.remove(`scratch/${fileName}`)));
}

/**
 * Finishes interrupted bulk work, purges expired Trash, and deletes the photo records and files that
 * nothing refers to.
 */
export async function removeExpiredData(services: Services): Promise<void> {
  await replayRestoreJournal(services);
  const pullResult = await services.sync.pullNow();
  await services.library.writeInSteps(dropErasedCheckIns, 'upkeep');
  const periods = await expireTrash(services);
  // The cloud may hold a restore of an expired item, or an item that references an orphan file.
  if (pullResult === 'failed') return;
  await purgeTrash(services, periods);
  await sweepPhotoRecords(services);
  await sweepPhotoFiles(services);
}

export function startLaunchCleanup(services: Services): Stop {
  const { events, ports } = services;
  const reportError = (error: unknown) =>
    events.emit('problem', { title: 'trash.cleanupFailed', error });
  // Not delayed: a file that launched the app is copied to `scratch` right after this listing.
  clearScratchDirectory(ports.files).catch(reportError);
  return ports.clock.after(CLEANUP_DELAY_MS, () =>
    // A kill during a backup leaves its copy of the database.
    Promise.all([ports.database.remove('export'), removeExpiredData(services)]).catch(reportError),
  );
}
