import { memo, useRef, useState, type ReactElement } from 'react';
import type { FlatList } from 'react-native';

import DraggableList from '@/components/ui/list/draggable-list';
import { SPACE } from '@/constants/tokens';
import type { DaySummary } from '@/domain/days/list';
import { useScrollTarget } from '@/hooks/days/use-scroll-target';
import { useAction } from '@/hooks/use-action';
import { useAppStore, useServices } from '@/hooks/use-services';
import { useVisibleRowCount } from '@/hooks/use-visible-row-count';
import { reorderDay } from '@/services/days/reorder';
import { daysStore } from '@/stores/days-store';
import { todayLayoutStore } from '@/stores/today-layout-store';

import { MIN_CARD_HEIGHT } from './day-card';
import DayRow from './day-row';

const MIN_ROW_HEIGHT = MIN_CARD_HEIGHT + SPACE.md;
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

/** The number of rows that fill the window when the list mounts. */
function useInitialRowCount(isBelowToday: boolean): number {
  const services = useServices();
  const [todayHeight] = useState(() => todayLayoutStore(services).getState().reservedHeight);
  return useVisibleRowCount(MIN_ROW_HEIGHT, isBelowToday ? todayHeight : 0);
}

export default function ManualOrderList({ days, header }: Props) {
  const listRef = useRef<FlatList<DaySummary>>(null);
  const loadAll = useAppStore(daysStore, (state) => state.loadAll);
  const runAction = useAction();
  const [hasScrolled, setHasScrolled] = useState(false);
  const initialRowCount = useInitialRowCount(header !== undefined);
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
      initialNumToRender={initialRowCount}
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
