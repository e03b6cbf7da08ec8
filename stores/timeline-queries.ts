import type { IsoDate } from '@/domain/calendar/iso-date';
import { countArchivedEntries } from '@/services/timeline/delete-timeline';
import { readDrafts, type EntryDraft } from '@/services/timeline/drafts';
import type { EditTarget } from '@/services/timeline/edit-session';
import { createNewEntryTarget, type NewEntryParams } from '@/services/timeline/entries';
import {
  listEntryMonths,
  readAdjacentEntries,
  type AdjacentEntries,
  type EntryFilter,
} from '@/services/timeline/entry-pages';
import type { EntryPreview } from '@/services/timeline/entry-previews';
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

export const ENTRY_MONTHS_QUERY: Query<IsoDate[], [EntryFilter]> = {
  kinds: ['entry', 'timeline'],
  read: listEntryMonths,
};

export const ADJACENT_ENTRIES_QUERY: Query<AdjacentEntries, [string]> = {
  kinds: ['entry', 'timeline'],
  read: readAdjacentEntries,
};
