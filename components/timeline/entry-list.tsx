import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ADD_BUTTON_ROOM } from '@/components/ui/add-button';
import { SPACE } from '@/constants/tokens';
import { dateParts } from '@/domain/calendar/iso-date';
import { useServices } from '@/hooks/use-services';
import { playCue } from '@/services/feedback';
import type { ChangeSet } from '@/services/library/changes';
import type { EntryPreview } from '@/services/timeline/entry-previews';
import {
  getYearCursor,
  isNewerThan,
  type EntryCursor,
  type EntryWindow,
} from '@/services/timeline/entry-window';
import type { TimelineInfo } from '@/stores/timelines-store';

import EntryCard from './entry-card';
import YearButton from './year-button';
import YearDialog from './year-dialog';

// In viewport heights.
const PREFETCH_DISTANCE = 2;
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
  const [initialIndex] = useState(Math.min(anchorIndex, entries.length - 1));
  const [topCursor, setTopCursor] = useState<EntryCursor>(entries[initialIndex]!);
  const [isYearDialogOpen, setYearDialogOpen] = useState(false);
  // Looked up by position, since the entry at `topCursor` may have been deleted or redated.
  const topEntry = entries.find((entry) => !isNewerThan(entry, topCursor)) ?? entries.at(-1)!;

  // Scrolls to an entry that the user has just added, redated or restored, unless it lands in view.
  const revealSavedEntry = useEffectEvent(({ origin, records }: ChangeSet) => {
    if ((origin !== 'owner' && origin !== 'undo') || records.entry?.size !== 1) return;
    const [saved] = records.entry.values();
    if (saved?.state !== 'active' || saved.timelineId !== timeline.id) return;
    if (entries.some(({ id, date }) => id === saved.id && date === saved.date)) return;
    const bottomEntry = entries[listRef.current?.computeVisibleIndices().endIndex ?? 0] ?? topEntry;
    if (isNewerThan(saved, topEntry) || isNewerThan(bottomEntry, saved)) onJump(saved);
  });
  useEffect(
    () => services.events.on('changed', (changes) => revealSavedEntry(changes)),
    [services],
  );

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
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={renderEntry}
        initialScrollIndex={initialIndex || undefined}
        onStartReached={onStartReached}
        onStartReachedThreshold={PREFETCH_DISTANCE}
        onEndReached={onEndReached}
        onEndReachedThreshold={PREFETCH_DISTANCE}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems: [first] }) => first && setTopCursor(first.item)}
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
