import { DAY_MS } from '@/constants/time';

/** The most that one reading of the device clock can add. */
export const MAX_CLOCK_STEP_MS = 7 * DAY_MS;

/** Measures how long deleted data has been kept, without trusting any one reading of the date. */
export interface RetentionClock {
  /** Has an arbitrary origin, and falls when the device clock goes back. */
  readonly elapsedMs: number;
  readonly lastReading: number;
  readonly highestReading: number;
}

export function applyClockReading(clock: RetentionClock, now: number): RetentionClock {
  const { elapsedMs, lastReading, highestReading } = clock;
  const isCorrection = lastReading < highestReading && now >= highestReading;
  const stepMs = isCorrection ? 0 : Math.min(now - lastReading, MAX_CLOCK_STEP_MS);
  return {
    elapsedMs: elapsedMs + stepMs,
    lastReading: now,
    highestReading: Math.max(highestReading, now),
  };
}
