import { addDays, daysBetween, LAST_DATE, type IsoDate } from '@/domain/calendar/iso-date';

import { anniversaryAt, type DatedDay } from './anniversary';
import { nextOccurrence } from './occurrences';

const EARLY_COUNTS = [100, 500];
const ROUND_COUNT = 1000;

export interface Milestone {
  readonly date: IsoDate;
  readonly unit: 'days' | 'years';
  readonly amount: number;
}

function nextRoundCount(day: DatedDay, from: IsoDate): Milestone | null {
  const elapsed = daysBetween(day.date, from);
  const amount =
    EARLY_COUNTS.find((count) => count >= elapsed) ??
    Math.ceil(elapsed / ROUND_COUNT) * ROUND_COUNT;
  if (amount > daysBetween(day.date, LAST_DATE)) return null;
  return { date: addDays(day.date, amount), unit: 'days', amount };
}

function nextWholeYear(day: DatedDay, from: IsoDate): Milestone | null {
  const yearly: DatedDay = { ...day, repeat: 'yearly' };
  const date = nextOccurrence(yearly, from);
  const amount = date && anniversaryAt(yearly, date);
  return date && amount ? { date, unit: 'years', amount } : null;
}

const dayAfter = (date: IsoDate) => (date < LAST_DATE ? addDays(date, 1) : null);

/** Only a Day that counts up from a known date has them: a repeat's number starts again. */
export function hasMilestones(day: Pick<DatedDay, 'repeat' | 'yearKnown'>): boolean {
  return day.repeat === 'none' && day.yearKnown;
}

/** Days 100, 500 and each 1,000, and each whole year, on or after `from` and soonest first. */
export function nextMilestones(day: DatedDay, from: IsoDate, howMany: number): Milestone[] {
  if (!hasMilestones(day)) return [];
  const milestones: Milestone[] = [];
  for (const next of [nextRoundCount, nextWholeYear]) {
    let start = from > day.date ? from : dayAfter(day.date);
    for (let taken = 0; start && taken < howMany; taken++) {
      const milestone = next(day, start);
      if (!milestone) break;
      milestones.push(milestone);
      start = dayAfter(milestone.date);
    }
  }
  return milestones.sort((one, other) => daysBetween(other.date, one.date)).slice(0, howMany);
}
