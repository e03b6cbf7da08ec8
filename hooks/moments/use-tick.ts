import { useMemo, useSyncExternalStore } from 'react';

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
  // Navigation also renders covered screens, whose countdowns must not be redrawn then.
  const hiddenAt = useMemo(
    () => (isVisible ? null : ticker.getCurrentSecond()),
    [isVisible, ticker],
  );
  return useSyncExternalStore(isVisible ? ticker.subscribe : skipSubscription, () =>
    selectValue(hiddenAt ?? ticker.getCurrentSecond()),
  );
}
