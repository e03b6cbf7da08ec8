import { v5 as uuidV5 } from 'uuid';

import { isoInstant } from '@/domain/calendar/local-time';
import {
  createHistory,
  getHistory,
  getStamp,
  isSameStamp,
  type Stamp,
} from '@/domain/records/history';
import { belongsToArchive, CONTENT_FIELDS } from '@/domain/records/items';
import type { Item } from '@/domain/records/kinds';
import { WRITERS } from '@/domain/records/version-1';

import type { Conflict } from './merge';

const COPY_ID_NAMESPACE = '6f1d3b52-8c0e-4a47-9d25-b7e4a1c90f38';

interface CopyCause {
  readonly edits: readonly Stamp[];
  /** Separate the copies that have the same `edits` but keep different content. */
  readonly qualifiers: readonly string[];
}

/** Derived from its cause, so every device that makes a copy makes the same one. */
function getCopyId(itemId: string, { edits, qualifiers }: CopyCause): string {
  const names = edits.map(({ sequence, writer }) => `${isoInstant(sequence)} ${writer}`);
  return uuidV5([itemId, ...new Set(names), ...qualifiers].join(' '), COPY_ID_NAMESPACE);
}

/**
 * A copy of `item` for the Trash. Its stamp is the same on every device, so a restore or deletion
 * of it on one wins over the same copy made later on another.
 */
export function buildTrashedCopy(item: Item, cause: CopyCause, now: number): Item {
  const stamp: Stamp = { ...cause.edits[0]!, source: 'automatic' };
  return {
    ...item,
    id: getCopyId(item.id, cause),
    history: createHistory(stamp),
    state: 'trashed',
    stateAt: isoInstant(now),
    trashedAt: isoInstant(now),
    trashedFrom: belongsToArchive(item) ? 'archived' : 'active',
    copyOf: item.copyOf ?? item.id,
  };
}

export function buildConflictCopy({ loser, lostFields }: Conflict, now: number): Item {
  const edits = lostFields.map((name) => getStamp(loser, name));
  // One edit can lose its text in one merge and its photos in a later one, which needs two copies.
  const fieldsOfOtherEdits = CONTENT_FIELDS.filter(
    (name) => name in loser && !edits.some((edit) => isSameStamp(edit, getStamp(loser, name))),
  );
  return buildTrashedCopy(loser, { edits, qualifiers: fieldsOfOtherEdits }, now);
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
  const cause = { edits: [getContentStamp(copy)], qualifiers: [] };
  return ids.find((id) => getCopyId(id, cause) === copy.id);
}
