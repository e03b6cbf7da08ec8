import type { ItemRef } from '@/domain/records/kinds';
import { useIsLocked } from '@/hooks/lock/use-is-locked';
import { useQuery } from '@/hooks/use-query';
import { TRASH_COUNT_QUERY, TRASH_QUERY, TRASHED_CONTENT_QUERY } from '@/stores/item-queries';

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
