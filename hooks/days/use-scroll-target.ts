import { useEffect, type RefObject } from 'react';
import type { FlatList } from 'react-native';

import type { DaySummary } from '@/domain/days/list';
import { useIsScreenVisible } from '@/hooks/navigation/use-split-pane';
import { useAppStore } from '@/hooks/use-services';
import { daysStore } from '@/stores/days-store';

const RETRY_DELAY_MS = 100;

/**
 * Scrolls a newly saved Day into view once the list is visible again. Returns the handler for
 * `onScrollToIndexFailed`, which fires when the row has not been measured yet.
 */
export function useScrollTarget(
  listRef: RefObject<FlatList<DaySummary> | null>,
  days: readonly DaySummary[],
) {
  const targetId = useAppStore(daysStore, (state) => state.scrollTargetId);
  const setScrollTarget = useAppStore(daysStore, (state) => state.setScrollTarget);
  const loadAll = useAppStore(daysStore, (state) => state.loadAll);
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible || targetId === null) return;
    const index = days.findIndex(({ id }) => id === targetId);
    if (index === -1) {
      loadAll();
      return;
    }
    // The list needs one layout pass before it knows the new row's offset.
    const frame = requestAnimationFrame(() => {
      setScrollTarget(null);
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [isVisible, listRef, days, targetId, loadAll, setScrollTarget]);

  return ({ index, averageItemLength }: { index: number; averageItemLength: number }) => {
    listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    setTimeout(() => setScrollTarget(days[index]?.id ?? null), RETRY_DELAY_MS);
  };
}
