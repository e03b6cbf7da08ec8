import type { Core } from '@/services/core';

import { selectSummaries, type ItemSummary } from './summaries';

export function listArchive({ library, lock, time }: Core): Promise<ItemSummary[] | 'locked'> {
  return library.read(async (reader) =>
    lock.isLocked() ? 'locked' : selectSummaries(reader, `state = 'archived'`, time.zone),
  );
}
