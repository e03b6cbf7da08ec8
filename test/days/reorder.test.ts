import fc from 'fast-check';

import { bySortIndex } from '@/domain/ordering';
import { planReorder } from '@/domain/reorder';
import { reorderDay } from '@/services/days/reorder';
import { setDayPinned } from '@/services/days/save';
import { createSeededPhone } from '@/test/support/phone';

import { buildDays, readTitles } from './support';

function createPhoneWithDays() {
  return createSeededPhone({ days: buildDays('a', 'b', 'c', 'd') });
}

test('a drag over Days that a filter hides keeps their order', async () => {
  const device = await createPhoneWithDays();
  await reorderDay(device, 'a', 'c');
  expect(await readTitles(device)).toEqual(['b', 'c', 'a', 'd']);
});

test('a drag writes only the moved Day', async () => {
  const device = await createPhoneWithDays();
  const writtenIds = [];
  device.events.on('changed', ({ records }) => writtenIds.push(...records.day.keys()));
  await reorderDay(device, 'd', 'b');
  expect(writtenIds).toEqual(['d']);
});

test('an unpinned Day dropped on a pinned one stops below the pinned group', async () => {
  const device = await createPhoneWithDays();
  await setDayPinned(device, 'b', true);
  await reorderDay(device, 'd', 'b');
  expect(await readTitles(device)).toEqual(['b', 'd', 'a', 'c']);
});

test('any move gives the requested order, even with equal or adjacent sort indexes', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(12), { minLength: 1 }),
      fc.nat(),
      fc.nat(),
      (sortIndexes, from, to) => {
        const records = sortIndexes
          .map((sortIndex, index) => ({ id: `id${index}`, sortIndex }))
          .sort(bySortIndex);
        const fromIndex = from % records.length;
        const toIndex = to % records.length;

        const updates = planReorder(records, fromIndex, toIndex);

        const actual = records.map(
          (record) => updates.find(({ id }) => id === record.id) ?? record,
        );
        const expected = records.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, records[fromIndex]);
        expect(actual.sort(bySortIndex).map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
      },
    ),
  );
});

test('a drag between equal sort indexes renumbers only as many Days as it must', () => {
  const records = [0, 100, 200, 200, 300].map((sortIndex, index) => ({
    id: `id${index}`,
    sortIndex,
  }));
  expect(planReorder(records, 4, 3).map(({ id }) => id)).toEqual(['id2', 'id4']);
});

test('a renumbering that stops before the moved record leaves the order unchanged', () => {
  const sortIndexLists = fc.array(fc.nat(12), { minLength: 1 });
  fc.assert(
    fc.property(sortIndexLists, fc.nat(), fc.nat(12), (sortIndexes, to, writtenCount) => {
      const records = sortIndexes
        .map((sortIndex, index) => ({ id: `id${index}`, sortIndex }))
        .sort(bySortIndex);
      const updates = planReorder(records, records.length - 1, to % records.length);

      const written = updates.slice(0, -1).slice(0, writtenCount);

      const actual = records.map((record) => written.find(({ id }) => id === record.id) ?? record);
      expect(actual.sort(bySortIndex).map(({ id }) => id)).toEqual(records.map(({ id }) => id));
    }),
  );
});
