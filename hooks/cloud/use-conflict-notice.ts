import { useEffect } from 'react';

import { ITEM_KINDS } from '@/domain/records/kinds';
import { useNotice } from '@/hooks/use-notice';
import { useQuery } from '@/hooks/use-query';
import { useServices } from '@/hooks/use-services';
import { stopAll } from '@/services/events';
import type { ChangeSet } from '@/services/library/changes';
import { listConflictNotices, type ConflictNotice } from '@/services/sync/conflict-notices';
import { describeConflicts } from '@/services/sync/describe-conflicts';
import { CONFLICT_NOTICES_QUERY } from '@/stores/item-queries';

function listCopyIds({ records }: ChangeSet): string[] {
  const items = ITEM_KINDS.flatMap((kind) => [...(records[kind]?.values() ?? [])]);
  return items.flatMap((item) => (item?.copyOf ? item.id : []));
}

/** The unacknowledged conflicts whose copies are in the Trash. */
export function usePendingConflicts(): ConflictNotice[] {
  return useQuery(CONFLICT_NOTICES_QUERY).data ?? [];
}

/** Tells the user when a conflict copy is moved to the Trash. */
export function useConflictNotice(): void {
  const services = useServices();
  const showNotice = useNotice();

  useEffect(() => {
    const { events, sync } = services;
    let previousCount = sync.getStatus().conflictCount;
    let changedCopyIds: string[] = [];

    async function announceConflicts(copyIds: readonly string[]) {
      // If the names cannot be read, the conflicts are announced without them.
      const notices = await listConflictNotices(services).catch(() =>
        copyIds.map((copyId) => ({ copyId })),
      );
      const newNotices = notices.filter(({ copyId }) => copyIds.includes(copyId));
      if (newNotices.length === 0) return;
      showNotice({ message: describeConflicts(services.language(), newNotices) });
    }

    return stopAll(
      events.on('changed', (changes) => changedCopyIds.push(...listCopyIds(changes))),
      events.on('sync', () => {
        const { conflictCount } = sync.getStatus();
        const hasIncreased = (conflictCount ?? 0) > (previousCount ?? 0);
        previousCount = conflictCount;
        if (!hasIncreased || changedCopyIds.length === 0) return;
        void announceConflicts(changedCopyIds);
        changedCopyIds = [];
      }),
    );
  }, [services, showNotice]);
}
