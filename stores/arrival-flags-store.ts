import { getOfferStart, type DayArrival } from '@/domain/days/arrival';
import { arrayOf, parseStoredValue, text } from '@/domain/stored-value';

import { defineStore } from './define-store';

const STORAGE_KEY = 'arrivalFlags';

/** Starts with the date, so that expired flags sort first. */
export function getArrivalFlag({ date, day }: DayArrival, name: 'celebrated' | 'dismissed') {
  return `${date}/${day.id}/${name}`;
}

interface ArrivalFlags {
  /** Null until the stored flags are read. */
  readonly flags: readonly string[] | null;
  addFlag(flag: string): Promise<void>;
}

/** Which recent arrivals this device has celebrated, and whose memory offer was dismissed. */
export const arrivalFlagsStore = defineStore<ArrivalFlags>(({ ports, time }, set, get) => {
  void ports.keyValue
    .get(STORAGE_KEY)
    // Without the flags, a celebration or an offer is only repeated.
    .catch(() => null)
    .then((json) => set({ flags: parseStoredValue(json ?? '[]', arrayOf(text())) ?? [] }));

  return {
    flags: null,
    addFlag(flag) {
      const offerStart = getOfferStart(time.today());
      const flags = [...(get().flags ?? []).filter((stored) => stored >= offerStart), flag];
      set({ flags });
      return ports.keyValue.set(STORAGE_KEY, JSON.stringify(flags));
    },
  };
});
