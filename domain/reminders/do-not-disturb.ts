import { DAY_MS } from '@/constants/time';
import { addDays, LAST_DATE } from '@/domain/calendar/iso-date';
import { instantAt, localTime, type Zone } from '@/domain/calendar/local-time';
import type { Settings } from '@/domain/settings';

type DoNotDisturbSettings = Pick<Settings, 'dndStart' | 'dndEnd'>;

export const NO_DND_WINDOW: DoNotDisturbSettings = { dndStart: null, dndEnd: null };

// Past this instant, the end of a window could fall after `LAST_DATE`.
const MAX_INSTANT = Date.parse(LAST_DATE) - DAY_MS;

/**
 * Returns the delivery time of a reminder due at `instant`: the end of the window if `instant` is
 * in [`dndStart`, `dndEnd`), otherwise `instant`. Equal bounds make an empty window.
 */
export function applyDoNotDisturb(
  instant: number,
  settings: DoNotDisturbSettings,
  zone: Zone,
): number {
  const { dndStart, dndEnd } = settings;
  if (dndStart === null || dndEnd === null || instant > MAX_INSTANT) return instant;

  const { date, time } = localTime(instant, zone);
  const isAfterStart = time >= dndStart;
  const isBeforeEnd = time < dndEnd;
  const spansMidnight = dndStart > dndEnd;
  const isInWindow = spansMidnight ? isAfterStart || isBeforeEnd : isAfterStart && isBeforeEnd;
  if (!isInWindow) return instant;

  const endDate = isBeforeEnd ? date : addDays(date, 1);
  const firstEnd = instantAt(endDate, dndEnd, zone);
  // In an hour that daylight saving repeats, the first `dndEnd` can precede `instant`.
  const windowEnd = firstEnd > instant ? firstEnd : firstEnd + zone(firstEnd) - zone(instant);
  // A `dndEnd` that daylight saving skips moves forward, possibly into the next window.
  return applyDoNotDisturb(windowEnd, settings, zone);
}
