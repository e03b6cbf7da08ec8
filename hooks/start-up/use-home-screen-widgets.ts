import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';

export function useHomeScreenWidgets(): void {
  const { widgets } = useServices();
  useEffect(() => widgets.start(), [widgets]);
}
