import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { linkedDaysStore } from '@/stores/day-memory-queries';
import { goalListStore } from '@/stores/goal-queries';
import { momentListStore } from '@/stores/moment-list-store';
import {
  latestEntriesStore,
  timelinesStore,
  timelineSummariesStore,
} from '@/stores/timelines-store';

/** Reads the other tabs' lists after launch, so that a tab opens with its rows in one render. */
export function useTabPrefetch(): void {
  const services = useServices();
  useEffect(() => {
    momentListStore(services);
    timelinesStore(services);
    timelineSummariesStore(services);
    latestEntriesStore(services);
    linkedDaysStore(services);
    goalListStore(services);
  }, [services]);
}
