import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import { moveItem } from '@/services/items/move';
import { deleteTimeline } from '@/services/timeline/delete-timeline';
import { createBlankEntry } from '@/services/timeline/entries';
import { listEntriesOnThisDay } from '@/services/timeline/on-this-day';
import { readTimelineSummaries } from '@/services/timeline/summaries';
import { saveTimeline } from '@/services/timeline/timelines';
import { BOOK_SUMMARY_QUERY } from '@/stores/memory-export-queries';
import { followQuery } from '@/stores/query';
import { exportToFile, importFile } from '@/test/backup/support';
import { createPhone } from '@/test/support/phone';
import { shelvedItems } from '@/test/support/shelved-items';

let device;
beforeEach(async () => {
  device = await createPhone();
  await device.pack.buy();
  await device.seed({
    timelines: [{ id: 'travel', name: 'Travel' }],
    entries: [
      { id: 'kyoto', timelineId: 'travel', date: '2026-04-01', photoIds: ['temple'] },
      { id: 'secret', timelineId: 'travel', date: '2026-04-02', state: 'archived' },
    ],
  });
});

const getEntry = (id) => device.library.get('entry', id);
const countEntries = async (id, core = device) =>
  (await readTimelineSummaries(core)).get(id).entryCount;

describe('the Default Timeline', () => {
  test('cannot be renamed', async () => {
    const rename = saveTimeline(device, DEFAULT_TIMELINE_ID, { name: 'Mine', icon: 'paw' });
    await expect(rename).rejects.toThrow('timeline.defaultIsFixed');
  });

  test('cannot be deleted', async () => {
    const deletion = deleteTimeline(device, DEFAULT_TIMELINE_ID, 'trash');
    await expect(deletion).rejects.toThrow('timeline.defaultIsFixed');
  });
});

describe('deleting a timeline', () => {
  test('moved entries keep their state', async () => {
    await deleteTimeline(device, 'travel', 'moveToDefault');
    expect([await getEntry('kyoto'), await getEntry('secret')]).toMatchObject([
      { state: 'active' },
      { state: 'archived' },
    ]);
  });

  test('moved entries are listed in the Default Timeline', async () => {
    await deleteTimeline(device, 'travel', 'moveToDefault');
    expect(await countEntries(DEFAULT_TIMELINE_ID)).toBe(1);
  });

  test.each(['trash', 'moveToDefault'])(
    'Undo after %s also reaches a device that saw the deletion',
    async (disposition) => {
      const otherDevice = await createPhone();
      device.ports.syncStore.signIn();
      otherDevice.ports.syncStore.signIn(device.ports.syncStore.cloud);
      const undo = await deleteTimeline(device, 'travel', disposition);
      for (const { sync } of [device, otherDevice]) await sync.syncNow();
      await undo();
      for (const { sync } of [device, otherDevice]) await sync.syncNow();

      expect(await otherDevice.library.get('timeline', 'travel')).toMatchObject({ name: 'Travel' });
      expect(await otherDevice.library.select('entry', 'ORDER BY id')).toMatchObject([
        { timelineId: 'travel', state: 'active' },
        { timelineId: 'travel', state: 'archived' },
      ]);
    },
  );

  test('another device lists moved entries in the Default Timeline', async () => {
    const otherDevice = await createPhone();
    device.ports.syncStore.signIn();
    otherDevice.ports.syncStore.signIn(device.ports.syncStore.cloud);
    for (const { sync } of [device, otherDevice]) await sync.syncNow();
    await deleteTimeline(device, 'travel', 'moveToDefault');
    for (const { sync } of [device, otherDevice]) await sync.syncNow();

    expect(await countEntries(DEFAULT_TIMELINE_ID, otherDevice)).toBe(1);
  });

  test('a later backup restores moved entries into the Default Timeline', async () => {
    await deleteTimeline(device, 'travel', 'moveToDefault');
    const newDevice = await createPhone();
    await importFile(newDevice, await exportToFile(device));

    expect(await countEntries(DEFAULT_TIMELINE_ID, newDevice)).toBe(1);
  });

  test('an earlier backup restores the timeline with its entries', async () => {
    const backupPath = await exportToFile(device);
    await deleteTimeline(device, 'travel', 'moveToDefault');
    await importFile(device, backupPath);

    expect([await countEntries('travel'), await countEntries(DEFAULT_TIMELINE_ID)]).toEqual([1, 0]);
  });

  test("moved entries refresh the summary of the Default Timeline's year book", async () => {
    const read = jest.fn(BOOK_SUMMARY_QUERY.read);
    const query = { ...BOOK_SUMMARY_QUERY, read };
    const unsubscribe = followQuery(device, query, [DEFAULT_TIMELINE_ID, '2026'], jest.fn());
    const initialSummary = await read.mock.results[0].value;
    await deleteTimeline(device, 'travel', 'moveToDefault');
    unsubscribe();

    expect(await read.mock.results.at(-1).value).not.toEqual(initialSummary);
  });

  test('Undo leaves an entry that was already in the Trash', async () => {
    await moveItem(device, { kind: 'entry', id: 'kyoto' }, 'trash');
    const undo = await deleteTimeline(device, 'travel', 'trash');
    await undo();
    expect(await getEntry('kyoto')).toMatchObject({ state: 'trashed' });
  });

  test('deleted entries go to the Trash with their previous state', async () => {
    await deleteTimeline(device, 'travel', 'trash');
    expect([await getEntry('kyoto'), await getEntry('secret')]).toMatchObject([
      { state: 'trashed', trashedFrom: 'active' },
      { state: 'trashed', trashedFrom: 'archived' },
    ]);
  });

  test('deleted entries restore into the Default Timeline', async () => {
    await deleteTimeline(device, 'travel', 'trash');
    await moveItem(device, { kind: 'entry', id: 'kyoto' }, 'restore');
    expect(await countEntries(DEFAULT_TIMELINE_ID)).toBe(1);
  });

  test('cancelling the Archive Lock prompt keeps the timeline', async () => {
    await device.lock.enable();
    device.ports.deviceLock.nextResult = 'cancelled';
    expect(await deleteTimeline(device, 'travel', 'trash')).toBeNull();
    expect(await device.library.get('timeline', 'travel')).toBeDefined();
  });

  test('authenticating allows deleting a timeline with archived entries', async () => {
    await device.lock.enable();
    await deleteTimeline(device, 'travel', 'trash');
    expect(await getEntry('secret')).toMatchObject({ state: 'trashed' });
  });

  test('a timeline without archived entries needs no authentication', async () => {
    await device.seed({ timelines: [{ id: 'garden', name: 'Garden' }] });
    await device.lock.enable();
    await deleteTimeline(device, 'garden', 'trash');
    expect(device.ports.deviceLock.promptCount).toBe(0);
  });
});

test('a summary covers only active entries', async () => {
  expect((await readTimelineSummaries(device)).get('travel')).toEqual({
    entryCount: 1,
    latestDate: '2026-04-01',
  });
});

describe('a new entry', () => {
  test('takes a valid date and timeline from the link', async () => {
    const params = { date: '2020-02-29', timelineId: 'travel' };
    expect(await createBlankEntry(device, params)).toMatchObject(params);
  });

  test.each([
    { date: '2027-02-30', timelineId: 'missing' },
    { date: ['2027-01-01'], timelineId: ['travel'] },
    { date: null, timelineId: '' },
  ])('ignores the invalid link parameters %j', async (params) => {
    const expected = { date: '2027-01-07', timelineId: DEFAULT_TIMELINE_ID };
    expect(await createBlankEntry(device, params)).toMatchObject(expected);
  });

  test('gets an id that sorts after earlier ones', async () => {
    const ids = [];
    for (let index = 0; index < 8; index++) {
      ids.push((await createBlankEntry(device, {})).id);
      await device.ports.clock.advance(1);
    }
    expect(ids).toEqual([...ids].sort());
  });
});

describe('On This Day', () => {
  const seedDates = (...dates) => device.seed({ entries: dates.map((date) => ({ date })) });
  const listDates = async (today) =>
    (await listEntriesOnThisDay(device, today)).map(({ date }) => date);

  test('lists only this date in earlier years, newest first', async () => {
    await seedDates('2019-01-07', '2026-01-07', '2026-01-08', '2027-01-07', '2028-01-07');
    expect(await listDates('2027-01-07')).toEqual(['2026-01-07', '2019-01-07']);
  });

  test('omits archived and trashed entries', async () => {
    await device.seed(shelvedItems('Hidden', '2026-01-07'));
    expect(await listDates('2027-01-07')).toEqual([]);
  });

  test.each([
    ['2027-02-28', ['2024-02-29']],
    ['2028-02-28', []],
    ['2028-02-29', ['2024-02-29']],
  ])('a 29 February entry on %s gives %j', async (today, expectedDates) => {
    await seedDates('2024-02-29');
    expect(await listDates(today)).toEqual(expectedDates);
  });
});
