import { useEffect, useEffectEvent, useRef } from 'react';

import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import { useServices } from '@/hooks/use-services';
import type { ChangeSet } from '@/services/library/changes';
import type { EntryCursor } from '@/services/timeline/entry-pages';

import { useTimelines } from './use-timelines';

/** Calls `onSaved` once `entries` has reloaded after the user added, redated or restored an entry. */
export function useSavedEntryEffect(
  timelineId: string,
  entries: readonly EntryCursor[],
  onSaved: (cursor: EntryCursor) => void,
): void {
  const { events } = useServices();
  const timelines = useTimelines().data;
  const pendingCursor = useRef<EntryCursor>(null);

  const recordSavedEntry = useEffectEvent(({ origin, records }: ChangeSet) => {
    if ((origin !== 'owner' && origin !== 'undo') || records.entry?.size !== 1) return;
    const [entry] = records.entry.values();
    if (entry?.state !== 'active') return;
    const timeline = timelines?.find(({ id }) => id === entry.timelineId);
    if ((timeline?.id ?? DEFAULT_TIMELINE_ID) !== timelineId) return;
    const isAlreadyListed = entries.some(({ id, date }) => id === entry.id && date === entry.date);
    if (!isAlreadyListed) pendingCursor.current = entry;
  });
  useEffect(() => events.on('changed', (changes) => recordSavedEntry(changes)), [events]);

  const reportSavedEntry = useEffectEvent(() => {
    if (pendingCursor.current) onSaved(pendingCursor.current);
    pendingCursor.current = null;
  });
  useEffect(() => reportSavedEntry(), [entries]);
}
