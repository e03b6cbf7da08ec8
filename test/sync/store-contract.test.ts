import { RECORD_VERSION } from '@/domain/records/upgrade';
import { randomBytes } from 'node:crypto';

import { createTask } from '@/services/task';
import { createPhone } from '@/test/support/phone';

import { DAY, LIBRARY, PHOTO_BYTES, readItem, readPhoto, syncInOrder } from './support/devices';
import {
  createCloudKitProvider,
  createDriveProvider,
  createMemoryProvider,
} from './support/providers';

const createChange = (id, fields = {}) => ({
  format: RECORD_VERSION,
  kind: 'category',
  record: {
    id,
    name: '家人 👨‍👩‍👧',
    color: '#086F91',
    sortIndex: 0,
    updatedAt: '2027-01-07T12:00:00.000Z',
    updatedBy: 'phone',
    ...fields,
  },
});

const createChanges = (count, fields?) =>
  Array.from({ length: count }, (_, index) => createChange(`c${index}`, fields));

const BATCH_BYTES = 250_000;

const pushChanges = (store, changes) => store.push(changes, BATCH_BYTES);

async function pullAll(store, since = null, knownRefs = []) {
  const pullPage = (cursor) => store.pull(cursor, async () => new Set(knownRefs));
  const pages = [await pullPage(since)];
  while (pages.at(-1).hasMore) pages.push(await pullPage(pages.at(-1).cursor));
  return {
    changes: pages.flatMap((page) => page.batches).flatMap((batch) => batch.changes),
    addedBlobs: pages.flatMap((page) => page.addedBlobs),
    removedRefs: pages.flatMap((page) => page.removedRefs),
    isListingStart: pages[0].isListingStart,
    cursor: pages.at(-1).cursor,
  };
}

describe.each([
  ['memory', createMemoryProvider],
  ['CloudKit', createCloudKitProvider],
  ['Drive', createDriveProvider],
])('the %s store', (_name, createProvider) => {
  let provider, writer, reader;

  beforeEach(async () => {
    provider = await createProvider();
    [writer, reader] = [provider.createStore(), provider.createStore()];
  });
  afterEach(() => provider.close?.());

  test('reports the signed-in account', async () => {
    expect((await reader.status()).accountId).toEqual(expect.any(String));
  });

  test('reports no account after signing out', async () => {
    await reader.status();
    provider.signOut();
    expect((await reader.status()).accountId).toBeNull();
  });

  test('pulls nothing from an unused account', async () => {
    expect(await pullAll(reader)).toMatchObject({ changes: [], addedBlobs: [] });
  });

  test('syncs records and photos between two devices', async () => {
    const phone = await createPhone({ ports: { syncStore: writer } });
    const tablet = await createPhone({ ports: { syncStore: reader } });
    await phone.seed(LIBRARY, [PHOTO_BYTES]);
    await syncInOrder(tablet, phone, tablet);
    expect(await readItem(tablet, DAY)).toMatchObject({ title: 'Trip' });
    expect([...(await readPhoto(tablet, 'lake'))]).toEqual([...PHOTO_BYTES]);
  });

  test('stays empty after a deletion, although another device has changes to upload', async () => {
    const phone = await createPhone({ ports: { syncStore: writer } });
    const tablet = await createPhone({ ports: { syncStore: reader } });
    await phone.seed(LIBRARY, [PHOTO_BYTES]);
    await syncInOrder(phone, tablet);
    for (const change of createChanges(8)) await pushChanges(writer, [change]);
    await phone.sync.deleteCloudData(createTask());
    await tablet.seed({ categories: [{ name: 'Family' }] });
    await syncInOrder(phone, tablet);
    expect(provider.countBlobs()).toBe(0);
  });

  describe('after a wipe', () => {
    let phone;

    beforeEach(async () => {
      phone = await createPhone({ ports: { syncStore: writer } });
      await syncInOrder(phone, phone);
      provider.wipeData();
      await syncInOrder(phone);
    });

    test('the engine detects it', () => {
      expect(phone.sync.getStatus().link).toBe('cloudWiped');
    });

    test('a confirmed upload completes', async () => {
      await phone.sync.confirmUpload();
      await syncInOrder(phone, phone);
      expect(phone.sync.getStatus().state).toBe('upToDate');
    });
  });

  describe('once initialized', () => {
    beforeEach(() => writer.initialize());

    test('lists every change across pages', async () => {
      const changes = createChanges(8);
      for (const change of changes) await pushChanges(writer, [change]);
      expect((await pullAll(reader)).changes).toEqual(changes);
    });

    test('returns only the changes after a cursor', async () => {
      await pushChanges(writer, [createChange('old')]);
      const { cursor } = await pullAll(reader);
      const changes = createChanges(8);
      for (const change of changes) await pushChanges(writer, [change]);
      expect(await pullAll(reader, cursor)).toMatchObject({ changes, isListingStart: false });
    });

    test('starts over when the cursor has expired', async () => {
      await pushChanges(writer, createChanges(1));
      const { cursor } = await pullAll(reader);
      provider.expireCursors();
      expect(await pullAll(reader, cursor)).toMatchObject({
        changes: createChanges(1),
        isListingStart: true,
      });
    });

    test('splits a large push into batches of about the given size', async () => {
      await pushChanges(writer, createChanges(150, { name: '字'.repeat(5000) }));
      const { changes, addedBlobs } = await pullAll(reader);
      expect(changes).toHaveLength(150);
      expect(Math.max(...addedBlobs.map(({ size }) => size))).toBeLessThan(BATCH_BYTES * 1.1);
    });

    test('skips the batches that the caller knows', async () => {
      const { cursor } = await pullAll(writer);
      const [{ ref }] = await pushChanges(writer, createChanges(1));
      expect((await pullAll(writer, cursor, [ref])).changes).toEqual([]);
    });

    test('returns known batches too in a full listing', async () => {
      const [{ ref }] = await pushChanges(writer, createChanges(1));
      expect((await pullAll(writer, null, [ref])).changes).toEqual(createChanges(1));
    });

    test('loses nothing when a compaction runs between two pages', async () => {
      const changes = createChanges(2, { name: 'x'.repeat(600_000) });
      const { cursor } = await pullAll(reader);
      const oldBatches = await pushChanges(writer, changes);
      let page = { cursor, batches: [] };
      while (page.batches.length === 0)
        page = await reader.pull(page.cursor, async () => new Set());
      await pushChanges(writer, changes);
      await writer.removeBlobs(oldBatches.map(({ ref }) => ref));
      expect((await pullAll(reader, page.cursor)).changes).toEqual(changes);
    });

    test('reports a batch that no longer exists', async () => {
      const [batch] = await pushChanges(writer, createChanges(1));
      await writer.removeBlobs([batch.ref]);
      expect(await reader.downloadBatches([batch])).toEqual({
        batches: [],
        missingRefs: [batch.ref],
      });
    });

    test.each([1000, 6_000_000])('stores a photo of %d bytes unchanged', async (size) => {
      const bytes = randomBytes(size);
      const blob = await writer.uploadPhoto('lake', bytes);
      expect((await pullAll(reader)).addedBlobs).toContainEqual(blob);
      expect(bytes.equals(await reader.downloadPhoto(blob))).toBe(true);
    });

    test('accepts a repeated upload', async () => {
      await writer.uploadPhoto('lake', PHOTO_BYTES);
      await expect(writer.uploadPhoto('lake', PHOTO_BYTES)).resolves.toMatchObject({ id: 'lake' });
    });

    test('reports a removed photo in the feed', async () => {
      const { ref } = await writer.uploadPhoto('lake', PHOTO_BYTES);
      const { cursor } = await pullAll(reader);
      await writer.removeBlobs([ref]);
      expect((await pullAll(reader, cursor)).removedRefs).toEqual([ref]);
    });

    test('returns null for a missing photo', async () => {
      expect(await reader.downloadPhoto({ ref: 'missing', size: 1 })).toBeNull();
    });

    test('accepts the removal of a missing photo', async () => {
      await expect(writer.removeBlobs(['missing'])).resolves.toBeUndefined();
    });

    test('rejects a pull while offline', async () => {
      provider.state.isOffline = true;
      await expect(writer.pull(null)).rejects.toMatchObject({ code: 'offline' });
    });

    test('rejects a push to a full account', async () => {
      provider.state.isFull = true;
      await expect(pushChanges(writer, createChanges(1))).rejects.toMatchObject({
        code: 'quotaExceeded',
      });
    });

    test('rejects a push after signing out', async () => {
      provider.signOut();
      await expect(pushChanges(writer, createChanges(1))).rejects.toMatchObject({
        code: 'signedOut',
      });
    });
  });
});
