import { SECOND_MS } from '@/constants/time';

import { floorInstant, type Zone } from './local-time';

const zoneCache = new Map<string, Zone | null>();

function createZone(timeZone: string): Zone {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });
  return (instant) => {
    // Parses `format`, because `formatToParts` differs between Hermes on iOS and on Android.
    const numbers = formatter.format(instant).match(/\d+/g)?.map(Number) ?? [];
    const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN, second = NaN] = numbers;
    const wallClock = Date.UTC(year, month - 1, day, hour % 24, minute, second);
    return wallClock - floorInstant(instant, SECOND_MS);
  };
}

/** Returns the zone with the IANA name `timeZone`, or null when the engine does not know it. */
export function findNamedZone(timeZone: string): Zone | null {
  if (!zoneCache.has(timeZone)) {
    try {
      zoneCache.set(timeZone, createZone(timeZone));
    } catch {
      zoneCache.set(timeZone, null);
    }
  }
  return zoneCache.get(timeZone) ?? null;
}
