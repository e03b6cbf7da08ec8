import fc from 'fast-check';

import {
  applyDayChanges,
  compareDays,
  filterDays,
  rankDay,
  UNCATEGORISED,
} from '@/domain/days/list';
import { DEFAULT_DAY } from '@/domain/records/defaults';
import { readSortedDays } from '@/services/days/list';
import { setDayPinned } from '@/services/days/save';
import { anyDate } from '@/test/support/arbitraries';
import { createPhone, createSeededPhone } from '@/test/support/phone';
import { shelvedItems } from '@/test/support/shelved-items';

import { buildDays, OWN_ORDER, readTitles, TODAY } from './support';

test('the list omits archived and trashed Days', async () => {
  const device = await createPhone();
  await device.seed(shelvedItems('Secret', TODAY));
  expect(await readTitles(device)).toEqual([]);
});

test('a pinned Day is listed first', async () => {
  const device = await createPhone();
  await device.seed({ days: buildDays('a', 'b', 'c') });
  await setDayPinned(device, 'b', true);
  expect(await readTitles(device)).toEqual(['b', 'a', 'c']);
});

test('unpinning returns a Day to its position', async () => {
  const device = await createSeededPhone({ days: buildDays('a', 'b', 'c') });
  await setDayPinned(device, 'b', true);
  await setDayPinned(device, 'b', false);
  expect(await readTitles(device)).toEqual(['a', 'b', 'c']);
});

test('soonest lists pinned, then upcoming, then the most recent past Days', async () => {
  const device = await createPhone();
  const lunarNewYear = { repeat: 'yearly', isLunar: true, lunarMonth: 1, lunarDay: 1 };
  await device.seed({
    days: [
      { title: 'last year', date: '2026-01-01', occasion: 'deadline' },
      { title: 'yesterday', date: '2027-01-06', occasion: 'deadline' },
      { title: '100 days in 2 days', date: '2026-10-01' },
      { title: 'in 31 days', date: '2027-02-07' },
      { title: 'in 30 days', date: '1950-02-17', ...lunarNewYear },
      { title: 'today', date: '1990-01-07', repeat: 'yearly' },
      { title: 'pinned', date: '2000-01-01', pinned: true },
    ],
  });
  expect(await readTitles(device, 'soonest')).toEqual([
    'pinned',
    'today',
    '100 days in 2 days',
    'in 30 days',
    'in 31 days',
    'yesterday',
    'last year',
  ]);
});

test('a limited read returns an incomplete prefix', async () => {
  const device = await createPhone();
  await device.seed({ days: buildDays('a', 'b', 'c') });
  expect(await readSortedDays(device.library, OWN_ORDER, 2)).toMatchObject({
    entries: [{ day: { title: 'a' } }, { day: { title: 'b' } }],
    isComplete: false,
  });
});

test('a Day whose category is missing is listed as uncategorised', async () => {
  const device = await createPhone();
  const { category } = await device.seed({
    categories: [{ id: 'family', name: 'Family' }],
    days: ['family', 'missing'].map((id) => ({ id, title: id, date: TODAY, categoryId: id })),
  });
  const list = await readSortedDays(device.library, OWN_ORDER);
  expect(filterDays(list, UNCATEGORISED, category)).toMatchObject([{ id: 'missing' }]);
});

test('a patched list is a prefix of a fresh sort, and all of it when complete', () => {
  const anyDays = fc.uniqueArray(
    fc
      .record({
        id: fc.constantFrom(...'abcdefgh'),
        date: anyDate,
        repeat: fc.constantFrom('none', 'yearly'),
        pinned: fc.boolean(),
        sortIndex: fc.nat(5),
        state: fc.constantFrom('active', 'active', 'trashed'),
      })
      .map((fields) => ({ ...DEFAULT_DAY, ...fields })),
    { selector: (day) => day.id },
  );
  const indexById = (days) => new Map(days.map((day) => [day.id, day]));

  fc.assert(
    fc.property(
      anyDays,
      anyDays,
      fc.nat(8),
      fc.constantFrom('own', 'soonest'),
      (stored, changed, limit, sort) => {
        const order = { sort, today: TODAY };
        const sortActive = (days) =>
          days
            .filter((day) => day.state === 'active')
            .map((day) => rankDay(day, order))
            .sort(compareDays);
        const before = sortActive(stored);
        const list = { order, entries: before.slice(0, limit), isComplete: limit > before.length };

        const { entries } = applyDayChanges(list, indexById(changed));

        const expected = sortActive([...indexById([...stored, ...changed]).values()]);
        expect(entries).toEqual(list.isComplete ? expected : expected.slice(0, entries.length));
      },
    ),
  );
});
