import { applyPendingSettings } from '@/services/backup/imported-settings';
import { getLastExportTime } from '@/services/backup/last-export';
import { sweepPhotoRecords } from '@/services/cleanup/photo-sweep';
import { createRequestedTimeline } from '@/services/pack/requested-timeline';
import { readFiredEntries } from '@/services/reminders/schedule-log';
import { readDrafts } from '@/services/timeline/drafts';
import { createPhone } from '@/test/support/phone';

async function launchWithValue(key, value) {
  const phone = await createPhone();
  await phone.ports.keyValue.set(key, value);
  return phone.relaunch();
}

async function launchWithMeta(key, value) {
  const phone = await createPhone();
  await phone.library.write((tx) => tx.setMeta(key, value));
  return phone;
}

describe.each(['', 'null', '7', '[null]', '{"packOwned":tr'])('the stored value %j', (value) => {
  test('as the settings locks the Archive', async () => {
    const phone = await launchWithValue('settings', value);
    expect(phone.lock.isLocked()).toBe(true);
  });

  test('as the entitlement does not grant the pack', async () => {
    const phone = await launchWithValue('entitlement', value);
    expect(await phone.pack.owned()).toBe(false);
  });

  test('as the schedule log is an empty log', async () => {
    const phone = await launchWithValue('reminders.scheduleLog', value);
    expect(await readFiredEntries(phone.ports.keyValue, [], 0)).toEqual([]);
  });

  test('as the requested timeline creates none', async () => {
    const phone = await launchWithMeta('requestedTimeline', value);
    await createRequestedTimeline(phone);
    expect(await phone.library.count('timeline')).toBe(1);
  });

  test('as the last export time is null', async () => {
    expect(await getLastExportTime(await launchWithMeta('backup.lastExportAt', value))).toBeNull();
  });

  test('as a draft is skipped', async () => {
    const phone = await createPhone();
    await phone.library.write((tx) =>
      tx.run("INSERT INTO drafts VALUES (':new', ?, ?)", [value, value]),
    );
    await sweepPhotoRecords(phone);
    expect((await readDrafts(phone)).size).toBe(0);
  });
});

test('an invalid setting gets its default and the others are kept', async () => {
  const phone = await launchWithValue('settings', '{"background":"lava","language":"zh"}');
  expect(phone.settings.current()).toMatchObject({ background: 'dawn', language: 'zh' });
});

test('an invalid archiveLock setting locks the Archive', async () => {
  const phone = await launchWithValue('settings', '{"archiveLock":null}');
  expect(phone.lock.isLocked()).toBe(true);
});

test('a truthy packOwned that is not a boolean does not grant the pack', async () => {
  const phone = await launchWithValue('entitlement', '{"packOwned":"no","verifiedAt":""}');
  expect(await phone.pack.owned()).toBe(false);
});

test('the settings journal cannot turn Archive Lock off', async () => {
  const phone = await launchWithMeta('backup.pendingSettings', '{"archiveLock":false}');
  await phone.settings.update({ archiveLock: true });
  await applyPendingSettings(phone);
  expect(phone.lock.isLocked()).toBe(true);
});
