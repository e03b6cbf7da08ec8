import { ITEM_KINDS } from '@/domain/records/kinds';
import { useQuery } from '@/hooks/use-query';
import { listArchive } from '@/services/items/archive';
import { removeMovedItems, type ItemSummary } from '@/services/items/summaries';
import type { Query } from '@/stores/query';

const ARCHIVE_QUERY: Query<ItemSummary[] | 'locked'> = {
  kinds: ITEM_KINDS,
  events: ['lock', 'time'],
  read: listArchive,
  patch: (items, changes) =>
    items === 'locked' ? items : removeMovedItems(items, changes, 'archived'),
};

export function useArchive() {
  return useQuery(ARCHIVE_QUERY);
}
