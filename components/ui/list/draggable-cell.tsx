import { createContext, use } from 'react';
import { StyleSheet, type CellRendererProps, type LayoutChangeEvent } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { SPACE } from '@/constants/tokens';

import { ROW_MOVE_DURATION_MS, type Drag, type DragController } from './drag-controller';
import Slot, { SlotContext } from './slot';

export const DragControllerContext = createContext<DragController | null>(null);
export const CellItemIdContext = createContext('');

export function useDragController(): DragController {
  const controller = use(DragControllerContext);
  if (!controller) throw new Error('useDragController requires an enclosing DraggableList.');
  return controller;
}

function getDragStyle(drag: Drag, index: number, offset: SharedValue<number>) {
  const { fromIndex, toIndex, rowHeight } = drag;
  if (index === fromIndex) return { zIndex: 1, transform: [{ translateY: offset }] };
  const isPassed = index >= Math.min(fromIndex, toIndex) && index <= Math.max(fromIndex, toIndex);
  return {
    transform: [{ translateY: isPassed ? Math.sign(fromIndex - index) * rowHeight : 0 }],
    transitionProperty: 'transform' as const,
    transitionDuration: ROW_MOVE_DURATION_MS,
  };
}

/** A cell of `DraggableList`. It follows the finger, or moves aside for the cell that does. */
export default function DraggableCell(props: CellRendererProps<{ readonly id: string }>) {
  const { item, index, onLayout, children } = props;
  const { store, offset, setRowHeight } = useDragController();
  const { drag, moveCounts } = useStore(store);

  function handleLayout(event: LayoutChangeEvent) {
    setRowHeight(item.id, event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  const style = [styles.cell, drag && getDragStyle(drag, index, offset)];
  // An insertion gives every later cell new `children`.
  return (
    <SlotContext value={children}>
      <CellItemIdContext value={item.id}>
        <Animated.View key={moveCounts[item.id]} onLayout={handleLayout} style={style}>
          <Slot />
        </Animated.View>
      </CellItemIdContext>
    </SlotContext>
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: SPACE.md } });
