import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/services';

/** Gives the store that belongs to a set of services. */
export type StoreOf<State> = (services: Services) => StoreApi<State>;

/** The store is made on first use, so a tab that is never opened reads nothing. */
export function defineStore<State>(
  fill: (services: Services, set: StoreApi<State>['setState'], get: () => State) => State,
): StoreOf<State> {
  const stores = new WeakMap<Services, StoreApi<State>>();
  return (services) => {
    const store =
      stores.get(services) ?? createStore<State>((set, get) => fill(services, set, get));
    stores.set(services, store);
    return store;
  };
}
