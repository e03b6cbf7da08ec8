import fc from 'fast-check';
import { RRule } from 'rrule';

import { addDays, addMonths, dateParts, getIsoWeekday, monthEnd } from '@/domain/calendar/iso-date';
import { countDay } from '@/domain/days/count';
import { lastOccurrence, listNextOccurrences, listOccurrences } from '@/domain/days/occurrences';
import { DEFAULT_DAY } from '@/domain/records/defaults';
import { addLunarFields } from '@/test/support/records';

const buildDay = (fields) => addLunarFields({ ...DEFAULT_DAY, ...fields });

describe('against the rrule library', () => {
  const WEEKDAYS = [RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA, RRule.SU];
  const SHIFT_BY_WEEKDAY = { before: { 6: -1, 0: -2 }, after: { 6: 2, 0: 1 } };
  const DAYS_PER_PERIOD = { daily: 1, weekly: 7, monthly: 31, yearly: 366 };
  const toIsoDate = (date) => date.toISOString().slice(0, 10);

  /** The options that say `repeatOn` in RFC 5545, where a month that lacks a day is skipped. */
  function buildRuleParts({ repeat, repeatOn, seedDate, easterOffset }) {
    if (repeat === 'daily' || repeat === 'weekly') return {};
    if (repeatOn === 'easter') return { byeaster: easterOffset };
    const { month, day } = dateParts(seedDate);
    const weekday = WEEKDAYS[getIsoWeekday(seedDate) - 1];
    const parts = {
      date: { bymonthday: day <= 28 ? day : [28, 29, 30, 31].slice(0, day - 27), bysetpos: -1 },
      weekday: { byweekday: weekday.nth(Math.min(4, Math.ceil(day / 7))) },
      lastWeekday: { byweekday: weekday.nth(-1) },
      lastDay: { bymonthday: -1 },
    };
    return { ...parts[repeatOn], ...(repeat === 'yearly' && { bymonth: month }) };
  }

  const anyCase = fc
    .record({
      seedDate: fc
        .tuple(fc.integer({ min: 0, max: 1500 }), fc.integer({ min: 0, max: 30 }))
        .map(([months, daysBack]) => addDays(monthEnd(addMonths('1950-01-01', months)), -daysBack)),
      repeat: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
      repeatOn: fc.constantFrom('date', 'weekday', 'lastWeekday', 'lastDay', 'easter'),
      repeatInterval: fc.integer({ min: 1, max: 14 }),
      easterOffset: fc.integer({ min: -47, max: 60 }),
      weekendShift: fc.constantFrom(null, 'before', 'after'),
      lengthInTenths: fc.integer({ min: 0, max: 80 }),
      todayInTenths: fc.integer({ min: -10, max: 90 }),
    })
    .filter(({ repeat, repeatOn }) => repeatOn !== 'easter' || repeat === 'yearly')
    .map((fields) => {
      const { repeat, repeatOn, repeatInterval, weekendShift, seedDate } = fields;
      const options = { freq: RRule[repeat.toUpperCase()], ...buildRuleParts(fields) };
      const [dtstart] = new RRule({ ...options, dtstart: new Date(seedDate), count: 1 }).all();
      const date = toIsoDate(dtstart);
      const addPeriods = (tenths) =>
        addDays(date, Math.round((tenths / 10) * repeatInterval * DAYS_PER_PERIOD[repeat]));
      const repeatUntil = addPeriods(fields.lengthInTenths);
      const rule = new RRule({
        ...options,
        dtstart,
        interval: repeatInterval,
        until: new Date(repeatUntil),
      });
      const shifted = rule
        .all()
        .map((one) =>
          addDays(toIsoDate(one), SHIFT_BY_WEEKDAY[weekendShift]?.[one.getUTCDay()] ?? 0),
        );
      return {
        day: buildDay({ date, repeat, repeatOn, repeatInterval, repeatUntil, weekendShift }),
        today: addPeriods(fields.todayInTenths),
        expected: [...new Set(shifted)],
      };
    });

  test('the occurrences from any date are the same', () => {
    const property = fc.property(anyCase, ({ day, today, expected }) => {
      expect(listOccurrences(day, today, '9999-12-31')).toEqual(
        expected.filter((date) => date >= today),
      );
    });
    fc.assert(property, { numRuns: 1000 });
  });

  test('the last occurrence is the same', () => {
    const property = fc.property(anyCase, ({ day, expected }) => {
      expect(lastOccurrence(day)).toBe(expected.at(-1));
    });
    fc.assert(property, { numRuns: 300 });
  });
});

test('a solar term follows its own date in each year', () => {
  const qingming = buildDay({ date: '2020-04-04', repeat: 'yearly', repeatOn: 'solarTerm' });
  expect(listNextOccurrences(qingming, '2027-01-07', 2)).toEqual(['2027-04-05', '2028-04-04']);
});

test.each([
  ['a solar term past its table', { date: '2020-04-04', repeatOn: 'solarTerm' }, '2100-04-05'],
  [
    'a lunar Day past its end',
    { date: '2020-01-25', isLunar: true, repeatUntil: '2028-01-01' },
    '2027-02-06',
  ],
])('%s counts since its last occurrence', (_title, fields, target) => {
  const count = countDay(buildDay({ repeat: 'yearly', ...fields }), '2150-01-01');
  expect(count).toMatchObject({ target, direction: 'since' });
});

test('a daily repeat from the first supported date ends on the last', () => {
  const day = buildDay({ date: '0001-01-01', repeat: 'daily' });
  expect(listNextOccurrences(day, '9999-12-30', 3)).toEqual(['9999-12-30', '9999-12-31']);
});
