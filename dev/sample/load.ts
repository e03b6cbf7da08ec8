import { KINDS, type Kind } from '@/domain/records/kinds';
import { nextStamp, stampRecord } from '@/domain/records/stamps';
import type { Core } from '@/services/core';

import { generateSample } from './generate';
import { completeSeed, withPhotoFiles } from './seed';
import type { SampleSize } from './sizes';

/** Adds a sample library beside whatever is stored. Without `pictures`, photos have no files. */
export async function loadSample(
  core: Core,
  size: SampleSize,
  pictures: readonly Uint8Array[] = [],
): Promise<void> {
  const sample = generateSample(size, core.time.today(), core.time.now());
  const records = completeSeed(core, sample);
  await withPhotoFiles(core, sample, pictures, () =>
    core.library.write(async (tx) => {
      // Unchecked, since checking 340,000 made-up records would take most of the time.
      const stamp = nextStamp(undefined, tx.author);
      for (const kind of KINDS) {
        const stamped = (records[kind] ?? []).map((record) =>
          stampRecord<Kind>(record, undefined, stamp),
        );
        await tx.put(kind, stamped, 'synced');
      }
    }, 'import'),
  );
}
