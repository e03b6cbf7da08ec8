import { addDays, type IsoDate } from '@/domain/calendar/iso-date';
import { instantAt, isoInstant } from '@/domain/calendar/local-time';
import type { PlanRecords } from '@/domain/reminders/plan';
import type { Core } from '@/services/core';
import { readActiveGoals } from '@/services/goals/summaries';
import type { Reader } from '@/services/library/reader';

async function readCheckInIds(reader: Reader, fromDate: IsoDate): Promise<Set<string>> {
  // The goalId condition lets SQLite use the (goalId, day) index instead of a table scan.
  const rows = await reader.all<{ id: string }>(
    'SELECT id FROM check_ins WHERE goalId IN (SELECT id FROM goals) AND day >= ?',
    [fromDate],
  );
  return new Set(rows.map(({ id }) => id));
}

/** Reads only the records that can affect the plan. */
export function readPlanRecords({ library, time }: Core): Promise<PlanRecords> {
  const yesterday = addDays(time.today(), -1);
  const earliestTarget = isoInstant(instantAt(yesterday, '00:00', time.zone));
  return library.read(async (reader) => ({
    days: await reader.select(
      'day',
      `WHERE state = 'active' AND (reminderOffsets != '[]' OR remindMilestones)
       ORDER BY pinned DESC, sortIndex, id`,
    ),
    moments: await reader.select(
      'moment',
      "WHERE state = 'active' AND targetAt >= ? ORDER BY targetAt, id",
      [earliestTarget],
    ),
    goals: await readActiveGoals(reader),
    checkInIds: await readCheckInIds(reader, yesterday),
  }));
}
