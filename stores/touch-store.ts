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
   * Returns false when `controlId` appeared under the finger during a double tap or a long press.
   * A control may always be pressed twice.
   */
  acceptPress(controlId: string): boolean;
}

export const touchStore = defineStore<TouchTracker>(({ ports: { clock } }) => {
  let lastTouch: TouchStart | undefined;
  let lastPress: { readonly controlId: string; readonly touch?: TouchStart } | undefined;
  let rejectUntil = 0;

  return {
    getLastTouch: () => lastTouch,
    reportTouchStart({ pageX, pageY, timestamp }) {
      lastTouch = { pageX, pageY, timestamp };
      const isSecondTap = lastPress?.touch && isDoubleTap(lastPress.touch, lastTouch);
      rejectUntil = isSecondTap ? clock.now() + MAX_TAP_DURATION_MS : 0;
    },
    reportLongPressEnd() {
      rejectUntil = clock.now() + LONG_PRESS_RELEASE_MS;
    },
    acceptPress(controlId) {
      if (clock.now() < rejectUntil && controlId !== lastPress?.controlId) return false;
      lastPress = { controlId, touch: lastTouch };
      return true;
    },
  };
});
