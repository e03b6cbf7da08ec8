import { useEffect, type RefObject } from 'react';
import type { FlatList } from 'react-native';

import { useIsScreenVisible } from '@/hooks/navigation/use-split-pane';

const RETRY_DELAY_MS = 100;

/**
 * Scrolls the item `targetId` into view once the list is visible, and resets `targetId`. Returns
 * the handler for `onScrollToIndexFailed`, which fires when the row has not been measured yet.
 */
export function useScrollToItem<Item extends { readonly id: string }>(
  listRef: RefObject<FlatList<Item> | null>,
  items: readonly Item[],
  targetId: string | null,
  setTargetId: (id: string | null) => void,
) {
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible || targetId === null) return;
    const index = items.findIndex(({ id }) => id === targetId);
    if (index === -1) return;
    // The list needs one layout pass before it knows the new row's offset.
    const frame = requestAnimationFrame(() => {
      setTargetId(null);
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [isVisible, listRef, items, targetId, setTargetId]);

  return ({ index, averageItemLength }: { index: number; averageItemLength: number }) => {
    listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    setTimeout(() => setTargetId(items[index]?.id ?? null), RETRY_DELAY_MS);
  };
}
