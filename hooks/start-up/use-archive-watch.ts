import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';

export function useArchiveWatch(): void {
  const { lock } = useServices();
  useEffect(() => lock.start(), [lock]);
}
