import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { startTimer } from '@/lib/timer';
import type { Clock } from '@/services/ports/clock';

import { createKnob } from './knob';

const JUMP_MS = 5 * SECOND_MS;

/** The browser's clock, which the developer panel can move. */
export function createDevClock() {
  const storedLead = createKnob('clockLead', 0);
  let lead = storedLead.get();
  const listeners = new Set<() => void>();
  const announce = () =>
    [...listeners].forEach((listener) => listeners.has(listener) && listener());

  const clock: Clock = {
    now: () => Date.now() + lead,
    utcOffset: (instant) => -new Date(instant).getTimezoneOffset() * MINUTE_MS,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    after(delayMs, callback) {
      const due = clock.now() + delayMs;
      let cancel = startTimer(delayMs, fire);
      const stopFollowing = clock.onChange(() => {
        cancel();
        cancel = startTimer(Math.max(0, Math.min(delayMs, due - clock.now())), fire);
      });
      function fire() {
        stopFollowing();
        callback();
      }
      return () => {
        stopFollowing();
        cancel();
      };
    },
  };

  // A browser announces neither a new zone nor a clock that was set, so both are looked for.
  const look = () => ({ at: Date.now(), offset: clock.utcOffset(Date.now()) });
  let last = look();
  setInterval(() => {
    const [before, now] = [last, (last = look())];
    if (now.offset !== before.offset || Math.abs(now.at - before.at) > JUMP_MS) announce();
  }, SECOND_MS);

  function moveTo(instant: number) {
    lead = instant - Date.now();
    storedLead.set(lead);
    announce();
  }

  return { ...clock, moveTo };
}
