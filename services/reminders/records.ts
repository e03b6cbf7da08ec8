import { addDays } from '@/domain/calendar/iso-date';
import { instantAt, isoInstant } from '@/domain/calendar/local-time';
import type { PlanRecords } from '@/domain/reminders/plan';
import type { Core } from '@/services/core';
import { readDueHistories } from '@/services/goals/history';

/** Reads only the records that can affect the plan. */
export function readPlanRecords({ library, time }: Core): Promise<PlanRecords> {
  const yesterday = addDays(time.today(), -1);
  const earliestTarget = isoInstant(instantAt(yesterday, '00:00', time.zone));
  return library.read(async (reader) => ({
    days: await reader.select(
      'day',
      `WHERE state = 'active'
       AND (reminderOffsets != '[]' OR reminderMonths != '[]' OR remindMilestones)
       ORDER BY pinned DESC, sortIndex, id`,
    ),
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
