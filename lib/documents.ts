import type { Documents } from '@/services/ports/documents';

// TODO: not built yet.
export function createDocuments(): Documents {
  return { pick: async () => null };
}
