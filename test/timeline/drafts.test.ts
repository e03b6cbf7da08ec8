import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { sweepPhotoFiles } from '@/services/cleanup/photo-sweep';
import { copyPictures } from '@/services/photos/pick';
import { getNewDraftKey, readDrafts, recoverDrafts } from '@/services/timeline/drafts';
import { createEditSession } from '@/services/timeline/edit-session';
import { createBlankEntry } from '@/services/timeline/entries';
import { createPhone } from '@/test/support/phone';
import { makeScratchFolder, writeTempFile } from '@/test/support/scratch';

let device;
beforeEach(async () => {
  device = await createPhone();
});

const createPictureFile = () => writeTempFile('pixels', 'picture.jpg');

async function openSession(draftKey = getNewDraftKey('entry')) {
  const entry =
    (await device.library.get('entry', draftKey)) ?? (await createBlankEntry(device, {}));
  const draft = (await readDrafts(device)).get(draftKey);
  return createEditSession(device, { entry, draftKey, draft });
}

async function editAndAutosave(session, changes) {
  const fields = { ...session.initialFields, ...changes };
  session.updateFields(fields);
  await device.ports.clock.advance(1000);
  return fields;
}

async function addPhoto(session) {
  const photo = await device.photos.copyIn(createPictureFile());
  session.addPhoto(photo);
  return photo.id;
}

const countDraftRows = async () => (await device.library.all('SELECT key FROM drafts')).length;

describe('a new entry', () => {
  test('its draft survives a kill', async () => {
    await editAndAutosave(await openSession(), { text: 'First snow' });
    device = await device.relaunch();
    expect((await openSession()).initialFields.text).toBe('First snow');
  });

  test('its draft keeps its date when restored on a later day', async () => {
    await editAndAutosave(await openSession(), { text: 'First snow' });
    device.ports.clock.set('2027-01-09T12:00:00Z');
    expect((await openSession()).initialFields.date).toBe('2027-01-07');
  });

  test('saving a restored draft commits its photo records', async () => {
    const session = await openSession();
    const photoId = await addPhoto(session);
    await editAndAutosave(session, { photoIds: [photoId] });
    device = await device.relaunch();
    const restoredSession = await openSession();
    await restoredSession.saveEntry(restoredSession.initialFields);
    expect(await device.library.get('photo', photoId)).toMatchObject({ width: 4, height: 3 });
  });

  test('the photo sweep keeps only the files that the draft still uses', async () => {
    const session = await openSession();
    const keptId = await addPhoto(session);
    await addPhoto(session);
    await editAndAutosave(session, { photoIds: [keptId] });
    await sweepPhotoFiles(await device.relaunch());
    expect(await device.ports.files.list('photos')).toEqual([`${keptId}.jpg`]);
  });

  test('a scheduled autosave does not recreate the draft after a save', async () => {
    const session = await openSession();
    const fields = await editAndAutosave(session, { text: 'First' });
    session.updateFields({ ...fields, text: 'First snow' });
    await session.saveEntry({ ...fields, text: 'First snow' });
    await device.ports.clock.advance(1000);
    expect(await countDraftRows()).toBe(0);
  });

  test('discarding deletes the draft', async () => {
    const session = await openSession();
    await editAndAutosave(session, { text: 'First snow' });
    await session.discardDraft();
    expect(await countDraftRows()).toBe(0);
  });

  test('reverting every edit deletes the draft', async () => {
    const session = await openSession();
    await editAndAutosave(session, { text: 'First snow' });
    await editAndAutosave(session, { text: '' });
    expect(await countDraftRows()).toBe(0);
  });

  test('a failed save keeps the draft', async () => {
    const session = await openSession();
    const fields = await editAndAutosave(session, { text: 'First snow' });
    device.ports.database.beforeStatement = (sql) => {
      if (sql.includes('INTO entries')) throw new Error('database or disk is full');
    };
    await expect(session.saveEntry(fields)).rejects.toThrow('disk is full');
    expect(await countDraftRows()).toBe(1);
  });

  test('saving twice makes one entry with two photos', async () => {
    const session = await openSession();
    const photoIds = [await addPhoto(session), await addPhoto(session)];
    const fields = { ...session.initialFields, photoIds };
    await Promise.all([session.saveEntry(fields), session.saveEntry(fields)]);
    expect(await device.library.select('entry')).toMatchObject([{ photoIds }]);
    expect(await device.ports.files.list('photos')).toHaveLength(2);
  });

  test('photos picked while Android killed the process join the draft', async () => {
    await (await openSession()).setPickerOpen(true);
    device = await device.relaunch();
    device.ports.pictures.recoverPicked = async () => [{ uri: createPictureFile() }];
    await recoverDrafts(device);
    expect((await openSession()).initialFields.photoIds).toHaveLength(1);
  });

  test("another screen's recovered photos do not join the draft", async () => {
    await editAndAutosave(await openSession(), { text: 'First snow' });
    device.ports.pictures.recoverPicked = async () => [{ uri: createPictureFile() }];
    await recoverDrafts(device);
    expect((await openSession()).initialFields.photoIds).toEqual([]);
  });
});

describe('a stored entry', () => {
  const seedEntry = (fields = {}) =>
    device.seed({ entries: [{ id: 'snow', date: '2027-01-02', text: 'Snow', ...fields }] });

  beforeEach(async () => {
    await seedEntry();
    await editAndAutosave(await openSession('snow'), { text: 'First snow' });
  });

  test('its draft overrides only the edited fields', async () => {
    await seedEntry({ date: '2027-01-03' });
    const expected = { text: 'First snow', date: '2027-01-03' };
    expect((await openSession('snow')).initialFields).toMatchObject(expected);
  });

  test('its draft is behind Archive Lock once it is archived', async () => {
    await seedEntry({ state: 'archived' });
    await device.lock.enable();
    expect((await readDrafts(device)).has('snow')).toBe(false);
    await device.lock.unlock();
    expect((await readDrafts(device)).has('snow')).toBe(true);
  });

  test('its draft is deleted at launch once sync has removed it', async () => {
    await device.library.write((tx) => tx.drop('entry', ['snow']), 'sync');
    await recoverDrafts(device);
    expect(await countDraftRows()).toBe(0);
  });
});

describe('copying pictures', () => {
  const toPictures = (paths) => paths.map((uri) => ({ uri }));

  test('an unreadable picture does not stop the others', async () => {
    const photos = [];
    const paths = [join(makeScratchFolder(), 'missing.jpg'), createPictureFile()];
    const { failures } = await copyPictures(device, toPictures(paths), 9, (photo) =>
      photos.push(photo),
    );
    expect({ copied: photos.length, failed: failures.length }).toEqual({ copied: 1, failed: 1 });
  });

  test('deletes every copy that the picker made, also one that did not fit', async () => {
    const paths = [createPictureFile(), createPictureFile()];
    await copyPictures(device, toPictures(paths), 1, jest.fn());
    expect(device.ports.pictures.deletedPaths).toEqual(paths);
  });

  test('a photo resolves after the documents directory moves', async () => {
    const session = await openSession();
    const photoId = await addPhoto(session);
    await session.saveEntry({ ...session.initialFields, photoIds: [photoId] });
    const oldDirectory = join(device.ports.files.root, 'photos');
    device.ports.files.root = makeScratchFolder();
    cpSync(oldDirectory, join(device.ports.files.root, 'photos'), { recursive: true });
    rmSync(oldDirectory, { recursive: true });
    device = await device.relaunch();
    expect(readFileSync(await device.photos.uri(photoId, 'full'), 'utf8')).toBe('pixels');
  });
});

test('saving a restored draft keeps a copy of text that synced in after the draft', async () => {
  const otherDevice = await createPhone();
  device.ports.syncStore.signIn();
  otherDevice.ports.syncStore.signIn(device.ports.syncStore.cloud);
  await device.seed({ entries: [{ id: 'entry', date: '2027-01-01', text: 'Original' }] });
  await device.sync.syncNow();
  await otherDevice.sync.syncNow();
  await editAndAutosave(await openSession('entry'), { text: 'Draft' });
  const syncedEntry = await otherDevice.library.get('entry', 'entry');
  await otherDevice.library.write((tx) => tx.save('entry', { ...syncedEntry, text: 'Remote' }));
  await otherDevice.sync.syncNow();
  device = await device.relaunch();
  await device.sync.syncNow();

  const session = await openSession('entry');
  await session.saveEntry(session.initialFields);

  expect(await device.library.select('entry', 'ORDER BY state')).toMatchObject([
    { text: 'Draft', state: 'active' },
    { text: 'Remote', state: 'trashed' },
  ]);
});
