import { LIMITS } from '@/constants/limits';
import { addDays } from '@/domain/calendar/iso-date';
import { instantAt, isoInstant } from '@/domain/calendar/local-time';
import type { Day } from '@/domain/records/kinds';
import { omitDistantDays, type PlanRecords } from '@/domain/reminders/plan';
import type { PlanContext } from '@/domain/reminders/reminder';
import type { Core } from '@/services/core';
import { DAYS_PER_BATCH } from '@/services/days/list';
import { readDueHistories } from '@/services/goals/history';
import type { Library } from '@/services/library';
import { selectInBatches } from '@/services/library/select-in-batches';
import { createTask, processInBatches } from '@/services/task';

/** Narrows the Days batch by batch, so that thousands of them cause no long task. */
async function readNearDays(library: Library, context: PlanContext): Promise<readonly Day[]> {
  const days = await selectInBatches(library, 'day', {
    where: `state = 'active'
      AND (reminderOffsets != '[]' OR reminderMonths != '[]' OR remindMilestones)`,
    orderBy: 'pinned DESC, sortIndex, id',
  });
  let nearDays: readonly Day[] = [];
  await processInBatches(days, DAYS_PER_BATCH, createTask(), async (batch) => {
    // Outside the queue, every batch could run between the statements of one transaction.
    nearDays = await library.read(async () =>
      omitDistantDays([...nearDays, ...batch], context, LIMITS.pendingReminders),
    );
  });
  return nearDays;
}

/** Reads only the records that can affect the plan. */
export async function readPlanRecords(
  { library, time }: Core,
  context: PlanContext,
): Promise<PlanRecords> {
  const days = await readNearDays(library, context);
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
