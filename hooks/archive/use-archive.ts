import { useSummaryPages } from '@/hooks/items/use-summary-pages';
import type { ArchiveFilter } from '@/services/items/archive';
import { ARCHIVE_QUERY } from '@/stores/item-queries';

export function useArchive(filter: ArchiveFilter) {
  return useSummaryPages(ARCHIVE_QUERY, filter);
}
