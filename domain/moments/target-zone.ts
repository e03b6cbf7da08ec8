import type { Zone } from '@/domain/calendar/local-time';
import { findNamedZone } from '@/domain/calendar/named-zone';

/** Returns `deviceZone` if `timeZone` is null, or a name that this device does not know. */
export function resolveTargetZone(timeZone: string | null, deviceZone: Zone): Zone {
  return timeZone === null ? deviceZone : (findNamedZone(timeZone) ?? deviceZone);
}
