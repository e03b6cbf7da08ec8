import { createMemoryCloud } from '@/dev/cloud/memory-cloud';
import { RECORD_VERSION } from '@/domain/records/upgrade';
import { moveItem } from '@/services/items/move';
import { deleteForever } from '@/services/items/trash';
import { photoPath } from '@/services/photos/paths';
import { listBatches } from '@/services/sync/cloud-blobs';
import { compactBatches } from '@/services/sync/compaction';
import { createPhone } from '@/test/support/phone';

export const DAY = { kind: 'day', id: 'trip' };
export const ENTRY = { kind: 'entry', id: 'picnic' };
export const GOAL = { kind: 'goal', id: 'run' };
export const PHOTO_BYTES = new Uint8Array([255, 216, 0, 1, 2]);

export const LIBRARY = {
  days: [{ id: DAY.id, title: 'Trip', date: '2027-03-01' }],
  photos: [{ id: 'lake' }],
  entries: [{ id: ENTRY.id, date: '2026-06-01', text: 'Picnic', photoIds: ['lake'] }],
  goals: [{ id: GOAL.id, title: 'Run', startDate: '2026-01-01' }],
  checkIns: [{ goalId: GOAL.id, day: '2027-01-01' }],
};

export async function createSignedInDevice(cloud = createMemoryCloud()) {
  const device = await createPhone();
  device.ports.syncStore.signIn(cloud);
  return device;
}

export async function syncInOrder(...devices) {
  for (const { sync } of devices) await sync.syncNow();
}

/** Two devices on one account, both holding `records`. */
export async function createSyncedPair(records = LIBRARY) {
  const cloud = createMemoryCloud();
  const phone = await createSignedInDevice(cloud);
  const tablet = await createSignedInDevice(cloud);
  await phone.seed(records, [PHOTO_BYTES]);
  await syncInOrder(phone, tablet);
  const advanceClocks = (ms = 1000) =>
    Promise.all([phone, tablet].map(({ ports }) => ports.clock.advance(ms)));
  await advanceClocks();
  return { cloud, phone, tablet, advanceClocks };
}

export const readItem = ({ library }, { kind, id }) => library.get(kind, id);

export const listTrashed = ({ library }, kind) => library.select(kind, "WHERE state = 'trashed'");

export const readPhoto = ({ ports }, id) => ports.files.read(photoPath(id));

export async function eraseItem(device, ref) {
  await moveItem(device, ref, 'trash');
  await deleteForever(device, [ref]);
}

/** Compacts the batches that `device` has pulled, whether or not that is due. */
export async function compactNow(
  device,
  { isIncluded = () => true, expiredSyncTime = -Infinity } = {},
) {
  const batches = (await listBatches(device.library)).filter(isIncluded);
  await compactBatches(device, batches, { expiredSyncTime, isCancelled: () => false });
}

export const listBlobNames = (cloud, type) =>
  [...cloud.blobs.keys()].filter((name) => name.startsWith(type));

export const readCloudText = (cloud) => Buffer.concat([...cloud.blobs.values()]).toString();

export function putBatch(cloud, changes, format = RECORD_VERSION) {
  cloud.putBlob(`batch-test-${cloud.blobs.size}`, Buffer.from(JSON.stringify({ format, changes })));
}
