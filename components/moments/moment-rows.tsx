import { memo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ADD_BUTTON_ROOM } from '@/components/ui/list/add-button';
import { MEMOIZED_CELL_PROPS } from '@/components/ui/list/memoized-cells';
import { useListScrollHandler } from '@/components/ui/list/swipe-area';
import { SPACE } from '@/constants/tokens';
import { countPastMoments, orderMoments, type MomentSummary } from '@/domain/moments/list-order';
import { useTick } from '@/hooks/moments/use-tick';
import { useDefaultDetail } from '@/hooks/navigation/use-split-pane';
import { useScrollToAddedItem } from '@/hooks/use-scroll-to-added-item';

import MomentRow from './moment-row';

const ROWS_PER_SCREEN = 5;
/** In viewport heights. Every mounted countdown renders each second. */
const WINDOW_SIZE = 5;

// The list creates row elements outside the React Compiler's memoization.
const MemoizedMomentRow = memo(MomentRow);

/** A restarted timer or a moved Moment gets a new key, so the list scrolls to its new position. */
function getRowKey({ id, startedAt }: MomentSummary): string {
  return `${id} ${startedAt}`;
}

/** Requires a `SwipeArea`. A `FlatList` shows its first rows in one commit; `FlashList` takes four. */
export default function MomentRows({ moments }: { readonly moments: readonly MomentSummary[] }) {
  const pastCount = useTick((now) => countPastMoments(moments, now));
  const orderedMoments = orderMoments(moments, pastCount);
  const upcomingCount = moments.length - pastCount;
  const scrollProps = useScrollToAddedItem(orderedMoments, orderedMoments, getRowKey);
  const handleScroll = useListScrollHandler();
  useDefaultDetail(orderedMoments[0]?.id);
  return (
    <FlatList
      {...scrollProps}
      {...MEMOIZED_CELL_PROPS}
      data={orderedMoments}
      keyExtractor={getRowKey}
      renderItem={({ item, index }) => (
        <MemoizedMomentRow moment={item} isPast={index >= upcomingCount} />
      )}
      initialNumToRender={ROWS_PER_SCREEN}
      maxToRenderPerBatch={ROWS_PER_SCREEN}
      windowSize={WINDOW_SIZE}
      onScroll={handleScroll}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: ADD_BUTTON_ROOM },
});
