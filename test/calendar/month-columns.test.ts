import { buildMonthColumns } from '@/domain/calendar/month-columns';

test.each([
  ['Sunday', 0, ['2027-08-01', '2027-08-08', '2027-08-15', '2027-08-22', '2027-08-29']],
  ['Monday', 1, [null, '2027-08-02', '2027-08-09', '2027-08-16', '2027-08-23', '2027-08-30']],
  ['Saturday', 6, [null, '2027-08-07', '2027-08-14', '2027-08-21', '2027-08-28']],
])('the first column holds each %s when weeks start then', (_name, firstWeekday, expected) => {
  expect(buildMonthColumns('2027-08-01', firstWeekday)[0]).toEqual(expected);
});
