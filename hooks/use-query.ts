import { useLayoutEffect, useState } from 'react';

import { followQuery, LOADING, type Loadable, type Query } from '@/stores/query';

import { useServices } from './use-services';

/** Follows a query while mounted. The query is a constant, and its arguments are plain JSON. */
export function useQuery<Data, Args extends unknown[]>(
  query: Query<Data, Args>,
  ...args: Args
): Loadable<Data> {
  const services = useServices();
  const key = JSON.stringify(args);
  const [latest, setLatest] = useState<{ key: string; result: Loadable<Data> }>();

  // Before the first paint, so that the database works while the screen draws.
  useLayoutEffect(
    () =>
      followQuery(services, query, JSON.parse(key) as Args, (result) => setLatest({ key, result })),
    [services, query, key],
  );

  return latest?.key === key ? latest.result : LOADING;
}
