import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/use-services';
import type { DocumentReference } from '@/services/ports/documents';
import { incomingDocumentStore } from '@/stores/backup-store';

/** Passes each file opened from another app to `onDocument` once, as soon as `isReady`. */
export function useIncomingDocument(
  isReady: boolean,
  onDocument: (document: DocumentReference) => void,
): void {
  const store = incomingDocumentStore(useServices());
  const handleDocument = useEffectEvent(onDocument);

  useEffect(() => {
    if (!isReady) return;
    const takeDocument = () => {
      const { document } = store.getState();
      if (!document) return;
      store.setState({ document: null });
      handleDocument(document);
    };
    takeDocument();
    return store.subscribe(takeDocument);
  }, [store, isReady]);
}
