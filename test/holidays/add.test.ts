import { HOLIDAYS } from '@/domain/holidays/catalogue';
import { addHolidays, readAddedHolidays } from '@/services/holidays/add';
import { moveItem } from '@/services/items/move';
import { readMonthItems } from '@/services/month-items';
import { buildDays, readTitles } from '@/test/days/support';
import { createPhone, createSeededPhone } from '@/test/support/phone';
import { updateItem } from '@/test/support/records';
import { createSyncedPair, eraseItem, syncInOrder } from '@/test/sync/support/devices';

test('every holiday in the catalogue is a valid Day', async () => {
  const phone = await createPhone();
  await addHolidays(phone, HOLIDAYS);
  expect(await readAddedHolidays(phone.library)).toEqual(HOLIDAYS);
});

test('holidays are added at the top of the list, soonest first', async () => {
  const phone = await createSeededPhone({ days: buildDays('Trip') });
  await addHolidays(phone, ['christmas', 'easter']);
  expect(await readTitles(phone)).toEqual(['Easter', 'Christmas', 'Trip']);
});

test('adding a deleted holiday restores it with its note', async () => {
  const phone = await createPhone();
  const [id] = await addHolidays(phone, ['christmas']);
  await updateItem(phone, { kind: 'day', id }, { note: 'At home' });
  await moveItem(phone, { kind: 'day', id }, 'trash');

  await addHolidays(phone, ['christmas']);
  expect(await phone.library.select('day')).toMatchObject([{ state: 'active', note: 'At home' }]);
});

test('a holiday added on two devices syncs to one Day', async () => {
  const { phone, tablet } = await createSyncedPair({} as never);
  await addHolidays(phone, ['christmas']);
  await addHolidays(tablet, ['christmas']);

  await syncInOrder(phone, tablet, phone);
  expect(await phone.library.select('day')).toMatchObject([{ title: 'Christmas' }]);
});

test('a holiday that was deleted forever can be added again, and syncs', async () => {
  const { phone, tablet } = await createSyncedPair({} as never);
  const [id] = await addHolidays(phone, ['christmas']);
  await eraseItem(phone, { kind: 'day', id });
  await syncInOrder(phone, tablet);

  await addHolidays(tablet, ['christmas']);
  await syncInOrder(tablet, phone, tablet);
  expect(await readAddedHolidays(phone.library)).toEqual(['christmas']);
});

test("adding a holiday on a second device does not lose the first device's note", async () => {
  const { phone, tablet } = await createSyncedPair({} as never);
  const [id] = await addHolidays(phone, ['christmas']);
  await updateItem(phone, { kind: 'day', id }, { note: 'At home' });
  await tablet.ports.clock.advance(60_000);
  await addHolidays(tablet, ['christmas']);

  await syncInOrder(phone, tablet, phone);
  expect((await phone.library.select('day')).map(({ note }) => note)).toContain('At home');
});

test('a restored holiday takes the selected category', async () => {
  const phone = await createSeededPhone({ categories: [{ id: 'family', name: 'Family' }] });
  const [id] = await addHolidays(phone, ['christmas']);
  await moveItem(phone, { kind: 'day', id }, 'trash');

  await addHolidays(phone, ['christmas'], 'family');
  expect(await phone.library.get('day', id)).toMatchObject({ categoryId: 'family' });
});

test('the Calendar marks a holiday in the years before it was added', async () => {
  const phone = await createPhone();
  await addHolidays(phone, ['easter', 'pureBrightness']);
  const itemsByDate = await readMonthItems(phone, '2011-04-01');
  expect(Object.keys(itemsByDate).sort()).toEqual(['2011-04-05', '2011-04-24']);
});

test('adding a holiday on a stale device leaves it in the Archive', async () => {
  const { phone, tablet } = await createSyncedPair({} as never);
  const [id] = await addHolidays(phone, ['christmas']);
  await moveItem(phone, { kind: 'day', id }, 'archive');
  await tablet.ports.clock.advance(60_000);
  await addHolidays(tablet, ['christmas']);

  await syncInOrder(phone, tablet, phone);
  expect(await phone.library.get('day', id)).toMatchObject({ state: 'archived' });
});
