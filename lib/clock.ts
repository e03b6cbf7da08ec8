import { deviceZone } from '@/modules/device-zone';
import type { Clock } from '@/services/ports/clock';

import { startTimer } from './timer';

export function createClock(): Clock {
  return {
    now: () => Date.now(),
    // Hermes keeps the old zone after the device's changes, so the system is asked instead.
    utcOffset: (instant) => deviceZone.utcOffset(instant),
    after: startTimer,
    onChange(listener) {
      const subscription = deviceZone.addListener('onClockChange', () => listener());
      return () => subscription.remove();
    },
  };
}
