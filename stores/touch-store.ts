import { SIZE } from '@/constants/tokens';

import { defineStore } from './define-store';

/** The longest time between the starts of the two touches of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = SIZE.touch / 2;
/** A touch that is held for longer is deliberate. */
const MAX_TAP_DURATION_MS = 500;
/** A press this soon after a long press ends is caused by the same release. */
const LONG_PRESS_RELEASE_MS = 100;

interface TouchStart {
  readonly pageX: number;
  readonly pageY: number;
  /** From the native event, so a busy JavaScript thread does not lengthen an interval. */
  readonly timestamp: number;
}

function isDoubleTap(first: TouchStart, second: TouchStart): boolean {
  const intervalMs = second.timestamp - first.timestamp;
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return intervalMs > 0 && intervalMs <= DOUBLE_TAP_INTERVAL_MS && distance <= DOUBLE_TAP_RADIUS;
}

interface TouchTracker {
  getLastTouch(): TouchStart | undefined;
  reportTouchStart(touch: TouchStart): void;
  reportLongPressEnd(): void;
  /**
   * Returns false for the release of a long press and for the second tap of a double tap, unless
   * `isRepeatable` is true and `controlId` took the first tap too.
   */
  acceptPress(controlId: string, isRepeatable: boolean): boolean;
}

export const touchStore = defineStore<TouchTracker>(({ ports: { clock } }) => {
  let lastTouch: TouchStart | undefined;
  let lastPress: { readonly controlId: string; readonly touch?: TouchStart } | undefined;
  let rejection: { readonly from: number; readonly until: number } | undefined;

  function rejectNextPressWithin(durationMs: number) {
    const now = clock.now();
    rejection = { from: now, until: now + durationMs };
  }

  return {
    getLastTouch: () => lastTouch,
    reportTouchStart({ pageX, pageY, timestamp }) {
      lastTouch = { pageX, pageY, timestamp };
      const isSecondTap = lastPress?.touch && isDoubleTap(lastPress.touch, lastTouch);
      if (isSecondTap) rejectNextPressWithin(MAX_TAP_DURATION_MS);
      else rejection = undefined;
    },
    reportLongPressEnd: () => rejectNextPressWithin(LONG_PRESS_RELEASE_MS),
    acceptPress(controlId, isRepeatable) {
      const now = clock.now();
      const isRejected = rejection !== undefined && now >= rejection.from && now < rejection.until;
      // TalkBack and keyboards press without a touch, so no touch start would clear it for them.
      rejection = undefined;
      const isAllowedRepeat = isRepeatable && controlId === lastPress?.controlId;
      if (isRejected && !isAllowedRepeat) return false;
      lastPress = { controlId, touch: lastTouch };
      return true;
    },
  };
});
