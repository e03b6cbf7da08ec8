import { createMemoryCloud } from '@/dev/cloud/memory-cloud';
import { createPhone } from '@/test/support/phone';
import { updateItem } from '@/test/support/records';

import {
  createSignedInDevice,
  createSyncedPair,
  DAY,
  eraseItem,
  LIBRARY,
  PHOTO_BYTES,
  readCloudText,
  readItem,
  readPhoto,
  syncInOrder,
} from './support/devices';

test('signing out keeps local data', async () => {
  const { phone } = await createSyncedPair();
  phone.ports.syncStore.condition = 'signed out';
  await syncInOrder(phone);
  expect(phone.sync.getStatus().state).toBe('localOnly');
  expect(await readItem(phone, DAY)).toBeDefined();
});

test('the first sign-in uploads existing data without asking', async () => {
  const phone = await createPhone();
  await phone.seed(LIBRARY);
  await syncInOrder(phone);
  phone.ports.syncStore.signIn();
  await syncInOrder(phone);
  expect(readCloudText(phone.ports.syncStore.cloud)).toContain('Picnic');
});

test("a different account's data is not pulled before the user confirms", async () => {
  const { phone } = await createSyncedPair();
  const other = await createSyncedPair({ categories: [{ name: 'Work' }] });
  other.cloud.accountId = 'second';
  phone.ports.syncStore.signIn(other.cloud);
  await syncInOrder(phone);
  expect(await phone.library.count('category')).toBe(0);
});

describe.each([
  ['accountChanged', (store) => store.signIn(createMemoryCloud({ accountId: 'second' }))],
  ['cloudWiped', (store) => store.cloud.removeAllBlobs()],
])('%s', (link, replaceCloud) => {
  async function createBlockedDevice() {
    const { phone } = await createSyncedPair();
    replaceCloud(phone.ports.syncStore);
    await updateItem(phone, DAY, { title: 'Kyoto' });
    await syncInOrder(phone);
    return { phone, cloud: phone.ports.syncStore.cloud };
  }

  test('asks before anything is uploaded', async () => {
    const { phone, cloud } = await createBlockedDevice();
    expect(phone.sync.getStatus()).toMatchObject({ link, isConfirmationPending: true });
    expect(cloud.blobs.size).toBe(0);
  });

  test('confirming uploads the whole library with its photos', async () => {
    const { phone, cloud } = await createBlockedDevice();
    const newDevice = await createSignedInDevice(cloud);
    await phone.sync.confirmUpload();
    await syncInOrder(phone, newDevice);
    expect(await newDevice.library.count('checkIn')).toBe(1);
    expect(await readPhoto(newDevice, 'lake')).toEqual(PHOTO_BYTES);
  });

  test('the status stays local only after an offline restart', async () => {
    const { phone } = await createBlockedDevice();
    await phone.sync.declineUpload();
    phone.ports.syncStore.condition = 'offline';
    const relaunched = await phone.relaunch();
    await syncInOrder(relaunched);
    expect(relaunched.sync.getStatus()).toMatchObject({ state: 'localOnly', link });
  });

  test('declining is remembered after a restart', async () => {
    const { phone } = await createBlockedDevice();
    await phone.sync.declineUpload();
    const relaunched = await phone.relaunch();
    await syncInOrder(relaunched);
    expect(relaunched.sync.getStatus()).toMatchObject({
      state: 'localOnly',
      isConfirmationPending: false,
    });
  });
});

describe('after another device refilled a wiped cloud', () => {
  async function refillCloud() {
    const pair = await createSyncedPair();
    pair.cloud.removeAllBlobs();
    await syncInOrder(pair.phone);
    await pair.phone.sync.confirmUpload();
    await syncInOrder(pair.phone, pair.tablet);
    return pair;
  }

  test('this device still asks', async () => {
    const { tablet } = await refillCloud();
    expect(tablet.sync.getStatus().link).toBe('cloudWiped');
  });

  test('a device that stays local only applies no deletion', async () => {
    const { phone, tablet } = await refillCloud();
    await tablet.sync.declineUpload();
    await eraseItem(phone, DAY);
    await syncInOrder(phone, tablet);
    expect(await readItem(tablet, DAY)).toMatchObject({ state: 'active' });
  });

  test('confirming does not upload records that the cloud has', async () => {
    const { tablet, cloud } = await refillCloud();
    await tablet.sync.confirmUpload();
    await syncInOrder(tablet);
    expect(readCloudText(cloud).match(/Picnic/g)).toHaveLength(1);
  });
});

test.each(['batch', 'photo'])(
  'an account switch during a %s download skips nothing',
  async (type) => {
    const { cloud } = await createSyncedPair();
    const device = await createSignedInDevice(cloud);
    const { driver, signIn } = device.ports.syncStore;
    const { getBlob } = driver;
    driver.getBlob = (ref) => {
      if (ref.startsWith(type)) signIn(createMemoryCloud({ accountId: 'second' }));
      return getBlob(ref);
    };
    await syncInOrder(device);
    driver.getBlob = getBlob;
    signIn(cloud);
    await syncInOrder(device);
    expect(await readPhoto(device, 'lake')).toEqual(PHOTO_BYTES);
  },
);
