import { createContext, use } from 'react';
import { StyleSheet, type CellRendererProps, type LayoutChangeEvent } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';

import { SPACE } from '@/constants/tokens';

import { ROW_MOVE_DURATION_MS, type DragController } from './drag-controller';

export const DragControllerContext = createContext<DragController | null>(null);
export const CellItemIdContext = createContext('');

export function useDragController(): DragController {
  const controller = use(DragControllerContext);
  if (!controller) throw new Error('useDragController requires an enclosing DraggableList.');
  return controller;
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

  function getDragStyle() {
    if (!drag) return undefined;
    const { fromIndex, toIndex, rowHeight } = drag;
    if (index === fromIndex) return { zIndex: 1, transform: [{ translateY: offset }] };
    const isPassed = index >= Math.min(fromIndex, toIndex) && index <= Math.max(fromIndex, toIndex);
    return {
      transform: [{ translateY: isPassed ? Math.sign(fromIndex - index) * rowHeight : 0 }],
      transitionProperty: 'transform' as const,
      transitionDuration: ROW_MOVE_DURATION_MS,
    };
  }

  return (
    <Animated.View
      key={moveCounts[item.id]}
      onLayout={handleLayout}
      style={[styles.cell, getDragStyle()]}
    >
      <CellItemIdContext value={item.id}>{children}</CellItemIdContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: SPACE.md } });
