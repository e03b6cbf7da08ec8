import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { startLaunchCleanup } from '@/services/cleanup';

/** Empties `scratch`, so it must be called before any hook that writes there. */
export function useLaunchCleanup(): void {
  const services = useServices();
  useEffect(() => startLaunchCleanup(services), [services]);
}
