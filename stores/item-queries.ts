import { ITEM_KINDS, type ItemKind, type ItemRef } from '@/domain/records/kinds';
import { listArchive } from '@/services/items/archive';
import { openItem, type Opened } from '@/services/items/open';
import { removeMovedItems, type ItemSummary } from '@/services/items/summaries';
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
  events: ['lock'],
  read: openItem,
};

export const ARCHIVE_QUERY: Query<ItemSummary[] | 'locked'> = {
  kinds: ITEM_KINDS,
  events: ['lock', 'time'],
  read: listArchive,
  isEmpty: (items) => items !== 'locked' && items.length === 0,
  patch: (items, changes) =>
    items === 'locked' ? items : removeMovedItems(items, changes, 'archived'),
};

export const TRASH_QUERY: Query<TrashContents, [isLocked: boolean]> = {
  kinds: ITEM_KINDS,
  events: ['time'],
  read: listTrash,
  isEmpty: ({ items, lockedCount }) => items.length + lockedCount === 0,
  patch(contents, changes) {
    const items = removeMovedItems(contents.items, changes, 'trashed');
    return items && { ...contents, items };
  },
};

export const TRASH_COUNT_QUERY: Query<number> = { kinds: ITEM_KINDS, read: countTrash };

export const CONFLICT_NOTICES_QUERY: Query<ConflictNotice[]> = {
  kinds: ITEM_KINDS,
  events: ['sync'],
  read: listConflictNotices,
};

export const TRASHED_CONTENT_QUERY: Query<TrashedContent | null, [ItemRef]> = {
  kinds: ITEM_KINDS,
  events: ['lock'],
  read: readTrashedContent,
};

/** Whether a newer app version has changed the item, which makes it read-only. */
export const IS_UPDATE_REQUIRED_QUERY: Query<boolean, [ItemRef]> = {
  kinds: ITEM_KINDS,
  events: ['sync'],
  read: ({ library }, { kind, id }) => hasReadOnlyRecord(library, kind, [id]),
};
