import { useEffect, useState } from 'react';

import type { StoreOf } from '@/stores/define-store';

import { useServices } from './use-services';

/**
 * Like `useAppStore`, whose every change forces a commit of its own. This renders a change with
 * the next commit, such as the one that closes an editor. `select` must return part of the state.
 */
export function useBatchedStore<State, Slice extends object>(
  storeOf: StoreOf<State>,
  select: (state: State) => Slice,
): Slice {
  const store = storeOf(useServices());
  const [slice, setSlice] = useState(() => select(store.getState()));

  useEffect(() => {
    const updateSlice = () => setSlice(select(store.getState()));
    updateSlice();
    return store.subscribe(updateSlice);
  }, [store, select]);

  return slice;
}
