import fs from 'node:fs';

import { DAY_MS } from '@/constants/time';
import { moveItem } from '@/services/items/move';
import { maintainRecoveryFiles, RETENTION_DAYS } from '@/services/recovery/maintenance';
import { recoverLibrary } from '@/services/recovery/restore';
import { takeSnapshot, verifySnapshot } from '@/services/recovery/snapshot';
import { DAY, ENTRY, eraseItem, readItem } from '@/test/sync/support/devices';

import { createPhoneWithPhoto, createPhoneWithSnapshot, relaunchDamaged } from './support';

async function maintainAfterDays(phone, days) {
  await phone.ports.clock.advance(days * DAY_MS);
  await maintainRecoveryFiles(phone);
}

function failCopies({ ports }) {
  jest.spyOn(ports.database, 'copy').mockRejectedValue(new Error('ENOSPC'));
}

test('the snapshot is not replaced within a day', async () => {
  const phone = await createPhoneWithSnapshot();
  const takenAt = phone.time.now();
  await maintainAfterDays(phone, 0.9);
  expect(await verifySnapshot(phone)).toBe(takenAt);
});

test('erased text leaves the snapshot file after a day', async () => {
  const phone = await createPhoneWithSnapshot();
  const hasText = () =>
    fs.readFileSync(phone.ports.database.getPath('snapshot')).includes('Picnic');
  await eraseItem(phone, ENTRY);
  expect(hasText()).toBe(true);
  await maintainAfterDays(phone, 1);
  expect(hasText()).toBe(false);
});

test('a write completes while the snapshot is being copied', async () => {
  const phone = await createPhoneWithPhoto();
  const { copy } = phone.ports.database;
  phone.ports.database.copy = (from, to) =>
    moveItem(phone, DAY, 'trash').then(() => copy(from, to));
  await takeSnapshot(phone);
  expect(await readItem(phone, DAY)).toMatchObject({ state: 'trashed' });
});

test('losing the write-ahead log loses nothing that the snapshot holds', async () => {
  const original = await createPhoneWithSnapshot();
  const mainFile = fs.readFileSync(original.ports.database.path);
  const phone = await relaunchDamaged(original, (path) => fs.writeFileSync(path, mainFile));
  expect(await readItem(phone, DAY)).toMatchObject({ title: 'Trip' });
});

test('a failed snapshot keeps the previous one', async () => {
  const phone = await createPhoneWithSnapshot();
  const takenAt = phone.time.now();
  failCopies(phone);
  await expect(maintainAfterDays(phone, 1)).rejects.toThrow('ENOSPC');
  expect(await verifySnapshot(phone)).toBe(takenAt);
});

test('a snapshot that cannot be replaced is deleted after the retention period', async () => {
  const phone = await createPhoneWithSnapshot();
  failCopies(phone);
  await expect(maintainAfterDays(phone, RETENTION_DAYS)).rejects.toThrow('ENOSPC');
  expect(await phone.ports.database.exists('snapshot')).toBe(false);
});

test('the damaged file is never deleted automatically', async () => {
  const phone = await relaunchDamaged(await createPhoneWithSnapshot());
  await recoverLibrary(phone);
  for (let week = 0; week < 8; week++) await maintainAfterDays(phone, 7);
  expect(await phone.ports.database.exists('damaged')).toBe(true);
});
