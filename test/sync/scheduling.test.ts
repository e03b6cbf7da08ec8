import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { SyncError } from '@/services/ports/sync-store';
import { updateItem } from '@/test/support/records';

import { createSyncedPair, DAY, readCloudText, readItem, syncInOrder } from './support/devices';

async function startPhone() {
  const pair = await createSyncedPair();
  const { clock, syncStore, lifecycle } = pair.phone.ports;
  const stopSync = pair.phone.sync.start();
  await clock.advance(0);
  // Each run calls `status` once.
  return {
    ...pair,
    clock,
    syncStore,
    lifecycle,
    stopSync,
    statusSpy: jest.spyOn(syncStore, 'status'),
  };
}

test('a burst of changes causes one run', async () => {
  const { phone, cloud, clock, statusSpy } = await startPhone();
  for (const title of ['K', 'Kyo', 'Kyoto']) await updateItem(phone, DAY, { title });
  await clock.advance(HOUR_MS);
  expect(statusSpy).toHaveBeenCalledTimes(1);
  expect(readCloudText(cloud)).toContain('Kyoto');
});

test('coming to the foreground pulls', async () => {
  const { phone, tablet, clock, lifecycle } = await startPhone();
  await updateItem(tablet, DAY, { title: 'Osaka' });
  await syncInOrder(tablet);
  lifecycle.become('active');
  await clock.advance(0);
  expect(await readItem(phone, DAY)).toMatchObject({ title: 'Osaka' });
});

test('going to the background pushes without waiting for the debounce', async () => {
  const { phone, cloud, clock, lifecycle } = await startPhone();
  await updateItem(phone, DAY, { title: 'Kyoto' });
  lifecycle.become('background');
  await clock.advance(0);
  expect(readCloudText(cloud)).toContain('Kyoto');
});

test('no run starts while another is in progress', async () => {
  const { phone, clock, syncStore, statusSpy } = await startPhone();
  syncStore.condition = 'slow';
  for (let request = 0; request < 3; request++) {
    void phone.sync.syncNow();
    await clock.advance(SECOND_MS);
  }
  expect(statusSpy).toHaveBeenCalledTimes(1);
});

test('a change waits while the store is slow', async () => {
  const { phone, clock, syncStore } = await startPhone();
  syncStore.condition = 'slow';
  await updateItem(phone, DAY, { title: 'Kyoto' });
  await clock.advance(10 * SECOND_MS);
  expect(phone.sync.getStatus()).toMatchObject({ state: 'waiting', pendingChangeCount: 1 });
  await clock.advance(MINUTE_MS);
  expect(phone.sync.getStatus().state).toBe('upToDate');
});

test('retries back off exponentially', async () => {
  const { phone, clock, syncStore, statusSpy } = await startPhone();
  syncStore.condition = 'offline';
  await phone.sync.syncNow();
  await clock.advance(MINUTE_MS);
  // The first run, then retries after 2, 4, 8 and 16 seconds plus jitter.
  expect(statusSpy).toHaveBeenCalledTimes(5);
});

test('a retry uploads the queue once the connection returns', async () => {
  const { phone, cloud, clock, syncStore } = await startPhone();
  syncStore.condition = 'offline';
  await updateItem(phone, DAY, { title: 'Kyoto' });
  await clock.advance(HOUR_MS);
  syncStore.condition = 'online';
  await clock.advance(7 * MINUTE_MS);
  expect(readCloudText(cloud)).toContain('Kyoto');
});

test("a new change does not shorten the provider's retry delay", async () => {
  const { phone, clock, statusSpy } = await startPhone();
  statusSpy.mockRejectedValueOnce(new SyncError('unavailable', MINUTE_MS));
  await phone.sync.syncNow();
  await updateItem(phone, DAY, { title: 'Kyoto' });
  await clock.advance(MINUTE_MS - 1);
  expect(statusSpy).toHaveBeenCalledTimes(1);
  await clock.advance(1);
  expect(statusSpy).toHaveBeenCalledTimes(2);
});

test('nothing runs after sync is stopped', async () => {
  const { phone, clock, stopSync, statusSpy } = await startPhone();
  await updateItem(phone, DAY, { title: 'Kyoto' });
  stopSync();
  await clock.advance(HOUR_MS);
  expect(statusSpy).not.toHaveBeenCalled();
});
