import { useSyncExternalStore } from 'react';

import { useIsScreenVisible } from '@/hooks/navigation/use-split-pane';
import { useServices } from '@/hooks/use-services';
import { tickerStore } from '@/stores/ticker-store';

const skipSubscription = () => () => {};

/**
 * Evaluates `selectValue` each second while the screen is visible, and renders the calling
 * component only when the result changes.
 */
export function useTick<Value extends number | boolean>(
  selectValue: (now: number) => Value,
): Value {
  const ticker = tickerStore(useServices()).getState();
  const isVisible = useIsScreenVisible();
  return useSyncExternalStore(isVisible ? ticker.subscribe : skipSubscription, () =>
    selectValue(ticker.getCurrentSecond()),
  );
}
