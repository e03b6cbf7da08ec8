import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';

export function useTimeWatch(): void {
  const { time } = useServices();
  useEffect(() => time.watch(), [time]);
}
