// What an imported record may change in the stored record or tombstone with the same id.
import { isSameJson } from '@/domain/canonical-json';
import type { JsonObject } from '@/domain/json';
import type { Fields } from '@/domain/records/field-groups';
import { getStamp, hasSeenEdit, isSameStamp, type Stamped } from '@/domain/records/history';
import {
  belongsToArchive,
  listLostContent,
  placeInArchive,
  placementOf,
} from '@/domain/records/items';
import type { CheckIn, Day, Item, RecordOf } from '@/domain/records/kinds';
import { isValidField } from '@/domain/records/schemas';
import type { Tombstone } from '@/domain/records/stamps';
import { getVersion2Defaults } from '@/domain/records/upgrade';

import type { BackupKind } from './format';

/** Gives a version 1 record the values of `stored` that its file could not hold. */
export function keepVersion2Fields(
  kind: BackupKind,
  imported: RecordOf<BackupKind>,
  stored: Fields,
): RecordOf<BackupKind> {
  const record: JsonObject = { ...imported };
  for (const [name, defaultValue] of Object.entries(getVersion2Defaults(kind, stored))) {
    if (isSameJson(stored[name], defaultValue)) continue;
    if (name === 'copyOf' && record.state !== 'trashed') continue;
    // A stored value can contradict an imported one, as a `repeatUntil` before `date` does.
    if (isValidField(kind, { ...record, [name]: stored[name] }, name)) record[name] = stored[name];
  }
  if (kind === 'day' && record.date !== stored.date) {
    const { date, previousStarts } = record as Day;
    record.previousStarts = previousStarts.filter((start) => start < date);
  }
  return record as RecordOf<BackupKind>;
}

export function keepInArchive(imported: Item, stored?: Item, tombstone?: Tombstone): Item {
  if (stored?.state === 'archived') return { ...imported, ...placementOf(stored) };
  const wasArchived = stored ? belongsToArchive(stored) : tombstone?.wasArchived;
  return wasArchived ? placeInArchive(imported) : imported;
}

/** Whether `imported` was edited with knowledge of the stored value of `group`. */
function isSuperseded(stored: Stamped, imported: Stamped, group: string): boolean {
  const stamp = getStamp(stored, group);
  return hasSeenEdit(imported, stamp) && !isSameStamp(getStamp(imported, group), stamp);
}

export function hasUnseenContent(stored: Item, imported: Item): boolean {
  return listLostContent(stored, imported).some((name) => !isSuperseded(stored, imported, name));
}

export function hasUnseenCheckInEdit(stored: CheckIn, imported: CheckIn): boolean {
  const losesNote = Boolean(stored.note) && stored.note !== imported.note;
  const losesAmount = stored.amount !== imported.amount || stored.isSkipped !== imported.isSkipped;
  return (
    (losesNote && !isSuperseded(stored, imported, 'note')) ||
    (losesAmount && !isSuperseded(stored, imported, 'amount'))
  );
}
