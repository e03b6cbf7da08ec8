import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import SwipeArea, { useListScrollHandler } from './swipe-area';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onScroll'> {
  readonly ref?: Ref<FlashListRef<Item>>;
}

function List<Item>(props: Props<Item>) {
  return <FlashList {...props} onScroll={useListScrollHandler()} />;
}

/** A `FlashList` whose rows can be swiped, and whose scrolling hides the add button. */
export default function SwipeList<Item>(props: Props<Item>) {
  return (
    <SwipeArea>
      <List {...props} />
    </SwipeArea>
  );
}
