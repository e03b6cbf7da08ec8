import { MINUTE_MS } from '@/constants/time';

import { createSignedInDevice, listBlobNames, readCloudText, syncInOrder } from './support/devices';

const TWO_MEGABYTES = new Uint8Array(2_000_000);

function addPhotos(device, count, prefix = 'photo') {
  const ids = Array.from({ length: count }, (_, index) => `${prefix}${index}`);
  const entries = ids.map((id) => ({ date: '2026-06-01', text: 'Picnic', photoIds: [id] }));
  return device.seed({ photos: ids.map((id) => ({ id })), entries }, [TWO_MEGABYTES]);
}

async function createMeteredDevice(cloud?) {
  const device = await createSignedInDevice(cloud);
  device.ports.network.connectionType.set('mobile data');
  return device;
}

const countCloudPhotos = ({ ports }) => listBlobNames(ports.syncStore.cloud, 'photo').length;

test('a backlog of 20 MB is uploaded on a metered network', async () => {
  const phone = await createMeteredDevice();
  await addPhotos(phone, 10);
  await syncInOrder(phone);
  expect(countCloudPhotos(phone)).toBe(10);
});

test('an upload stops when the network becomes metered', async () => {
  const phone = await createSignedInDevice();
  await addPhotos(phone, 15);
  const { network, syncStore } = phone.ports;
  const { uploadPhoto } = syncStore;
  syncStore.uploadPhoto = (id, bytes) => {
    network.connectionType.set('mobile data');
    return uploadPhoto(id, bytes);
  };
  await syncInOrder(phone);
  expect(phone.sync.getStatus()).toMatchObject({ state: 'waitingForWifi', pendingUploadCount: 12 });
});

describe('a backlog over 20 MB on a metered network', () => {
  let phone;

  beforeEach(async () => {
    phone = await createMeteredDevice();
    await addPhotos(phone, 11);
    await syncInOrder(phone);
  });

  test('is not uploaded', () => {
    expect(countCloudPhotos(phone)).toBe(0);
    expect(phone.sync.getStatus().state).toBe('waitingForWifi');
  });

  test('does not delay records', () => {
    expect(readCloudText(phone.ports.syncStore.cloud)).toContain('Picnic');
  });

  test('is uploaded when the network becomes unmetered', async () => {
    phone.sync.start();
    await phone.ports.clock.advance(MINUTE_MS);
    phone.ports.network.connectionType.set('Wi-Fi');
    await phone.ports.clock.advance(MINUTE_MS);
    expect(countCloudPhotos(phone)).toBe(11);
  });

  test('is uploaded on request', async () => {
    await phone.sync.transferPhotosNow();
    expect(countCloudPhotos(phone)).toBe(11);
  });

  test('needs its own request after an earlier backlog was allowed', async () => {
    await phone.sync.transferPhotosNow();
    await addPhotos(phone, 11, 'later');
    await syncInOrder(phone);
    expect(countCloudPhotos(phone)).toBe(11);
  });

  describe('in the cloud', () => {
    let tablet;

    beforeEach(async () => {
      await phone.sync.transferPhotosNow();
      tablet = await createMeteredDevice(phone.ports.syncStore.cloud);
      await syncInOrder(tablet);
    });

    test('is not downloaded', () => {
      expect(tablet.sync.getStatus()).toMatchObject({
        state: 'waitingForWifi',
        pendingDownloadCount: 11,
      });
    });

    test('does not block a requested photo', async () => {
      expect(await tablet.sync.fetchPhoto('photo0')).toBe(true);
    });
  });
});
