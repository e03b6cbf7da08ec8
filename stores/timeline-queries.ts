import type { IsoDate } from '@/domain/calendar/iso-date';
import { countArchivedEntries } from '@/services/timeline/delete-timeline';
import { readDrafts, type EntryDraft } from '@/services/timeline/drafts';
import type { EditTarget } from '@/services/timeline/edit-session';
import { createNewEntryTarget, type NewEntryParams } from '@/services/timeline/entries';
import type { EntryPreview } from '@/services/timeline/entry-previews';
import {
  listEntryYears,
  readEntryWindow,
  type EntryWindow,
  type WindowRange,
} from '@/services/timeline/entry-window';
import { listEntriesOnThisDay } from '@/services/timeline/on-this-day';

import type { Query } from './query';

export const DRAFTS_QUERY: Query<Map<string, EntryDraft>> = {
  kinds: ['entry'],
  events: ['lock'],
  read: readDrafts,
};

export const INITIAL_DRAFTS_QUERY: Query<Map<string, EntryDraft>> = { kinds: [], read: readDrafts };

export const TARGET_QUERY: Query<EditTarget, [NewEntryParams]> = {
  kinds: [],
  read: createNewEntryTarget,
};

export const ON_THIS_DAY_QUERY: Query<EntryPreview[], [IsoDate]> = {
  kinds: ['entry'],
  read: listEntriesOnThisDay,
};

export const ARCHIVED_COUNT_QUERY: Query<number, [string]> = {
  kinds: ['entry'],
  read: countArchivedEntries,
};

export const YEARS_QUERY: Query<number[], [string]> = { kinds: ['entry'], read: listEntryYears };

interface WindowRequest {
  readonly range: WindowRange;
  /** Windows with the same count overlap, so a list can keep its scroll position between them. */
  readonly jumpCount: number;
}

export const WINDOW_QUERY: Query<
  EntryWindow & { readonly jumpCount: number },
  [string, WindowRequest]
> = {
  kinds: ['entry', 'timeline'],
  read: async (services, timelineId, { range, jumpCount }) => ({
    ...(await readEntryWindow(services, timelineId, range)),
    jumpCount,
  }),
  isEmpty: ({ entries }) => entries.length === 0,
};
