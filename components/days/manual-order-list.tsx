import { memo, useRef, useState, type ReactElement } from 'react';
import type { FlatList } from 'react-native';

import DraggableList from '@/components/ui/list/draggable-list';
import type { DaySummary } from '@/domain/days/list';
import { useScrollTarget } from '@/hooks/days/use-scroll-target';
import { useAction } from '@/hooks/use-action';
import { useAppStore } from '@/hooks/use-services';
import { reorderDay } from '@/services/days/reorder';
import { daysStore } from '@/stores/days-store';

import DayRow from './day-row';

const INITIAL_ROW_COUNT = 8;
const ROWS_PER_BATCH = 4;
// In viewport heights. An insertion renders every mounted cell, so few are mounted until a scroll.
const INITIAL_WINDOW_SIZE = 3;
const SCROLLING_WINDOW_SIZE = 7;

// The list creates row elements outside the React Compiler's memoisation.
const MemoizedDayRow = memo(DayRow);

interface Props {
  readonly days: DaySummary[];
  readonly header?: ReactElement;
}

export default function ManualOrderList({ days, header }: Props) {
  const listRef = useRef<FlatList<DaySummary>>(null);
  const loadAll = useAppStore(daysStore, (state) => state.loadAll);
  const runAction = useAction();
  const [hasScrolled, setHasScrolled] = useState(false);
  const retryScroll = useScrollTarget(listRef, days);

  const moveDay = (id: string, targetId: string) =>
    runAction((services) => reorderDay(services, id, targetId), 'tap');

  function handleScrollStart() {
    setHasScrolled(true);
    loadAll();
  }

  /** Pinned and unpinned Days cannot swap with each other. */
  function getNeighbourId(day: DaySummary, index: number) {
    const neighbour = days[index];
    return neighbour?.pinned === day.pinned ? neighbour.id : undefined;
  }

  return (
    <DraggableList
      ref={listRef}
      data={days}
      header={header}
      onMove={moveDay}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={hasScrolled ? SCROLLING_WINDOW_SIZE : INITIAL_WINDOW_SIZE}
      onScrollBeginDrag={handleScrollStart}
      onEndReached={loadAll}
      onEndReachedThreshold={2}
      onScrollToIndexFailed={retryScroll}
      renderItem={({ item, index }) => (
        <MemoizedDayRow
          day={item}
          previousId={getNeighbourId(item, index - 1)}
          nextId={getNeighbourId(item, index + 1)}
          onMove={moveDay}
        />
      )}
    />
  );
}
