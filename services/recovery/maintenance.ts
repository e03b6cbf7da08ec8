import { DAY_MS, SECOND_MS } from '@/constants/time';
import type { Core } from '@/services/core';
import { createDuty } from '@/services/duty';
import type { Ports } from '@/services/ports';
import type { Stop } from '@/services/ports/clock';

import { readSnapshotTime, takeSnapshot } from './snapshot';

/** How long a snapshot that cannot be replaced is kept. */
export const RETENTION_DAYS = 30;
/** Keeps the snapshot clear of launch and of the first sync. */
export const SNAPSHOT_DELAY_MS = 10 * SECOND_MS;

/** A time in the future counts too, so that a wrong clock cannot extend a period indefinitely. */
function hasElapsed({ clock }: Ports, days: number, since: number | undefined): boolean {
  return since === undefined || Math.abs(clock.now() - since) >= days * DAY_MS;
}

/** Takes the daily snapshot if it is due, and deletes one that is past its retention. */
export async function maintainRecoveryFiles(core: Core): Promise<void> {
  const { ports } = core;
  const takenAt = await readSnapshotTime(core);
  if (!hasElapsed(ports, 1, takenAt)) return;
  // Left behind by a recovery that was interrupted.
  await ports.database.remove('replacement');
  try {
    await takeSnapshot(core);
  } catch (error) {
    if (takenAt !== undefined && hasElapsed(ports, RETENTION_DAYS, takenAt)) {
      // Rejects if the library is damaged, when the snapshot is the only good copy.
      await core.library.verify();
      await ports.database.remove('snapshot');
    }
    throw error;
  }
}

export function startDailySnapshots(core: Core): Stop {
  return createDuty(core, {
    work: () => maintainRecoveryFiles(core),
    kinds: [],
    delayMs: SNAPSHOT_DELAY_MS,
    failure: 'recovery.snapshotFailed',
  }).start();
}
