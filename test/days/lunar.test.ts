import fc from 'fast-check';

import { countDay } from '@/domain/days/count';
import { nextOccurrence } from '@/domain/days/occurrences';
import { findLunarMonth, fromLunar, toLunar } from '@/domain/lunar/lunar-date';
import { lunarDayName, lunarMonthName } from '@/domain/lunar/names';
import { anyDate } from '@/test/support/arbitraries';

const lunarDay = (repeat, month, leap, day) => ({
  date: '1990-01-01',
  repeat,
  isLunar: true,
  lunarMonth: month,
  lunarLeap: leap,
  lunarDay: day,
});

test.each([
  ['1900-01-31', 1900, 1, false, 1, '正月初一'],
  ['1933-07-22', 1933, 5, true, 30, '闰五月三十'],
  ['1954-02-03', 1954, 1, false, 1, '正月初一'],
  ['2020-03-23', 2020, 2, false, 30, '二月三十'],
  ['2020-05-22', 2020, 4, false, 30, '四月三十'],
  ['2020-06-20', 2020, 4, true, 29, '闰四月廿九'],
  ['2025-07-29', 2025, 6, true, 5, '闰六月初五'],
  ['2027-02-06', 2027, 1, false, 1, '正月初一'],
  ['2027-02-15', 2027, 1, false, 10, '正月初十'],
  ['2027-02-25', 2027, 1, false, 20, '正月二十'],
  ['2030-02-03', 2030, 1, false, 1, '正月初一'],
  ['2033-12-22', 2033, 11, true, 1, '闰冬月初一'],
  ['2057-09-28', 2057, 9, false, 1, '九月初一'],
  ['2101-01-28', 2100, 12, false, 29, '腊月廿九'],
])('%s is lunar %i, month %i (leap: %s), day %i', (date, year, month, leap, day, name) => {
  expect(toLunar(date)).toEqual({ year, month, leap, day });
  expect(fromLunar({ year, month, leap, day })).toBe(date);
  expect(lunarMonthName({ month, leap }) + lunarDayName(day)).toBe(name);
});

test('dates outside the table have no lunar date', () => {
  expect(['1900-01-30', '2101-01-29'].map(toLunar)).toEqual([null, null]);
  expect(fromLunar({ year: 2101, month: 1, leap: false, day: 1 })).toBeNull();
});

test('a month and its leap twin keep their own lengths', () => {
  expect([false, true].map((leap) => findLunarMonth(2020, 4, leap).length)).toEqual([30, 29]);
});

test('any date converts to lunar and back', () => {
  fc.assert(fc.property(anyDate, (date) => void expect(fromLunar(toLunar(date))).toBe(date)));
});

test.each([
  ['yearly', 1, false, 1, '2027-01-07', '2027-02-06'],
  ['yearly', 1, false, 1, '2030-01-01', '2030-02-03'],
  ['yearly', 12, false, 30, '2027-01-07', '2027-02-05'],
  ['yearly', 12, false, 30, '2029-03-01', '2030-02-02'],
  ['yearly', 12, false, 8, '2027-01-07', '2027-01-15'],
  ['yearly', 11, false, 30, '2027-01-07', '2027-01-07'],
  ['yearly', 2, false, 30, '2027-01-07', '2027-04-06'],
  ['yearly', 5, true, 10, '2027-01-07', '2027-06-14'],
  ['yearly', 5, true, 10, '2028-01-01', '2028-07-02'],
  ['yearly', 5, false, 10, '2028-01-01', '2028-06-02'],
  ['yearly', 5, false, 10, '2028-06-03', '2029-06-21'],
  ['yearly', 6, true, 30, '2025-01-01', '2025-08-22'],
  ['yearly', 11, true, 15, '2033-12-01', '2034-01-05'],
  ['monthly', 1, false, 15, '2028-06-01', '2028-06-07'],
  ['monthly', 1, false, 15, '2028-06-08', '2028-07-07'],
  ['monthly', 1, false, 15, '2028-07-08', '2028-08-05'],
  ['monthly', 1, false, 30, '2027-01-08', '2027-02-05'],
  ['monthly', 1, false, 30, '2027-02-06', '2027-03-07'],
  ['yearly', 12, false, 8, '2100-06-01', '2101-01-07'],
  ['yearly', 1, false, 1, '2100-06-01', null],
])(
  '%s month %i (leap: %s) day %i, seen on %s, is next on %s',
  (repeat, month, leap, day, today, next) => {
    expect(nextOccurrence(lunarDay(repeat, month, leap, day), today)).toBe(next);
  },
);

test('day 30 falls on day 29 of a short month', () => {
  expect(countDay(lunarDay('yearly', 12, false, 30), '2026-01-04')).toEqual({
    target: '2026-02-16',
    days: 43,
    direction: 'left',
  });
});

test.each(['2100-06-01', '2150-01-01'])(
  'on %s, past the table, a repeat counts since its last occurrence',
  (today) => {
    expect(countDay(lunarDay('yearly', 1, false, 1), today)).toMatchObject({
      target: '2100-02-09',
      direction: 'since',
    });
  },
);
