import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';

export function useCloudSync(): void {
  const { sync } = useServices();
  useEffect(() => sync.start(), [sync]);
}
