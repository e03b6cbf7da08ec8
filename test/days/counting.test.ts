import fc from 'fast-check';

import { breakdown } from '@/domain/calendar/breakdown';
import { addDays, addMonths, daysBetween, monthEnd } from '@/domain/calendar/iso-date';
import { localTime } from '@/domain/calendar/local-time';
import { countDay } from '@/domain/days/count';
import { DEFAULT_DAY } from '@/domain/records/defaults';
import { anyDate, anyInstant, anyZoneName, zoneNamed } from '@/test/support/arbitraries';

const day = (date, repeat?) => ({ ...DEFAULT_DAY, date, repeat: repeat ?? 'none' });

test.each([
  ['2026-12-25', 'none', '2026-12-23', '2026-12-25', 2, 'left'],
  ['2027-01-06', 'none', '2027-01-07', '2027-01-06', 1, 'since'],
  ['2016-02-29', 'yearly', '2027-01-01', '2027-02-28', 58, 'left'],
  ['2016-02-29', 'yearly', '2027-02-28', '2027-02-28', 0, 'today'],
  ['2016-02-29', 'yearly', '2027-03-01', '2028-02-29', 365, 'left'],
  ['2027-01-31', 'monthly', '2027-02-01', '2027-02-28', 27, 'left'],
  ['2027-01-31', 'monthly', '2027-03-01', '2027-03-31', 30, 'left'],
  ['2029-01-08', 'yearly', '2027-01-07', '2029-01-08', 732, 'left'],
])('%s repeating %s, seen on %s, is %s', (date, repeat, today, target, days, direction) => {
  expect(countDay(day(date, repeat), today)).toEqual({ target, days, direction });
});

test('a leap-day birthday completes its year on 28 February', () => {
  expect(breakdown('2016-02-29', '2027-02-28')).toEqual({ years: 11, months: 0, days: 0 });
});

test('in any zone, a repeat lands on the first matching day found by walking the calendar', () => {
  fc.assert(
    fc.property(
      anyDate,
      fc.constantFrom('yearly', 'monthly'),
      anyInstant,
      anyZoneName,
      (date, repeat, now, zone) => {
        const today = new Date(now).toLocaleDateString('sv', { timeZone: zone });
        const matches = (candidate) =>
          (repeat === 'monthly' || candidate.slice(5, 7) === date.slice(5, 7)) &&
          +candidate.slice(8) === Math.min(+date.slice(8), +monthEnd(candidate).slice(8));
        let target = today > date ? today : date;
        while (!matches(target)) target = addDays(target, 1);

        const count = countDay(day(date, repeat), localTime(now, zoneNamed(zone)).date);
        expect(count).toMatchObject({ target, days: daysBetween(today, target) });
      },
    ),
    { numRuns: 500 },
  );
});

test('a breakdown adds back up to the later date, with no whole month left over', () => {
  fc.assert(
    fc.property(anyDate, anyInstant, anyZoneName, (date, now, zone) => {
      const [from, to] = [date, localTime(now, zoneNamed(zone)).date].sort();
      const { years, months, days } = breakdown(to, from);
      expect(addDays(addMonths(from, years * 12 + months), days)).toBe(to);
      expect(addMonths(from, years * 12 + months + 1) > to).toBe(true);
      expect(Math.min(years, months, days)).toBeGreaterThanOrEqual(0);
    }),
    { numRuns: 500 },
  );
});
