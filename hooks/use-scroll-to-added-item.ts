import { useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import { useAddedItem } from './use-added-item';
import { useScrollToItem } from './use-scroll-to-item';

/**
 * Returns the `FlatList` props that scroll to an item with a new key. `rows` is the list's data,
 * in which each of `items` has a row with its id.
 */
export function useScrollToAddedItem<
  Row extends { readonly id: string },
  Item extends { readonly id: string },
>(rows: readonly Row[], items: readonly Item[], getKey: (item: Item) => string) {
  const ref = useRef<FlatList<Row>>(null);
  const [targetId, setTargetId] = useState<string | null>(null);
  const onScrollToIndexFailed = useScrollToItem(ref, rows, targetId, setTargetId);
  useAddedItem(items, getKey, (index) => setTargetId(items[index]!.id));
  return { ref, onScrollToIndexFailed };
}
