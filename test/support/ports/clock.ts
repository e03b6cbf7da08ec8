import { fromAbsolute } from '@internationalized/date';

/** Stands still until a test moves it. */
export function createTestClock(start = '2027-01-07T12:00:00Z', startZone = 'UTC') {
  let now = Date.parse(start);
  let zone = startZone;
  const timers = new Set<{ due: number; callback: () => unknown }>();
  const listeners = new Set<() => void>();
  const announce = () => [...listeners].forEach((listener) => listener());
  const settle = () => new Promise((resolve) => setImmediate(resolve));

  async function advance(ms) {
    const end = now + ms;
    for (;;) {
      await settle();
      const [next] = [...timers].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due);
      if (!next) break;
      timers.delete(next);
      now = Math.max(now, next.due);
      next.callback();
    }
    now = end;
  }

  return {
    now: () => now,
    utcOffset: (instant) => (zone === 'UTC' ? 0 : fromAbsolute(instant, zone).offset),
    after(delayMs, callback) {
      const timer = { due: now + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Lets time pass, firing each timer at its own moment. */
    advance,
    advanceTo: (instant) => advance(Date.parse(instant) - now),
    /** Sets the time, as the owner would: no timer fires. */
    set(instant) {
      now = Date.parse(instant);
      announce();
    },
    setZone(name) {
      zone = name;
      announce();
    },
  };
}
