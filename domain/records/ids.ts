import type { IsoDate } from '@/domain/calendar/iso-date';

// Fixed or derived, so that two devices never make the same record twice.

export const DEFAULT_TIMELINE_ID = '00000000-0000-4000-8000-000000000001';
export const LOCK_REQUEST_ID = '00000000-0000-4000-8000-000000000002';

export function checkInId(goalId: string, day: IsoDate): string {
  return `${goalId}_${day}`;
}

export function splitCheckInId(id: string): { goalId: string; day: IsoDate } {
  return { goalId: id.slice(0, -11), day: id.slice(-10) };
}
