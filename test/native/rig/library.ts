import { readFileSync } from 'node:fs';

import { createMemoryFiles } from '@/dev/cloud/memory-storage';
import { loadSample } from '@/dev/sample/load';
import { createPhone } from '@/test/support/phone';

import { encodeImage } from './doubles/image-file';

/** Stores the records of `seed` or of a `sample` size on `device`, with a file for each photo. */
export async function installLibrary(device, { seed, sample, now }) {
  const { disk, sqlite, system } = device;
  const ports = { files: createMemoryFiles() };
  const phone = await createPhone({ name: device.name, now, zone: system.zone, ports });
  if (sample) await loadSample(phone, sample);
  if (seed) await phone.seed(seed);
  for (const { id, localUri, width, height } of await phone.library.select('photo')) {
    disk.write(`${disk.documentDirectory}photos/${localUri}`, encodeImage({ id, width, height }));
  }
  phone.ports.database.kill();
  disk.write(sqlite.databaseUri, readFileSync(phone.ports.database.path));
}
