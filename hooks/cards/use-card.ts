import type { ItemRef } from '@/domain/records/kinds';
import { useQuery } from '@/hooks/use-query';
import type { Card } from '@/services/cards/card';
import { CARD_QUERY } from '@/stores/card-queries';
import type { Loadable } from '@/stores/query';

export function useCard(itemRef: ItemRef): Loadable<Card> {
  return useQuery(CARD_QUERY, itemRef);
}
