import { ITEM_KINDS, type ItemRef } from '@/domain/records/kinds';
import { useQuery } from '@/hooks/use-query';
import { readCard, type Card } from '@/services/cards/card';
import type { Loadable, Query } from '@/stores/query';

const CARD_QUERY: Query<Card, [ItemRef]> = {
  kinds: [...ITEM_KINDS, 'cardStyle', 'checkIn', 'photo'],
  events: ['time'],
  read: readCard,
};

export function useCard(itemRef: ItemRef): Loadable<Card> {
  return useQuery(CARD_QUERY, itemRef);
}
