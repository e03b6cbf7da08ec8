import { isoInstant } from '@/domain/calendar/local-time';

import { isItem, sameContent } from './items';
import type { Item, ItemKind, Kind, RecordOf, Unstamped } from './kinds';

export interface Stamp {
  readonly updatedAt: string;
  /** The device, which breaks ties. */
  readonly updatedBy: string;
}

/** All that remains of a record deleted for good. */
export interface Tombstone extends Stamp {
  readonly id: string;
}

export interface Author {
  readonly now: number;
  readonly deviceId: string;
}

export function isLater(one: Stamp, other: Stamp): boolean {
  if (one.updatedAt !== other.updatedAt) return one.updatedAt > other.updatedAt;
  return one.updatedBy > other.updatedBy;
}

/** Later than the last stamp even when the clock is not. */
export function nextStamp(last: Stamp | undefined, { now, deviceId }: Author): Stamp {
  const at = last ? Math.max(now, Date.parse(last.updatedAt) + 1) : now;
  return { updatedAt: isoInstant(at), updatedBy: deviceId };
}

function itemStamps(item: Unstamped<ItemKind>, before: Item | undefined, stamp: Stamp) {
  const stayed = before?.state === item.state && before.trashedAt === item.trashedAt;
  return {
    stateAt: stayed ? before.stateAt : stamp.updatedAt,
    stateBy: stayed ? before.stateBy : stamp.updatedBy,
    contentSeen:
      before && sameContent(before, item)
        ? before.contentSeen
        : { ...before?.contentSeen, [stamp.updatedBy]: stamp.updatedAt },
  };
}

/** An item's state and content keep their own stamps until they themselves change. */
export function stampRecord<K extends Kind>(
  record: Unstamped<K>,
  before: RecordOf<K> | undefined,
  stamp: Stamp,
): RecordOf<K> {
  const fields: Unstamped<Kind> = record;
  const ofItem = isItem(fields) && itemStamps(fields, before as Item | undefined, stamp);
  return { ...fields, ...stamp, ...ofItem } as RecordOf<K>;
}
