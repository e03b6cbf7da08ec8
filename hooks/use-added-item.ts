import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsScreenVisible } from '@/hooks/navigation/use-split-pane';

/** Calls `onAdded` with the index of a single new key in `items`, once the screen is visible. */
export function useAddedItem<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  onAdded: (index: number) => void,
  { isPaged = false } = {},
): void {
  const previousItemsRef = useRef(items);
  const isVisible = useIsScreenVisible();

  const reportAddedItem = useEffectEvent((previousItems: readonly Item[]) => {
    const addedCount = items.length - previousItems.length;
    if (items === previousItems || addedCount < 0 || addedCount > 1) return;
    const previousKeys = new Set(previousItems.map(getKey));
    const isNew = (item: Item) => !previousKeys.has(getKey(item));
    const index = items.findIndex(isNew);
    // New rows at the end of a paged list were loaded, not added.
    if (index !== -1 && !(isPaged && items.slice(index).every(isNew))) onAdded(index);
  });

  useEffect(() => {
    if (!isVisible) return;
    reportAddedItem(previousItemsRef.current);
    previousItemsRef.current = items;
  }, [items, isVisible]);
}
