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
