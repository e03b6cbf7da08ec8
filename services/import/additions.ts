// A later import adds the photos and check-ins that a stored item lacks, and changes nothing else.
import { meetsTarget } from '@/domain/goals/check-in-value';
import { getScheduleOn } from '@/domain/goals/schedule';
import type { Candidate, EntryCandidate, GoalCandidate } from '@/domain/import/types';
import { getHistory } from '@/domain/records/history';
import { checkInId } from '@/domain/records/ids';
import type { Entry, Goal, Item, Unstamped } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import type { Reader } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';
import { filterUnreferencedPhotos } from '@/services/photos/orphans';

import { buildEntryParts, type RecordContext } from './records';

interface PhotoAdditions {
  /** Stored entries, each with the photos that it gains. */
  readonly extendedEntries: Entry[];
  /** The stored versions of `extendedEntries`. */
  readonly replacedEntries: Entry[];
  /** New entries for the photos that the stored ones cannot hold. */
  readonly overflowEntries: Unstamped<'entry'>[];
}

function isEditable(lock: Core['lock'], item: Item): boolean {
  return item.state !== 'trashed' && !lock.hides(item);
}

/** False once the entry has photos, or the owner has removed them. */
function acceptsPhotos(item: Item): boolean {
  if (!('photoIds' in item) || item.photoIds.length > 0) return false;
  return getHistory(item).stamps.photoIds?.source !== 'owner';
}

/** A Goal without a target, as version 1 imported, would count an amount below Loop's as complete. */
function adaptCheckIns(goal: Goal, { checkIns, rule }: GoalCandidate): GoalCandidate['checkIns'] {
  return checkIns.flatMap((checkIn) => {
    if (!checkIn.amount || getScheduleOn(goal, checkIn.day).target !== undefined) return checkIn;
    if (meetsTarget(checkIn.amount, rule)) return { ...checkIn, amount: null };
    return checkIn.note ? { ...checkIn, amount: 0 } : [];
  });
}

/** Omits the check-ins that are stored, and those that the owner, rather than Undo, has removed. */
async function listMissingCheckIns(reader: Reader, goal: Goal, candidate: GoalCandidate) {
  const checkIns = adaptCheckIns(goal, candidate);
  const ids = checkIns.map(({ day }) => checkInId(goal.id, day));
  const storedCheckIns = await reader.getMany('checkIn', ids);
  const tombstones = await reader.tombstones('checkIn', ids);
  return checkIns.filter(({ day }) => {
    const id = checkInId(goal.id, day);
    const tombstone = tombstones.get(id);
    return (
      !storedCheckIns.has(id) && (!tombstone || getHistory(tombstone).base.source === 'import')
    );
  });
}

export async function countMissingRecords(
  reader: Reader,
  item: Item,
  candidate: Candidate,
): Promise<number> {
  if (candidate.kind === 'entry') return acceptsPhotos(item) ? candidate.photoPaths.length : 0;
  if (candidate.kind !== 'goal' || !('schedules' in item)) return 0;
  return (await listMissingCheckIns(reader, item, candidate)).length;
}

export async function listAddableCheckIns(
  reader: Reader,
  lock: Core['lock'],
  goalId: string,
  candidate: GoalCandidate,
): Promise<GoalCandidate['checkIns']> {
  const goal = await reader.get('goal', goalId);
  return goal && isEditable(lock, goal) ? listMissingCheckIns(reader, goal, candidate) : [];
}

/** Each of `items` pairs a candidate with the id of the stored item that it was imported as. */
export async function buildPhotoAdditions(
  reader: Reader,
  lock: Core['lock'],
  items: readonly { id: string; candidate: Candidate }[],
  context: RecordContext,
): Promise<PhotoAdditions> {
  const additions: PhotoAdditions = {
    extendedEntries: [],
    replacedEntries: [],
    overflowEntries: [],
  };

  async function addPhotos(entryId: string, candidate: EntryCandidate) {
    const firstPart = await reader.get('entry', entryId);
    if (!firstPart || !isEditable(lock, firstPart) || !acceptsPhotos(firstPart)) return;
    const { timelineId, date, state } = firstPart;
    for (const part of buildEntryParts(entryId, { ...candidate, text: '' }, context)) {
      const storedPart = await reader.get('entry', part.id);
      if (!storedPart) {
        additions.overflowEntries.push({ ...part, timelineId, date, state });
      } else if (isEditable(lock, storedPart) && acceptsPhotos(storedPart)) {
        additions.extendedEntries.push({ ...storedPart, photoIds: part.photoIds });
        additions.replacedEntries.push(storedPart);
      }
    }
  }

  for (const { id, candidate } of items) {
    if (candidate.kind === 'entry') await addPhotos(id, candidate);
  }
  return additions;
}

/** Keeps every other change that was made to `extendedEntries` since the import. */
export async function removeAddedPhotos(
  tx: Transaction,
  extendedEntries: readonly Entry[],
): Promise<void> {
  const ids = extendedEntries.map(({ id }) => id);
  const storedEntries = await tx.getMany('entry', ids);
  const revertedEntries = extendedEntries.flatMap(({ id, photoIds: addedIds }) => {
    const entry = storedEntries.get(id);
    if (!entry) return [];
    const photoIds = entry.photoIds.filter((photoId) => !addedIds.includes(photoId));
    return photoIds.length < entry.photoIds.length ? { ...entry, photoIds } : [];
  });
  await tx.saveAll('entry', revertedEntries);
  const addedPhotoIds = extendedEntries.flatMap(({ photoIds }) => photoIds);
  await tx.drop('photo', await filterUnreferencedPhotos(tx, addedPhotoIds));
}
