import fc from 'fast-check';

import { breakdown } from '@/domain/calendar/breakdown';
import { anniversaryAt } from '@/domain/days/anniversary';
import { countDay } from '@/domain/days/count';
import { nextMilestones } from '@/domain/days/milestones';
import { fromLunar } from '@/domain/lunar/lunar-date';
import { DEFAULT_DAY } from '@/domain/records/defaults';
import { anyDate } from '@/test/support/arbitraries';

const day = (date, more = {}) => ({ ...DEFAULT_DAY, date, ...more });
const lunarDay = (year, month, dayOfMonth, more = {}) =>
  day(fromLunar({ year, month, day: dayOfMonth, leap: false }), {
    isLunar: true,
    lunarMonth: month,
    lunarDay: dayOfMonth,
    ...more,
  });
const listed = (...args: Parameters<typeof nextMilestones>) =>
  nextMilestones(...args).map(({ date, amount, unit }) => `${date} ${amount} ${unit}`);
const nextAnniversary = (one, today) => anniversaryAt(one, countDay(one, today).target);

describe('milestones', () => {
  test('round counts and whole years come in date order, starting with today', () => {
    expect(listed(day('2027-01-01'), '2027-04-11', 6)).toEqual([
      '2027-04-11 100 days',
      '2028-01-01 1 years',
      '2028-05-15 500 days',
      '2029-01-01 2 years',
      '2029-09-27 1000 days',
      '2030-01-01 3 years',
    ]);
  });

  test('a Day that is still ahead is not its own first milestone', () => {
    expect(listed(day('2027-01-01'), '2026-01-01', 1)).toEqual(['2027-04-11 100 days']);
  });

  test('29 February has its years on the 28th in common years', () => {
    expect(listed(day('2024-02-29'), '2027-01-07', 2)).toEqual([
      '2027-02-28 3 years',
      '2028-02-29 4 years',
    ]);
  });

  test('a lunar Day counts lunar years', () => {
    expect(listed(lunarDay(2020, 1, 1), '2027-01-07', 1)).toEqual(['2027-02-06 7 years']);
  });

  test('repeats, unknown years and the end of the calendar have none', () => {
    expect(listed(day('2020-01-01', { repeat: 'yearly' }), '2027-01-07', 3)).toEqual([]);
    expect(listed(day('2020-01-01', { yearKnown: false }), '2027-01-07', 3)).toEqual([]);
    expect(listed(day('9999-12-31'), '2027-01-07', 3)).toEqual([]);
  });

  test('each falls on the date when the detail reads that', () => {
    fc.assert(
      fc.property(anyDate, anyDate, (date, from) => {
        const milestones = nextMilestones(day(date), from, 4);
        expect(milestones).toHaveLength(4);
        for (const { date: on, unit, amount } of milestones) {
          expect(on >= from).toBe(true);
          if (unit === 'days') expect(countDay(day(date), on).days).toBe(amount);
          else expect(breakdown(date, on)).toEqual({ years: amount, months: 0, days: 0 });
        }
      }),
    );
  });
});

describe('anniversaries', () => {
  const yearly = { repeat: 'yearly' };

  test('a leap-day birthday turns 11 on 28 February', () => {
    expect(nextAnniversary(day('2016-02-29', yearly), '2027-02-28')).toBe(11);
    expect(nextAnniversary(day('2016-02-29', yearly), '2027-03-01')).toBe(12);
  });

  test('a lunar date that moves between January and December counts lunar years', () => {
    const birthday = lunarDay(2020, 11, 20, yearly);
    expect(birthday.date).toBe('2021-01-03');
    expect(countDay(birthday, '2021-06-01').target).toBe('2021-12-23');
    expect(nextAnniversary(birthday, '2021-06-01')).toBe(1);
  });

  test('an unknown year, a first occurrence and a monthly Day have none', () => {
    const today = '2027-01-07';
    expect(nextAnniversary(day('1604-05-09', { ...yearly, yearKnown: false }), today)).toBeNull();
    expect(nextAnniversary(day('2027-05-09', yearly), today)).toBeNull();
    expect(nextAnniversary(day('2020-05-09', { repeat: 'monthly' }), today)).toBeNull();
  });
});
