import { addDays, type IsoDate } from '@/domain/calendar/iso-date';
import { isoInstant } from '@/domain/calendar/local-time';
import {
  addToAmount,
  getAmount,
  getCheckInContent,
  getValueAfterTap,
  getValueFields,
  meetsTarget,
  toggleValue,
  type CheckInContent,
} from '@/domain/goals/check-in-value';
import { getScheduleOn } from '@/domain/goals/schedule';
import { checkInId } from '@/domain/records/ids';
import type { Schedule } from '@/domain/records/schedule-schema';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import { requireItem } from '@/services/items/move';
import type { Transaction } from '@/services/library/transaction';

/** Receives the day's stored content and schedule, and returns the content to change. */
type CheckInUpdate = (stored: CheckInContent, schedule: Schedule) => Partial<CheckInContent>;

/** A day with neither a value nor a note has no record. A note alone is stored with amount 0. */
export async function updateCheckIn(
  { time }: Core,
  tx: Transaction,
  { goalId, day }: { goalId: string; day: IsoDate },
  update: CheckInUpdate,
): Promise<void> {
  const id = checkInId(goalId, day);
  const goal = await requireItem(tx, { kind: 'goal', id: goalId });
  const stored = await tx.get('checkIn', id);
  const before = getCheckInContent(stored);
  const { value = 0, note } = { ...before, ...update(before, getScheduleOn(goal, day)) };

  if (value === 0 && note === null) {
    await tx.erase('checkIn', [id]);
    return;
  }
  if (value === before.value && note === before.note) return;
  if (day > time.today()) throw new AppError('errors.futureCheckIn');
  const record = stored ?? { id, goalId, day, createdAt: isoInstant(tx.author.now) };
  await tx.save('checkIn', { ...record, ...getValueFields(value), note });
}

function writeCheckIn(core: Core, goalId: string, day: IsoDate, update: CheckInUpdate) {
  return core.library.write((tx) => updateCheckIn(core, tx, { goalId, day }, update));
}

/**
 * Writes the keys that `content` has. A stored note that differs from `openedNote` arrived during
 * the edit, so it is kept above the edited one.
 */
export function saveCheckIn(
  core: Core,
  goalId: string,
  day: IsoDate,
  content: Partial<CheckInContent>,
  openedNote = '',
): Promise<void> {
  return writeCheckIn(core, goalId, day, ({ note }) => {
    const isNoteUnseen = note !== null && note !== openedNote && note !== content.note;
    if (content.note === undefined || !isNoteUnseen) return content;
    return { ...content, note: [note, content.note].filter(Boolean).join('\n\n') };
  });
}

/** Completes or clears one day, and keeps its note. Doing either twice changes nothing. */
export function setCheckIn(
  core: Core,
  goalId: string,
  day: IsoDate,
  isCompleted: boolean,
): Promise<void> {
  return writeCheckIn(core, goalId, day, ({ value }, schedule) =>
    meetsTarget(value, schedule) === isCompleted ? {} : { value: toggleValue(value, schedule) },
  );
}

/** Applies one tap on a Goal's ring to the stored value: adds one to an amount, or toggles. */
export function applyGoalTap(core: Core, goalId: string, day: IsoDate): Promise<void> {
  return writeCheckIn(core, goalId, day, ({ value }, schedule) => ({
    value: getValueAfterTap(value, schedule),
  }));
}

/** Moves the progress of `day` to the day before, adding it to that day's amount. Notes stay. */
export function moveCheckInToPreviousDay(core: Core, goalId: string, day: IsoDate): Promise<void> {
  return core.library.write(async (tx) => {
    const stored = await tx.get('checkIn', checkInId(goalId, day));
    if (!stored || stored.isSkipped || stored.amount === 0) return;
    const { amount } = stored;
    await updateCheckIn(core, tx, { goalId, day }, () => ({ value: undefined }));
    await updateCheckIn(core, tx, { goalId, day: addDays(day, -1) }, ({ value }, schedule) => ({
      value: amount === null ? 'done' : addToAmount(getAmount(value, schedule), amount),
    }));
  });
}
