import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';

import { useAddedItem } from '@/hooks/use-added-item';

import { PAGE_LIST_LAYOUT } from './page-list-layout';
import SwipeList from './swipe-list';

// FlashList's default anchoring would hide an item inserted above the first row.
const NO_SCROLL_ANCHOR = { disabled: true };

interface Props<Item> {
  readonly items: readonly Item[];
  readonly getKey: (item: Item) => string;
  readonly renderItem: ListRenderItem<Item>;
  /** Scrolls with the items. */
  readonly header?: ReactElement;
  /** For a list that loads its rows in pages. */
  readonly onEndReached?: () => void;
}

/** A virtualized list of pages that leaves space for the add button and scrolls to a new key. */
export default function PageList<Item>({
  items,
  getKey,
  renderItem,
  header,
  onEndReached,
}: Props<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);

  useAddedItem(
    items,
    getKey,
    (index) => {
      const list = listRef.current;
      if (!list) return;
      const { startIndex, endIndex } = list.computeVisibleIndices();
      if (index <= startIndex || index >= endIndex) {
        void list.scrollToIndex({ index, viewPosition: 0.5 });
      }
    },
    { isPaged: onEndReached !== undefined },
  );

  return (
    <SwipeList
      {...PAGE_LIST_LAYOUT}
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
    />
  );
}
