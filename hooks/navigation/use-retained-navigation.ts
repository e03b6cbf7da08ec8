import { useNavigationContainerRef, type InitialState } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { retainedStore } from '@/stores/retained-store';

import type { RootRoutes } from './routes';

/** A new container would navigate again to the `screen` in the params of a navigator's route. */
function omitNavigatorParams(state: InitialState): InitialState {
  const routes = state.routes.map((route) =>
    route.state ? { ...route, params: undefined, state: omitNavigatorParams(route.state) } : route,
  );
  return { ...state, routes };
}

/**
 * Returns `NavigationContainer` props that reopen the same screens when Android recreates the
 * activity. `initialState` takes precedence over the launch link, which Android delivers again.
 */
export function useRetainedNavigation() {
  const services = useServices();
  const store = retainedStore(services);
  const container = useNavigationContainerRef<RootRoutes>();
  const [initialState] = useState(() =>
    services.ports.device.getLaunchKind() === 'recreated'
      ? store.getState().navigationState
      : undefined,
  );

  // A layout effect, so that its cleanup precedes those of the container and of `useRetainedValue`.
  useLayoutEffect(() => {
    if (!initialState) {
      const { values } = store.getState();
      values.forEach(({ dispose }) => dispose());
      values.clear();
    }
    store.setState({ isNavigationMounted: true });
    return () => {
      const rootState = container.isReady() ? container.getRootState() : initialState;
      const navigationState = rootState && omitNavigatorParams(rootState);
      store.setState({ isNavigationMounted: false, navigationState });
    };
  }, [store, container, initialState]);

  return { ref: container, initialState };
}
