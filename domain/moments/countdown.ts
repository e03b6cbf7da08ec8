import { MOMENT_SOUNDS, type MomentSound } from '@/constants/sounds';
import { DAY_MS, SECOND_MS } from '@/constants/time';
import { isoInstant } from '@/domain/calendar/local-time';
import type { Moment } from '@/domain/records/kinds';

export interface Countdown {
  readonly reached: boolean;
  /** Whole days left, or elapsed once reached. */
  readonly days: number;
  /** The rest, as `hh:mm:ss`. */
  readonly clock: string;
}

/** Time left rounds up, so 00:00:00 appears at the target and not before. */
export function countMoment(moment: Pick<Moment, 'targetAt'>, now: number): Countdown {
  const seconds = Math.ceil((Date.parse(moment.targetAt) - now) / SECOND_MS);
  const span = Math.abs(seconds) * SECOND_MS;
  return {
    reached: seconds <= 0,
    days: Math.floor(span / DAY_MS),
    clock: isoInstant(span % DAY_MS).slice(11, 19),
  };
}

/** The elapsed fraction, from 0 to 1, of the interval from `startedAt` to `targetAt`. */
export function getElapsedFraction(
  moment: Pick<Moment, 'startedAt' | 'targetAt'>,
  now: number,
): number {
  const start = Date.parse(moment.startedAt);
  const target = Date.parse(moment.targetAt);
  if (now >= target) return 1;
  if (now <= start) return 0;
  return (now - start) / (target - start);
}

/** A sound that this version lacks, from a backup or a newer device, plays as the first. */
export function soundOf(moment: Pick<Moment, 'sound'>): MomentSound {
  return MOMENT_SOUNDS.find((sound) => sound === moment.sound) ?? MOMENT_SOUNDS[0];
}
