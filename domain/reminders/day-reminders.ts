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
// A monthly Day fills the plan within this period. Unbounded, a birthday would take 60 years.
const LATER_HORIZON_DAYS = 5 * 366;

interface Candidate extends Pick<DayReminder, 'item' | 'targetDate' | 'milestone'> {
  readonly dueOrdinal: number;
}

/** The next `OCCURRENCE_COUNT` occurrences after `from`, preceded by `from` if it is one. */
function listTargetDates(day: Day, from: IsoDate): IsoDate[] {
  const dates = listNextOccurrences(day, from, OCCURRENCE_COUNT);
  return dates[0] === from ? listNextOccurrences(day, from, OCCURRENCE_COUNT + 1) : dates;
}

/** The `count` occurrences that follow those of `listTargetDates`. */
function listLaterTargetDates(day: Day, from: IsoDate, count: number): IsoDate[] {
  const skippedCount = listTargetDates(day, from).length;
  return listNextOccurrences(day, from, skippedCount + count).slice(skippedCount);
}

/** Each offset has its own occurrences, since an offset can be longer than the repeat's period. */
function listOffsetCandidates(
  item: Day,
  yesterday: IsoDate,
  listDates: typeof listTargetDates,
): Candidate[] {
  const listForOffsets = (offsets: readonly number[], addOffset: typeof addDays) =>
    [...new Set(offsets)].flatMap((offset) =>
      listDates(item, addOffset(yesterday, offset)).map((targetDate) => ({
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

function resolveNearest(
  candidates: readonly Candidate[],
  context: PlanContext,
  limit: number,
): DayReminder[] {
  const { settings, zone } = context;
  const firstOrdinal = getFirstPlannedOrdinal(context);
  // All Days share one time of day, so sorting by date first limits the native zone lookups.
  const sortedCandidates = candidates
    .filter(({ dueOrdinal }) => dueOrdinal >= firstOrdinal)
    .sort((left, right) => left.dueOrdinal - right.dueOrdinal);

  const reminders: DayReminder[] = [];
  for (const { item, targetDate, milestone, dueOrdinal } of sortedCandidates) {
    if (reminders.length === limit) break;
    const dueDate = dateOfOrdinal(dueOrdinal);
    const id = `day_${item.id}_${milestone?.unit ?? targetDate}_${dueDate}`;
    const timing = resolveTiming(id, instantAt(dueDate, settings.dayReminderTime, zone), context);
    if (timing) reminders.push({ ...timing, kind: 'day', item, targetDate, milestone });
  }
  return reminders;
}

/** Returns the nearest `limit` reminders for the next occurrences and milestones of `days`. */
export function planDayReminders(
  days: readonly Day[],
  context: PlanContext,
  limit: number,
): DayReminder[] {
  const yesterday = dateOfOrdinal(getFirstPlannedOrdinal(context));
  const candidates = days.flatMap((day) => [
    ...listOffsetCandidates(day, yesterday, listTargetDates),
    ...listMilestoneCandidates(day, yesterday),
  ]);
  return resolveNearest(candidates, context, limit);
}

/** Returns the nearest `limit` reminders for the occurrences after those of `planDayReminders`. */
export function planLaterDayReminders(
  days: readonly Day[],
  context: PlanContext,
  limit: number,
): DayReminder[] {
  if (limit === 0) return [];
  const firstOrdinal = getFirstPlannedOrdinal(context);
  const yesterday = dateOfOrdinal(firstOrdinal);
  const listDates = (day: Day, from: IsoDate) => listLaterTargetDates(day, from, limit);
  const candidates = days
    .flatMap((day) => listOffsetCandidates(day, yesterday, listDates))
    .filter(({ dueOrdinal }) => dueOrdinal <= firstOrdinal + LATER_HORIZON_DAYS);
  return resolveNearest(candidates, context, limit);
}
