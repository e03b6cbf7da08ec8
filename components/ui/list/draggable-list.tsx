import { useState, type Ref } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  reorderItems,
  type ReorderableListProps,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { SPACE } from '@/constants/tokens';
import { useBottomInset } from '@/hooks/use-bottom-inset';

import { ADD_BUTTON_ROOM } from './add-button';

const DRAG_THRESHOLD = 10;
const CELL_ANIMATIONS = { opacity: 1 };
// Otherwise FlatList renders every mounted cell whenever a scroll mounts another. It is spread
// because React Native's TypeScript types omit this prop.
const MEMOIZED_CELL_PROPS = { strictMode: true };

const getItemId = ({ id }: { readonly id: string }) => id;

interface Props<Item> extends Omit<ReorderableListProps<Item>, 'onReorder' | 'keyExtractor'> {
  /** Persists a drop. The dropped order is rendered until this settles, and `data` after that. */
  readonly onMove: (id: string, targetId: string) => Promise<unknown>;
  readonly ref?: Ref<FlatList<Item>>;
}

/** A virtualised list of pages, reordered by their `DragHandle`, with space for the add button. */
export default function DraggableList<Item extends { readonly id: string }>({
  data,
  onMove,
  renderItem,
  ...listProps
}: Props<Item>) {
  const paddingBottom = useBottomInset() + ADD_BUTTON_ROOM;
  const [optimisticData, setOptimisticData] = useState<Item[]>();
  // Vertical only, so that a horizontal swipe reaches the row.
  const [panGesture] = useState(() =>
    Gesture.Pan().activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
  );
  const items = optimisticData ?? data;

  function handleReorder({ from, to }: ReorderableListReorderEvent) {
    const moved = items[from];
    const target = items[to];
    if (!moved || !target) return;
    setOptimisticData(reorderItems(items, from, to));
    void onMove(moved.id, target.id).finally(() => setOptimisticData(undefined));
  }

  return (
    <ReorderableList
      {...listProps}
      {...MEMOIZED_CELL_PROPS}
      data={items}
      extraData={items}
      keyExtractor={getItemId}
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      onReorder={handleReorder}
      renderItem={(info) => <View style={styles.row}>{renderItem?.(info)}</View>}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  row: { paddingBottom: SPACE.md },
});
