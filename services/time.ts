import {
  unstable_LowPriority as LOW_PRIORITY,
  unstable_scheduleCallback as scheduleCallback,
} from 'scheduler';

import { addDays, type IsoDate } from '@/domain/calendar/iso-date';
import { instantAt, localTime, type Zone } from '@/domain/calendar/local-time';

import { stopAll, type Events } from './events';
import type { Ports } from './ports';
import type { Stop } from './ports/clock';

export interface Time {
  readonly zone: Zone;
  now(): number;
  today(): IsoDate;
  /** Emits `time` and `foreground` until stopped. */
  watch(): Stop;
}

/**
 * Lets React render and handle touches during long work. It queues a task instead of a timer,
 * because Android fires no timers while the app is in the background.
 */
export function yieldToScreen(): Promise<void> {
  return new Promise((resolve) => scheduleCallback(LOW_PRIORITY, () => resolve()));
}

export function createTime({ clock, lifecycle }: Ports, events: Events): Time {
  const zone: Zone = (instant) => clock.utcOffset(instant);
  const today = () => localTime(clock.now(), zone).date;

  function watch(): Stop {
    const awaitMidnight = () =>
      clock.after(instantAt(addDays(today(), 1), '00:00', zone) - clock.now(), announce);
    let cancelMidnight = awaitMidnight();

    function announce() {
      cancelMidnight();
      cancelMidnight = awaitMidnight();
      events.emit('time');
    }

    return stopAll(
      () => cancelMidnight(),
      clock.onChange(announce),
      lifecycle.onChange((presence) => {
        if (presence !== 'active') return;
        // Timers stand still in the background, so any amount of time may have passed.
        announce();
        events.emit('foreground');
      }),
    );
  }

  return { zone, today, watch, now: () => clock.now() };
}
