import { SECOND_MS } from '@/constants/time';
import { floorInstant } from '@/domain/calendar/local-time';
import { stopAll } from '@/services/events';
import type { Ports } from '@/services/ports';
import type { Stop } from '@/services/ports/clock';

export interface Ticker {
  /** The current instant, rounded down to a whole second. */
  getCurrentSecond(): number;
  /** Calls `listener` at each whole second, on resume, and when the clock is set. */
  subscribe(listener: () => void): Stop;
}

/** One timer for all subscribers. It runs only while there is one and the app is on screen. */
export function createTicker({ clock, lifecycle }: Pick<Ports, 'clock' | 'lifecycle'>): Ticker {
  const listeners = new Set<() => void>();
  let cancelTimer: Stop | undefined;
  let unsubscribeFromPorts: Stop | undefined;

  function scheduleTick() {
    cancelTimer?.();
    if (lifecycle.presence() === 'background') return;
    // The delay is recomputed from the clock, so timer latency does not accumulate.
    cancelTimer = clock.after(SECOND_MS - (clock.now() % SECOND_MS), emitTick);
  }

  function emitTick() {
    scheduleTick();
    listeners.forEach((listener) => listener());
  }

  return {
    getCurrentSecond: () => floorInstant(clock.now(), SECOND_MS),
    subscribe(listener) {
      if (listeners.size === 0) {
        unsubscribeFromPorts = stopAll(clock.onChange(emitTick), lifecycle.onChange(emitTick));
        scheduleTick();
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        cancelTimer?.();
        unsubscribeFromPorts?.();
      };
    },
  };
}
