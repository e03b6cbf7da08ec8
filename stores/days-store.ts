import { ALL_CATEGORIES, applyDayChanges, type SortedDays } from '@/domain/days/list';
import { readSortedDays } from '@/services/days/list';
import type { ChangeSet } from '@/services/library/changes';

import { defineStore } from './define-store';
import { followQuery, LOADING, type Loadable, type Query } from './query';

/** Rows read at launch: the first screen, and enough to scroll while the rest load. */
const INITIAL_ROW_LIMIT = 30;

function patchList(list: SortedDays, { records }: ChangeSet): SortedDays | undefined {
  const patched = records.day && applyDayChanges(list, records.day);
  // An empty prefix does not mean that the table is empty, so the query runs again.
  return patched?.entries.length === 0 && !patched.isComplete ? undefined : patched;
}

interface DaysState {
  readonly list: Loadable<SortedDays>;
  /** A category id, `ALL_CATEGORIES` or `UNCATEGORISED`. */
  readonly filter: string;
  /** The Day that the list scrolls to when it next has focus. */
  readonly scrollTargetId: string | null;
  loadAll(): void;
  setFilter(filter: string): void;
  setScrollTarget(id: string | null): void;
}

export const daysStore = defineStore<DaysState>((services, set) => {
  let limit: number | undefined = INITIAL_ROW_LIMIT;
  const query: Query<SortedDays> = {
    kinds: ['day'],
    events: ['time'],
    read: ({ library, settings, time }) =>
      readSortedDays(library, { sort: settings.current().daySort, today: time.today() }, limit),
    patch: patchList,
    isEmpty: ({ entries }) => entries.length === 0,
  };

  function publishList(list: Loadable<SortedDays>) {
    // A complete list stays complete: a later read must not truncate it under the scroll position.
    if (list.data?.isComplete) limit = undefined;
    set({ list });
  }

  let unsubscribe = followQuery(services, query, [], publishList);

  function restartQuery() {
    unsubscribe();
    unsubscribe = followQuery(services, query, [], publishList);
  }

  services.events.on('settings', (changed) => {
    if ('daySort' in changed) restartQuery();
  });

  return {
    list: LOADING,
    filter: ALL_CATEGORIES,
    scrollTargetId: null,
    loadAll() {
      if (limit === undefined) return;
      limit = undefined;
      restartQuery();
    },
    setFilter: (filter) => set({ filter }),
    setScrollTarget: (scrollTargetId) => set({ scrollTargetId }),
  };
});
