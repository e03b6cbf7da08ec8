import { useLayoutEffect, useState } from 'react';

import { useIsLocked } from '@/hooks/lock/use-is-locked';
import { useServices } from '@/hooks/use-services';
import type { SummaryPage } from '@/services/items/summaries';
import { followQuery, LOADING, type Loadable, type Query } from '@/stores/query';

const INITIAL_ROW_LIMIT = 20;

/**
 * Follows the first rows of a list that can hold items from the Archive. Unlike `useQuery`, it keeps
 * the loaded rows while other arguments are read, but a relock discards them at once.
 */
export function useSummaryPages<Data, Args extends unknown[]>(
  query: Query<Data, [limit: number, ...Args]>,
  ...args: Args
) {
  const services = useServices();
  const isLocked = useIsLocked();
  const argsJson = JSON.stringify(args);
  const [limit, setLimit] = useState(INITIAL_ROW_LIMIT);
  const [latest, setLatest] = useState<{ isLocked: boolean; result: Loadable<Data> }>();

  useLayoutEffect(
    () =>
      followQuery(services, query, [limit, ...(JSON.parse(argsJson) as Args)], (result) =>
        setLatest({ isLocked, result }),
      ),
    [services, query, limit, argsJson, isLocked],
  );

  /** Each read starts at the first row, so the limit doubles to keep their total cost linear. */
  function loadMore({ items, hasMore }: SummaryPage) {
    if (hasMore) setLimit(Math.max(2 * items.length, limit + INITIAL_ROW_LIMIT));
  }

  const result: Loadable<Data> = latest?.isLocked === isLocked ? latest.result : LOADING;
  return { result, loadMore };
}
