import { NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { createStore, useStore } from 'zustand';

import { retainedStore } from '@/stores/retained-store';

import { useServices } from './use-services';

/**
 * Calls `createValue` on mount, except when Android has recreated the activity: then it returns
 * the value of the component that this one replaces. `name` must be unique within its screen.
 */
export function useRetainedValue<Value>(name: string, createValue: () => Value): Value {
  const store = retainedStore(useServices());
  // A dialog's content renders in a portal, outside any route.
  const key = `${use(NavigationRouteContext)?.key ?? 'portal'}/${name}`;
  const [value] = useState(() => {
    const { values } = store.getState();
    return values.has(key) ? (values.get(key) as Value) : createValue();
  });

  useEffect(() => {
    store.getState().values.delete(key);
    return () => {
      const { isNavigationMounted, values } = store.getState();
      if (!isNavigationMounted) values.set(key, value);
    };
  }, [store, key, value]);

  return value;
}

/** `useState`, retained like `useRetainedValue`. The replaced component's setter keeps working. */
export function useRetainedState<State>(
  name: string,
  initialState: State,
): [State, Dispatch<SetStateAction<State>>] {
  const store = useRetainedValue(name, () => createStore<State>(() => initialState));
  return [useStore(store), (update) => store.setState(update, true)];
}
