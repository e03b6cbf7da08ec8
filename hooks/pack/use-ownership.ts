import { useQuery } from '@/hooks/use-query';
import type { Ownership } from '@/services/ports/billing';
import type { Query } from '@/stores/query';

const OWNERSHIP_QUERY: Query<Ownership> = {
  kinds: [],
  events: ['pack'],
  read: ({ pack }) => pack.getOwnership(),
};

export function useOwnership() {
  return useQuery(OWNERSHIP_QUERY);
}
