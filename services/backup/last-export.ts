import { isInstant } from '@/domain/records/fields';
import type { Core } from '@/services/core';

const META_KEY = 'backup.lastExportAt';

/** An ISO instant, or null if this device has never exported a backup. */
export async function getLastExportTime({ library }: Core): Promise<string | null> {
  const stored = await library.meta(META_KEY);
  return stored !== null && isInstant(stored) ? stored : null;
}

/** Never rejects: the backup has been saved by now, and must not be reported as failed. */
export function saveLastExportTime({ library, events }: Core, exportedAt: string): Promise<void> {
  return library
    .write((tx) => tx.setMeta(META_KEY, exportedAt), 'upkeep')
    .catch((error: unknown) =>
      events.emit('problem', { title: 'backup.export.dateNotSaved', error }),
    );
}
