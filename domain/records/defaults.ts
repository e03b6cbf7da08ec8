import { MOMENT_SOUNDS } from '@/constants/sounds';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { DEFAULT_REPEAT_OPTIONS } from '@/domain/days/schedule';

import { DEFAULT_TIMELINE_ID } from './ids';
import { ACTIVE } from './items';
import type { Unstamped } from './kinds';

// The values of a new record, and of the fields that a record from an older version lacks.

export const DEFAULT_DAY: Omit<Unstamped<'day'>, 'id' | 'title' | 'date'> = {
  ...ACTIVE,
  occasion: 'event',
  yearKnown: true,
  isLunar: false,
  lunarMonth: null,
  lunarDay: null,
  lunarLeap: false,
  repeat: 'none',
  ...DEFAULT_REPEAT_OPTIONS,
  previousStarts: [],
  categoryId: null,
  coverImageId: null,
  note: null,
  reminderOffsets: [0],
  reminderMonths: [],
  remindMilestones: false,
  pinned: false,
  sortIndex: 0,
};

export const DEFAULT_MOMENT: Omit<
  Unstamped<'moment'>,
  'id' | 'title' | 'targetAt' | 'startedAt'
> = {
  ...ACTIVE,
  timeZone: null,
  timerSeconds: null,
  alertMinutes: [],
  ignoresDnd: false,
  sound: MOMENT_SOUNDS[0],
  note: null,
};

export const DEFAULT_ENTRY: Omit<Unstamped<'entry'>, 'id' | 'date'> = {
  ...ACTIVE,
  timelineId: DEFAULT_TIMELINE_ID,
  dayId: null,
  text: '',
  photoIds: [],
};

export function getGoalDefaults(startDate: IsoDate): Omit<Unstamped<'goal'>, 'id' | 'title'> {
  return {
    ...ACTIVE,
    startDate,
    schedules: [{ from: startDate, kind: 'daily' }],
    icon: 'star-outline',
    color: null,
    unit: null,
    reminderTime: null,
    sortIndex: 0,
  };
}

export const DEFAULT_CHECK_IN: Pick<Unstamped<'checkIn'>, 'amount' | 'isSkipped' | 'note'> = {
  amount: null,
  isSkipped: false,
  note: null,
};

export const DEFAULT_CARD_STYLE: Pick<Unstamped<'cardStyle'>, 'backdrop' | 'format' | 'message'> = {
  backdrop: null,
  format: 'post',
  message: null,
};
