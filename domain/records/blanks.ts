import { MOMENT_SOUNDS } from '@/constants/sounds';

import { DEFAULT_TIMELINE_ID } from './ids';
import { ACTIVE } from './items';
import type { Unstamped } from './kinds';

// What a new record holds wherever its maker says nothing.

export const BLANK_DAY: Omit<Unstamped<'day'>, 'id' | 'title' | 'date'> = {
  ...ACTIVE,
  yearKnown: true,
  isLunar: false,
  lunarMonth: null,
  lunarDay: null,
  lunarLeap: false,
  repeat: 'none',
  categoryId: null,
  coverImageId: null,
  note: null,
  reminderOffsets: [0],
  remindMilestones: false,
  pinned: false,
  sortIndex: 0,
};

export const BLANK_MOMENT: Omit<Unstamped<'moment'>, 'id' | 'title' | 'targetAt' | 'startedAt'> = {
  ...ACTIVE,
  sound: MOMENT_SOUNDS[0],
  note: null,
};

export const BLANK_ENTRY: Omit<Unstamped<'entry'>, 'id' | 'date'> = {
  ...ACTIVE,
  timelineId: DEFAULT_TIMELINE_ID,
  text: '',
  photoIds: [],
};

export const BLANK_GOAL: Omit<Unstamped<'goal'>, 'id' | 'title' | 'startDate'> = {
  ...ACTIVE,
  icon: 'star-outline',
  reminderTime: null,
  sortIndex: 0,
};
