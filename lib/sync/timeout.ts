import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { Clock } from '@/services/ports/clock';
import { SyncError } from '@/services/ports/sync-store';

export const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
export const TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;

/** A request that never settles would block every later sync, so it fails as `offline`. */
export function runWithTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  request: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.after(timeoutMs, () => {
      reject(new SyncError('offline'));
      controller.abort();
    });
    request(controller.signal).then(resolve, reject).finally(cancelTimer);
  });
}
