import { linkSync } from 'node:fs';
import { basename, join } from 'node:path';

import { makeScratchFolder } from '@/test/support/scratch';

/** Keeps each shared file, as the app that received it would. */
export function createTestSharing({ files }) {
  const shared = [];
  return {
    shared,
    async share(file, type) {
      const path = join(makeScratchFolder(), basename(file));
      linkSync(await files.uri(file), path);
      shared.push({ path, ...type });
    },
  };
}
