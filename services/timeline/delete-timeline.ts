import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import { authenticateBulkWrite } from '@/services/items/bulk-write';
import { eraseContainer } from '@/services/items/erase-container';
import { createRestoreJournal } from '@/services/items/restore-journal';
import { createUndo, type Undo } from '@/services/items/update';
import { createMovePatch } from '@/services/library/patch';
import type { Transaction } from '@/services/library/transaction';
import { isArchiveEdit } from '@/services/lock/guard';
import { createTask } from '@/services/task';

/** What happens to the entries of a deleted timeline. */
export type EntryDisposition = 'trash' | 'moveToDefault';

/** The SQL condition for the entries that go to the Trash. */
const TRASH_CONDITIONS: Record<EntryDisposition, string> = {
  trash: `state IN ('active', 'archived')`,
  moveToDefault: 'FALSE',
};

export function countArchivedEntries({ library }: Core, timelineId: string): Promise<number> {
  return library.count('entry', `WHERE state = 'archived' AND timelineId = ?`, [timelineId]);
}

/**
 * Entries keep their `timelineId`: one whose timeline does not exist belongs to the Default Timeline.
 * Returns null, changing nothing, when the user cancels the Archive Lock prompt.
 */
export async function deleteTimeline(
  core: Core,
  id: string,
  disposition: EntryDisposition,
  task = createTask(),
): Promise<Undo | null> {
  const { library, lock } = core;
  // The guards would refuse only the last step, so their conditions are checked before the first.
  if (id === DEFAULT_TIMELINE_ID) throw new AppError('timeline.defaultIsFixed');
  const timeline = await library.get('timeline', id);
  if (!timeline) throw new AppError('errors.itemGone');
  const isProtected =
    lock.isLocked() && (await isArchiveEdit({ kind: 'timeline', before: timeline }, library));
  if (isProtected && !(await authenticateBulkWrite(core))) return null;

  const getRestorePatch = createMovePatch('restore');
  const journal = disposition === 'trash' ? createRestoreJournal(id) : undefined;
  const trashedIds = await eraseContainer(
    core,
    {
      kind: 'timeline',
      id,
      itemKind: 'entry',
      itemCondition: `${TRASH_CONDITIONS[disposition]} AND timelineId = ?`,
      getRemovalPatch: createMovePatch('trash'),
      getReversePatch: getRestorePatch,
      journal,
    },
    task,
    { isAuthenticated: isProtected },
  );

  const restoreTimeline = async (tx: Transaction) => {
    await tx.save('timeline', timeline);
    await journal?.recordUndo(tx);
  };
  return createUndo(
    core,
    { kind: 'entry', ids: trashedIds, getPatch: getRestorePatch },
    { firstStep: restoreTimeline },
  );
}
