import { useState } from 'react';

import { useLastLoaded } from '@/hooks/use-last-loaded';
import { useQuery } from '@/hooks/use-query';
import {
  getNewerRange,
  getOlderRange,
  getRangeAround,
  NEWEST_CURSOR,
  type EntryCursor,
  type EntryWindow,
  type WindowRange,
} from '@/services/timeline/entry-window';
import { WINDOW_QUERY } from '@/stores/timeline-queries';

/** Follows a sliding window of a timeline's entries, starting at the newest. */
export function useEntryWindow(timelineId: string) {
  const [request, setRequest] = useState({ range: getRangeAround(NEWEST_CURSOR), jumpCount: 0 });
  const result = useQuery(WINDOW_QUERY, timelineId, request);
  const lastLoaded = useLastLoaded(result);
  const entryWindow = lastLoaded.data?.entries.length === 0 ? result : lastLoaded;

  function loadAdjacentPage(getRange: (window: EntryWindow) => WindowRange | null) {
    // `result.data` is undefined while a request is loading, which prevents overlapping requests.
    const range = result.data && getRange(result.data);
    if (range) setRequest({ ...request, range });
  }

  function jumpToCursor(cursor: EntryCursor) {
    const isJumpPending = request.jumpCount !== entryWindow.data?.jumpCount;
    if (isJumpPending) return;
    setRequest({ range: getRangeAround(cursor), jumpCount: request.jumpCount + 1 });
  }

  return {
    entryWindow,
    jumpToCursor,
    loadOlderPage: () => loadAdjacentPage(getOlderRange),
    loadNewerPage: () => loadAdjacentPage(getNewerRange),
  };
}
