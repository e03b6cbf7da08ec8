import { NavigationRouteContext } from '@react-navigation/native';
import {
  use,
  useEffect,
  useState,
  type Dispatch,
  type RefObject,
  type SetStateAction,
} from 'react';
import { createStore, useStore } from 'zustand';

import { retainedStore } from '@/stores/retained-store';

import { useServices } from './use-services';

/**
 * Calls `createValue` on mount, except when Android has recreated the activity: then it returns
 * the value of the component that this one replaces. `name` must be unique within its screen.
 * `disposeValue` is read on mount, and called when the value has no component any more.
 */
export function useRetainedValue<Value>(
  name: string,
  createValue: () => Value,
  disposeValue?: (value: Value) => void,
): Value {
  const store = retainedStore(useServices());
  // A dialog's content renders in a portal, outside any route.
  const key = `${use(NavigationRouteContext)?.key ?? 'portal'}/${name}`;
  const [retained] = useState(() => {
    const previous = store.getState().values.get(key);
    const value = previous ? (previous.value as Value) : createValue();
    return { value, dispose: () => disposeValue?.(value) };
  });

  useEffect(() => {
    store.getState().values.delete(key);
    return () => {
      const { isNavigationMounted, values } = store.getState();
      if (isNavigationMounted) retained.dispose();
      else values.set(key, retained);
    };
  }, [store, key, retained]);

  return retained.value;
}

/** `useState`, retained like `useRetainedValue`. The replaced component's setter keeps working. */
export function useRetainedState<State>(
  name: string,
  initialState: State,
): [State, Dispatch<SetStateAction<State>>] {
  const store = useRetainedValue(name, () => createStore<State>(() => initialState));
  return [useStore(store), (update) => store.setState(update, true)];
}

/** `useRef`, retained like `useRetainedValue`. `disposeValue` receives its last value, unless null. */
export function useRetainedRef<Value>(
  name: string,
  disposeValue: (value: Value) => void,
): RefObject<Value | null> {
  return useRetainedValue<RefObject<Value | null>>(
    name,
    () => ({ current: null }),
    ({ current }) => {
      if (current !== null) disposeValue(current);
    },
  );
}
