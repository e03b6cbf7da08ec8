import type { Ownership } from '@/services/ports/billing';

import type { Query } from './query';

export const OWNERSHIP_QUERY: Query<Ownership> = {
  kinds: [],
  events: ['pack'],
  read: ({ pack }) => pack.getOwnership(),
};

export const PRICE_QUERY: Query<string> = { kinds: [], read: ({ pack }) => pack.getPrice() };
