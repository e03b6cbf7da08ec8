import { toCanonicalJson } from '@/domain/canonical-json';
import { listFieldGroups } from '@/domain/records/field-groups';
import {
  getHistory,
  getStamp,
  hasSeenEdit,
  isSameStamp,
  joinVectors,
  type Stamp,
  type Stamped,
} from '@/domain/records/history';
import { listLostContent } from '@/domain/records/items';
import {
  isItemKind,
  type CheckIn,
  type Item,
  type Kind,
  type RecordOf,
} from '@/domain/records/kinds';
import type { Tombstone } from '@/domain/records/stamps';

import type { Version } from './change';
import { combineEdits, isBehindArchiveLock } from './combine-edits';
import { omitAncestors, rankEdits } from './rank-edits';

type AnyRecord = RecordOf<Kind>;

/** Text or photos of `loser` that a merge left out. The caller keeps a copy. */
export interface Conflict {
  readonly loser: Item;
  readonly lostFields: readonly string[];
}

export interface MergeResult {
  readonly merged: Version;
  readonly conflicts: readonly Conflict[];
}

/** The metadata of a version that includes every edit of `versions`. */
function joinMetadata(
  versions: readonly Stamped[],
  base: Stamp,
  stamps: [string, Stamp][],
): Stamped {
  const [updatedAt, updatedBy] = versions
    .map((version) => [version.updatedAt, version.updatedBy] as const)
    .reduce((latest, other) => (other.join() > latest.join() ? other : latest));
  const seen = joinVectors([
    ...versions.map((version) => getHistory(version).seen),
    ...stamps.map(([, { writer, sequence }]) => ({ [writer]: sequence })),
  ]);
  const ownStamps = stamps.filter(([, stamp]) => !isSameStamp(stamp, base));
  return { updatedAt, updatedBy, history: { seen, base, stamps: Object.fromEntries(ownStamps) } };
}

/** Keeps those of `listLostFields` that no later edit in `items` has replaced. */
function findConflicts(
  items: readonly Item[],
  listLostFields: (item: Item) => string[],
): Conflict[] {
  return items
    .map((loser) => ({
      loser,
      lostFields: listLostFields(loser).filter((name) =>
        rankEdits(items, name, Infinity).includes(loser),
      ),
    }))
    .filter(({ lostFields }) => lostFields.length > 0);
}

function isErasedEdit(record: AnyRecord, group: string, tombstones: readonly Tombstone[]) {
  return tombstones.some((tombstone) => hasSeenEdit(tombstone, getStamp(record, group)));
}

interface MergeInput {
  readonly kind: Kind;
  readonly records: readonly AnyRecord[];
  readonly tombstones: readonly Tombstone[];
  /** The concurrent state changes and erasures, the winner first. */
  readonly states: readonly Stamped[];
  readonly now: number;
}

function mergeErased(input: MergeInput, winner: Tombstone): MergeResult {
  const { kind, records, tombstones, states } = input;
  const checkInVectors = tombstones.flatMap(({ checkInsSeen }) =>
    checkInsSeen ? [checkInsSeen] : [],
  );
  const tombstone = {
    id: winner.id,
    ...joinMetadata([...records, ...tombstones], getStamp(winner, 'state'), []),
    wasArchived: states.some(isBehindArchiveLock),
    checkInsSeen: checkInVectors.length > 0 ? joinVectors(checkInVectors) : null,
  };
  const listUnseenContent = (item: Item) =>
    listLostContent(item, undefined).filter((name) => !isErasedEdit(item, name, tombstones));
  return {
    merged: { tombstone },
    conflicts: isItemKind(kind) ? findConflicts(records as Item[], listUnseenContent) : [],
  };
}

function mergeLive(input: MergeInput): MergeResult {
  const { kind, records, tombstones, states, now } = input;
  const fields = {};
  const stamps = new Map<string, Stamp>();
  for (const group of new Set(['state', ...listFieldGroups(records)])) {
    const ranked = group === 'state' ? states : rankEdits(records, group, now);
    const combined = combineEdits(kind, group, ranked);
    Object.assign(fields, combined.fields);
    stamps.set(group, combined.stamp);
  }
  // The id never changes, so its stamp is the base of the history.
  const metadata = joinMetadata([...records, ...tombstones], stamps.get('id')!, [...stamps]);
  const record = { ...fields, ...metadata } as AnyRecord;
  const listLostFields = (loser: Item) => listLostContent(loser, record);
  return {
    merged: { record },
    conflicts: isItemKind(kind) ? findConflicts(records as Item[], listLostFields) : [],
  };
}

/** A check-in cannot go to the Trash as a copy, so it outlives an undo that had not seen its note. */
function findUnseenNote(checkIns: readonly CheckIn[], tombstones: readonly Tombstone[]) {
  if (tombstones.length === 0) return undefined;
  return checkIns.find((checkIn) => checkIn.note && !isErasedEdit(checkIn, 'note', tombstones));
}

/** Merges one or more versions of one record, field group by field group, at the time `now`. */
export function mergeVersions(kind: Kind, versions: readonly Version[], now: number): MergeResult {
  if (versions.length === 1) return { merged: toVersion(versions[0]!), conflicts: [] };
  const records = omitAncestors(versions.flatMap(({ record }) => record ?? []));
  const tombstones = omitAncestors(versions.flatMap(({ tombstone }) => tombstone ?? []));
  const isTombstone = (value: object): value is Tombstone =>
    tombstones.includes(value as Tombstone);

  const latest = omitAncestors([...records, ...tombstones]);
  // Erasure is a state, so only another state change, such as a restore, competes with it.
  const states = rankEdits(latest, 'state', now);
  const winner =
    (kind === 'checkIn' && findUnseenNote(records as CheckIn[], tombstones)) || states[0];
  if (latest.every((version) => isSameValue(version, winner))) {
    return {
      merged: isTombstone(winner) ? { tombstone: winner } : { record: winner },
      conflicts: [],
    };
  }

  const input = { kind, records, tombstones, states: [winner, ...states], now };
  return isTombstone(winner) ? mergeErased(input, winner) : mergeLive(input);
}

/** Strips the other fields of a `Change`. */
function toVersion({ record, tombstone }: Version): Version {
  return record ? { record } : { tombstone };
}

function isSameValue(a: Stamped, b: Stamped): boolean {
  return a === b || (a.updatedAt === b.updatedAt && toCanonicalJson(a) === toCanonicalJson(b));
}

export function isSameVersion(a: Version, b: Version): boolean {
  return isSameValue(a.record ?? a.tombstone, b.record ?? b.tombstone);
}
