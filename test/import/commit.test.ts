import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import { undoImport } from '@/services/import/undo';
import { CancellationError } from '@/services/task';
import { createPhone } from '@/test/support/phone';
import { updateItem } from '@/test/support/records';
import { createTaskCancelledAt } from '@/test/support/tasks';
import { createSyncedPair, syncInOrder } from '@/test/sync/support/devices';

import { buildJournal, buildVCard, buildZip, LOOP_FILES } from './fixtures';
import { importContent, previewContent } from './run-import';

const CONTACTS = buildVCard('FN:Ann', 'BDAY:1980-03-22') + buildVCard('FN:Bo', 'BDAY:--0509');

let services;
beforeEach(async () => (services = await createPhone()));

const listDays = () => services.library.select('day', 'ORDER BY sortIndex');
const listEntries = () => services.library.select('entry', 'ORDER BY date DESC, id DESC');

function buildPhotoJournal(photoCount) {
  const photos = Array.from({ length: photoCount }, (_, index) => ({ md5: `a${index}` }));
  return buildZip({
    'Travel.json': buildJournal({ text: 'Lake', photos }),
    ...Object.fromEntries(photos.map(({ md5 }) => [`photos/${md5}.jpeg`, md5])),
  });
}

describe('importing a file again', () => {
  test("adds no duplicate and keeps the user's edits", async () => {
    await importContent(services, CONTACTS);
    const [day] = await listDays();
    const edits = { title: 'Mum', pinned: true, categoryId: 'family' };
    await services.library.write((tx) => tx.save('day', { ...day, ...edits }));

    await importContent(services, CONTACTS);

    expect(await listDays()).toMatchObject([edits, { title: "Bo's birthday" }]);
  });

  test('keeps an archived part of a long entry when the deleted first part returns', async () => {
    const journal = buildJournal({ text: 'word '.repeat(1500) });
    await importContent(services, journal);
    const [firstPart, secondPart] = await listEntries();
    await services.library.write(async (tx) => {
      await tx.erase('entry', [firstPart.id]);
      await tx.save('entry', { ...secondPart, state: 'archived' });
    });

    await importContent(services, journal);

    expect(await listEntries()).toMatchObject([{ state: 'active' }, { state: 'archived' }]);
  });

  test('on another device leaves an archived item in the Archive', async () => {
    const { phone, tablet, advanceClocks } = await createSyncedPair({});
    const { records } = await importContent(tablet, CONTACTS);
    const { id } = records.day[0];
    await updateItem(tablet, { kind: 'day', id }, { state: 'archived' });
    await syncInOrder(tablet);
    await advanceClocks();

    await importContent(phone, CONTACTS);
    await syncInOrder(phone);

    expect(await phone.library.get('day', id)).toMatchObject({ state: 'archived' });
  });

  test('adds no duplicate after a change of language', async () => {
    await importContent(services, CONTACTS);
    await services.settings.update({ language: 'zh' });

    await importContent(services, CONTACTS);

    expect(await listDays()).toHaveLength(2);
  });

  test('does not restore a permanently deleted item', async () => {
    const { records } = await importContent(services, CONTACTS);
    await services.library.write((tx) => tx.erase('day', [records.day[0].id]));

    await importContent(services, CONTACTS);

    expect(await listDays()).toMatchObject([{ title: "Bo's birthday" }]);
  });

  test('adds everything after Undo', async () => {
    await undoImport(services, await importContent(services, CONTACTS));

    await importContent(services, CONTACTS);

    expect(await listDays()).toHaveLength(2);
  });
});

test('a manually entered Day with the same title and date is marked as matching', async () => {
  await services.seed({
    days: [{ title: 'ann’s Birthday', date: '2026-03-22', repeat: 'yearly' }],
  });

  const { items } = await previewContent(services, CONTACTS);

  expect(items.map(({ status }) => status)).toEqual(['matching', 'new']);
});

test('a category is matched by name, ignoring case', async () => {
  await importContent(services, 'title,date,category\nA,2027-01-17,Family');

  await importContent(services, 'title,date,category\nB,2027-01-17,FAMILY');

  const categories = await services.library.select('category');
  expect(categories).toHaveLength(1);
  expect((await listDays())[1].categoryId).toBe(categories[0].id);
});

test('a long title is kept whole in the note', async () => {
  const longTitle = `${'Long '.repeat(12)}title`;

  await importContent(services, `title,date,note\n${longTitle},2027-01-17,Details`);

  expect((await listDays())[0].note).toBe(`${longTitle}\nDetails`);
});

test('text over 5,000 characters continues in further entries, in list order', async () => {
  const text = Array.from({ length: 1500 }, (_, index) => `word${index}`).join(' ');

  await importContent(services, buildJournal({ text }));

  const entries = await listEntries();
  expect(entries).toHaveLength(3);
  expect(entries.map((entry) => entry.text).join('')).toBe(text);
});

test('photos beyond nine continue in another entry', async () => {
  await importContent(services, await buildPhotoJournal(11));

  expect((await listEntries()).map(({ photoIds }) => photoIds.length)).toEqual([9, 2]);
});

describe('an undecodable photo', () => {
  let result;

  beforeEach(async () => {
    jest
      .spyOn(services.ports.pictures, 'writeJpeg')
      .mockRejectedValueOnce(new Error('Invalid image data.'));
    result = await importContent(services, await buildPhotoJournal(3));
  });

  test('is counted in the result', () => {
    expect(result.unreadablePhotoCount).toBe(1);
  });

  test('does not stop the other photos', async () => {
    expect((await listEntries())[0].photoIds).toHaveLength(2);
  });
});

test('a journal goes to the Default Timeline without the pack', async () => {
  await importContent(services, await buildPhotoJournal(0));

  expect(await listEntries()).toMatchObject([{ timelineId: DEFAULT_TIMELINE_ID }]);
});

test('a journal gets its own timeline with the pack', async () => {
  await services.pack.buy();

  await importContent(services, await buildPhotoJournal(0));

  const [{ timelineId }] = await listEntries();
  expect(await services.library.get('timeline', timelineId)).toMatchObject({ name: 'Travel' });
});

test('Undo removes every record that the import added', async () => {
  const contents = [
    await buildZip(LOOP_FILES),
    await buildPhotoJournal(1),
    'title,date,category\nA,2027-01-17,Family',
  ];

  for (const content of contents)
    await undoImport(services, await importContent(services, content));

  for (const kind of ['goal', 'checkIn', 'entry', 'photo', 'day', 'category']) {
    expect(await services.library.select(kind)).toEqual([]);
  }
});

test.each([50, 95])('a cancellation at %d%% leaves no record or file', async (cancelPercent) => {
  const task = createTaskCancelledAt(cancelPercent);

  await expect(importContent(services, await buildPhotoJournal(4), task)).rejects.toThrow(
    CancellationError,
  );

  expect(await services.library.count('photo')).toBe(0);
  expect(await listEntries()).toEqual([]);
  for (const directory of ['photos', 'thumbnails', 'scratch']) {
    expect(await services.ports.files.list(directory)).toEqual([]);
  }
});

test('a full disk fails the import instead of omitting photos', async () => {
  jest.spyOn(services.ports.pictures, 'writeJpeg').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(importContent(services, await buildPhotoJournal(2))).rejects.toThrow('ENOSPC');

  expect(await listEntries()).toEqual([]);
});

test('a long name is shortened so that the titles of its Days still differ', async () => {
  const name = 'Maria del Carmen Fernández de la Cruz y Borbón';

  await importContent(services, buildVCard(`FN:${name}`, 'BDAY:--0509', 'ANNIVERSARY:--0610'));

  expect(await listDays()).toMatchObject([
    { title: "Maria del Carmen Fernández d…'s birthday" },
    { title: "Maria del Carmen Fernánde…'s anniversary" },
  ]);
});

test("an imported birthday gets a birthday's reminders", async () => {
  await importContent(services, CONTACTS);

  expect((await listDays())[0]).toMatchObject({ occasion: 'birthday', reminderOffsets: [0, 7] });
});
