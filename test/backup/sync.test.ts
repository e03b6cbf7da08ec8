import { createPhone } from '@/test/support/phone';
import { updateItem } from '@/test/support/records';
import { syncInOrder } from '@/test/sync/support/devices';

import { createSamplePhone } from './sample-library';
import { exportToFile, importFile, loadBackup } from './support';

let phone;
let tablet;
let backupPath;

const syncTwice = (...devices) => syncInOrder(...devices, ...devices);

beforeEach(async () => {
  phone = await createSamplePhone();
  // Its clock is ahead, so a restore only wins if it is stamped after a pull.
  tablet = await createPhone({ now: '2027-01-08T12:00:00Z' });
  phone.ports.syncStore.signIn();
  tablet.ports.syncStore.signIn(phone.ports.syncStore.cloud);
  await syncTwice(phone, tablet);
  backupPath = await exportToFile(phone);
});

test.each([
  ['an edit', () => updateItem(tablet, { kind: 'entry', id: 'first' }, { date: '2026-05-05' })],
  ['a permanent deletion', () => tablet.library.write((tx) => tx.erase('entry', ['first']))],
])('a restore overrides %s from another device, without a conflict copy', async (_, change) => {
  await change();
  await tablet.sync.syncNow();
  await importFile(phone, backupPath);
  await syncTwice(phone, tablet);
  for (const { library } of [phone, tablet]) {
    expect(await library.select('entry', 'ORDER BY id')).toMatchObject([
      { id: 'eve' },
      { id: 'first', text: 'First snow', date: '2026-01-01', state: 'active' },
    ]);
  }
});

test('an old backup imported before signing in does not overwrite later edits', async () => {
  await updateItem(tablet, { kind: 'entry', id: 'first' }, { text: 'Edited' });
  const newPhone = await createPhone({ now: '2027-01-20T12:00:00Z' });
  await importFile(newPhone, backupPath);
  newPhone.ports.syncStore.signIn(phone.ports.syncStore.cloud);
  await syncTwice(tablet, newPhone);
  expect(await newPhone.library.select('entry', 'ORDER BY id')).toMatchObject([
    { id: 'eve' },
    { text: 'Edited' },
  ]);
});

test('an export downloads a photo that is only in the cloud', async () => {
  await tablet.ports.files.remove('photos/cover.jpg');
  const { zip } = await loadBackup(await exportToFile(tablet));
  expect(zip.file('photos/cover.jpg')).not.toBeNull();
});

test('imported photos reach other devices', async () => {
  const importingPhone = await createPhone();
  const otherPhone = await createPhone();
  importingPhone.ports.syncStore.signIn();
  otherPhone.ports.syncStore.signIn(importingPhone.ports.syncStore.cloud);
  await importFile(importingPhone, backupPath);
  await syncTwice(importingPhone, otherPhone);
  expect(await otherPhone.sync.fetchPhoto('cover')).toBe(true);
});
