import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { applyPendingSettings } from '@/services/backup/imported-settings';

/** Completes an import that committed just before the app was killed. */
export function useImportRecovery(): void {
  const services = useServices();
  useEffect(() => void applyPendingSettings(services), [services]);
}
