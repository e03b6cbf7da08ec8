import { addDays, daysBetween, LAST_DATE, type IsoDate } from '@/domain/calendar/iso-date';

import { anniversaryAt, toYearlySchedule, type DatedDay } from './anniversary';
import { countsFromStart, type OccasionDay } from './occasion-age';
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
  const yearly = toYearlySchedule(day);
  const date = nextOccurrence(yearly, from);
  const amount = date && anniversaryAt(yearly, date);
  return date && amount ? { date, unit: 'years', amount } : null;
}

const dayAfter = (date: IsoDate) => (date < LAST_DATE ? addDays(date, 1) : null);

/** Count-ups have them, and so does an anniversary that repeats. */
export function hasMilestones(
  day: Pick<OccasionDay, 'occasion' | 'repeat' | 'yearKnown'>,
): boolean {
  return countsFromStart(day) && (day.repeat === 'none' || day.occasion === 'anniversary');
}

/** Days 100, 500 and each 1,000, and each whole year, on or after `from` and soonest first. */
export function nextMilestones(day: OccasionDay, from: IsoDate, howMany: number): Milestone[] {
  if (!hasMilestones(day)) return [];
  const milestones: Milestone[] = [];
  // The whole years of a repeat are its occurrences.
  const finders = day.repeat === 'none' ? [nextRoundCount, nextWholeYear] : [nextRoundCount];
  for (const next of finders) {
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
