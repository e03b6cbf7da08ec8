import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { updateItem } from '@/test/support/records';

import {
  createSignedInDevice,
  createSyncedPair,
  DAY,
  readCloudText,
  readItem,
  syncInOrder,
} from './support/devices';

test('no request is sent while sync is off, even after a restart', async () => {
  const device = await createSignedInDevice((await createSyncedPair()).cloud);
  await device.sync.pullNow();
  await device.sync.setEnabled(false);
  await syncInOrder(device);
  const relaunched = await device.relaunch();
  const { driver } = relaunched.ports.syncStore;
  const requests = [jest.spyOn(driver, 'getAccount'), jest.spyOn(driver, 'getBlob')];
  await relaunched.sync.fetchPhoto('lake');
  await syncInOrder(relaunched);
  for (const request of requests) expect(request).not.toHaveBeenCalled();
});

test('turning sync on uploads the changes made while it was off', async () => {
  const { phone, tablet } = await createSyncedPair();
  await phone.sync.setEnabled(false);
  await updateItem(phone, DAY, { title: 'Kyoto' });
  await phone.sync.setEnabled(true);
  await syncInOrder(phone, tablet);
  expect(await readItem(tablet, DAY)).toMatchObject({ title: 'Kyoto' });
});

describe('turning sync off during a run', () => {
  let phone, tablet, cloud;

  beforeEach(async () => {
    ({ phone, tablet, cloud } = await createSyncedPair());
    await updateItem(tablet, DAY, { title: 'Nara' });
    await syncInOrder(tablet);
    await phone.seed({ categories: [{ name: 'Family' }] });
    phone.ports.syncStore.condition = 'slow';
    const run = phone.sync.syncNow();
    await phone.ports.clock.advance(SECOND_MS);
    await phone.sync.setEnabled(false);
    await phone.ports.clock.advance(MINUTE_MS);
    await run;
  });

  test('applies nothing more', async () => {
    expect(await readItem(phone, DAY)).toMatchObject({ title: 'Trip' });
  });

  test('uploads nothing more', () => {
    expect(readCloudText(cloud)).not.toContain('Family');
  });
});
