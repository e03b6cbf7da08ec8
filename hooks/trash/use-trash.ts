import type { ItemRef } from '@/domain/records/kinds';
import { useSummaryPages } from '@/hooks/items/use-summary-pages';
import { useQuery } from '@/hooks/use-query';
import { TRASH_COUNT_QUERY, TRASH_QUERY, TRASHED_CONTENT_QUERY } from '@/stores/item-queries';

export function useTrash() {
  return useSummaryPages(TRASH_QUERY);
}

export function useTrashCount(): number | undefined {
  return useQuery(TRASH_COUNT_QUERY).data;
}

export function useTrashedContent({ kind, id }: ItemRef) {
  return useQuery(TRASHED_CONTENT_QUERY, { kind, id });
}
