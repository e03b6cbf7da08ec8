import { toCanonicalJson } from '@/domain/canonical-json';
import { groupBy } from '@/domain/group-by';
import { pickFieldGroup, type FieldGroup } from '@/domain/records/field-groups';
import { belongsToArchive, sameContent } from '@/domain/records/items';
import { isItemKind, type Item, type Kind } from '@/domain/records/kinds';
import {
  formatStamp,
  getContentStamp,
  getDetailsStamp,
  getLatestStamp,
  type Tombstone,
} from '@/domain/records/stamps';

import type { Version } from './change';

type VersionVector = Item['contentSeen'];

interface MergeResult {
  readonly merged: Version;
  /** Concurrent versions whose content `merged` lacks. The caller keeps a copy of each. */
  readonly conflicts: readonly Item[];
}

/** Equal keys are ordered by canonical JSON, so every device selects the same value. */
function selectMax<Value>(values: readonly Value[], getKey: (value: Value) => string): Value {
  return values.reduce((max, value) => {
    const maxKey = getKey(max);
    const key = getKey(value);
    if (key === maxKey) return toCanonicalJson(value) > toCanonicalJson(max) ? value : max;
    return key > maxKey ? value : max;
  });
}

export function formatStateStamp({ stateAt, stateBy }: Item): string {
  return formatStamp({ updatedAt: stateAt, updatedBy: stateBy });
}

function formatContentStamp(item: Item): string {
  return formatStamp(getContentStamp(item));
}

const GROUP_SORT_KEYS: Record<FieldGroup, (item: Item) => string> = {
  position: formatStamp,
  details: getDetailsStamp,
  content: formatContentStamp,
  // Two devices can create the same conflict copy. The archived one wins, so it stays private.
  state: (item) => `${formatStateStamp(item)} ${Number(belongsToArchive(item))}`,
};

function selectLatestFields(items: readonly Item[], group: FieldGroup): object {
  const candidates = items.map((item) => ({
    sortKey: GROUP_SORT_KEYS[group](item),
    // These two fields are derived after the merge, so they must not break ties.
    fields: pickFieldGroup({ ...item, contentSeen: null, detailsStamp: null }, group),
  }));
  return selectMax(candidates, ({ sortKey }) => sortKey).fields;
}

function joinVectors(vectors: readonly VersionVector[]): VersionVector {
  const entries = vectors.flatMap((vector) => Object.entries(vector));
  // Sorted ascending, so the latest stamp of each device overwrites its earlier ones.
  return Object.fromEntries(entries.sort(([, a], [, b]) => (a < b ? -1 : 1)));
}

/** Whether `vector` includes the last content edit of `item`. */
export function hasSeenContent(vector: VersionVector, item: Item): boolean {
  const { updatedAt, updatedBy } = getContentStamp(item);
  return !(updatedBy in item.contentSeen) || (vector[updatedBy] ?? '') >= updatedAt;
}

/** One version for each content edit that no other edit in `items` supersedes. */
function findConcurrentEdits(items: readonly Item[]): Item[] {
  const versionsByEdit = [...groupBy(items, formatContentStamp).values()];
  return versionsByEdit.flatMap((versions) => {
    const edit = selectMax(versions, formatStamp);
    const isSuperseded = items.some(
      (other) => !versions.includes(other) && hasSeenContent(other.contentSeen, edit),
    );
    return isSuperseded ? [] : [edit];
  });
}

function mergeErasedItem(items: readonly Item[], tombstones: readonly Tombstone[]): MergeResult {
  const latest = selectMax(tombstones, formatStamp);
  const erasedVector = joinVectors(
    tombstones.map(({ itemHistory }) => itemHistory?.contentSeen ?? {}),
  );
  const itemHistory = {
    contentSeen: joinVectors([erasedVector, ...items.map(({ contentSeen }) => contentSeen)]),
    wasArchived: latest.itemHistory?.wasArchived ?? false,
  };
  return {
    merged: { tombstone: { ...latest, itemHistory } },
    conflicts: findConcurrentEdits(items).filter((edit) => !hasSeenContent(erasedVector, edit)),
  };
}

function mergeLiveItem(items: readonly Item[], tombstones: readonly Tombstone[]): MergeResult {
  // The next local edit must be stamped after every edit that a tombstone covers, too.
  const stamp = selectMax([...items, ...tombstones.map(getLatestStamp)], formatStamp);
  const detailsStamp = selectMax(items.map(getDetailsStamp), String);
  const record = {
    ...selectLatestFields(items, 'position'),
    ...selectLatestFields(items, 'details'),
    ...selectLatestFields(items, 'content'),
    ...selectLatestFields(items, 'state'),
    updatedAt: stamp.updatedAt,
    updatedBy: stamp.updatedBy,
    detailsStamp: detailsStamp === formatStamp(stamp) ? null : detailsStamp,
    contentSeen: joinVectors(items.map(({ contentSeen }) => contentSeen)),
  } as Item;
  return {
    merged: { record },
    conflicts: findConcurrentEdits(items).filter((edit) => !sameContent(edit, record)),
  };
}

function mergeItemVersions(versions: readonly Version[]): MergeResult {
  const items = versions.flatMap(({ record }) => (record ? [record as Item] : []));
  const tombstones = versions.flatMap(({ tombstone }) => (tombstone ? [tombstone] : []));
  // Erasure is a state, so only a later state change (a restore or an import) reverses it.
  const isErased = tombstones.some((tombstone) =>
    items.every((item) => formatStateStamp(item) <= formatStamp(tombstone)),
  );
  return isErased ? mergeErasedItem(items, tombstones) : mergeLiveItem(items, tombstones);
}

/** Merges one or more versions of one record. The result does not depend on their order. */
export function mergeVersions(kind: Kind, versions: readonly Version[]): MergeResult {
  if (isItemKind(kind) && versions.length > 1) return mergeItemVersions(versions);
  const candidates = versions.map(toVersion);
  return {
    merged: selectMax(candidates, ({ record, tombstone }) => formatStamp(record ?? tombstone)),
    conflicts: [],
  };
}

/** Strips the other fields of a `Change`. */
function toVersion({ record, tombstone }: Version): Version {
  return record ? { record } : { tombstone };
}

export function isSameVersion(a: Version, b: Version): boolean {
  const valueA = a.record ?? a.tombstone;
  const valueB = b.record ?? b.tombstone;
  if (valueA === valueB) return true;
  return (
    valueA.updatedAt === valueB.updatedAt &&
    toCanonicalJson(toVersion(a)) === toCanonicalJson(toVersion(b))
  );
}
