import type { IsoDate } from '@/domain/calendar/iso-date';
import type { Zone } from '@/domain/calendar/local-time';

import { defineStore } from './define-store';

interface Today {
  readonly today: IsoDate;
  /** A new function whenever the zone may have changed, so that local times are drawn again. */
  readonly zone: Zone;
}

export const todayStore = defineStore<Today>(({ events, time }, set) => {
  const read = (): Today => ({ today: time.today(), zone: (instant) => time.zone(instant) });
  events.on('time', () => set(read()));
  // Never stopped: stores outlive an Android activity, and the next one may start days later.
  time.watch();
  return read();
});
