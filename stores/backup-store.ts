import { getLastExportTime } from '@/services/backup/last-export';
import type { DocumentReference } from '@/services/ports/documents';

import { defineStore } from './define-store';

interface LastExportState {
  /** An ISO instant; null if there has been no export, and undefined until it has been read. */
  readonly exportedAt?: string | null;
}

export const lastExportStore = defineStore<LastExportState>((services, set) => {
  getLastExportTime(services).then(
    (exportedAt) => set({ exportedAt }),
    (error: unknown) => services.events.emit('problem', { title: 'errors.refreshFailed', error }),
  );
  return {};
});

interface IncomingDocumentState {
  /** A file opened from another app, until the Backup screen takes it. */
  readonly document: DocumentReference | null;
}

// Not a route parameter, because a link must never be able to name a file to import.
export const incomingDocumentStore = defineStore<IncomingDocumentState>(() => ({ document: null }));
