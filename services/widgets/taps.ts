import { getValueAfterTap, meetsTarget } from '@/domain/goals/check-in-value';
import type { CheckInRequest } from '@/domain/widgets/feed';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import { updateCheckIn } from '@/services/goals/check-ins';
import type { Transaction } from '@/services/library/transaction';

const LAST_TAP_KEY = 'widgets.lastAppliedTapId';

/** Applies a tap on a Goal's ring. A Goal that is no longer active is ignored. */
export async function applyRingTap(core: Core, tx: Transaction, request: CheckInRequest) {
  const goal = await tx.get('goal', request.goalId);
  if (goal?.state !== 'active') return;
  await updateCheckIn(core, tx, request, ({ value }, schedule) => {
    const isRedundant =
      schedule.target === undefined && meetsTarget(value, schedule) === request.isChecked;
    return isRedundant ? {} : { value: getValueAfterTap(value, schedule) };
  });
}

/** Each tap commits with its id, so it applies once even if the host never discards it. */
export async function applyPendingTaps(core: Core): Promise<void> {
  const { library, ports, time, events } = core;
  const taps = (await ports.widgetHost.readPendingTaps?.()) ?? [];
  if (taps.length === 0) return;
  const lastAppliedId = await library.meta(LAST_TAP_KEY);
  const today = time.today();
  for (const tap of taps.slice(taps.findIndex(({ id }) => id === lastAppliedId) + 1)) {
    // After travel westwards, the stored entries change date before the device does.
    const day = tap.day > today ? today : tap.day;
    try {
      await library.write(async (tx) => {
        await applyRingTap(core, tx, { ...tap, day });
        await tx.setMeta(LAST_TAP_KEY, tap.id);
      });
    } catch (error) {
      // Other failures keep the tap for a retry. This one would block the widget until an update.
      if (!(error instanceof AppError && error.key === 'errors.updateToEdit')) throw error;
      events.emit('problem', { title: 'errors.actionFailed', error });
    }
  }
}
