import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { stopAll } from '@/services/events';
import type { Ports } from '@/services/ports';
import type { Stop } from '@/services/ports/clock';
import type { Presence } from '@/services/ports/lifecycle';

const DEBOUNCE_MS = 1.5 * SECOND_MS;
const MIN_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

interface Scheduler {
  /** Runs now and on every foreground until stopped. No timer is set before this call. */
  start(): Stop;
  /** Runs within `delayMs`, so a burst of requests causes one run. */
  requestRun(delayMs?: number): void;
  /** Call when a run starts, since it covers all earlier requests. */
  cancelTimer(): void;
  resetBackoff(): void;
  /** Retries with exponential backoff. No request runs before `retryAfterMs` has elapsed. */
  scheduleRetry(retryAfterMs: number): void;
}

export function createScheduler({ clock, lifecycle }: Ports, runSync: () => void): Scheduler {
  let isStarted = false;
  let failureCount = 0;
  let timer: { dueAt: number; isRateLimited: boolean; cancel: Stop } | undefined;

  function cancelTimer() {
    timer?.cancel();
    timer = undefined;
  }

  function triggerRun() {
    cancelTimer();
    runSync();
  }

  function setTimer(delayMs: number, isRateLimited = false) {
    const dueAt = clock.now() + delayMs;
    if (timer && timer.dueAt <= dueAt && !isRateLimited) return;
    cancelTimer();
    timer = { dueAt, isRateLimited, cancel: clock.after(delayMs, triggerRun) };
  }

  function requestRun(delayMs = DEBOUNCE_MS) {
    if (!isStarted) return;
    if (timer?.isRateLimited && clock.now() < timer.dueAt) return;
    // A timer may never fire in the background.
    if (delayMs === 0 || lifecycle.presence() === 'background') triggerRun();
    else setTimer(delayMs);
  }

  function handlePresenceChange(presence: Presence) {
    if (presence === 'active' || (presence === 'background' && timer)) requestRun(0);
  }

  return {
    requestRun,
    cancelTimer,
    start() {
      isStarted = true;
      requestRun(0);
      return stopAll(lifecycle.onChange(handlePresenceChange), cancelTimer, () => {
        isStarted = false;
      });
    },
    resetBackoff() {
      failureCount = 0;
    },
    scheduleRetry(retryAfterMs) {
      if (!isStarted) return;
      const backoffMs = Math.min(MIN_BACKOFF_MS * 2 ** failureCount++, MAX_BACKOFF_MS);
      const jitterMs = Math.round((Math.random() * backoffMs) / 4);
      setTimer(Math.max(backoffMs + jitterMs, retryAfterMs), retryAfterMs > 0);
    },
  };
}
