import { array, number, object, string } from 'yup';

import { LIMITS } from '@/constants/limits';
import { toLunar } from '@/domain/lunar/lunar-date';

import type { Fields } from './field-groups';
import * as field from './fields';
import { historySchema } from './history-schema';
import { checkInId } from './ids';
import {
  CARD_FORMATS,
  CARD_LAYOUTS,
  ITEM_STATES,
  OCCASIONS,
  REPEAT_ANCHORS,
  REPEATS,
  WEEKEND_SHIFTS,
  type Kind,
} from './kinds';
import { schedulesSchema } from './schedule-schema';

const stamped = {
  id: field.id(),
  updatedAt: field.instant(),
  updatedBy: field.id(),
  history: historySchema,
};

const item = {
  ...stamped,
  state: field.choice(ITEM_STATES),
  trashedAt: field.instant().nullable(),
  /** Where Restore returns a trashed item to. */
  trashedFrom: field.choice(['active', 'archived'] as const).nullable(),
  /** When the item last moved. */
  stateAt: field.instant(),
  /** For a conflict copy in the Trash, the id of its original. */
  copyOf: field.id().nullable(),
};

const note = field.prose(LIMITS.note).nullable();

const day = object({
  ...item,
  title: field.title(LIMITS.dayTitle),
  occasion: field.choice(OCCASIONS),
  date: field
    .date()
    .test('lunarRange', 'lunarRange', (date, { parent }) => !parent.isLunar || !!toLunar(date)),
  /** False for a birthday whose year nobody knows; `date` then only places it in the year. */
  yearKnown: field.flag(),
  isLunar: field
    .flag()
    .test(
      'anchored',
      'format',
      (on, { parent }) => !on || !!(parent.lunarMonth && parent.lunarDay),
    ),
  lunarMonth: field.whole(1, 12).nullable(),
  lunarDay: field.whole(1, 30).nullable(),
  lunarLeap: field.flag(),
  repeat: field.choice(REPEATS),
  repeatInterval: field.whole(1, LIMITS.repeatInterval, `interval:${LIMITS.repeatInterval}`),
  repeatOn: field.choice(REPEAT_ANCHORS),
  repeatUntil: field
    .date()
    .nullable()
    .test('afterStart', 'endBeforeStart', (end, { parent }) => !end || end >= parent.date),
  weekendShift: field.choice(WEEKEND_SHIFTS).nullable(),
  previousStarts: array(field.date()).defined('required'),
  categoryId: field.id().nullable(),
  coverImageId: field.id().nullable(),
  note,
  reminderOffsets: array(field.whole(0, LIMITS.reminderOffsetDays))
    .defined('required')
    .max(LIMITS.reminderOffsetDays + 1, 'format'),
  reminderMonths: array(field.whole(LIMITS.minReminderMonths, LIMITS.maxReminderMonths))
    .defined('required')
    .max(LIMITS.maxReminderMonths, 'format'),
  remindMilestones: field.flag(),
  pinned: field.flag(),
  sortIndex: field.whole(),
});

/** Forms, the write path, backup and sync all check records against these. */
export const SCHEMAS = {
  category: object({
    ...stamped,
    name: field.title(LIMITS.categoryName),
    color: field.hexColor(),
    sortIndex: field.whole(),
  }),
  day,
  moment: object({
    ...item,
    title: field.title(LIMITS.momentTitle),
    targetAt: field.instant(),
    /** When the target was chosen: the start of the progress line. */
    startedAt: field.instant(),
    /** An IANA name, or null for the device's zone. */
    timeZone: field.symbolKey().nullable(),
    timerSeconds: field.whole(1, LIMITS.timerSeconds).nullable(),
    alertMinutes: array(field.whole(1, LIMITS.alertMinutes))
      .defined('required')
      .max(LIMITS.momentAlerts, 'format'),
    ignoresDnd: field.flag(),
    sound: field.symbolKey(),
    note,
  }),
  timeline: object({
    ...stamped,
    name: field.title(LIMITS.timelineName),
    icon: field.symbolKey(),
    isDefault: field.flag(),
    sortIndex: field.whole(),
  }),
  entry: object({
    ...item,
    timelineId: field.id(),
    dayId: field.id().nullable(),
    date: field.date(),
    photoIds: array(field.id())
      .defined('required')
      .max(LIMITS.entryPhotos, `tooManyPhotos:${LIMITS.entryPhotos}`),
    text: field.prose(LIMITS.entryText),
  }),
  photo: object({
    ...stamped,
    localUri: string().defined('required'),
    cloudAssetRef: string().defined('required').nullable(),
    width: field.whole(1),
    height: field.whole(1),
  }),
  goal: object({
    ...item,
    title: field.title(LIMITS.goalTitle),
    icon: field.symbolKey(),
    color: field.hexColor().nullable(),
    schedules: schedulesSchema,
    unit: field.prose(LIMITS.goalUnit).nullable(),
    reminderTime: field.timeOfDay().nullable(),
    startDate: field.date(),
    sortIndex: field.whole(),
  }),
  checkIn: object({
    ...stamped,
    id: string()
      .defined('required')
      .test('derived', 'format', (id, { parent }) => id === checkInId(parent.goalId, parent.day)),
    goalId: field.id(),
    day: field.date(),
    createdAt: field.instant(),
    /** Null completes the day whatever its target is. */
    amount: number()
      .defined('required')
      .nullable()
      .min(0, 'format')
      .max(LIMITS.goalAmount, `tooLarge:${LIMITS.goalAmount}`),
    isSkipped: field.flag(),
    note: field.prose(LIMITS.mergedCheckInNote).nullable(),
  }),
  /** Its id is its item's. */
  cardStyle: object({
    ...stamped,
    layout: field.choice(CARD_LAYOUTS),
    textColor: field.hexColor(),
    /** What the card is drawn on; null is the item's photo, or the default without one. */
    backdrop: field.symbolKey().nullable(),
    format: field.choice(CARD_FORMATS),
    /** The owner's own line on the card. */
    message: field.prose(LIMITS.cardMessage).nullable(),
  }),
  /** Says that Archive Lock was turned on somewhere; each device obeys a version once. */
  lockRequest: object(stamped),
};

/** The fields with a rule that reads other fields of the record. */
export const DEPENDENT_FIELDS: Partial<Record<Kind, readonly string[]>> = {
  day: ['date', 'isLunar', 'repeatUntil'],
  checkIn: ['id'],
};

export function isValidField(kind: Kind, record: Fields, name: string): boolean {
  try {
    SCHEMAS[kind].validateSyncAt(name, record, { strict: true });
    return true;
  } catch {
    return false;
  }
}
