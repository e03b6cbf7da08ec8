import { HOUR_MS } from '@/constants/time';
import type { MomentSummary } from '@/domain/moments/list-order';

import type { WidgetPalette } from './feed';

/** iOS ends a Live Activity eight hours after its start. */
const MAX_DURATION_MS = 8 * HOUR_MS;

export interface MomentActivity {
  readonly title: string;
  readonly url: string;
  /** Both in epoch milliseconds. */
  readonly updatedAt: number;
  readonly targetAt: number;
  readonly reachedText: string;
  readonly palette: WidgetPalette;
}

/** Returns the next Moment if it is in its last eight hours. `moments` is sorted by `targetAt`. */
export function findActivityMoment(moments: readonly MomentSummary[], now: number) {
  return moments.find(({ targetAt }) => {
    const remainingMs = Date.parse(targetAt) - now;
    return remainingMs > 0 && remainingMs <= MAX_DURATION_MS;
  });
}

/** Returns the next instant at which `findActivityMoment` can change its result, or Infinity. */
export function findNextActivityChange(moments: readonly MomentSummary[], now: number): number {
  return moments
    .map(({ targetAt }) => Date.parse(targetAt))
    .flatMap((target) => [target - MAX_DURATION_MS, target])
    .filter((instant) => instant > now)
    .reduce((earliest, instant) => Math.min(earliest, instant), Infinity);
}
