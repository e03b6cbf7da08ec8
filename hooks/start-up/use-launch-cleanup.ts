import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { startLaunchCleanup } from '@/services/cleanup';

/** Empties `scratch`, so it must be called before any hook that writes there. */
export function useLaunchCleanup(): void {
  const services = useServices();
  useEffect(() => {
    // Work that the previous activity started may still be using its files.
    if (services.ports.device.getLaunchKind() !== 'recreated') return startLaunchCleanup(services);
  }, [services]);
}
