import { removeExpiredData } from '@/services/cleanup';
import { moveItem } from '@/services/items/move';
import { recoverLibrary } from '@/services/recovery/restore';
import { deleteTimeline } from '@/services/timeline/delete-timeline';
import { deleteFile, relaunchDamaged } from '@/test/recovery/support';
import { DAYS_UNTIL_PURGE, launchWeekly } from '@/test/support/retention';

import {
  createSyncedPair,
  ENTRY,
  LIBRARY,
  PHOTO_BYTES,
  readItem,
  readPhoto,
  syncInOrder,
} from './support/devices';

test('an offline restore wins over the purge of an item that was rewritten in the Trash', async () => {
  const { phone, tablet, advanceClocks } = await createSyncedPair({
    timelines: [{ id: 'travel', name: 'Travel' }],
    entries: [{ ...LIBRARY.entries[0], timelineId: 'travel' }],
  });
  for (const { pack } of [phone, tablet]) await pack.buy();
  await moveItem(phone, ENTRY, 'trash');
  await syncInOrder(phone, tablet);
  await advanceClocks();
  await moveItem(tablet, ENTRY, 'restore');
  await advanceClocks();
  await deleteTimeline(phone, 'travel', 'moveToDefault');

  await launchWeekly(phone, DAYS_UNTIL_PURGE);
  await syncInOrder(phone, tablet);

  expect(await readItem(tablet, ENTRY)).toMatchObject({ state: 'active' });
});

// Either device may hold the greater id, which breaks ties between equal times.
test.each([
  ['phone', 'tablet'],
  ['tablet', 'phone'],
])('a restore on a %s with a slow clock wins over the purge on the %s', async (first, second) => {
  const pair = await createSyncedPair();
  const [restoringDevice, purgingDevice] = [pair[first], pair[second]];
  await moveItem(purgingDevice, ENTRY, 'trash');
  await syncInOrder(purgingDevice, restoringDevice);
  restoringDevice.ports.clock.set('2026-01-01T00:00:00Z');
  await moveItem(restoringDevice, ENTRY, 'restore');

  await launchWeekly(purgingDevice, DAYS_UNTIL_PURGE);
  await syncInOrder(purgingDevice, restoringDevice);

  expect(await readItem(restoringDevice, ENTRY)).toMatchObject({ state: 'active' });
});

test('an offline launch without the database keeps a photo that was never uploaded', async () => {
  const { phone, cloud } = await createSyncedPair();
  cloud.removeBlob('photo-lake');
  phone.ports.syncStore.condition = 'offline';
  const relaunched = await relaunchDamaged(phone, deleteFile);
  await recoverLibrary(relaunched);

  await removeExpiredData(relaunched);

  expect(await readPhoto(phone, 'lake')).toEqual(PHOTO_BYTES);
});
