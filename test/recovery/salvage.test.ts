import { createMemoryCloud } from '@/dev/cloud/memory-cloud';
import { recoverLibrary } from '@/services/recovery/restore';
import { readDrafts, writeDraft } from '@/services/timeline/drafts';
import { createSeededPhone } from '@/test/support/phone';
import { updateItem } from '@/test/support/records';
import {
  createSyncedPair,
  DAY,
  ENTRY,
  eraseItem,
  readItem,
  syncInOrder,
} from '@/test/sync/support/devices';

import {
  createPhoneWithSnapshot,
  overwritePage,
  overwritePageWithText,
  relaunchDamaged,
} from './support';

async function recoverFromDamage(original, damageFile) {
  const phone = await relaunchDamaged(original, damageFile);
  await expect(phone.library.verify()).rejects.toMatchObject({ damage: 'corrupt' });
  await recoverLibrary(phone);
  return phone;
}

async function recoverFromIndexDamage(original, indexName = 'days_in_order') {
  const query = 'SELECT rootpage FROM sqlite_schema WHERE name = ?';
  const [{ rootpage }] = await original.library.all(query, [indexName]);
  return recoverFromDamage(original, (path) => overwritePage(path, rootpage - 1));
}

test.each(['days_in_order', 'sqlite_autoindex_days_1'])(
  'an edit made after the snapshot survives damage to the index %s',
  async (indexName) => {
    const original = await createPhoneWithSnapshot();
    await updateItem(original, DAY, { note: 'By train' });
    const phone = await recoverFromIndexDamage(original, indexName);
    expect(await readItem(phone, DAY)).toMatchObject({ note: 'By train' });
  },
);

test('an item erased after the snapshot stays erased', async () => {
  const original = await createPhoneWithSnapshot();
  await eraseItem(original, ENTRY);
  expect(await readItem(await recoverFromIndexDamage(original), ENTRY)).toBeUndefined();
});

test('a draft written after the snapshot is kept', async () => {
  const original = await createPhoneWithSnapshot();
  const draft = { fields: { text: 'Sunrise' }, photos: [], isPickerOpen: false };
  await writeDraft(original, ENTRY.id, draft);
  const drafts = await readDrafts(await recoverFromIndexDamage(original));
  expect(drafts.get(ENTRY.id)).toEqual(draft);
});

test("a row with malformed JSON leaves the snapshot's version", async () => {
  const original = await createPhoneWithSnapshot();
  await updateItem(original, DAY, { title: 'Kyoto' });
  await original.library.all("UPDATE days SET history = '{'");
  const phone = await recoverFromDamage(original, () => {});
  expect(await readItem(phone, DAY)).toMatchObject({ title: 'Trip' });
});

test('without a snapshot, a damaged page loses only its own rows', async () => {
  // Each row fills most of a page.
  const entries = Array.from({ length: 20 }, (_, index) => ({
    date: '2026-06-01',
    text: `Entry ${index}.`.padEnd(1200, 'x'),
  }));
  const original = await createSeededPhone({ entries });
  const phone = await recoverFromDamage(original, (path) =>
    overwritePageWithText(path, 'Entry 7.'),
  );
  expect(await phone.library.count('entry')).toBe(19);
});

test('salvaged records are not uploaded to a different account', async () => {
  const phone = await recoverFromIndexDamage((await createSyncedPair()).phone);
  const otherCloud = createMemoryCloud({ accountId: 'other' });
  phone.ports.syncStore.signIn(otherCloud);
  await syncInOrder(phone);
  expect(otherCloud.blobs.size).toBe(0);
});
