import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useScrollToAddedItem } from '@/hooks/use-scroll-to-added-item';
import { useVisibleRowCount } from '@/hooks/use-visible-row-count';

import { MEMOIZED_CELL_PROPS } from './memoized-cells';
import { PAGE_LIST_LAYOUT } from './page-list-layout';
import SwipeArea, { useListScrollHandler } from './swipe-area';

/** To scroll to a new item, `FlatList` must first render every row before it. */
export const MAX_SHORT_LIST_LENGTH = 60;

const TYPICAL_ROW_HEIGHT = 146;
/** In viewport heights. */
const WINDOW_SIZE = 5;

interface Props<Item> {
  readonly items: readonly Item[];
  readonly getKey: (item: Item) => string;
  readonly renderItem: (row: { item: Item; index: number }) => ReactElement;
}

function List<Item extends { readonly id: string }>({ items, getKey, renderItem }: Props<Item>) {
  const scrollProps = useScrollToAddedItem(items, items, getKey);
  const visibleRowCount = useVisibleRowCount(TYPICAL_ROW_HEIGHT);
  const handleScroll = useListScrollHandler();
  return (
    <FlatList
      {...scrollProps}
      {...MEMOIZED_CELL_PROPS}
      {...PAGE_LIST_LAYOUT}
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      initialNumToRender={visibleRowCount}
      maxToRenderPerBatch={visibleRowCount}
      windowSize={WINDOW_SIZE}
      onScroll={handleScroll}
    />
  );
}

/** Like `PageList`, for few items. It shows its first rows in one commit instead of four. */
export default function ShortPageList<Item extends { readonly id: string }>(props: Props<Item>) {
  return (
    <SwipeArea>
      <List {...props} />
    </SwipeArea>
  );
}
