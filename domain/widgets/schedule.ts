import { addDays } from '@/domain/calendar/iso-date';
import { instantAt, localTime, type Zone } from '@/domain/calendar/local-time';

interface ScheduleOptions {
  readonly now: number;
  readonly zone: Zone;
  /** Moment targets in epoch milliseconds, ascending. */
  readonly targets: readonly number[];
  readonly lookahead: number;
}

interface Schedule {
  /** The instants after `now` and before `expiresAt` at which the content can change. */
  readonly changeTimes: readonly number[];
  /** The first midnight or target beyond `lookahead`. */
  readonly expiresAt: number;
}

export function buildSchedule({ now, zone, targets, lookahead }: ScheduleOptions): Schedule {
  const today = localTime(now, zone).date;
  const getMidnight = (index: number) => instantAt(addDays(today, index + 1), '00:00', zone);
  const midnights = Array.from({ length: lookahead }, (_, index) => getMidnight(index));
  const upcomingTargets = [...new Set(targets)].filter((target) => target > now);
  const expiresAt = Math.min(getMidnight(lookahead), upcomingTargets[lookahead] ?? Infinity);
  const changeTimes = [...new Set([...midnights, ...upcomingTargets])]
    .filter((instant) => instant < expiresAt)
    .sort((first, second) => first - second);
  return { changeTimes, expiresAt };
}
