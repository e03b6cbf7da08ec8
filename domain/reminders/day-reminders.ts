import {
  addDays,
  addMonths,
  dateOfOrdinal,
  dayOrdinal,
  type IsoDate,
} from '@/domain/calendar/iso-date';
import { instantAt } from '@/domain/calendar/local-time';
import { nextMilestones } from '@/domain/days/milestones';
import { listNextOccurrences } from '@/domain/days/occurrences';
import type { Day } from '@/domain/records/kinds';

import {
  getFirstPlannedOrdinal,
  resolveTiming,
  type DayReminder,
  type PlanContext,
} from './reminder';

const OCCURRENCE_COUNT = 2;
// The second keeps a milestone pending when the first has just passed.
const MILESTONE_COUNT = 2;

interface Candidate extends Pick<DayReminder, 'item' | 'targetDate' | 'milestone'> {
  readonly dueOrdinal: number;
}

/** The next `OCCURRENCE_COUNT` occurrences after `from`, preceded by `from` if it is one. */
function listTargetDates(day: Day, from: IsoDate): IsoDate[] {
  const dates = listNextOccurrences(day, from, OCCURRENCE_COUNT);
  return dates[0] === from ? listNextOccurrences(day, from, OCCURRENCE_COUNT + 1) : dates;
}

/** Each offset has its own occurrences, since an offset can be longer than the repeat's period. */
function listOffsetCandidates(item: Day, yesterday: IsoDate): Candidate[] {
  const listForOffsets = (offsets: readonly number[], addOffset: typeof addDays) =>
    [...new Set(offsets)].flatMap((offset) =>
      listTargetDates(item, addOffset(yesterday, offset)).map((targetDate) => ({
        item,
        targetDate,
        milestone: null,
        dueOrdinal: dayOrdinal(addOffset(targetDate, -offset)),
      })),
    );
  return [
    ...listForOffsets(item.reminderOffsets, addDays),
    ...listForOffsets(item.reminderMonths, addMonths),
  ];
}

function listMilestoneCandidates(item: Day, yesterday: IsoDate): Candidate[] {
  if (!item.remindMilestones) return [];
  return nextMilestones(item, yesterday, MILESTONE_COUNT).map((milestone) => ({
    item,
    targetDate: milestone.date,
    milestone,
    dueOrdinal: dayOrdinal(milestone.date),
  }));
}

/** Returns the nearest `limit` offset and milestone reminders of `days`. */
export function planDayReminders(
  days: readonly Day[],
  context: PlanContext,
  limit: number,
): DayReminder[] {
  const { settings, zone } = context;
  const firstOrdinal = getFirstPlannedOrdinal(context);
  const yesterday = dateOfOrdinal(firstOrdinal);
  // All Days share one time of day, so sorting by date first limits the native zone lookups.
  const candidates = days
    .flatMap((day) => [
      ...listOffsetCandidates(day, yesterday),
      ...listMilestoneCandidates(day, yesterday),
    ])
    .filter(({ dueOrdinal }) => dueOrdinal >= firstOrdinal)
    .sort((left, right) => left.dueOrdinal - right.dueOrdinal);

  const reminders: DayReminder[] = [];
  for (const { item, targetDate, milestone, dueOrdinal } of candidates) {
    if (reminders.length === limit) break;
    const dueAt = instantAt(dateOfOrdinal(dueOrdinal), settings.dayReminderTime, zone);
    const timing = resolveTiming(`day_${item.id}_${milestone?.unit ?? targetDate}`, dueAt, context);
    if (timing) reminders.push({ ...timing, kind: 'day', item, targetDate, milestone });
  }
  return reminders;
}
