import type { InitialState } from '@react-navigation/native';

import { defineStore } from './define-store';

interface RetainedState {
  readonly isNavigationMounted: boolean;
  readonly navigationState?: InitialState;
  readonly values: Map<string, unknown>;
}

/** What the React tree of a destroyed Android activity leaves for the tree that replaces it. */
export const retainedStore = defineStore<RetainedState>(() => ({
  isNavigationMounted: false,
  values: new Map(),
}));
