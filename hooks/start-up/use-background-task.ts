import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';

export function useBackgroundTask(): void {
  const { ports, events } = useServices();
  useEffect(() => {
    ports.backgroundTask
      .register()
      .catch((error: unknown) =>
        events.emit('problem', { title: 'reminders.scheduleFailed', error }),
      );
  }, [ports, events]);
}
