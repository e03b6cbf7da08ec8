import { ITEM_KINDS, type ItemKind, type ItemRef } from '@/domain/records/kinds';
import { listArchive, type ArchiveContents, type ArchiveFilter } from '@/services/items/archive';
import { openItem, type Opened } from '@/services/items/open';
import { removeMovedItems } from '@/services/items/summaries';
import {
  countTrash,
  listTrash,
  readTrashedContent,
  type TrashContents,
  type TrashedContent,
} from '@/services/items/trash';
import { hasReadOnlyRecord } from '@/services/library/read-only';
import { listConflictNotices, type ConflictNotice } from '@/services/sync/conflict-notices';

import type { Query } from './query';

export const ITEM: Query<Opened<ItemKind>, [ItemRef]> = {
  kinds: ITEM_KINDS,
  events: ['lock', 'trashExpiry'],
  read: openItem,
};

export const ARCHIVE_QUERY: Query<ArchiveContents | 'locked', [limit: number, ArchiveFilter]> = {
  kinds: ITEM_KINDS,
  events: ['lock', 'time'],
  read: listArchive,
  isEmpty: (contents) => contents !== 'locked' && contents.items.length === 0,
  patch(contents, changes) {
    if (contents === 'locked') return contents;
    const items = removeMovedItems(contents.items, changes, 'archived');
    // Once the last loaded item of a kind is gone, only a query can tell whether there are others.
    const isStillListed = (kind: ItemKind) => items?.some((item) => item.kind === kind);
    const changedKinds = contents.kinds.filter((kind) => kind in changes.records);
    return items && changedKinds.every(isStillListed) ? { ...contents, items } : undefined;
  },
};

export const TRASH_QUERY: Query<TrashContents, [limit: number]> = {
  kinds: ITEM_KINDS,
  events: ['time', 'trashExpiry'],
  read: listTrash,
  isEmpty: ({ items, lockedCount }) => items.length + lockedCount === 0,
  patch(contents, changes) {
    const items = removeMovedItems(contents.items, changes, 'trashed');
    const isNextPageRequired = items?.length === 0 && contents.hasMore;
    return items && !isNextPageRequired ? { ...contents, items } : undefined;
  },
};

export const TRASH_COUNT_QUERY: Query<number> = {
  kinds: ITEM_KINDS,
  events: ['trashExpiry'],
  read: countTrash,
};

export const CONFLICT_NOTICES_QUERY: Query<ConflictNotice[]> = {
  kinds: ITEM_KINDS,
  events: ['sync', 'trashExpiry'],
  read: listConflictNotices,
};

export const TRASHED_CONTENT_QUERY: Query<TrashedContent | null, [ItemRef]> = {
  kinds: ITEM_KINDS,
  events: ['lock', 'trashExpiry'],
  read: readTrashedContent,
};

/** Whether a newer app version has changed the item, which makes it read-only. */
export const IS_UPDATE_REQUIRED_QUERY: Query<boolean, [ItemRef]> = {
  kinds: ITEM_KINDS,
  events: ['sync'],
  read: ({ library }, { kind, id }) => hasReadOnlyRecord(library, kind, [id]),
};
