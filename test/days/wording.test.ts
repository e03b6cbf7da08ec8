import { toLunar } from '@/domain/lunar/lunar-date';
import { formatOrdinal } from '@/services/days/occasion-wording';
import { formatLunarDate, formatReminderOffsets } from '@/services/days/wording';
import { createTranslate } from '@/services/language/translate';

const ENGLISH = { code: 'en', t: createTranslate('en') };
const CHINESE = { code: 'zh', t: createTranslate('zh') };

test.each([
  ['2033-12-22', 'Leap month 11, day 1', '闰冬月初一'],
  ['2025-07-29', 'Leap month 6, day 5', '闰六月初五'],
  ['2020-03-23', 'Month 2, day 30', '二月三十'],
])('%s is shown as "%s" and %s', (date, english, chinese) => {
  expect(formatLunarDate(ENGLISH, toLunar(date))).toBe(english);
  expect(formatLunarDate(CHINESE, toLunar(date))).toBe(chinese);
});

test('English anniversaries take their ordinal suffix', () => {
  const texts = [1, 2, 3, 11, 22, 113].map((years) => formatOrdinal(ENGLISH, years));
  expect(texts).toEqual(['1st', '2nd', '3rd', '11th', '22nd', '113th']);
});

test.each([
  [[], 'None'],
  [[0], 'On the day'],
  [[1], '1 day before'],
  [[0, 1, 14], '14 days, 1 day before, on the day'],
])('reminder offsets %j read "%s"', (offsets, expected) => {
  expect(formatReminderOffsets(ENGLISH, offsets)).toBe(expected);
});
