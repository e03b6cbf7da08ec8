import { defineStore } from './define-store';

interface AddButtonState {
  /** The key of the route whose add button is hidden. */
  readonly hiddenRouteKey: string | null;
  setHidden(routeKey: string, isHidden: boolean): void;
}

export const addButtonStore = defineStore<AddButtonState>((_services, set, get) => ({
  hiddenRouteKey: null,
  setHidden(routeKey, isHidden) {
    const wasHidden = get().hiddenRouteKey === routeKey;
    if (isHidden !== wasHidden) set({ hiddenRouteKey: isHidden ? routeKey : null });
  },
}));
