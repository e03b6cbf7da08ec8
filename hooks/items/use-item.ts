import type { ItemKind } from '@/domain/records/kinds';
import { useQuery } from '@/hooks/use-query';
import type { Opened } from '@/services/items/open';
import { ITEM } from '@/stores/item-queries';
import type { Loadable } from '@/stores/query';

export function useItem<K extends ItemKind>(kind: K, id: string): Loadable<Opened<K>> {
  return useQuery(ITEM, { kind, id }) as Loadable<Opened<K>>;
}
