import { ITEM_KINDS, type ItemRef } from '@/domain/records/kinds';
import { readTrashedContent, type TrashedContent } from '@/services/items/trash';
import { hasReadOnlyRecord } from '@/services/library/read-only';
import { listConflictNotices, type ConflictNotice } from '@/services/sync/conflict-notices';

import type { Query } from './query';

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
