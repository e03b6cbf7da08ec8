import { KINDS, type Kind } from '@/domain/records/kinds';
import { stampNewRecord } from '@/domain/records/stamps';
import type { Core } from '@/services/core';

import { generateSample } from './generate';
import { completeSeed, writeWithPhotoFiles } from './seed';
import type { SampleSize } from './sizes';

const PAGE_CACHE_KIB = 256 * 1024;

/** Adds a sample library beside whatever is stored. Without `pictures`, photos have no files. */
export async function loadSample(
  core: Core,
  size: SampleSize,
  pictures: readonly Uint8Array[] = [],
): Promise<void> {
  const sample = generateSample(size, core.time.today(), core.time.now());
  const records = completeSeed(core, sample);
  await writeWithPhotoFiles(core, sample, pictures, async (tx) => {
    // With the default 2 MB, a large transaction writes each index page many times.
    await tx.run(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    // Skips validation, which would dominate the time to load 340,000 generated records.
    for (const kind of KINDS) {
      const stamped = (records[kind] ?? []).map((record) =>
        stampNewRecord<Kind>(record, tx.author),
      );
      await tx.writeRecords(kind, stamped, { enqueueUpload: true });
    }
  });
}
