import { useQuery } from '@/hooks/use-query';
import { OWNERSHIP_QUERY } from '@/stores/pack-store';

export function useOwnership() {
  return useQuery(OWNERSHIP_QUERY);
}
