import { LIMITS } from '@/constants/limits';
import { pickFieldGroup, type Fields } from '@/domain/records/field-groups';
import type { CheckIn, Kind, RecordOf } from '@/domain/records/kinds';
import { fitsLimit } from '@/domain/text';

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

/** The merged fields of `group`. `ranked` holds its concurrent edits, the winner first. */
export function combineEdits(kind: Kind, group: string, ranked: readonly RecordOf<Kind>[]): Fields {
  if (kind === 'checkIn' && group === 'note') return { note: joinNotes(ranked as CheckIn[]) };
  if (kind === 'checkIn' && group === 'amount') {
    return pickFieldGroup(selectProgress(ranked as CheckIn[]), group);
  }
  return pickFieldGroup(ranked[0]!, group);
}
