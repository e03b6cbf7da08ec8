import fc from 'fast-check';

import { addDays } from '@/domain/calendar/iso-date';
import { countWorkingDays } from '@/domain/calendar/working-days';

test.each([
  ['Friday to Monday', '2027-01-08', '2027-01-11', 1],
  ['Friday to Sunday', '2027-01-08', '2027-01-10', 0],
  ['Sunday back to Friday', '2027-01-10', '2027-01-08', 1],
  ['a date to itself', '2027-01-08', '2027-01-08', 0],
])('%s', (_name, from, to, expected) => {
  expect(countWorkingDays(from, to)).toBe(expected);
});

test('the count equals a day-by-day count', () => {
  const offsets = fc.integer({ min: -400, max: 400 });
  fc.assert(
    fc.property(offsets, offsets, (startOffset, span) => {
      const from = addDays('1970-01-01', startOffset);
      const weekdays = Array.from({ length: Math.abs(span) }, (_, index) =>
        new Date(addDays(from, Math.sign(span) * (index + 1))).getUTCDay(),
      );
      expect(countWorkingDays(from, addDays(from, span))).toBe(
        weekdays.filter((weekday) => weekday !== 0 && weekday !== 6).length,
      );
    }),
  );
});
