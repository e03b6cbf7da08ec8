import type { ItemRef } from '@/domain/records/kinds';
import { useQuery } from '@/hooks/use-query';
import { IS_UPDATE_REQUIRED_QUERY } from '@/stores/item-queries';

export function useIsUpdateRequired({ kind, id }: ItemRef): boolean {
  return useQuery(IS_UPDATE_REQUIRED_QUERY, { kind, id }).data ?? false;
}
