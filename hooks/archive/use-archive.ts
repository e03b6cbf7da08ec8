import { useQuery } from '@/hooks/use-query';
import { ARCHIVE_QUERY } from '@/stores/item-queries';

export function useArchive() {
  return useQuery(ARCHIVE_QUERY);
}
