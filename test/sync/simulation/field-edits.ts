import {
  CARD_FORMATS,
  CARD_LAYOUTS,
  OCCASIONS,
  REPEAT_ANCHORS,
  REPEATS,
} from '@/domain/records/kinds';

/** For each kind, the edits that a user can make. Together they cover every editable field. */
export function listFieldEdits({ random, generateText }, addPhoto) {
  const number = () => 1 + random.nextInteger(999);
  const flag = () => random.nextBoolean(0.5);
  const date = () => `${1900 + random.nextInteger(150)}-03-01`;
  const color = () => `#${100_000 + number()}`;
  const key = () => `key-${number()}`;
  const title = () => ({ title: generateText() });
  const note = () => ({ note: generateText() });
  const sortIndex = () => ({ sortIndex: number() });

  return {
    day: [
      title,
      note,
      sortIndex,
      async () => ({ coverImageId: await addPhoto() }),
      () => ({ date: date(), yearKnown: flag(), previousStarts: [date()] }),
      () => ({ isLunar: flag(), lunarMonth: 1 + (number() % 12), lunarDay: 1, lunarLeap: flag() }),
      () => ({ repeat: random.pickOne(REPEATS), repeatOn: random.pickOne(REPEAT_ANCHORS) }),
      () => ({ repeatInterval: number(), repeatUntil: '2099-01-01', weekendShift: 'before' }),
      () => ({ occasion: random.pickOne(OCCASIONS) }),
      () => ({ categoryId: key() }),
      () => ({ reminderOffsets: [number() % 31] }),
      () => ({ reminderMonths: [2 + (number() % 11)] }),
      () => ({ remindMilestones: flag() }),
      () => ({ pinned: flag() }),
    ],
    moment: [
      title,
      note,
      () => ({ targetAt: `${date()}T10:00:00.000Z`, startedAt: `${date()}T09:00:00.000Z` }),
      () => ({ timeZone: 'Asia/Tokyo', timerSeconds: number() }),
      () => ({ alertMinutes: [number()] }),
      () => ({ ignoresDnd: flag() }),
      () => ({ sound: key() }),
    ],
    entry: [
      () => ({ text: generateText() }),
      async () => ({ photoIds: [await addPhoto()] }),
      () => ({ date: date() }),
      () => ({ timelineId: key() }),
      () => ({ dayId: key() }),
    ],
    goal: [
      title,
      sortIndex,
      () => ({ schedules: [{ from: date(), kind: 'daily', target: number() }] }),
      () => ({ startDate: date() }),
      () => ({ reminderTime: `0${number() % 10}:00` }),
      () => ({ icon: key() }),
      () => ({ color: color() }),
      () => ({ unit: key() }),
    ],
    checkIn: [note, () => ({ amount: number(), isSkipped: flag() })],
    category: [sortIndex, () => ({ name: generateText() }), () => ({ color: color() })],
    timeline: [sortIndex, () => ({ name: generateText() }), () => ({ icon: key() })],
    cardStyle: [
      () => ({ layout: random.pickOne(CARD_LAYOUTS) }),
      () => ({ textColor: color() }),
      () => ({ backdrop: key() }),
      () => ({ format: random.pickOne(CARD_FORMATS) }),
      () => ({ message: key() }),
    ],
  };
}
