import { useState } from 'react';
import type { FlatList } from 'react-native';
import { clamp, scrollTo, useFrameCallback, type AnimatedRef } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { SIZE } from '@/constants/tokens';

import type { DragController } from './drag-controller';

const EDGE_HEIGHT = 2 * SIZE.touch;
const MAX_POINTS_PER_MS = 0.9;

interface Props<Item> {
  readonly controller: DragController;
  readonly listRef: AnimatedRef<FlatList<Item>>;
}

/** Mounted during a drag. Scrolls the list while the finger is near the edge that it moved toward. */
export default function DragAutoScroll<Item>({ controller, listRef }: Props<Item>) {
  const { metrics, pointer, movePointer } = controller;
  const [startOffset] = useState(() => metrics.getState().scrollOffset);
  const viewportHeight = useStore(metrics, (state) => state.viewportHeight);
  const contentHeight = useStore(metrics, (state) => state.contentHeight);

  useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const current = pointer.get();
    if (!current || current.translationY === 0) return;
    const { y, translationY } = current;
    const edgeDepth =
      translationY < 0
        ? clamp(y - EDGE_HEIGHT, -EDGE_HEIGHT, 0)
        : clamp(y + EDGE_HEIGHT - viewportHeight, 0, EDGE_HEIGHT);
    const step = (edgeDepth / EDGE_HEIGHT) * MAX_POINTS_PER_MS * (timeSincePreviousFrame ?? 0);
    const maxDistance = Math.max(0, contentHeight - viewportHeight - startOffset);
    const scrollDistance = clamp(current.scrollDistance + step, -startOffset, maxDistance);
    if (scrollDistance === current.scrollDistance) return;
    scrollTo(listRef, 0, startOffset + scrollDistance, false);
    movePointer({ y, translationY, scrollDistance });
  });

  return null;
}
