import type { InitialState } from '@react-navigation/native';

import { defineStore } from './define-store';

interface RetainedValue {
  readonly value: unknown;
  /** Call if no component takes `value` over. */
  readonly dispose: () => void;
}

interface RetainedState {
  readonly isNavigationMounted: boolean;
  readonly navigationState?: InitialState;
  readonly values: Map<string, RetainedValue>;
}

/** What the React tree of a destroyed Android activity leaves for the tree that replaces it. */
export const retainedStore = defineStore<RetainedState>(() => ({
  isNavigationMounted: false,
  values: new Map(),
}));
