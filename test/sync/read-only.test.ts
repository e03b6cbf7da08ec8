import { RECORD_VERSION } from '@/domain/records/upgrade';
import { setCheckIn } from '@/services/goals/check-ins';
import { updateItem } from '@/test/support/records';

import {
  createSyncedPair,
  DAY,
  ENTRY,
  GOAL,
  putBatch,
  readItem,
  syncInOrder,
} from './support/devices';

const LATER = '2027-01-08T00:00:00.000Z';

async function pullDayVersion(fields, format = RECORD_VERSION) {
  const { phone, cloud } = await createSyncedPair();
  putBatch(
    cloud,
    [{ kind: 'day', record: { ...(await readItem(phone, DAY)), ...fields } }],
    format,
  );
  await syncInOrder(phone);
  return phone;
}

test.each([
  ['a newer format', {}, RECORD_VERSION + 1],
  ['an unknown value', { repeat: 'hourly', updatedAt: LATER }, RECORD_VERSION],
])('an item whose later version has %s cannot be edited', async (_name, fields, format) => {
  const phone = await pullDayVersion(fields, format);
  await expect(updateItem(phone, DAY, { title: 'Kyoto' })).rejects.toThrow('errors.updateToEdit');
});

test('a check-in that exists only in a newer format is not overwritten', async () => {
  const { phone, cloud } = await createSyncedPair();
  putBatch(cloud, [{ kind: 'checkIn', record: { id: 'run_2027-01-07' } }], RECORD_VERSION + 1);
  await syncInOrder(phone);
  await expect(setCheckIn(phone, GOAL.id, '2027-01-07', true)).rejects.toThrow(
    'errors.updateToEdit',
  );
});

test('other items stay editable', async () => {
  const phone = await pullDayVersion({}, RECORD_VERSION + 1);
  await updateItem(phone, ENTRY, { text: 'Lake' });
  expect(await readItem(phone, ENTRY)).toMatchObject({ text: 'Lake' });
});

test('an earlier version that is unreadable does not block edits', async () => {
  const phone = await pullDayVersion({ repeat: 'hourly', updatedAt: '2020-01-01T00:00:00.000Z' });
  await updateItem(phone, DAY, { title: 'Kyoto' });
  expect(await readItem(phone, DAY)).toMatchObject({ title: 'Kyoto' });
});

test('a deeply nested field is skipped', async () => {
  const nested = JSON.parse('['.repeat(500) + ']'.repeat(500));
  const phone = await pullDayVersion({ nested, updatedAt: LATER });
  expect(await readItem(phone, DAY)).not.toHaveProperty('nested');
});
