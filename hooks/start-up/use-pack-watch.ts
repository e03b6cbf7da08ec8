import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';

export function usePackWatch(): void {
  const { pack } = useServices();
  useEffect(() => pack.start(), [pack]);
}
