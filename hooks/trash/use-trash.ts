import { ITEM_KINDS, type ItemRef } from '@/domain/records/kinds';
import { useIsLocked } from '@/hooks/lock/use-is-locked';
import { useQuery } from '@/hooks/use-query';
import { removeMovedItems } from '@/services/items/summaries';
import { countTrash, listTrash, type TrashContents } from '@/services/items/trash';
import { TRASHED_CONTENT_QUERY } from '@/stores/item-queries';
import type { Query } from '@/stores/query';

const TRASH_QUERY: Query<TrashContents, [isLocked: boolean]> = {
  kinds: ITEM_KINDS,
  events: ['time'],
  read: listTrash,
  patch(contents, changes) {
    const items = removeMovedItems(contents.items, changes, 'trashed');
    return items && { ...contents, items };
  },
};

const TRASH_COUNT_QUERY: Query<number> = { kinds: ITEM_KINDS, read: countTrash };

export function useTrash() {
  // As part of the query's key, a relock discards the loaded rows at once.
  return useQuery(TRASH_QUERY, useIsLocked());
}

export function useTrashCount(): number | undefined {
  return useQuery(TRASH_COUNT_QUERY).data;
}

export function useTrashedContent({ kind, id }: ItemRef) {
  return useQuery(TRASHED_CONTENT_QUERY, { kind, id });
}
