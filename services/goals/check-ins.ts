import type { IsoDate } from '@/domain/calendar/iso-date';
import { isoInstant } from '@/domain/calendar/local-time';
import { DEFAULT_CHECK_IN } from '@/domain/records/defaults';
import { checkInId } from '@/domain/records/ids';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import { requireItem } from '@/services/items/move';

/** Checks or unchecks one day. Doing either twice changes nothing. */
export function setCheckIn(
  { library, time }: Core,
  goalId: string,
  day: IsoDate,
  checked: boolean,
): Promise<void> {
  const id = checkInId(goalId, day);
  return library.write(async (tx) => {
    if (!checked) return tx.erase('checkIn', [id]);
    if (day > time.today()) throw new AppError('errors.futureCheckIn');
    const goal = await requireItem(tx, { kind: 'goal', id: goalId });
    if (await tx.get('checkIn', id)) return;
    await tx.save('checkIn', {
      ...DEFAULT_CHECK_IN,
      id,
      goalId,
      day,
      createdAt: isoInstant(tx.author.now),
    });
    if (day < goal.startDate) await tx.save('goal', { ...goal, startDate: day });
  });
}
