import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ADD_BUTTON_ROOM } from '@/components/ui/list/add-button';
import SwipeList from '@/components/ui/list/swipe-list';
import { SPACE } from '@/constants/tokens';
import { dateParts, monthEnd, monthStart, type IsoDate } from '@/domain/calendar/iso-date';
import { useSavedEntryEffect } from '@/hooks/timeline/use-saved-entry-effect';
import { useServices } from '@/hooks/use-services';
import { playCue } from '@/services/feedback';
import type { EntryPreview } from '@/services/timeline/entry-previews';
import type { TimelineInfo } from '@/stores/timelines-store';

import EntryCard from './entry-card';
import MonthDialog from './month-dialog';
import PhotoGridRow from './photo-grid-row';
import { buildPhotoRows, type PhotoRow } from './photo-rows';
import YearButton from './year-button';

const PREFETCH_ROW_COUNT = 10;
const PREFETCH_VIEWPORT_COUNT = 3;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 10, minimumViewTime: 0 };
// After a prepend, FlashList only estimates its offset until the next scroll event.
const JUMP_VIEWABILITY_CONFIG = { ...VIEWABILITY_CONFIG, waitForInteraction: true };
/** As a share of the window. It lets the oldest rows stay at the top after a jump to them. */
const JUMP_END_PADDING = 0.6;

type ListRow = EntryPreview | PhotoRow;

const getYear = (date: IsoDate) => dateParts(date).year;

/** Returns the index of `row` or, once it has been removed, of the row that took its place. */
function findRowIndex(rows: readonly ListRow[], row: ListRow): number {
  const index = rows.findIndex(
    ({ id, date }) => (id === row.id && date === row.date) || date < row.date,
  );
  return index === -1 ? rows.length - 1 : index;
}

function showsEntry(row: ListRow, entryId: string): boolean {
  return 'photos' in row
    ? row.photos.some(({ entry }) => entry.id === entryId)
    : row.id === entryId;
}

interface Props {
  readonly timeline: TimelineInfo;
  /** Must not be empty. */
  readonly entries: readonly EntryPreview[];
  readonly isPhotoGrid: boolean;
  /** True when newer entries are prepended as soon as the list has mounted. */
  readonly isJumpResult: boolean;
  readonly onStartReached: () => void;
  readonly onEndReached: () => void;
  /** Called for a date outside `entries`. */
  readonly onJump: (date: IsoDate) => void;
  /** Receives undefined while the list is at its initial position, the newest entry. */
  readonly onTopDateChange: (date: IsoDate | undefined) => void;
}

export default function EntryList(props: Props) {
  const { timeline, entries, isPhotoGrid, isJumpResult } = props;
  const { onStartReached, onEndReached, onJump, onTopDateChange } = props;
  const { height: windowHeight } = useWindowDimensions();
  const services = useServices();
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const [topRow, setTopRow] = useState<ListRow>();
  const [isMonthDialogOpen, setMonthDialogOpen] = useState(false);
  const rows: readonly ListRow[] = isPhotoGrid ? buildPhotoRows(entries) : entries;
  const topIndex = topRow ? findRowIndex(rows, topRow) : -1;
  const topDate = (rows[topIndex] ?? rows[0]!).date;
  const paddingBottom = isJumpResult ? windowHeight * JUMP_END_PADDING : ADD_BUTTON_ROOM;

  // FlashList's onStartReached fires only on scroll, and a list at its top cannot scroll up.
  useEffect(() => {
    if (topIndex >= 0 && topIndex < PREFETCH_ROW_COUNT) onStartReached();
  }, [topIndex, onStartReached]);

  const scrolledDate = topIndex > 0 || isJumpResult ? topDate : undefined;
  useEffect(() => onTopDateChange(scrolledDate), [scrolledDate, onTopDateChange]);

  // A list that fits its viewport emits no scroll event to correct the offset that FlashList assumes.
  function isScrollable() {
    const list = listRef.current;
    if (!list) return false;
    return list.getChildContainerDimensions().height + paddingBottom > list.getWindowSize().height;
  }

  function scrollToRow(index: number) {
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  useSavedEntryEffect(timeline.id, entries, (savedEntry) => {
    const index = rows.findIndex((row) => showsEntry(row, savedEntry.id));
    const lastVisibleIndex = listRef.current?.computeVisibleIndices().endIndex ?? 0;
    if (index === -1) onJump(savedEntry.date);
    else if (index <= topIndex || index > lastVisibleIndex) scrollToRow(index);
  });

  function jumpToMonth(month: IsoDate) {
    setMonthDialogOpen(false);
    playCue(services, 'tap');
    const index = rows.findIndex(({ date }) => monthStart(date) === month);
    // The month of the first row may begin in a page that is not loaded.
    if (index > 0) scrollToRow(index);
    else onJump(monthEnd(month));
  }

  // A year label ends the row before it, so the sticky label takes over as it scrolls away.
  function renderRow({ item, index }: ListRenderItemInfo<ListRow>) {
    const nextYear = getYear((rows[index + 1] ?? item).date);
    return (
      <View style={styles.row}>
        {'photos' in item ? (
          <PhotoGridRow row={item} />
        ) : (
          <View style={styles.card}>
            <EntryCard entry={item} isReadOnly={timeline.isReadOnly} />
          </View>
        )}
        {nextYear !== getYear(item.date) && (
          <YearButton year={nextYear} onPress={() => setMonthDialogOpen(true)} />
        )}
      </View>
    );
  }

  return (
    <>
      <View style={styles.row}>
        <YearButton year={getYear(topDate)} onPress={() => setMonthDialogOpen(true)} />
      </View>
      <SwipeList
        ref={listRef}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        onLoad={() => setTopRow(rows[0])}
        onEndReached={onEndReached}
        onEndReachedThreshold={PREFETCH_VIEWPORT_COUNT}
        viewabilityConfig={isJumpResult ? JUMP_VIEWABILITY_CONFIG : VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems: [topItem] }) => {
          if (topItem) setTopRow(isScrollable() ? topItem.item : rows[0]);
        }}
        // The indicator would show the position in the loaded pages, not in the timeline.
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom }}
      />
      {isMonthDialogOpen && (
        <MonthDialog
          filter={{ timelineId: timeline.id, requiresPhotos: isPhotoGrid }}
          currentDate={topDate}
          onSelect={jumpToMonth}
          onDismiss={() => setMonthDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg },
  card: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
