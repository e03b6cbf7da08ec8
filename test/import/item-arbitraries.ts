import fc from 'fast-check';

import { addDays, monthEnd } from '@/domain/calendar/iso-date';
import { toLunar } from '@/domain/lunar/lunar-date';
import { OCCASIONS, REPEAT_ANCHORS, REPEATS } from '@/domain/records/kinds';

const textArbitrary = fc
  .array(fc.constantFrom(...'a;,:"\\长😀', '<b>x</b>'), { minLength: 1, maxLength: 5 })
  .map((parts) => parts.join(''));
const noteArbitrary = fc.option(textArbitrary.map((text) => `${text.repeat(8)}\n${text}`));

/** Moves `date` so that it is an occurrence of a rule with `repeatOn`. */
function alignDate(date, repeatOn) {
  if (repeatOn === 'lastDay') return monthEnd(date);
  return repeatOn === 'lastWeekday' ? addDays(monthEnd(date), -2) : date;
}

function buildLunarFields(date) {
  const { month, day, leap } = toLunar(date);
  return { isLunar: true, lunarMonth: month, lunarDay: day, lunarLeap: leap };
}

export const dayArbitrary = fc
  .record({
    title: textArbitrary,
    note: noteArbitrary,
    occasion: fc.constantFrom(...OCCASIONS),
    date: fc.oneof(
      fc.nat(4000).map((offset) => addDays('2020-01-01', offset)),
      fc.constantFrom(
        '2024-02-29',
        '2027-01-29',
        '2027-01-30',
        '2027-01-31',
        '2020-06-20',
        '2027-04-05',
      ),
    ),
    yearKnown: fc.boolean(),
    isLunar: fc.constantFrom(false, false, false, true),
    repeat: fc.constantFrom(...REPEATS),
    repeatInterval: fc.constantFrom(1, 1, 2, 5),
    repeatOn: fc.constantFrom('date', ...REPEAT_ANCHORS),
    weekendShift: fc.constantFrom(null, null, null, null, 'before', 'after'),
    durationDays: fc.option(fc.nat(3000), { freq: 2 }),
  })
  .map(({ durationDays, ...fields }) => {
    const date = alignDate(fields.date, fields.repeatOn);
    const repeatUntil = durationDays === null ? null : addDays(date, durationDays);
    return { ...fields, date, repeatUntil, ...(fields.isLunar && buildLunarFields(date)) };
  });

export const momentArbitrary = fc.record({
  title: textArbitrary,
  note: noteArbitrary,
  targetAt: fc
    .integer({ min: 1_700_000_000, max: 1_900_000_000 })
    .map((seconds) => new Date(seconds * 1000).toISOString()),
  timeZone: fc.constantFrom(null, 'Asia/Tokyo', 'America/New_York'),
  alertMinutes: fc.subarray([5, 90, 1440]),
});
