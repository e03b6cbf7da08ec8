import {
  addDays,
  dateOfOrdinal,
  dayOrdinal,
  LAST_DATE,
  type IsoDate,
} from '@/domain/calendar/iso-date';
import { instantAt } from '@/domain/calendar/local-time';
import { nextMilestones } from '@/domain/days/milestones';
import { nextOccurrence } from '@/domain/days/occurrences';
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

/** Returns the next `OCCURRENCE_COUNT` occurrences, preceded by `yesterday` if it is one. */
function listOccurrences(day: Day, yesterday: IsoDate): IsoDate[] {
  const occurrences: IsoDate[] = [];
  let occurrence = nextOccurrence(day, yesterday);
  const count = occurrence === yesterday ? OCCURRENCE_COUNT + 1 : OCCURRENCE_COUNT;
  while (occurrence) {
    occurrences.push(occurrence);
    if (day.repeat === 'none' || occurrences.length === count || occurrence === LAST_DATE) break;
    occurrence = nextOccurrence(day, addDays(occurrence, 1));
  }
  return occurrences;
}

function listOffsetCandidates(item: Day, yesterday: IsoDate): Candidate[] {
  if (item.reminderOffsets.length === 0) return [];
  const offsets = [...new Set(item.reminderOffsets)];
  return listOccurrences(item, yesterday).flatMap((targetDate) => {
    const targetOrdinal = dayOrdinal(targetDate);
    return offsets.map((offset) => ({
      item,
      targetDate,
      milestone: null,
      dueOrdinal: targetOrdinal - offset,
    }));
  });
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
