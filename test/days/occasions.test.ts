import { countDay } from '@/domain/days/count';
import { DEFAULT_DAY } from '@/domain/records/defaults';
import { describeDay } from '@/services/days/card-text';
import { describeOccasion } from '@/services/days/occasion-wording';
import { createFormat } from '@/services/language/format';
import { createTranslate } from '@/services/language/translate';
import { addLunarFields } from '@/test/support/records';

import { TODAY } from './support';

const ENGLISH = { code: 'en', t: createTranslate('en'), format: createFormat('en-GB', {}) };
const CHINESE = { code: 'zh', t: createTranslate('zh'), format: createFormat('zh-CN', {}) };

function buildDay(occasion, date, fields = {}) {
  return addLunarFields({
    ...DEFAULT_DAY,
    title: 'Mum',
    repeat: 'yearly',
    occasion,
    date,
    ...fields,
  });
}

describe('describeOccasion', () => {
  test.each([
    ['event', '2019-05-09', '2027-05-09', '8 years', '8 周年'],
    ['birthday', '1962-05-09', '2027-05-09', 'turns 65', '65岁'],
    ['birthday', '1962-05-09', '2026-05-09', 'turned 64', '64岁'],
    ['birthday', '1962-05-09', '2026-05-08', 'age 63', '63岁'],
    ['birthday', '2026-10-20', '2026-10-23', '3 days', '3 天'],
    ['birthday', '2026-10-20', '2027-01-08', '11 weeks 3 days', '11 周 3 天'],
    ['birthday', '2026-10-20', '2027-04-20', '6 months', '6 个月'],
    ['birthday', '2026-10-20', '2028-10-19', '23 months 29 days', '23 个月 29 天'],
    ['anniversary', '2019-05-09', '2027-05-09', '8th anniversary', '8周年'],
    ['memorial', '2015-05-09', '2027-05-09', '12 years on', '逝世12周年'],
    ['deadline', '2019-05-09', '2027-05-09', null, null],
    ['holiday', '2019-05-09', '2027-05-09', null, null],
  ])('%s of %s, on %s, says "%s"', (occasion, start, date, english, chinese) => {
    const day = buildDay(occasion, start);
    expect(describeOccasion(ENGLISH, day, date, TODAY).label).toBe(english);
    expect(describeOccasion(CHINESE, day, date, TODAY).label).toBe(chinese);
  });

  test.each([
    [{}, 'Mum turns 65'],
    [{ title: "Mum's birthday" }, "Mum's birthday · turns 65"],
    [{ yearKnown: false }, 'Mum'],
  ])('a birthday with %j has the headline "%s"', (fields, headline) => {
    const day = buildDay('birthday', '1962-05-09', fields);
    expect(describeOccasion(ENGLISH, day, '2027-05-09', TODAY).headline).toBe(headline);
  });

  test('a weekend shift across 1 January keeps the count of years', () => {
    const day = buildDay('anniversary', '2020-01-01', { weekendShift: 'before' });
    expect(describeOccasion(ENGLISH, day, '2027-12-31', TODAY).label).toBe('8th anniversary');
  });
});

describe('card subtitles', () => {
  function getLines(day, language = ENGLISH) {
    const { subtitle } = describeDay(language, day, countDay(day, TODAY), TODAY);
    return subtitle.split('\n');
  }

  test("a baby's has the age and the next milestone", () => {
    const day = buildDay('birthday', '2026-10-20', { repeat: 'none' });
    expect(getLines(day).slice(1)).toEqual(['11 weeks 2 days', '100 days on 28 Jan']);
  });

  test("an anniversary's has the days since and the next milestone", () => {
    expect(getLines(buildDay('anniversary', '2019-05-09'))[1]).toBe('2,800 days · 3,000 on 26 Jul');
  });

  test.each([
    ['Lunar month 12, day 15', ENGLISH],
    ['农历腊月十五', CHINESE],
  ])("a monthly lunar Day's names the month of its occurrence: %s", (expected, language) => {
    const day = buildDay('event', '2026-09-25', { repeat: 'monthly', isLunar: true });
    expect(getLines(day, language)[1]).toBe(expected);
  });
});
