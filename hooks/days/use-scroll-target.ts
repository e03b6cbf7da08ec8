import { useEffect, type RefObject } from 'react';
import type { FlatList } from 'react-native';

import type { DaySummary } from '@/domain/days/list';
import { useIsScreenVisible } from '@/hooks/navigation/use-split-pane';
import { useScrollToItem } from '@/hooks/use-scroll-to-item';
import { useAppStore } from '@/hooks/use-services';
import { daysStore } from '@/stores/days-store';

/** Loads and scrolls to a newly saved Day. Returns the handler for `onScrollToIndexFailed`. */
export function useScrollTarget(
  listRef: RefObject<FlatList<DaySummary> | null>,
  days: readonly DaySummary[],
) {
  const isVisible = useIsScreenVisible();
  const targetId = useAppStore(daysStore, (state) => (isVisible ? state.scrollTargetId : null));
  const setScrollTarget = useAppStore(daysStore, (state) => state.setScrollTarget);
  const loadAll = useAppStore(daysStore, (state) => state.loadAll);

  useEffect(() => {
    if (targetId !== null && !days.some(({ id }) => id === targetId)) loadAll();
  }, [days, targetId, loadAll]);

  return useScrollToItem(listRef, days, targetId, setScrollTarget);
}
