import { useEffect } from 'react';

import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useAppStore, useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { incomingDocumentStore } from '@/stores/backup-store';

/** Opens the Backup screen for a file from another app. On first launch, waits for Welcome. */
export function useIncomingFiles(): void {
  const services = useServices();
  const navigator = useNavigator();
  const isOnboarded = useSetting('onboarded');
  const incomingDocument = useAppStore(incomingDocumentStore, ({ document }) => document);

  useEffect(
    () =>
      services.ports.documents.onIncoming((document) =>
        incomingDocumentStore(services).setState({ document }),
      ),
    [services],
  );

  useEffect(() => {
    if (incomingDocument && isOnboarded) navigator.navigate('Backup');
  }, [incomingDocument, isOnboarded, navigator]);
}
