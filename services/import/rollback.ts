import { getStamp } from '@/domain/records/history';
import type { Entry, Kind } from '@/domain/records/kinds';
import { AppError } from '@/services/errors';
import type { Library } from '@/services/library';
import type { Transaction } from '@/services/library/transaction';
import { createTask } from '@/services/task';

import { planRemovalSteps } from './removal-steps';
import { runSteps, splitIntoSteps } from './steps';
import type { ImportLog } from './store-steps';

/** An import stopped, and what it had stored could not be removed. */
export class PartialImportError extends AppError {
  constructor(cause: unknown) {
    super('importing.partlyImportedAdvice', undefined, { cause });
  }
}

function isLastEditImport(entry: Entry): boolean {
  const { source, sequence } = getStamp(entry, 'photoIds');
  return source === 'import' && sequence === Date.parse(entry.updatedAt);
}

/** Restores the stamps too: a new edit could outrank the photos that another device has added. */
async function restoreEntries(tx: Transaction, earlierEntries: readonly Entry[]): Promise<void> {
  const ids = earlierEntries.map(({ id }) => id);
  const storedEntries = await tx.getMany('entry', ids);
  const restorableEntries = earlierEntries.filter(({ id }) => {
    const stored = storedEntries.get(id);
    return stored && isLastEditImport(stored);
  });
  await tx.writeRecords('entry', restorableEntries, { enqueueUpload: true });
}

/**
 * Reverts the steps in `log`. Sync must have been paused since the first, because this writes no new
 * tombstone, which would also erase another device's record with the same id.
 */
export async function rollBackImport(library: Library, log: ImportLog): Promise<void> {
  async function removeRows(tx: Transaction, kind: Kind, ids: readonly string[]) {
    await tx.drop(kind, ids);
    const tombstones = ids.flatMap((id) => log.replacedTombstones.get(id) ?? []);
    await tx.writeTombstones(kind, tombstones, { enqueueUpload: true });
  }

  const steps = [
    ...splitIntoSteps(log.replacedEntries, restoreEntries),
    // The check-ins of a new Goal can have replaced tombstones too.
    ...planRemovalSteps({ ...log, addedCheckIns: log.records.checkIn }, { removeRows }),
  ];
  try {
    await library.writeInSteps(
      (writeStep) => runSteps(steps, writeStep, createTask()),
      // Archive Lock must not keep an archived Goal that the import has just added.
      'upkeep',
      /* source */ 'import',
    );
  } catch (error) {
    throw new PartialImportError(error);
  }
}
