import type { Documents } from '@/services/ports/documents';

import type { Basics } from './basics';

// TODO: not built yet.
export function createDevDocuments(_: Basics): Documents {
  return { pick: async () => null };
}
