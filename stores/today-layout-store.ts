import { finiteNumber, parseStoredValue } from '@/domain/stored-value';

import { defineStore } from './define-store';

const STORAGE_KEY = 'todayHeight';
/** A native scroll or drag cancels the touch, and its end is then not reported. */
const TOUCH_CANCEL_DELAY_MS = 3000;

interface TodayLayout {
  /** The space above the first Day. At launch, it is the height that Today last had. */
  readonly reservedHeight: number;
  /** Null until Today is laid out. */
  readonly contentHeight: number | null;
  reportContentHeight(height: number): void;
  reportTouchStart(): void;
  reportTouchEnd(): void;
  reportTouchCancel(): void;
}

/** Lets Today load after the Days list, and defers a change of its height during a touch. */
export const todayLayoutStore = defineStore<TodayLayout>(({ ports }, set, get) => {
  let isTouching = false;
  let cancelRelease: (() => void) | undefined;

  // The stored height is a cache, so a failed read or write is ignored.
  void ports.keyValue
    .get(STORAGE_KEY)
    .catch(() => null)
    .then((json) => {
      if (get().contentHeight !== null || isTouching) return;
      set({ reservedHeight: Math.max(0, parseStoredValue(json ?? '0', finiteNumber()) ?? 0) });
    });

  function applyContentHeight() {
    const { contentHeight, reservedHeight } = get();
    if (isTouching || contentHeight === null || contentHeight === reservedHeight) return;
    set({ reservedHeight: contentHeight });
    ports.keyValue.set(STORAGE_KEY, String(contentHeight)).catch(() => undefined);
  }

  function reportTouchEnd() {
    isTouching = false;
    applyContentHeight();
  }

  // A touch on a row that has unmounted reports no end.
  ports.lifecycle.onChange(reportTouchEnd);

  return {
    reservedHeight: 0,
    contentHeight: null,
    reportContentHeight(height) {
      set({ contentHeight: Math.round(height) });
      applyContentHeight();
    },
    reportTouchStart() {
      cancelRelease?.();
      isTouching = true;
    },
    reportTouchEnd,
    reportTouchCancel() {
      cancelRelease?.();
      cancelRelease = ports.clock.after(TOUCH_CANCEL_DELAY_MS, reportTouchEnd);
    },
  };
});
