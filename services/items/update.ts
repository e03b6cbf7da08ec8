import { chunks } from '@/domain/chunks';
import type { Fields } from '@/domain/records/field-groups';
import type { ItemKind } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import type { GetPatch, Patch } from '@/services/library/patch';
import { BELONGS_TO_ARCHIVE } from '@/services/library/tables';
import type { Transaction } from '@/services/library/transaction';
import type { AccessGrant } from '@/services/lock/session';
import { createTask, processInBatches, type Task } from '@/services/task';

import { authenticateBulkWrite, filterMatchingIds, runBulkWrite, STEP_SIZE } from './bulk-write';
import type { RestoreJournal } from './restore-journal';

const LOOKUP_BATCH_SIZE = 1000;

/** False when the user cancels the Archive Lock prompt. */
export type Undo = (task?: Task) => Promise<boolean>;

interface ItemsPatch<K extends ItemKind> {
  readonly kind: K;
  readonly ids: readonly string[];
  readonly getPatch: GetPatch<K>;
}

interface ItemsUpdate<K extends ItemKind> extends ItemsPatch<K> {
  /** Lets the Undo pass Archive Lock without a prompt. */
  readonly undoGrant?: AccessGrant;
  /** For a move to the Trash that takes several steps. */
  readonly journal?: RestoreJournal;
}

interface UndoOptions {
  /** Passes Archive Lock without a prompt. */
  readonly grant?: AccessGrant;
  /** Runs before any item is patched. */
  readonly firstStep?: (tx: Transaction) => Promise<void>;
}

/** Whether one of `ids` is stored and matches the SQL `condition`. */
async function hasItem(
  { library }: Core,
  kind: ItemKind,
  ids: readonly string[],
  condition = 'TRUE',
) {
  for (const batch of chunks(ids, LOOKUP_BATCH_SIZE)) {
    if ((await filterMatchingIds(library, kind, batch, condition)).length > 0) return true;
  }
  return false;
}

/** An Undo that patches items. If Archive Lock protects one, it prompts before it writes. */
export function createUndo<K extends ItemKind>(
  core: Core,
  { kind, ids, getPatch }: ItemsPatch<K>,
  { grant, firstStep }: UndoOptions,
): Undo {
  return async (task = createTask()) => {
    const isProtected =
      core.lock.isLocked() && (await hasItem(core, kind, ids, BELONGS_TO_ARCHIVE));
    if (isProtected && !(await authenticateBulkWrite(core, grant))) return false;
    await runBulkWrite(
      core,
      async (writeStep) => {
        if (firstStep) await writeStep(firstStep);
        await processInBatches(ids, STEP_SIZE, task, (batch) =>
          writeStep((tx) => tx.patchAll(kind, batch, getPatch)),
        );
      },
      { origin: 'undo', isAuthenticated: isProtected },
    );
    return true;
  };
}

/**
 * Patches items, skipping the erased ones, and throws if all of them are erased. A failure or a
 * cancellation reverts the finished steps. Its Undo restores only the patched fields.
 */
export async function updateItems<K extends ItemKind>(
  core: Core,
  { kind, ids, getPatch, undoGrant, journal }: ItemsUpdate<K>,
  task = createTask(),
): Promise<Undo> {
  const reversePatches = new Map<string, Patch>();
  const committedIds: string[] = [];

  const getReversiblePatch: GetPatch<K> = (item, now) => {
    const patch = getPatch(item, now);
    const fields: Fields = item;
    const previousFields = Object.keys(patch).map((name) => [name, fields[name]]);
    reversePatches.set(item.id, Object.fromEntries(previousFields));
    return patch;
  };
  const revert = createUndo(
    core,
    { kind, ids: committedIds, getPatch: ({ id }) => reversePatches.get(id)! },
    { grant: undoGrant, firstStep: journal?.recordUndo },
  );

  async function patchBatch(tx: Transaction, batch: readonly string[]) {
    await tx.patchAll(kind, batch, getReversiblePatch);
    await journal?.recordStep(tx, { isLast: batch.at(-1) === ids.at(-1) });
  }

  try {
    await runBulkWrite(core, (writeStep) =>
      processInBatches(ids, STEP_SIZE, task, async (batch) => {
        await writeStep((tx) => patchBatch(tx, batch));
        committedIds.push(...batch.filter((id) => reversePatches.has(id)));
      }),
    );
  } catch (error) {
    await revert();
    throw error;
  }
  if (committedIds.length === 0) throw new AppError('errors.itemGone');

  return async (undoTask) => {
    if (!(await hasItem(core, kind, committedIds))) throw new AppError('errors.itemGone');
    return revert(undoTask);
  };
}
