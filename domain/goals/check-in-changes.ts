import type { IsoDate } from '@/domain/calendar/iso-date';

import type { RecentCheckIns } from './streak';

export interface CheckInChange {
  readonly day: IsoDate;
  readonly isChecked: boolean;
}

/** Applies `changes` in order. The result is unsorted. */
export function applyCheckInChanges(
  checkedDays: readonly IsoDate[],
  changes: readonly CheckInChange[],
): IsoDate[] {
  const result = new Set(checkedDays);
  for (const { day, isChecked } of changes) {
    if (isChecked) result.add(day);
    else result.delete(day);
  }
  return [...result];
}

/** Ignores changes before `recent.from`: only the database can recompute `runBefore`. */
export function updateRecentCheckIns(
  recent: RecentCheckIns,
  changes: readonly CheckInChange[],
): RecentCheckIns {
  const changesInRange = changes.filter(({ day }) => day >= recent.from);
  if (changesInRange.length === 0) return recent;
  return { ...recent, days: applyCheckInChanges(recent.days, changesInRange) };
}
