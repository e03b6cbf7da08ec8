import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { startDailySnapshots } from '@/services/recovery/maintenance';

export function useDailySnapshots(): void {
  const services = useServices();
  useEffect(() => startDailySnapshots(services), [services]);
}
