import { holidays as english } from '@/constants/strings/en/holidays';
import { holidays as chinese } from '@/constants/strings/zh/holidays';
import { listNextOccurrences } from '@/domain/days/occurrences';
import { listPopularHolidays } from '@/domain/holidays/regions';
import { listFestivalsOn, listUpcomingHolidays } from '@/domain/holidays/schedule';

test.each([
  ['springFestival', ['2027-02-06', '2028-01-26', '2029-02-13']],
  ['lunarNewYearsEve', ['2027-02-05', '2028-01-25', '2029-02-12', '2030-02-02']],
  ['labaFestival', ['2027-01-15', '2028-01-04', '2029-01-22']],
  ['pureBrightness', ['2027-04-05', '2028-04-04', '2029-04-04']],
  ['easter', ['2027-03-28', '2028-04-16', '2029-04-01']],
  ['motheringSunday', ['2027-03-07', '2028-03-26', '2029-03-11']],
  ['mothersDay', ['2027-05-09', '2028-05-14', '2029-05-13']],
  ['thanksgivingUs', ['2027-11-25', '2028-11-23', '2029-11-22']],
  ['thanksgivingCanada', ['2027-10-11', '2028-10-09', '2029-10-08']],
])('%s falls on %j', (holiday, dates) => {
  const [{ schedule }] = listUpcomingHolidays([holiday], '2027-01-07');
  expect(listNextOccurrences(schedule, '2027-01-07', dates.length)).toEqual(dates);
});

test('past the end of the tables, only Gregorian holidays are offered', () => {
  const upcoming = listUpcomingHolidays(['qixi', 'whiteDew', 'christmas'], '2101-06-01');
  expect(upcoming.map(({ holiday }) => holiday)).toEqual(['christmas']);
});

test.each([
  ['2027-02-05', ['lunarNewYearsEve']],
  ['2030-02-01', []],
  ['2010-09-23', ['autumnEquinox']],
  ['2021-01-20', ['labaFestival', 'majorCold']],
  ['1899-12-22', []],
])('the festivals on %s are %j', (date, festivals) => {
  expect(listFestivalsOn(date)).toEqual(festivals);
});

test.each([
  ['zh', 'CN', '2027-01-09', ['springFestival', 'valentinesDay']],
  ['en', 'GB', '2027-02-20', ['motheringSunday', 'easter']],
  ['en', 'US', '2027-11-01', ['thanksgivingUs', 'christmas']],
  ['en', null, '2027-11-01', ['newYearsDay', 'valentinesDay']],
])('in %s-%s on %s, the next popular holidays are %j', (languageCode, region, today, expected) => {
  const upcoming = listUpcomingHolidays(listPopularHolidays({ languageCode, region }), today);
  expect(upcoming.slice(0, 2).map(({ holiday }) => holiday)).toEqual(expected);
});

test.each([english, chinese])('no two entries of $title share a name', ({ names }) => {
  const titles = Object.values(names);
  expect(titles).toEqual([...new Set(titles)]);
});
