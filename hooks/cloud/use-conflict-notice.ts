import { useEffect } from 'react';

import { useNotice } from '@/hooks/use-notice';
import { useServices } from '@/hooks/use-services';

/** Tells the user when a conflict copy is moved to the Trash. */
export function useConflictNotice(): void {
  const services = useServices();
  const showNotice = useNotice();

  useEffect(() => {
    const { events, sync } = services;
    let previousCount = sync.getStatus().conflictCount;
    return events.on('sync', () => {
      const { conflictCount } = sync.getStatus();
      // The first stored count holds conflicts from earlier launches, which were announced then.
      const count =
        conflictCount === null || previousCount === null ? 0 : conflictCount - previousCount;
      previousCount = conflictCount;
      if (count > 0) showNotice({ message: services.language().t('sync.conflicts', { count }) });
    });
  }, [services, showNotice]);
}
