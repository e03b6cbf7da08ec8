import { dateParts } from '@/domain/calendar/iso-date';
import { groupBy } from '@/domain/group-by';
import { buildDayCandidate, buildYearlessSchedule } from '@/domain/import/day-candidate';
import type { DayCandidate } from '@/domain/import/types';

const MIN_SERIES_YEAR_COUNT = 3;

function listYears(days: readonly DayCandidate[]): number[] {
  return [...new Set(days.map(({ schedule }) => dateParts(schedule.date).year))];
}

/** A date that misses any of the `titleYearCount` years in which its title occurs is a moving one. */
function isYearlySeries(sameDateDays: readonly DayCandidate[], titleYearCount: number): boolean {
  const years = listYears(sameDateDays);
  const yearSpan = Math.max(...years) - Math.min(...years) + 1;
  return (
    yearSpan >= MIN_SERIES_YEAR_COUNT &&
    years.length === yearSpan &&
    years.length === titleYearCount
  );
}

function mergeDays(days: readonly DayCandidate[]): DayCandidate {
  const { title, categoryName, occasion, schedule } = days[0]!;
  return buildDayCandidate({
    title,
    categoryName,
    occasion,
    note: [...new Set(days.map(({ note }) => note))].filter(Boolean).join('\n'),
    schedule: buildYearlessSchedule(schedule.date),
    warnings: [{ code: 'seriesMerged' }],
  });
}

/**
 * Google Calendar exports a birthday as one single event per year. This merges single events with
 * the same title, month and day in consecutive years into one yearly Day.
 */
export function* mergeYearlySeries(singleDays: readonly DayCandidate[]): Generator<DayCandidate> {
  for (const sameTitleDays of groupBy(singleDays, ({ title }) => title).values()) {
    const titleYearCount = listYears(sameTitleDays).length;
    for (const days of groupBy(sameTitleDays, ({ schedule }) => schedule.date.slice(5)).values()) {
      if (isYearlySeries(days, titleYearCount)) yield mergeDays(days);
      else yield* days;
    }
  }
}
