import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import type { Timeline } from '@/domain/records/kinds';
import { listLatestEntries, readTimelineSummaries } from '@/services/timeline/summaries';
import { listTimelines } from '@/services/timeline/timelines';

import { defineQueryStore } from './query';

export interface TimelineInfo extends Pick<Timeline, 'id' | 'name' | 'icon' | 'isDefault'> {
  readonly isReadOnly: boolean;
}

export const timelinesStore = defineQueryStore<readonly TimelineInfo[]>({
  kinds: ['timeline'],
  events: ['pack'],
  async read({ library, pack }) {
    const [timelines, isPackOwned] = await Promise.all([listTimelines(library), pack.owned()]);
    return timelines.map(({ id, name, icon }) => {
      const isDefault = id === DEFAULT_TIMELINE_ID;
      return { id, name, icon, isDefault, isReadOnly: !isDefault && !isPackOwned };
    });
  },
});

export const timelineSummariesStore = defineQueryStore({
  kinds: ['timeline', 'entry'],
  read: readTimelineSummaries,
  isEmpty: (summaries) => [...summaries.values()].every(({ entryCount }) => entryCount === 0),
});

export const latestEntriesStore = defineQueryStore({
  kinds: ['entry'],
  read: listLatestEntries,
  isEmpty: (entries) => entries.length === 0,
});
