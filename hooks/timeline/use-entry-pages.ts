import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { IsoDate } from '@/domain/calendar/iso-date';
import { useServices } from '@/hooks/use-services';
import type { EntryFilter } from '@/services/timeline/entry-pages';
import { createEntryPager } from '@/stores/entry-pager';

/** `filter` and `startDate` are read once, on mount. */
export function useEntryPages(filter: EntryFilter, startDate: IsoDate | undefined) {
  const services = useServices();
  const [pager] = useState(() => createEntryPager(services, filter, startDate));
  useLayoutEffect(() => pager.followChanges(), [pager]);
  const { loadOlderPage, loadNewerPage } = pager;
  return { result: useStore(pager.store), loadOlderPage, loadNewerPage };
}
