import { HOLIDAYS } from '@/domain/holidays/catalogue';
import { addHolidays, readAddedHolidays } from '@/services/holidays/add';
import { moveItem } from '@/services/items/move';
import { buildDays, readTitles } from '@/test/days/support';
import { createPhone, createSeededPhone } from '@/test/support/phone';
import { updateItem } from '@/test/support/records';
import { createSyncedPair, syncInOrder } from '@/test/sync/support/devices';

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
