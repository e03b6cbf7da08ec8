import { localTime } from '@/domain/calendar/local-time';
import { getValueAfterTap, meetsTarget } from '@/domain/goals/check-in-value';
import type { CheckInRequest, PendingTap } from '@/domain/widgets/feed';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import { updateCheckIn } from '@/services/goals/check-ins';
import type { Transaction } from '@/services/library/transaction';

/** Space-separated. */
const APPLIED_TAP_IDS_KEY = 'widgets.appliedTapIds';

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

/**
 * `tap.day` is too late after travel westwards, and when the widget on screen predates the stored
 * timeline, because the extension finds the tapped entry by its index.
 */
function resolveTapDay({ time }: Core, tap: PendingTap) {
  const tapDate = localTime(Math.min(tap.tappedAt, time.now()), time.zone).date;
  return tap.day < tapDate ? tap.day : tapDate;
}

/** Each tap commits with its id, so it applies once even if the host never discards it. */
export async function applyPendingTaps(core: Core): Promise<void> {
  const { library, ports, events } = core;
  const taps = (await ports.widgetHost.readPendingTaps?.()) ?? [];
  if (taps.length === 0) return;
  await core.open();
  const storedIds = (await library.meta(APPLIED_TAP_IDS_KEY))?.split(' ') ?? [];
  const appliedIds = taps.map(({ id }) => id).filter((id) => storedIds.includes(id));
  for (const tap of taps.filter(({ id }) => !storedIds.includes(id))) {
    try {
      await library.write(async (tx) => {
        await applyRingTap(core, tx, { ...tap, day: resolveTapDay(core, tap) });
        await tx.setMeta(APPLIED_TAP_IDS_KEY, [...appliedIds, tap.id].join(' '));
      });
      appliedIds.push(tap.id);
    } catch (error) {
      // Other failures keep the tap for a retry. This one would block the widget until an update.
      if (!(error instanceof AppError && error.key === 'errors.updateToEdit')) throw error;
      events.emit('problem', { title: 'errors.actionFailed', error });
    }
  }
}
