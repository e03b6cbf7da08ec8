import { LOCK_REQUEST_ID } from '@/domain/records/ids';
import { listArchive } from '@/services/items/archive';
import { createPhone } from '@/test/support/phone';
import { createTestKeyValue } from '@/test/support/ports/key-value';

const FIRST_PULL_KEY = 'sync.firstPullPending';

let phone;

beforeEach(async () => {
  phone = await createPhone();
});

function putRequest(updatedAt, origin = 'sync') {
  const request = { id: LOCK_REQUEST_ID, updatedAt, updatedBy: 'tablet' };
  return phone.library.write(
    (tx) => tx.writeRecords('lockRequest', [request], { enqueueUpload: false }),
    origin,
  );
}

async function applyRequest(updatedAt) {
  await putRequest(updatedAt);
  await phone.lock.refresh();
}

const setFirstPullPending = (value) =>
  phone.library.write((tx) => tx.setMeta(FIRST_PULL_KEY, value), 'sync');

test('turning the lock on locks the other devices of the cloud account', async () => {
  const tablet = await createPhone();
  phone.ports.syncStore.signIn();
  tablet.ports.syncStore.signIn(phone.ports.syncStore.cloud);
  await phone.lock.enable();
  await phone.sync.syncNow();
  await tablet.sync.syncNow();
  expect(tablet.settings.current().archiveLock).toBe(true);
});

test('a pulled lockRequest locks the Archive before the next read', async () => {
  await putRequest('2027-01-07T10:00:00.000Z');
  expect(await listArchive(phone)).toBe('locked');
});

test('a lockRequest stored just before a kill is applied at launch', async () => {
  await putRequest('2027-01-07T10:00:00.000Z', 'import');
  expect((await phone.relaunch()).settings.current().archiveLock).toBe(true);
});

test('a lockRequest is applied only once', async () => {
  await applyRequest('2027-01-07T10:00:00.000Z');
  await phone.lock.disable();
  await applyRequest('2027-01-07T10:00:00.000Z');
  expect((await phone.relaunch()).lock.isLocked()).toBe(false);
});

test('a database restored without its settings is still locked', async () => {
  await phone.lock.enable();
  phone.ports.keyValue = createTestKeyValue();
  expect((await phone.relaunch()).lock.isLocked()).toBe(true);
});

test('a newer lockRequest turns the lock on again', async () => {
  await applyRequest('2027-01-07T10:00:00.000Z');
  await phone.lock.disable();
  await applyRequest('2027-01-07T11:00:00.000Z');
  expect(phone.settings.current().archiveLock).toBe(true);
});

test('a lockRequest locks the Archive even when the setting cannot be saved', async () => {
  phone.ports.keyValue.set = () => Promise.reject(new Error('ENOSPC'));
  await applyRequest('2027-01-07T10:00:00.000Z');
  expect(phone.lock.isLocked()).toBe(true);
});

test('the Archive is locked at launch while the first pull is pending', async () => {
  await setFirstPullPending('1');
  expect((await phone.relaunch()).lock.isLocked()).toBe(true);
});

test('the Archive opens once the first pull completes without a lockRequest', async () => {
  await setFirstPullPending('1');
  await phone.lock.refresh();
  await setFirstPullPending(null);
  await phone.lock.refresh();
  expect(phone.lock.isLocked()).toBe(false);
});
