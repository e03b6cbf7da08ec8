import { v5 as uuidV5 } from 'uuid';

import { LIMITS } from '@/constants/limits';
import { isSameJson } from '@/domain/canonical-json';
import { pickFieldGroup, type Fields } from '@/domain/records/field-groups';
import { getStamp, type Stamp, type Stamped } from '@/domain/records/history';
import { belongsToArchive, isItem, placeInArchive } from '@/domain/records/items';
import { isItemKind, type CheckIn, type Item, type Kind } from '@/domain/records/kinds';
import type { Tombstone } from '@/domain/records/stamps';
import { fitsLimit } from '@/domain/text';

const MERGE_WRITER_NAMESPACE = 'b2c7e0d4-53a1-4f6e-8a90-1c5d7e3f2b68';

export function isBehindArchiveLock(version: Stamped): boolean {
  return isItem(version) ? belongsToArchive(version) : (version as Tombstone).wasArchived;
}

/** A check-in cannot go to the Trash as a copy, so it keeps the lines of every concurrent note. */
function joinNotes(checkIns: readonly CheckIn[]): string | null {
  const notes = [...new Set(checkIns.flatMap(({ note }) => note || []))];
  if (notes.length < 2) return notes[0] ?? null;
  const joined = [...new Set(notes.flatMap((note) => note.split('\n')))].join('\n');
  return fitsLimit(joined, LIMITS.mergedCheckInNote) ? joined : notes[0]!;
}

/** A note alone is stored with amount 0, which must not undo another device's check-in. */
function selectProgress(checkIns: readonly CheckIn[]): CheckIn {
  return checkIns.find(({ amount, isSkipped }) => amount !== 0 || isSkipped) ?? checkIns[0]!;
}

function combineFields(kind: Kind, group: string, ranked: readonly Stamped[]): Fields {
  if (kind === 'checkIn' && group === 'note') return { note: joinNotes(ranked as CheckIn[]) };
  if (kind === 'checkIn' && group === 'amount') return selectProgress(ranked as CheckIn[]);
  // No device takes an item out of the Archive without having seen it there.
  if (isItemKind(kind) && group === 'state' && ranked.some(isBehindArchiveLock)) {
    return placeInArchive(ranked[0] as Item);
  }
  return { ...ranked[0] };
}

/**
 * Every device derives the same stamp for a combination of the same edits. It is a new one, so
 * that an edit that has seen only one of them does not replace the combination.
 */
function deriveStamp(stamps: readonly Stamp[]): Stamp {
  const names = new Set(stamps.map(({ writer, sequence }) => `${writer} ${sequence}`).sort());
  return { ...stamps[0]!, writer: uuidV5([...names].join(' '), MERGE_WRITER_NAMESPACE) };
}

/** The merged fields of `group`. `ranked` holds its concurrent edits, the winner first. */
export function combineEdits(kind: Kind, group: string, ranked: readonly Stamped[]) {
  const fields = pickFieldGroup(combineFields(kind, group, ranked), group);
  const source = ranked.find((version) =>
    isSameJson(pickFieldGroup({ ...version }, group), fields),
  );
  const stamp = source
    ? getStamp(source, group)
    : deriveStamp(ranked.map((version) => getStamp(version, group)));
  return { fields, stamp };
}
