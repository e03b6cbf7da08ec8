import { DAY_MS } from '@/constants/time';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { findDayArrival, type DayArrival } from '@/domain/days/arrival';
import type { MomentSummary } from '@/domain/moments/list-order';
import { readRecentArrivals, readRecentEntryLinks } from '@/services/days/arrivals';
import type { EntryPreview } from '@/services/timeline/entry-previews';
import { listEntriesOnThisDay } from '@/services/timeline/on-this-day';

import { defineStore } from './define-store';
import { momentListStore } from './moment-list-store';
import { defineQueryStore, type Loadable } from './query';

interface RecentArrivals {
  readonly today: IsoDate;
  readonly arrivals: readonly DayArrival[];
}

export const recentArrivalsStore = defineQueryStore<RecentArrivals>({
  kinds: ['day'],
  events: ['time'],
  async read(services) {
    const today = services.time.today();
    return { today, arrivals: await readRecentArrivals(services, today) };
  },
  patch: ({ today, arrivals }, { records: { day: changed } }) =>
    changed && {
      today,
      arrivals: [
        ...arrivals.filter(({ day }) => !changed.has(day.id)),
        ...[...changed.values()].flatMap((day) => (day && findDayArrival(day, today)) ?? []),
      ],
    },
});

export const recentEntryLinksStore = defineQueryStore({
  kinds: ['entry'],
  events: ['time'],
  read: readRecentEntryLinks,
});

/** One entry from On This Day: the newest with a photo, or else the newest. */
export const featuredEntryStore = defineQueryStore<EntryPreview | null>({
  kinds: ['entry'],
  events: ['time'],
  async read(services) {
    const entries = await listEntriesOnThisDay(services, services.time.today());
    return entries.find(({ photoIds }) => photoIds.length > 0) ?? entries[0] ?? null;
  },
});

/** The Moments of the next 24 hours. One timer waits for the next to enter or leave that period. */
export const imminentMomentsStore = defineStore<Loadable<MomentSummary[]>>((services, set) => {
  const { clock } = services.ports;
  const listStore = momentListStore(services);
  let cancelTimer: (() => void) | undefined;

  function selectAndSchedule(): Loadable<MomentSummary[]> {
    cancelTimer?.();
    const list = listStore.getState();
    if (list.status !== 'ready') return list;
    const now = clock.now();
    const data: MomentSummary[] = [];
    let delayMs = Infinity;
    for (const moment of list.data) {
      const remainingMs = Date.parse(moment.targetAt) - now;
      if (remainingMs <= 0) continue;
      const isImminent = remainingMs <= DAY_MS;
      if (isImminent) data.push(moment);
      delayMs = Math.min(delayMs, isImminent ? remainingMs : remainingMs - DAY_MS);
    }
    // The `time` event at midnight schedules a later change.
    if (delayMs < 2 * DAY_MS) cancelTimer = clock.after(delayMs, publishMoments);
    return { status: 'ready', data };
  }

  function publishMoments() {
    set(selectAndSchedule(), true);
  }

  listStore.subscribe(publishMoments);
  services.events.on('time', publishMoments);
  return selectAndSchedule();
});
