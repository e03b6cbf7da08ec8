import type { Network } from '@/services/ports/network';
import { SyncError } from '@/services/ports/sync-store';
import { once } from '@/services/queue';

import { runEach } from './run-each';

export const MAX_CONCURRENT_TRANSFERS = 3;
/** More failures than this in one run point to the device, such as a full disk, not to one file. */
const MAX_FAILED_TRANSFERS = 10;
const MAX_METERED_BACKLOG_BYTES = 20_000_000;

/** The photos that wait for transfer in one direction. */
interface Backlog {
  readonly ids: readonly string[];
  getSize(id: string): Promise<number>;
  transferPhoto(id: string): Promise<unknown>;
}

export interface TransferControl {
  readonly isMeteredAllowed: boolean;
  isCancelled(): boolean;
  /** `isDeferred` is true when the remaining photos wait for an unmetered network. */
  onProgress(remainingCount: number, isDeferred: boolean): void;
}

async function exceedsMeteredLimit(ids: readonly string[], getSize: Backlog['getSize']) {
  let totalBytes = 0;
  for (const id of ids) {
    totalBytes += await getSize(id);
    if (totalBytes > MAX_METERED_BACKLOG_BYTES) return true;
  }
  return false;
}

/** Checks the network between photos, because it can become metered during the transfer. */
export async function transferBacklog(
  network: Network,
  { ids, getSize, transferPhoto }: Backlog,
  { isMeteredAllowed, isCancelled, onProgress }: TransferControl,
): Promise<void> {
  const remainingIds = new Set(ids);
  const isOverLimit = once(() => exceedsMeteredLimit([...remainingIds], getSize));
  let failureCount = 0;

  async function shouldDefer() {
    if (isMeteredAllowed || remainingIds.size === 0) return false;
    return (await network.isMetered()) && isOverLimit();
  }

  let isDeferred = await shouldDefer();
  onProgress(remainingIds.size, isDeferred);
  await runEach(
    ids,
    async (id) => {
      await transferPhoto(id);
      remainingIds.delete(id);
      if (await shouldDefer()) isDeferred = true;
      onProgress(remainingIds.size, isDeferred && remainingIds.size > 0);
    },
    {
      concurrency: MAX_CONCURRENT_TRANSFERS,
      isFatal: (error) => error instanceof SyncError || ++failureCount > MAX_FAILED_TRANSFERS,
      isCancelled: () => isDeferred || isCancelled(),
    },
  );
}
