import { addDays } from '@/domain/calendar/iso-date';
import { createSeededPhone } from '@/test/support/phone';

export const GOAL_ID = 'read';

export function listConsecutiveDays(lastDay, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDay, -index));
}

/** A device with one Goal, `GOAL_ID`, checked on each of `days`. */
export function createPhoneWithGoal(days = [], phoneOptions = {}) {
  return createSeededPhone(
    {
      goals: [{ id: GOAL_ID, title: 'Read', startDate: '2026-01-01', sortIndex: 0 }],
      checkIns: days.map((day) => ({ goalId: GOAL_ID, day })),
    },
    phoneOptions,
  );
}
