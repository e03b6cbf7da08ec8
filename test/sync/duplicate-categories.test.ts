import { updateItem } from '@/test/support/records';

import { createSyncedPair, syncInOrder } from './support/devices';

let phone, tablet;

const addDay = (device, title, categoryId) =>
  device.seed({ days: [{ id: title, title, date: '2027-03-01', categoryId }] });

async function listCategoryIdsOfDays({ library }) {
  return (await library.select('day', 'ORDER BY title')).map(({ categoryId }) => categoryId);
}

beforeEach(async () => {
  ({ phone, tablet } = await createSyncedPair({} as never));
  await phone.seed({ categories: [{ id: 'a', name: 'Family' }] });
  await tablet.seed({ categories: [{ id: 'b', name: 'family' }] });
  await addDay(phone, 'Dad', 'a');
  await addDay(tablet, 'Mum', 'b');
});

test('the same category made on two devices ends as one, with its Days', async () => {
  await syncInOrder(phone, tablet, phone);
  for (const device of [phone, tablet]) {
    expect(await device.library.select('category')).toMatchObject([{ id: 'a' }]);
    expect(await listCategoryIdsOfDays(device)).toEqual(['a', 'a']);
  }
});

test('a Day added to the duplicate on a stale device joins the merged category', async () => {
  await syncInOrder(tablet, phone);
  await addDay(tablet, 'Nan', 'b');
  await syncInOrder(tablet);
  expect(await listCategoryIdsOfDays(tablet)).toEqual(['a', 'a', 'a']);
});

test('a duplicate that a stale device renamed is kept', async () => {
  await syncInOrder(tablet, phone);
  await updateItem(tablet, { kind: 'category', id: 'b' }, { name: 'Friends' });
  await syncInOrder(tablet, phone);
  expect(await phone.library.get('category', 'b')).toMatchObject({ name: 'Friends' });
});
