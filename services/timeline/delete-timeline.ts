import { chunks } from '@/domain/chunks';
import type { Move } from '@/domain/records/items';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import type { Undo } from '@/services/items/update';
import type { Transaction } from '@/services/library/transaction';
import { yieldToScreen } from '@/services/time';

/** What happens to the entries of a deleted timeline. */
export type EntryDisposition = 'trash' | 'moveToDefault';

const MOVE_BATCH_SIZE = 100;

export function countArchivedEntries({ library }: Core, timelineId: string): Promise<number> {
  return library.count('entry', `WHERE state = 'archived' AND timelineId = ?`, [timelineId]);
}

async function listUntrashedEntryIds(tx: Transaction, timelineId: string): Promise<string[]> {
  const rows = await tx.all<{ id: string }>(
    `SELECT id FROM entries WHERE state IN ('active', 'archived') AND timelineId = ?`,
    [timelineId],
  );
  return rows.map(({ id }) => id);
}

async function moveEntries(tx: Transaction, ids: readonly string[], move: Move): Promise<void> {
  for (const batch of chunks(ids, MOVE_BATCH_SIZE)) {
    await tx.moveItems('entry', batch, move);
    await yieldToScreen();
  }
}

/**
 * Entries keep their `timelineId`: one whose timeline does not exist belongs to the Default Timeline.
 * Returns null, changing nothing, when the user cancels the Archive Lock prompt.
 */
export async function deleteTimeline(
  { library, lock }: Core,
  id: string,
  disposition: EntryDisposition,
): Promise<Undo | null> {
  const deletion = await lock.authenticateOnRefusal(() =>
    library.write(async (tx) => {
      const timeline = await tx.get('timeline', id);
      if (!timeline) throw new AppError('errors.itemGone');
      // Erased first, so that the pack guard no longer treats its entries as read-only.
      await tx.erase('timeline', [id]);
      const trashedIds = disposition === 'trash' ? await listUntrashedEntryIds(tx, id) : [];
      await moveEntries(tx, trashedIds, 'trash');
      return { timeline, trashedIds };
    }),
  );
  if (deletion === 'cancelled') return null;

  const restoreTimeline = () =>
    library.write(async (tx) => {
      await tx.save('timeline', deletion.timeline);
      await moveEntries(tx, deletion.trashedIds, 'restore');
    }, 'undo');
  return async () => (await lock.authenticateOnRefusal(restoreTimeline)) !== 'cancelled';
}
