import { isoInstant } from '@/domain/calendar/local-time';

import { listChangedGroups, type Fields } from './field-groups';
import {
  createHistory,
  getHistory,
  type EditSource,
  type SequenceSums,
  type Stamp,
  type Stamped,
} from './history';
import { belongsToArchive, isItem } from './items';
import type { Item, Kind, RecordOf, Unstamped } from './kinds';

/** Marks a permanently deleted record. It holds none of the record's content. */
export interface Tombstone extends Stamped {
  readonly id: string;
  readonly wasArchived: boolean;
  /** For a Goal: the edits to its check-ins that the erasing device had seen. */
  readonly checkInsSeen: SequenceSums | null;
}

export interface Author {
  readonly now: number;
  readonly deviceId: string;
  readonly source: EditSource;
}

function createStamp(previous: Stamped | undefined, { now, deviceId, source }: Author): Stamp {
  const lastSequence = (previous && getHistory(previous).seen[deviceId]) ?? -Infinity;
  const sequence = Math.max(now, lastSequence + 1);
  return { writer: deviceId, sequence, at: isoInstant(now), source };
}

/** The metadata of an edit that replaces all of `previous`, or that creates a record. */
function stampAllGroups(previous: Stamped | undefined, author: Author): Stamped {
  const stamp = createStamp(previous, author);
  const isOnlyEdit = !previous && stamp.source === 'owner';
  return {
    updatedAt: isoInstant(stamp.sequence),
    updatedBy: stamp.writer,
    history: isOnlyEdit ? null : createHistory(stamp, previous && getHistory(previous).seen),
  };
}

/** The metadata of an edit to `groups` of `previous`. */
export function stampGroups(previous: Stamped, groups: readonly string[], author: Author): Stamped {
  const stamp = createStamp(previous, author);
  const { seen, base, stamps } = getHistory(previous);
  return {
    updatedAt: isoInstant(stamp.sequence),
    updatedBy: stamp.writer,
    history: {
      seen: { ...seen, [stamp.writer]: stamp.sequence },
      base,
      stamps: { ...stamps, ...Object.fromEntries(groups.map((group) => [group, stamp])) },
    },
  };
}

/** Stamps a record that is not stored. `tombstone` is the one that it replaces, if any. */
export function stampNewRecord<K extends Kind>(
  record: Unstamped<K>,
  author: Author,
  tombstone?: Tombstone,
): RecordOf<K> {
  const fields: Unstamped<Kind> = record;
  const stamped = { ...fields, ...stampAllGroups(tombstone, author) };
  return (
    isItem(fields) ? { ...stamped, stateAt: isoInstant(author.now) } : stamped
  ) as RecordOf<K>;
}

/** Applies `changes` to `stored`, and stamps the field groups in which they differ. */
export function stampEditedRecord<K extends Kind>(
  changes: Fields,
  stored: RecordOf<K>,
  author: Author,
): RecordOf<K> {
  const previous: RecordOf<Kind> = stored;
  if (!isItem(previous)) {
    // A tombstone competes with the `state` stamp, so a later edit outlives a concurrent deletion.
    const groups = ['state', ...listChangedGroups(stored, changes)];
    return { ...stored, ...changes, ...stampGroups(stored, groups, author) };
  }
  const { stateAt } = stored as Item;
  const groups = listChangedGroups(stored, { ...changes, stateAt });
  return {
    ...stored,
    ...changes,
    ...stampGroups(stored, groups, author),
    stateAt: groups.includes('state') ? isoInstant(author.now) : stateAt,
  };
}

export function createTombstone(
  record: RecordOf<Kind>,
  author: Author,
  checkInsSeen: SequenceSums | null,
): Tombstone {
  const wasArchived = isItem(record) && belongsToArchive(record);
  return { id: record.id, ...stampAllGroups(record, author), wasArchived, checkInsSeen };
}
