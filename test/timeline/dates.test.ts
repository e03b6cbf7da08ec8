import { parseCaptureDate } from '@/domain/timeline/exif-date';
import { isUnlikelyEntryDate } from '@/domain/timeline/unlikely-date';

test.each([
  [{ DateTimeOriginal: '2026:08:08 23:59:59', OffsetTimeOriginal: '-10:00' }, '2026-08-08'],
  [{ DateTimeOriginal: '2026-08-08 00:00:01' }, '2026-08-08'],
  [
    { DateTimeOriginal: '0000:00:00 00:00:00', DateTimeDigitized: '2019:05:01 10:00:00' },
    '2019-05-01',
  ],
  [{ DateTimeOriginal: '    :  :     :  :  ' }, null],
  [{ DateTimeOriginal: '2026:02:30 10:00:00' }, null],
  [{ DateTime: '2027:01:07 12:00:00' }, null],
  [{}, null],
])('the capture date of %j is %s', (exif, date) => {
  expect(parseCaptureDate(exif)).toBe(date);
});

test.each([
  ['2207-01-07', true],
  ['2028-01-07', true],
  ['2027-12-31', false],
  ['1950-06-01', false],
  ['1027-01-07', true],
  ['0202-01-07', true],
])('on 7 January 2027, the entry date %s is unlikely: %s', (date, isUnlikely) => {
  expect(isUnlikelyEntryDate(date, '2027-01-07')).toBe(isUnlikely);
});
