import { useImperativeHandle, useLayoutEffect, useState, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { SPACE } from '@/constants/tokens';
import { useBottomInset } from '@/hooks/use-bottom-inset';

import { ADD_BUTTON_ROOM } from './add-button';
import DragAutoScroll from './drag-auto-scroll';
import { createDragController } from './drag-controller';
import DraggableCell, { DragControllerContext } from './draggable-cell';
import ListGestureDetector from './list-gesture-detector';
import { MEMOIZED_CELL_PROPS } from './memoized-cells';
import SwipeArea, { useListScrollHandler } from './swipe-area';

/** In viewport heights. */
const DEFAULT_WINDOW_SIZE = 7;

const getItemId = ({ id }: { readonly id: string }) => id;

type ManagedProp = 'data' | 'keyExtractor' | 'onScroll' | 'onLayout' | 'onContentSizeChange';

interface Props<Item> extends Omit<FlatListProps<Item>, ManagedProp> {
  readonly data: readonly Item[];
  /** Scrolls with the items. */
  readonly header?: ReactElement;
  /** Persists a drop. The dropped order is rendered until this settles, and `data` after that. */
  readonly onMove: (id: string, targetId: string) => Promise<unknown>;
  readonly ref?: Ref<FlatList<Item>>;
}

function List<Item extends { readonly id: string }>({
  data,
  header,
  onMove,
  windowSize = DEFAULT_WINDOW_SIZE,
  ref,
  ...listProps
}: Props<Item>) {
  const paddingBottom = useBottomInset() + ADD_BUTTON_ROOM;
  const handleScroll = useListScrollHandler();
  const listRef = useAnimatedRef<FlatList<Item>>();
  const [controller] = useState(createDragController);
  const { metrics, store } = controller;
  const isDragging = useStore(store, ({ drag }) => drag !== null);
  const draggedViewportCount = useStore(store, ({ drag }) => drag?.viewportCount ?? 0);
  const [optimisticData, setOptimisticData] = useState<Item[]>();
  const items = optimisticData ?? data;

  useImperativeHandle(ref, () => listRef.current!, [listRef]);

  useLayoutEffect(() => {
    controller.setItems(items, (fromIndex, toIndex) => {
      const moved = items[fromIndex];
      const target = items[toIndex];
      if (!moved || !target) return;
      const reorderedItems = items.filter((item) => item !== moved);
      reorderedItems.splice(toIndex, 0, moved);
      setOptimisticData(reorderedItems);
      void onMove(moved.id, target.id).finally(() => setOptimisticData(undefined));
    });
  }, [controller, items, onMove]);

  return (
    <DragControllerContext value={controller}>
      <ListGestureDetector gesture={controller.gesture}>
        <FlatList
          ListHeaderComponent={header}
          {...listProps}
          {...MEMOIZED_CELL_PROPS}
          ref={listRef}
          data={items}
          extraData={items}
          keyExtractor={getItemId}
          CellRendererComponent={DraggableCell}
          scrollEnabled={!isDragging}
          // These two keep the dragged cell rendered while its original position is off screen.
          windowSize={windowSize + 2 * draggedViewportCount}
          removeClippedSubviews={false}
          onScroll={(event) => {
            metrics.setState({ scrollOffset: event.nativeEvent.contentOffset.y });
            handleScroll(event);
          }}
          onLayout={(event) =>
            metrics.setState({ viewportHeight: event.nativeEvent.layout.height })
          }
          onContentSizeChange={(_width, contentHeight) => metrics.setState({ contentHeight })}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        />
      </ListGestureDetector>
      {isDragging && <DragAutoScroll controller={controller} listRef={listRef} />}
    </DragControllerContext>
  );
}

/** A virtualised list of pages, reordered by their `DragHandle`, with space for the add button. */
export default function DraggableList<Item extends { readonly id: string }>(props: Props<Item>) {
  return (
    <SwipeArea>
      <List {...props} />
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
});
