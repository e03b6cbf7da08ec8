import { addDays } from '@/domain/calendar/iso-date';
import { instantAt, isoInstant } from '@/domain/calendar/local-time';
import { chunks } from '@/domain/chunks';
import type { Day } from '@/domain/records/kinds';
import type { PlanRecords } from '@/domain/reminders/plan';
import type { Core } from '@/services/core';
import { readDueHistories } from '@/services/goals/history';
import type { Reader } from '@/services/library/reader';

const DAYS_PER_READ = 500;

/** Reads in batches, so that a tap's query can run between them. */
async function readDaysWithReminders(reader: Reader): Promise<Day[]> {
  const rows = await reader.all<{ id: string }>(
    `SELECT id FROM days WHERE state = 'active'
     AND (reminderOffsets != '[]' OR reminderMonths != '[]' OR remindMilestones)
     ORDER BY pinned DESC, sortIndex, id`,
  );
  const days: Day[] = [];
  for (const batch of chunks(rows, DAYS_PER_READ)) {
    const ids = batch.map(({ id }) => id);
    const daysById = await reader.getMany('day', ids);
    days.push(...ids.flatMap((id) => daysById.get(id) ?? []));
  }
  // A Day can be archived between two reads.
  return days.filter(({ state }) => state === 'active');
}

/** Reads only the records that can affect the plan. */
export async function readPlanRecords({ library, time }: Core): Promise<PlanRecords> {
  const days = await readDaysWithReminders(library);
  const yesterday = addDays(time.today(), -1);
  const earliestTarget = isoInstant(instantAt(yesterday, '00:00', time.zone));
  return library.read(async (reader) => ({
    days,
    moments: await reader.select(
      'moment',
      "WHERE state = 'active' AND targetAt >= ? ORDER BY targetAt, id",
      [earliestTarget],
    ),
    goalHistories: await readDueHistories(
      reader,
      await reader.select(
        'goal',
        "WHERE state = 'active' AND reminderTime IS NOT NULL ORDER BY sortIndex, id",
      ),
      yesterday,
    ),
  }));
}
