import type { Ports } from './ports';

// A system restore clones the database to another phone but leaves out the cache folder, so the
// clone gets an id of its own.
const PATH = 'cache/device-id';

export async function loadDeviceId({ files, device }: Ports): Promise<string> {
  const kept = (await files.exists(PATH)) && new TextDecoder().decode(await files.read(PATH));
  if (kept) return kept;
  const id = device.randomId().replaceAll('-', '').slice(-12);
  await files.write(PATH, new TextEncoder().encode(id));
  return id;
}

/**
 * Required whenever the database is replaced by an empty or older one. Under its old id, the
 * device's next edit would claim to include its earlier edits, and a merge would drop those.
 */
export function discardDeviceId({ files }: Ports): Promise<void> {
  return files.remove(PATH);
}
