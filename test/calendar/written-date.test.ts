import { readWrittenDate } from '@/domain/calendar/written-date';

test.each([
  '2027-01-17',
  '20270117',
  '2027/1/17',
  '17.01.2027',
  '1/17/2027',
  ' 17 jan 2027 ',
  'January 17th, 2027',
  'Sunday, 17 January 2027',
  '2027年1月17日',
  '２０２７－０１－１７',
])('%s is 17 January 2027', (text) => {
  expect(readWrittenDate(text)).toEqual({ dayFirst: '2027-01-17', monthFirst: '2027-01-17' });
});

test('a date whose day and month could be swapped has two readings, unless the month is named', () => {
  expect(readWrittenDate('03/04/2027')).toEqual({
    dayFirst: '2027-04-03',
    monthFirst: '2027-03-04',
  });
  expect(readWrittenDate('Mar 4 2027')).toEqual({
    dayFirst: '2027-03-04',
    monthFirst: '2027-03-04',
  });
});

test.each([
  '',
  'soon',
  '2027-02-29',
  '31/04/2027',
  '17/01/27',
  '0000-01-01',
  '2027-13-01',
  '1 2 3 2027',
])('"%s" is no date', (text) => {
  expect(readWrittenDate(text)).toBeNull();
});
