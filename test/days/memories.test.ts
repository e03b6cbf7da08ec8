import { canOfferMemory, findDayArrival, hasMemory, isCelebratedOn } from '@/domain/days/arrival';
import { computeMemoryCount, listMemoryDates } from '@/domain/days/memory-dates';
import { listUpcomingHolidays } from '@/domain/holidays/schedule';
import { DEFAULT_DAY } from '@/domain/records/defaults';
import { readDayMemories } from '@/services/days/memories';
import { createMovePatch } from '@/services/library/patch';
import { createSeededPhone } from '@/test/support/phone';

import { TODAY } from './support';

const buildDay = (fields) => ({ ...DEFAULT_DAY, id: 'day', title: 'Day', date: TODAY, ...fields });
const HOLIDAY = { occasion: 'holiday', repeat: 'yearly', yearKnown: false };
const LUNAR_NEW_YEAR = { isLunar: true, lunarMonth: 1, lunarDay: 1, repeat: 'yearly' };

describe('an arrival', () => {
  test.each([
    ['2027-01-06', undefined],
    ['2027-01-07', TODAY],
    ['2027-01-10', TODAY],
    ['2027-01-11', undefined],
  ])('seen from %s is %s', (today, expected) => {
    expect(findDayArrival(buildDay({}), today)?.date).toBe(expected);
  });

  test.each([
    [{ occasion: 'birthday' }, true, true],
    [{ occasion: 'memorial' }, false, true],
    [{ occasion: 'deadline' }, false, true],
    [{ repeat: 'weekly' }, false, false],
    [{ repeat: 'monthly', repeatInterval: 6 }, false, false],
    [{ repeat: 'monthly', repeatInterval: 18 }, true, true],
    [{ previousStarts: ['2026-01-01'] }, false, false],
  ])('of %j: celebrated %s, offered %s', (fields, isCelebrated, isOffered) => {
    const arrival = findDayArrival(buildDay(fields), TODAY);
    expect([isCelebratedOn(arrival, TODAY), canOfferMemory(arrival)]).toEqual([
      isCelebrated,
      isOffered,
    ]);
  });

  test.each([
    ['an occurrence', true, { date: '2020-01-07', repeat: 'yearly' }],
    ['day 100', false, { date: '2026-09-29' }],
  ])('on %s takes an unlinked entry of that date as its memory: %s', (_name, expected, fields) => {
    const arrival = findDayArrival(buildDay(fields), TODAY);
    expect(hasMemory(arrival, [{ date: TODAY, dayId: null }])).toBe(expected);
  });

  test.each([
    ['pureBrightness', false],
    ['ghostFestival', false],
    ['goodFriday', false],
    ['easter', true],
    ['springFestival', true],
  ] as const)('of the holiday %s is celebrated: %s', (holiday, expected) => {
    const [{ schedule, count }] = listUpcomingHolidays([holiday], TODAY);
    const arrival = findDayArrival(buildDay({ ...HOLIDAY, ...schedule }), count.target);
    expect(isCelebratedOn(arrival, count.target)).toBe(expected);
  });

  test("does not take another Day's memory as its own", () => {
    const arrival = findDayArrival(buildDay({}), TODAY);
    expect(hasMemory(arrival, [{ date: TODAY, dayId: 'other' }])).toBe(false);
  });
});

test.each([
  [
    'a lunar birthday',
    { ...LUNAR_NEW_YEAR, date: '1962-02-05' },
    ['2024-02-10', '2025-01-29', '2026-02-17'],
  ],
  [
    'a lunar holiday',
    { ...HOLIDAY, ...LUNAR_NEW_YEAR, date: '2026-02-17' },
    ['2024-02-10', '2025-01-29', '2026-02-17'],
  ],
  [
    "Lunar New Year's Eve",
    { ...HOLIDAY, isLunar: true, lunarMonth: 12, lunarDay: 30, date: '2027-02-05' },
    ['2024-02-09', '2025-01-28', '2026-02-16'],
  ],
  [
    'Easter',
    { ...HOLIDAY, repeatOn: 'easter', date: '2026-04-05' },
    ['2024-03-31', '2025-04-20', '2026-04-05'],
  ],
  [
    'Thanksgiving',
    { ...HOLIDAY, repeatOn: 'weekday', date: '2026-11-26' },
    ['2024-11-28', '2025-11-27', '2026-11-26'],
  ],
  [
    'Qingming',
    { ...HOLIDAY, repeatOn: 'solarTerm', date: '2026-04-05' },
    ['2024-04-04', '2025-04-04', '2026-04-05'],
  ],
  [
    'a yearless birthday',
    { repeat: 'yearly', yearKnown: false, date: '2026-05-09' },
    ['2024-05-09', '2025-05-09', '2026-05-09'],
  ],
  [
    'a birthday that counts up',
    { occasion: 'birthday', date: '2025-05-09' },
    ['2025-05-09', '2026-05-09'],
  ],
  ['a single event', { date: '2025-05-09' }, ['2025-05-09']],
  ['a monthly Day', { repeat: 'monthly', date: '2025-05-09' }, []],
])('the memory dates of %s', (_name, fields, expected) => {
  expect(listMemoryDates(buildDay(fields), '2024-01-01', TODAY)).toEqual(expected);
});

test.each([
  ['a count-up', { date: '2027-01-01' }, { type: 'elapsed', days: 6 }],
  ['a countdown', { date: '2027-01-17' }, { type: 'before', days: 10 }],
  ['a holiday', { ...HOLIDAY, date: '2026-01-01' }, { type: 'after', days: 6 }],
  [
    'an earlier run',
    { date: '2027-02-01', previousStarts: ['2027-01-02'] },
    { type: 'elapsed', days: 5 },
  ],
  [
    'the day after a monthly deadline',
    { occasion: 'deadline', repeat: 'monthly', date: '2026-01-06' },
    { type: 'after', days: 1 },
  ],
  [
    'the eve of a weekly event',
    { repeat: 'weekly', date: '2027-01-01' },
    { type: 'before', days: 1 },
  ],
  ['an occurrence of a monthly event', { repeat: 'monthly', date: '2026-01-07' }, null],
  ['the date itself', {}, null],
])("a linked memory's count for %s", (_name, fields, expected) => {
  expect(computeMemoryCount(buildDay(fields), TODAY)).toEqual(expected);
});

describe('readDayMemories', () => {
  const seed = {
    days: [{ id: 'mum', title: 'Mum', date: '1962-05-09', repeat: 'yearly' }],
    entries: [
      { id: 'dated', date: '2024-05-09' },
      { id: 'unrelated', date: '2024-05-10' },
      { id: 'both', date: '2025-05-09', dayId: 'mum' },
      { id: 'linked', date: '2026-08-01', dayId: 'mum' },
    ].map((entry) => ({ ...entry, text: entry.id })),
  };

  test('lists linked and dated entries once each, newest first', async () => {
    const { entries } = await readDayMemories(await createSeededPhone(seed), 'mum', 5);
    expect(entries.map(({ id }) => id)).toEqual(['linked', 'both', 'dated']);
  });

  test('neither lists nor counts archived and trashed entries', async () => {
    const device = await createSeededPhone(seed);
    await device.library.write(async (tx) => {
      await tx.patchAll('entry', ['linked'], createMovePatch('archive'));
      await tx.patchAll('entry', ['dated'], createMovePatch('trash'));
    });
    expect(await readDayMemories(device, 'mum', 1)).toMatchObject({
      entries: [{ id: 'both' }],
      hasMore: false,
    });
  });
});
