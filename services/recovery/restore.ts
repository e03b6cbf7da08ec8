import type { Services } from '@/services';
import type { Core } from '@/services/core';
import { discardDeviceId, loadDeviceId } from '@/services/device-id';
import { AppError } from '@/services/errors';
import type { ChangeSet } from '@/services/library/changes';
import { protectConflictCopies } from '@/services/library/copy-privacy';
import { diagnoseError } from '@/services/library/damage';
import { inTransaction, openDatabase } from '@/services/library/open';
import { createTransaction } from '@/services/library/transaction';
import type { Ports } from '@/services/ports';

import { replayArchiveJournal } from './archive-journal';
import { retainPhotoFiles } from './retained-photos';
import { salvageLibrary } from './salvage';
import { verifySnapshot } from './snapshot';

/** Completes the new database under another name, so that an interrupted recovery can restart. */
async function buildReplacement(ports: Ports, hasSnapshot: boolean): Promise<void> {
  const { clock, database, keyValue } = ports;
  if (hasSnapshot) await database.copy('snapshot', 'replacement');
  else await database.remove('replacement');
  const sql = await openDatabase(database, 'replacement');
  try {
    await sql.exec('PRAGMA journal_mode = WAL');
    const deviceId = await loadDeviceId(ports);
    // Archiving an item again is automatic, so that it reverses no deletion on another device.
    const author = { deviceId, now: clock.now(), source: 'automatic' } as const;
    const changes: ChangeSet = { origin: 'upkeep', records: {} };
    const tx = createTransaction(sql, author, changes, []);
    await inTransaction(sql, async () => {
      await salvageLibrary(database, tx);
      await replayArchiveJournal(keyValue, tx);
      await protectConflictCopies(tx, changes);
      await retainPhotoFiles(ports, tx);
    });
  } finally {
    await sql.close();
  }
}

async function announceRecovery({ events, lock, open }: Core): Promise<void> {
  await open();
  await lock.refresh();
  events.emit('recovered');
}

async function replaceLibrary(services: Services, hasSnapshot: boolean): Promise<void> {
  const { library, ports, settings, sync } = services;
  // Waits for the sync queue: a run that began on the damaged database must not reach the new one.
  if (sync.getStatus().isRunning) await sync.pullNow();
  await settings.update({ onboarded: true });
  await library.reopen(async () => {
    // The sync cursor is valid for one device id, so this also makes sync pull everything again.
    await discardDeviceId(ports);
    await buildReplacement(ports, hasSnapshot);
    if (library.getDamage() !== 'missing' && (await ports.database.exists('library'))) {
      await ports.database.move('library', 'damaged');
    }
    await ports.database.move('replacement', 'library');
  });
}

/**
 * Replaces the damaged database with the snapshot, if there is one, plus what can be salvaged.
 * Does nothing if the owner cancels authentication.
 */
export async function recoverLibrary(services: Services): Promise<void> {
  const hasSnapshot = (await verifySnapshot(services)) !== undefined;
  const replace = () => replaceLibrary(services, hasSnapshot);
  // A snapshot can hold text that has since been deleted or moved into the Archive.
  const result = await (hasSnapshot ? services.lock.runAuthenticated(replace) : replace());
  if (result !== 'cancelled') await announceRecovery(services);
}

/** Opens the same file again, which succeeds if the damage is confined to part of it. */
export async function retryLibrary(core: Core): Promise<void> {
  try {
    await core.library.reopen();
    await announceRecovery(core);
  } catch (error) {
    throw (await diagnoseError(error)) ? new AppError('recovery.stillDamaged') : error;
  }
}
