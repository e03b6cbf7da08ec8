import type { Move } from '@/domain/records/items';
import type { ItemKind, ItemRef, RecordOf } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import { createMovePatch } from '@/services/library/patch';
import type { Reader } from '@/services/library/reader';
import type { Task } from '@/services/task';

import { STEP_SIZE } from './bulk-write';
import { createRestoreJournal } from './restore-journal';
import { updateItems, type Undo } from './update';

export async function requireItem<K extends ItemKind>(
  reader: Reader,
  { kind, id }: ItemRef<K>,
): Promise<RecordOf<K>> {
  const item = await reader.get(kind, id);
  if (!item) throw new AppError('errors.itemGone');
  return item;
}

/** Archives, unarchives, trashes or restores items of one kind. */
export function moveItems(
  core: Core,
  kind: ItemKind,
  ids: readonly string[],
  move: Move,
  task?: Task,
): Promise<Undo> {
  // The user has just seen the items that they archive. Every other Undo is an ordinary edit.
  const undoGrant = move === 'archive' ? core.lock.createGrant() : undefined;
  const isJournalled = move === 'trash' && ids.length > STEP_SIZE;
  const journal = isJournalled ? createRestoreJournal(kind) : undefined;
  const getPatch = createMovePatch(move);
  return updateItems(core, { kind, ids, getPatch, undoGrant, journal }, task);
}

export function moveItem(core: Core, { kind, id }: ItemRef, move: Move): Promise<Undo> {
  return moveItems(core, kind, [id], move);
}
