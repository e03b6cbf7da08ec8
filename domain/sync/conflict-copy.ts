import { v5 as uuidV5 } from 'uuid';

import { isoInstant } from '@/domain/calendar/local-time';
import { createHistory, getHistory, getStamp, type Stamp } from '@/domain/records/history';
import { belongsToArchive } from '@/domain/records/items';
import type { Item } from '@/domain/records/kinds';
import { WRITERS } from '@/domain/records/version-1';

import type { Conflict } from './merge';

const COPY_ID_NAMESPACE = '6f1d3b52-8c0e-4a47-9d25-b7e4a1c90f38';

/** Derived from the edits that caused it, so every device that makes a copy makes the same one. */
export function getCopyId(itemId: string, causes: readonly Stamp[]): string {
  const names = causes.map(({ sequence, writer }) => `${isoInstant(sequence)} ${writer}`);
  return uuidV5([itemId, ...new Set(names)].join(' '), COPY_ID_NAMESPACE);
}

/**
 * A copy of `item` for the Trash. Its stamp is the same on every device, so a restore or deletion
 * of it on one wins over the same copy made later on another.
 */
export function buildTrashedCopy(item: Item, causes: readonly Stamp[], now: number): Item {
  const stamp: Stamp = { ...causes[0]!, source: 'automatic' };
  return {
    ...item,
    id: getCopyId(item.id, causes),
    history: createHistory(stamp),
    state: 'trashed',
    stateAt: isoInstant(now),
    trashedAt: isoInstant(now),
    trashedFrom: belongsToArchive(item) ? 'archived' : 'active',
    copyOf: item.copyOf ?? item.id,
  };
}

export function buildConflictCopy({ loser, lostFields }: Conflict, now: number): Item {
  const lostEdits = lostFields.map((name) => getStamp(loser, name));
  return buildTrashedCopy(loser, lostEdits, now);
}

const getContentStamp = (item: Item) => getStamp(item, 'text' in item ? 'text' : 'title');

/** Version 1 wrote no `copyOf`, and set the `stateAt` of a copy to the time of its content edit. */
export function isVersion1Copy(item: Item): boolean {
  if (item.state !== 'trashed' || item.copyOf) return false;
  const isFromVersion1 = WRITERS.state in getHistory(item).seen;
  return isFromVersion1 && Date.parse(item.stateAt) === getContentStamp(item).sequence;
}

export function isConflictCopy(item: Item): boolean {
  return Boolean(item.copyOf) || isVersion1Copy(item);
}

export function findVersion1OriginalId(copy: Item, ids: readonly string[]): string | undefined {
  const causes = [getContentStamp(copy)];
  return ids.find((id) => getCopyId(id, causes) === copy.id);
}
