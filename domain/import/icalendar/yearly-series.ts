import { dateParts } from '@/domain/calendar/iso-date';
import { groupBy } from '@/domain/group-by';
import { buildDayCandidate, buildYearlessSchedule } from '@/domain/import/day-candidate';
import type { DayCandidate } from '@/domain/import/types';

const MIN_SERIES_YEAR_COUNT = 3;

function coversConsecutiveYears(days: readonly DayCandidate[]): boolean {
  const years = [...new Set(days.map(({ schedule }) => dateParts(schedule.date).year))];
  const yearSpan = Math.max(...years) - Math.min(...years) + 1;
  return years.length >= MIN_SERIES_YEAR_COUNT && years.length === yearSpan;
}

/**
 * Google Calendar exports a birthday as one single event per year. This merges single events with
 * the same title, month and day in consecutive years into one yearly Day.
 */
export function* mergeYearlySeries(singleDays: readonly DayCandidate[]): Generator<DayCandidate> {
  const groups = groupBy(singleDays, ({ schedule, title }) => `${schedule.date.slice(5)}|${title}`);
  for (const group of groups.values()) {
    if (!coversConsecutiveYears(group)) {
      yield* group;
      continue;
    }
    const { title, categoryName, schedule } = group[0]!;
    yield buildDayCandidate({
      title,
      categoryName,
      note: [...new Set(group.map(({ note }) => note))].filter(Boolean).join('\n'),
      schedule: buildYearlessSchedule(schedule.date),
      warnings: [{ code: 'seriesMerged' }],
    });
  }
}
