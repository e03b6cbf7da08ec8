import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ADD_BUTTON_ROOM } from '@/components/ui/list/add-button';
import SwipeList from '@/components/ui/list/swipe-list';
import { SPACE } from '@/constants/tokens';
import { dateParts } from '@/domain/calendar/iso-date';
import { useDefaultDetail } from '@/hooks/navigation/use-split-pane';
import { useSavedEntryEffect } from '@/hooks/timeline/use-saved-entry-effect';
import { useServices } from '@/hooks/use-services';
import { playCue } from '@/services/feedback';
import type { EntryPreview } from '@/services/timeline/entry-previews';
import {
  findCursorIndex,
  getYearCursor,
  NEWEST_CURSOR,
  type EntryCursor,
  type EntryWindow,
} from '@/services/timeline/entry-window';
import type { TimelineInfo } from '@/stores/timelines-store';

import EntryCard from './entry-card';
import YearButton from './year-button';
import YearDialog from './year-dialog';

const PREFETCH_ROW_COUNT = 10;
const PREFETCH_VIEWPORT_COUNT = 3;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 10, minimumViewTime: 0 };

const getYear = ({ date }: EntryCursor) => dateParts(date).year;

interface Props {
  readonly timeline: TimelineInfo;
  /** Must hold at least one entry. The list starts at its `anchorIndex`. */
  readonly entryWindow: EntryWindow;
  readonly onStartReached: () => void;
  readonly onEndReached: () => void;
  readonly onJump: (cursor: EntryCursor) => void;
}

export default function EntryList(props: Props) {
  const { timeline, entryWindow, onStartReached, onEndReached, onJump } = props;
  const { entries, anchorIndex } = entryWindow;
  const services = useServices();
  const listRef = useRef<FlashListRef<EntryPreview>>(null);
  // Undefined when the list opens at its first entry and needs no initial scroll.
  const [jumpTarget] = useState(anchorIndex > 0 ? entries[anchorIndex] : undefined);
  const [topCursor, setTopCursor] = useState<EntryCursor>(jumpTarget ?? entries[0]!);
  const [isYearDialogOpen, setYearDialogOpen] = useState(false);
  const topIndex = findCursorIndex(entries, topCursor);
  const topEntry = entries[topIndex]!;
  // Uses `jumpTarget` instead of `topEntry`, so that scrolling does not reload the detail pane.
  useDefaultDetail(entries[findCursorIndex(entries, jumpTarget ?? NEWEST_CURSOR)]?.id);

  // FlashList's onStartReached fires only on scroll, so it would miss entries that sync adds above.
  useEffect(() => {
    if (topIndex < PREFETCH_ROW_COUNT) onStartReached();
  }, [topIndex, onStartReached]);

  useSavedEntryEffect(timeline.id, entries, (savedCursor) => {
    const index = entries.findIndex(({ id }) => id === savedCursor.id);
    const lastVisibleIndex = listRef.current?.computeVisibleIndices().endIndex ?? 0;
    // The first row's offset is exact, so the common case needs no reload. Others are estimates.
    if (index === 0) void listRef.current?.scrollToIndex({ index, animated: false });
    else if (index < topIndex || index > lastVisibleIndex) onJump(savedCursor);
  });

  // A list that fits its viewport emits no scroll event to correct the offset that FlashList assumes.
  function resetUnscrollableList() {
    const list = listRef.current;
    if (!list || list.getFirstVisibleIndex() <= 0) return;
    const contentHeight = list.getChildContainerDimensions().height + ADD_BUTTON_ROOM;
    if (contentHeight <= list.getWindowSize().height) onJump(NEWEST_CURSOR);
  }

  function jumpToYear(year: number) {
    setYearDialogOpen(false);
    playCue(services, 'tap');
    onJump(getYearCursor(year));
  }

  // A year label ends the row before it, so the sticky label takes over as it scrolls away.
  function renderEntry({ item, index }: ListRenderItemInfo<EntryPreview>) {
    const nextYear = getYear(entries[index + 1] ?? item);
    return (
      <View style={styles.row}>
        <View style={styles.card}>
          <EntryCard entry={item} isReadOnly={timeline.isReadOnly} />
        </View>
        {nextYear !== getYear(item) && (
          <YearButton year={nextYear} onPress={() => setYearDialogOpen(true)} />
        )}
      </View>
    );
  }

  return (
    <>
      <View style={styles.row}>
        <YearButton year={getYear(topEntry)} onPress={() => setYearDialogOpen(true)} />
      </View>
      <SwipeList
        ref={listRef}
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={renderEntry}
        initialScrollIndex={jumpTarget && findCursorIndex(entries, jumpTarget)}
        onCommitLayoutEffect={resetUnscrollableList}
        onEndReached={onEndReached}
        onEndReachedThreshold={PREFETCH_VIEWPORT_COUNT}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems: [topItem] }) => {
          if (topItem) setTopCursor(topItem.item);
        }}
        // The indicator would show the position in the window, not in the timeline.
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {isYearDialogOpen && (
        <YearDialog
          timelineId={timeline.id}
          currentYear={getYear(topEntry)}
          onSelect={jumpToYear}
          onDismiss={() => setYearDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg },
  card: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  content: { paddingBottom: ADD_BUTTON_ROOM },
});
