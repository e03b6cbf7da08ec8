import { buildDateFields } from '@/domain/days/edit-date';
import { canRestart, listEarlierRuns } from '@/domain/days/runs';
import type { Day } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { requireItem } from '@/services/items/move';

const listEarlierStarts = (day: Day) => listEarlierRuns(day).map(({ start }) => start);

/** Starts a count-up again from today, and keeps the run that ends. */
export function restartDay({ library, time }: Core, id: string): Promise<void> {
  return library.write(async (tx) => {
    const day = await requireItem(tx, { kind: 'day', id });
    const today = time.today();
    if (!canRestart(day, today)) return;
    const previousStarts = [...listEarlierStarts(day), day.date];
    await tx.save('day', { ...day, ...buildDateFields(today, day.isLunar), previousStarts });
  });
}

export function undoRestart({ library }: Core, id: string): Promise<void> {
  return library.write(async (tx) => {
    const day = await requireItem(tx, { kind: 'day', id });
    const previousStarts = listEarlierStarts(day);
    const date = previousStarts.pop();
    if (!date) return;
    await tx.save('day', { ...day, ...buildDateFields(date, day.isLunar), previousStarts });
  });
}
