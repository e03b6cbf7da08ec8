import { DAY_MS } from '@/constants/time';

import type { IsoDate } from './iso-date';

/** `HH:mm` or `HH:mm:ss` on the wall clock. */
export type TimeOfDay = string;

/** A time zone: how many milliseconds it is ahead of UTC at an instant. */
export type Zone = (instant: number) => number;

export interface LocalTime {
  readonly date: IsoDate;
  /** Always with seconds. */
  readonly time: TimeOfDay;
}

export function localTime(instant: number, zone: Zone): LocalTime {
  const wall = new Date(instant + zone(instant)).toISOString();
  return { date: wall.slice(0, 10), time: wall.slice(11, 19) };
}

/** A time that daylight saving skips moves forward; one that it repeats uses the first. */
export function instantAt(date: IsoDate, time: TimeOfDay, zone: Zone): number {
  const wall = Date.parse(`${date}T${time}Z`);
  const [before, after] = [zone(wall - DAY_MS), zone(wall + DAY_MS)];
  if (before === after || zone(wall - before) === before) return wall - before;
  return zone(wall - after) === after ? wall - after : wall - before;
}

export function isoInstant(instant: number): string {
  return new Date(instant).toISOString();
}

/** Converts `HH:mm:ss` to `HH:mm`. */
export function omitSeconds(time: TimeOfDay): TimeOfDay {
  return time.slice(0, 'HH:mm'.length);
}

/** Rounds `instant` down to a multiple of `unitMs`. */
export function floorInstant(instant: number, unitMs: number): number {
  return Math.floor(instant / unitMs) * unitMs;
}
