import { ITEM_KINDS, type ItemKind, type ItemRef } from '@/domain/records/kinds';
import { useQuery } from '@/hooks/use-query';
import { openItem, type Opened } from '@/services/items/open';
import type { Loadable, Query } from '@/stores/query';

const ITEM: Query<Opened<ItemKind>, [ItemRef]> = {
  kinds: ITEM_KINDS,
  events: ['lock'],
  read: openItem,
};

export function useItem<K extends ItemKind>(kind: K, id: string): Loadable<Opened<K>> {
  return useQuery(ITEM, { kind, id }) as Loadable<Opened<K>>;
}
