import { localTime } from '@/domain/calendar/local-time';

import type { Core } from './core';
import type { FilePath, Files } from './ports/files';

const NAME_PREFIX = 'Countdown-Memory';

/**
 * On Android the receiving app may still be reading after the share sheet has closed, so a shared
 * file is kept until the next launch, or until the next export calls this.
 */
export async function removePreviousExports(files: Files, extension: string): Promise<void> {
  for (const name of await files.list('scratch')) {
    if (name.startsWith(NAME_PREFIX) && name.endsWith(extension))
      await files.remove(`scratch/${name}`);
  }
}

/** Passes a temporary path to `writeAndDeliver`, and removes the file if that rejects. */
export async function withExportFile<Result>(
  core: Core,
  { labels = [], extension }: { labels?: readonly string[]; extension: string },
  writeAndDeliver: (path: FilePath) => Promise<Result>,
): Promise<Result> {
  const { date, time } = localTime(core.time.now(), core.time.zone);
  // The time keeps the name distinct from earlier exports in the same directory.
  const name = [NAME_PREFIX, ...labels, date, time.replaceAll(':', '')].join('-');
  const path: FilePath = `scratch/${name}${extension}`;
  try {
    return await writeAndDeliver(path);
  } catch (error) {
    await core.ports.files.remove(path);
    throw error;
  }
}
