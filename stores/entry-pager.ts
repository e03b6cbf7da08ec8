import { createStore } from 'zustand/vanilla';

import { LAST_DATE, type IsoDate } from '@/domain/calendar/iso-date';
import type { Services } from '@/services';
import { stopAll } from '@/services/events';
import { touches } from '@/services/library/changes';
import { createQueue } from '@/services/queue';
import {
  getDateCursor,
  readEntryPage,
  type EntryCursor,
  type EntryFilter,
} from '@/services/timeline/entry-pages';
import type { EntryPreview } from '@/services/timeline/entry-previews';

import { LOADING, type Loadable } from './query';

const PAGE_SIZE = 20;

/** A contiguous slice of a timeline, newest first. */
interface EntryPages {
  readonly entries: readonly EntryPreview[];
  /** Exclusive. Null when the slice starts at the newest entry. */
  readonly upperBound: EntryCursor | null;
  readonly hasOlder: boolean;
}

/** Pages through a timeline by keyset, in both directions from `startDate` or from its newest entry. */
export function createEntryPager(services: Services, filter: EntryFilter, startDate?: IsoDate) {
  const store = createStore<Loadable<readonly EntryPreview[]>>(() => LOADING);
  const enqueue = createQueue();
  let pages: EntryPages = {
    entries: [],
    upperBound: startDate ? getDateCursor(startDate) : null,
    hasOlder: false,
  };

  /** Updates run one at a time, so each starts from the result of the last. */
  function updatePages(readPages: (current: EntryPages) => Promise<EntryPages>): Promise<void> {
    return enqueue(async () => {
      try {
        const previous = pages;
        pages = await readPages(previous);
        if (pages !== previous) store.setState({ status: 'ready', data: pages.entries }, true);
      } catch (error) {
        store.setState({ status: 'failed', error, retry: reloadPages }, true);
      }
    });
  }

  async function rereadPages(current: EntryPages): Promise<EntryPages> {
    const { upperBound } = current;
    const count = Math.max(PAGE_SIZE, current.entries.length);
    const cursor = upperBound ?? getDateCursor(LAST_DATE);
    const entries = await readEntryPage(services, filter, '<', cursor, count);
    if (entries.length === 0 && upperBound) return rereadPages({ ...current, upperBound: null });
    return { entries, upperBound, hasOlder: entries.length === count };
  }

  async function appendOlderPage(current: EntryPages): Promise<EntryPages> {
    if (!current.hasOlder) return current;
    const page = await readEntryPage(services, filter, '<', current.entries.at(-1)!, PAGE_SIZE);
    return {
      ...current,
      entries: [...current.entries, ...page],
      hasOlder: page.length === PAGE_SIZE,
    };
  }

  async function prependNewerPage(current: EntryPages): Promise<EntryPages> {
    if (!current.upperBound) return current;
    const rows = await readEntryPage(services, filter, '>=', current.upperBound, PAGE_SIZE + 1);
    const page = rows.slice(0, PAGE_SIZE).reverse();
    return {
      ...current,
      entries: [...page, ...current.entries],
      upperBound: rows[PAGE_SIZE] ?? null,
    };
  }

  function reloadPages(): Promise<void> {
    // An empty result is withdrawn, so that no outdated empty state shows.
    if (pages.entries.length === 0) store.setState(LOADING, true);
    return updatePages(rereadPages);
  }

  return {
    store,
    loadOlderPage: () => updatePages(appendOlderPage),
    loadNewerPage: () => updatePages(prependNewerPage),
    /** Reads the first page, and keeps the loaded pages current until the result is called. */
    followChanges() {
      void reloadPages();
      return stopAll(
        services.events.on('recovered', reloadPages),
        services.events.on('changed', (changes) => {
          if (touches(changes, ['entry', 'timeline'])) void reloadPages();
        }),
      );
    },
  };
}
