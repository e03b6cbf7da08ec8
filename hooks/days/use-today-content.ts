import { useDeferredValue } from 'react';

import { dayOrdinal } from '@/domain/calendar/iso-date';
import { isCelebratedOn, type DayArrival } from '@/domain/days/arrival';
import type { GoalHistory } from '@/domain/goals/history';
import { isDueOn } from '@/domain/goals/requirement';
import type { MomentSummary } from '@/domain/moments/list-order';
import { bySortIndex } from '@/domain/ordering';
import { useBatchedStore } from '@/hooks/use-batched-store';
import { useLastLoaded } from '@/hooks/use-last-loaded';
import { useAppStore } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { useToday } from '@/hooks/use-today';
import type { EntryPreview } from '@/services/timeline/entry-previews';
import { goalListStore } from '@/stores/goal-queries';
import { LOADING, type Loadable } from '@/stores/query';
import {
  featuredEntryStore,
  imminentMomentsStore,
  recentArrivalsStore,
} from '@/stores/today-queries';

import { useOpenOffers } from './use-memory-offer';

export interface TodayContent {
  /** Today's first, and celebrated ones first among those. */
  readonly arrivals: readonly DayArrival[];
  readonly offers: readonly DayArrival[];
  readonly moments: readonly MomentSummary[];
  readonly dueGoals: readonly GoalHistory[];
  readonly entry: EntryPreview | null;
}

/** Loading until every part is read, so that Today appears in one layout. */
export function useTodayContent(): Loadable<TodayContent> {
  const today = useToday();
  const showsOnThisDay = useSetting('onThisDay');
  // The editor of a saved Day closes without waiting for Today. Goals must not be deferred: a ring
  // would revert between the end of its pending check-in and the deferred render.
  const recent = useDeferredValue(useBatchedStore(recentArrivalsStore, (result) => result));
  const moments = useLastLoaded(useAppStore(imminentMomentsStore, (result) => result));
  const entry = useAppStore(featuredEntryStore, (result) => result);
  const goals = useLastLoaded(useAppStore(goalListStore, (result) => result));
  const arrivals = [...(recent.data?.arrivals ?? [])].sort(
    (first, second) =>
      dayOrdinal(second.date) - dayOrdinal(first.date) ||
      Number(isCelebratedOn(second, today)) - Number(isCelebratedOn(first, today)) ||
      Number(second.day.pinned) - Number(first.day.pinned) ||
      bySortIndex(first.day, second.day),
  );
  const offers = useOpenOffers(arrivals);

  if (recent.status !== 'ready') return recent;
  if (moments.status !== 'ready') return moments;
  if (goals.status !== 'ready') return goals;
  if (entry.status !== 'ready') return entry;
  if (!offers) return LOADING;
  return {
    status: 'ready',
    data: {
      arrivals,
      offers,
      moments: moments.data,
      dueGoals: goals.data.filter((history) => isDueOn(history, dayOrdinal(today))),
      entry: showsOnThisDay ? entry.data : null,
    },
  };
}
