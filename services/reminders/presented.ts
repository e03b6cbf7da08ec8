import { dayOrdinal, type IsoDate } from '@/domain/calendar/iso-date';
import { isOpenOn } from '@/domain/goals/requirement';
import type { ItemRef } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { setCheckIn } from '@/services/goals/check-ins';
import { readDueHistories } from '@/services/goals/history';
import type { NotificationPayload, NotificationResponse } from '@/services/ports/notifier';

import { CHECK_IN_ACTION_ID } from './content';

async function isItemActive({ library }: Core, { kind, id }: ItemRef): Promise<boolean> {
  return (await library.get(kind, id))?.state === 'active';
}

function isGoalOpen({ library }: Core, goalId: string, day: IsoDate): Promise<boolean> {
  return library.read(async (reader) => {
    const goal = await reader.get('goal', goalId);
    const histories = await readDueHistories(reader, goal ? [goal] : [], day);
    return histories.some((history) => isOpenOn(history, dayOrdinal(day)));
  });
}

async function isObsolete(core: Core, payload: NotificationPayload): Promise<boolean> {
  const { target, checkInDay } = payload;
  const item = await core.library.get(payload.item.kind, payload.item.id);
  if (item?.state !== 'active') return true;
  if (checkInDay) return !(await isGoalOpen(core, item.id, checkInDay));
  if (target && 'targetAt' in item) return item.targetAt !== target;
  if (target && 'date' in item) return item.date !== target;
  return false;
}

/** Dismisses notifications of moved, archived or deleted items, and of Goals that need no check-in. */
export async function dismissObsoleteNotifications(core: Core): Promise<void> {
  const { notifier } = core.ports;
  for (const { id, options } of await notifier.getPresented()) {
    if (options.payload && (await isObsolete(core, options.payload))) await notifier.dismiss(id);
  }
}

/** Returns the day that was checked, or null if `response` is not a check-in of an active Goal. */
export async function applyCheckInAction(
  core: Core,
  response: NotificationResponse,
): Promise<IsoDate | null> {
  const { payload } = response.notification.options;
  if (response.actionId !== CHECK_IN_ACTION_ID || !payload?.checkInDay) return null;
  if (!(await isItemActive(core, payload.item))) return null;
  await setCheckIn(core, payload.item.id, payload.checkInDay, true);
  return payload.checkInDay;
}
