import { isoInstant } from '@/domain/calendar/local-time';
import { toCanonicalJson } from '@/domain/canonical-json';

import { pickFieldGroup } from './field-groups';
import { isItem, sameContent } from './items';
import type { Item, ItemKind, Kind, RecordOf, Unstamped } from './kinds';

interface Stamp {
  readonly updatedAt: string;
  /** The device, which breaks ties. */
  readonly updatedBy: string;
}

/** The metadata of an erased item that a merge requires to keep a concurrent edit to it. */
export interface ItemHistory {
  readonly contentSeen: Item['contentSeen'];
  readonly wasArchived: boolean;
}

/** Marks a permanently deleted record. It holds none of the record's content. */
export interface Tombstone extends Stamp {
  readonly id: string;
  /** Items only. The row writer derives it from the deleted row when it is absent. */
  readonly itemHistory?: ItemHistory;
}

export interface Author {
  readonly now: number;
  readonly deviceId: string;
}

const EPOCH_STAMP: Stamp = { updatedAt: '1970-01-01T00:00:00.000Z', updatedBy: 'app' };

export function isLater(one: Stamp, other: Stamp): boolean {
  if (one.updatedAt !== other.updatedAt) return one.updatedAt > other.updatedAt;
  return one.updatedBy > other.updatedBy;
}

/** Later than the last stamp even when the clock is not. */
export function nextStamp(last: Stamp | undefined, { now, deviceId }: Author): Stamp {
  const at = last ? Math.max(now, Date.parse(last.updatedAt) + 1) : now;
  return { updatedAt: isoInstant(at), updatedBy: deviceId };
}

/** The result sorts in the order of `isLater`. */
export function formatStamp({ updatedAt, updatedBy }: Stamp): string {
  return `${updatedAt} ${updatedBy}`;
}

export function getDetailsStamp(item: Item): string {
  return item.detailsStamp ?? formatStamp(item);
}

/** The stamp of the last content edit, which is the latest entry of the version vector. */
export function getContentStamp({ contentSeen }: Pick<Item, 'contentSeen'>): Stamp {
  return Object.entries(contentSeen)
    .map(([updatedBy, updatedAt]) => ({ updatedAt, updatedBy }))
    .reduce((latest, stamp) => (isLater(stamp, latest) ? stamp : latest), EPOCH_STAMP);
}

/** The stamp that a record must exceed to replace `tombstone` and every edit that it covers. */
export function getLatestStamp(tombstone: Tombstone): Stamp {
  const contentStamp = tombstone.itemHistory && getContentStamp(tombstone.itemHistory);
  return contentStamp && isLater(contentStamp, tombstone) ? contentStamp : tombstone;
}

function serializeDetails(item: object): string {
  return toCanonicalJson({ ...pickFieldGroup(item, 'details'), detailsStamp: null });
}

function buildItemStamps(
  item: Unstamped<ItemKind>,
  before: Item | undefined,
  stamp: Stamp,
  history: ItemHistory | undefined,
) {
  const hasSameState = before?.state === item.state && before.trashedAt === item.trashedAt;
  const hasSameDetails = before && serializeDetails(before) === serializeDetails(item);
  return {
    stateAt: hasSameState ? before.stateAt : stamp.updatedAt,
    stateBy: hasSameState ? before.stateBy : stamp.updatedBy,
    detailsStamp: hasSameDetails ? getDetailsStamp(before) : null,
    contentSeen:
      before && sameContent(before, item)
        ? before.contentSeen
        : { ...(before ?? history)?.contentSeen, [stamp.updatedBy]: stamp.updatedAt },
  };
}

/**
 * An item's state, details and content each keep their stamp until they change.
 * `tombstone` is the one that `record` replaces, if any.
 */
export function stampRecord<K extends Kind>(
  record: Unstamped<K>,
  before: RecordOf<K> | undefined,
  stamp: Stamp,
  tombstone?: Tombstone,
): RecordOf<K> {
  const fields: Unstamped<Kind> = record;
  const itemStamps =
    isItem(fields) &&
    buildItemStamps(fields, before as Item | undefined, stamp, tombstone?.itemHistory);
  return { ...fields, ...stamp, ...itemStamps } as RecordOf<K>;
}
