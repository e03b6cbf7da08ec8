import { array, object, string } from 'yup';

import { LIMITS } from '@/constants/limits';
import { toLunar } from '@/domain/lunar/lunar-date';

import * as field from './fields';
import { checkInId } from './ids';
import { CARD_LAYOUTS, ITEM_STATES, REPEATS } from './kinds';

const stamped = { id: field.id(), updatedAt: field.instant(), updatedBy: field.id() };

const item = {
  ...stamped,
  state: field.choice(ITEM_STATES),
  trashedAt: field.instant().nullable(),
  /** Where Restore returns a trashed item to. */
  trashedFrom: field.choice(['active', 'archived'] as const).nullable(),
  stateAt: field.instant(),
  stateBy: field.id(),
  /** The last edit to the text, note or photos that this version has seen from each device. */
  contentSeen: field.stampsByDevice(),
  /** The last edit to the `details` field group. Null or absent when that is the record's stamp. */
  detailsStamp: string().nullable(),
};

const note = field.prose(LIMITS.note).nullable();

const day = object({
  ...item,
  title: field.title(LIMITS.dayTitle),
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
  categoryId: field.id().nullable(),
  coverImageId: field.id().nullable(),
  note,
  reminderOffsets: array(field.whole(0, LIMITS.reminderOffsetDays))
    .defined('required')
    .max(LIMITS.reminderOffsetDays + 1, 'format'),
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
  }),
  /** Its id is its item's. */
  cardStyle: object({
    ...stamped,
    layout: field.choice(CARD_LAYOUTS),
    textColor: field.hexColor(),
    /** What the card is drawn on; null is the item's photo, or the default without one. */
    backdrop: field.symbolKey().nullable(),
  }),
  /** Says that Archive Lock was turned on somewhere; each device obeys a version once. */
  lockRequest: object(stamped),
};
