import { Gesture } from 'react-native-gesture-handler';
import { makeMutable, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore } from 'zustand';

import { findDropTarget } from '@/domain/drop-target';

const ACTIVATION_DISTANCE = 10;
export const ROW_MOVE_DURATION_MS = 180;

export interface Drag {
  readonly fromIndex: number;
  readonly toIndex: number;
  readonly rowHeight: number;
  /** The distance that the row has moved, rounded to viewport heights. */
  readonly viewportCount: number;
}

interface DragState {
  readonly drag: Drag | null;
  /** By item id. A row remounts when its count changes, which discards its animated position. */
  readonly moveCounts: Readonly<Record<string, number>>;
}

/** The finger of a drag, and the distance that the list has scrolled under it. */
interface Pointer {
  readonly y: number;
  readonly translationY: number;
  readonly scrollDistance: number;
}

type Items = readonly { readonly id: string }[];
type OnReorder = (fromIndex: number, toIndex: number) => void;

/** Drags the rows of one list with one gesture, so that a resting row needs no worklet. */
export function createDragController() {
  const store = createStore<DragState>(() => ({ drag: null, moveCounts: {} }));
  const pointer = makeMutable<Pointer | null>(null);
  const offset = makeMutable(0);
  const rowHeights = new Map<string, number>();
  const metrics = createStore(() => ({ scrollOffset: 0, viewportHeight: 0, contentHeight: 0 }));
  let items: Items = [];
  let onReorder: OnReorder | undefined;
  let isHeld = false;

  /** Moves the gap in the list to `dragOffset`, and returns the offset that fills it. */
  function updateDropTarget(dragOffset: number): number {
    const { drag } = store.getState();
    if (!drag || !isHeld) return 0;
    const getHeight = (index: number) => rowHeights.get(items[index]!.id) ?? drag.rowHeight;
    const target = findDropTarget({ count: items.length, getHeight }, drag.fromIndex, dragOffset);
    if (target.index !== drag.toIndex) {
      const viewportCount = Math.round(Math.abs(dragOffset) / metrics.getState().viewportHeight);
      store.setState({ drag: { ...drag, toIndex: target.index, viewportCount } });
    }
    return target.offset;
  }

  function releasePointer() {
    isHeld = false;
    pointer.set(null);
  }

  function resetRows({ fromIndex, toIndex }: Drag) {
    const moveCounts = { ...store.getState().moveCounts };
    const movedItems = items.slice(Math.min(fromIndex, toIndex), Math.max(fromIndex, toIndex) + 1);
    for (const { id } of movedItems) moveCounts[id] = (moveCounts[id] ?? 0) + 1;
    store.setState({ drag: null, moveCounts });
  }

  function commitDrop() {
    const { drag } = store.getState();
    if (!drag || isHeld) return;
    if (drag.toIndex !== drag.fromIndex) onReorder?.(drag.fromIndex, drag.toIndex);
    resetRows(drag);
  }

  function dropRow() {
    if (!isHeld) return;
    const dropOffset = updateDropTarget(offset.get());
    releasePointer();
    offset.set(
      withTiming(dropOffset, { duration: ROW_MOVE_DURATION_MS }, () => {
        'worklet';
        scheduleOnRN(commitDrop);
      }),
    );
  }

  const movePointer = (next: Pointer) => {
    'worklet';
    pointer.set(next);
    offset.set(next.translationY + next.scrollDistance);
    scheduleOnRN(updateDropTarget, offset.get());
  };

  // Vertical only, so that a horizontal swipe reaches the `SwipeArea`.
  const panGesture = Gesture.Pan()
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ y, translationY }) => {
      'worklet';
      const current = pointer.get();
      if (current) movePointer({ y, translationY, scrollDistance: current.scrollDistance });
    })
    .onFinalize(() => {
      'worklet';
      scheduleOnRN(dropRow);
    });

  return {
    store,
    metrics,
    pointer,
    offset,
    gesture: Gesture.Simultaneous(Gesture.Native(), panGesture),
    movePointer,
    dropRow,
    setRowHeight: (id: string, height: number) => void rowHeights.set(id, height),
    /** Cancels a drag whose row has moved or gone, such as through sync. */
    setItems(nextItems: Items, nextOnReorder: OnReorder) {
      const { drag } = store.getState();
      if (drag && nextItems[drag.fromIndex]?.id !== items[drag.fromIndex]?.id) {
        releasePointer();
        resetRows(drag);
      }
      items = nextItems;
      onReorder = nextOnReorder;
    },
    startDrag(id: string) {
      const fromIndex = items.findIndex((item) => item.id === id);
      const rowHeight = rowHeights.get(id);
      if (store.getState().drag || fromIndex === -1 || !rowHeight) return;
      isHeld = true;
      offset.set(0);
      pointer.set({ y: 0, translationY: 0, scrollDistance: 0 });
      store.setState({ drag: { fromIndex, toIndex: fromIndex, rowHeight, viewportCount: 0 } });
    },
  };
}

export type DragController = ReturnType<typeof createDragController>;
