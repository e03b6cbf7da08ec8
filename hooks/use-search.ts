import { useState } from 'react';

import type { ItemKind } from '@/domain/records/kinds';
import { searchTerms } from '@/domain/search/terms';
import { SEARCH_QUERY } from '@/stores/search-queries';

import { useQuery } from './use-query';
import { useLastLoaded } from './use-last-loaded';

const INITIAL_LIMITS: Record<ItemKind, number> = { day: 5, moment: 3, entry: 8, goal: 3 };
const PAGE_SIZE = 30;

export function useSearch() {
  const [{ query, limits }, setSearch] = useState({ query: '', limits: INITIAL_LIMITS });
  return {
    query,
    results: useLastLoaded(useQuery(SEARCH_QUERY, searchTerms(query), limits)),
    setQuery: (next: string) => setSearch({ query: next, limits: INITIAL_LIMITS }),
    loadMoreResults: (kind: ItemKind) =>
      setSearch({ query, limits: { ...limits, [kind]: limits[kind] + PAGE_SIZE } }),
  };
}
