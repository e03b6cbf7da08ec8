import { DAY_MS } from '@/constants/time';
import { removeExpiredData } from '@/services/cleanup';
import { moveItem } from '@/services/items/move';
import { createTask } from '@/services/task';
import { createPhone } from '@/test/support/phone';
import { updateItem } from '@/test/support/records';
import {
  createSignedInDevice,
  eraseItem,
  readItem,
  readPhoto,
  syncInOrder,
} from '@/test/sync/support/devices';

import { createSamplePhone, generatePhoto } from './sample-library';
import { exportToFile, importFile, prepareFile } from './support';

const TRIP = { kind: 'day', id: 'trip' };
const ENTRY = { kind: 'entry', id: 'first' };
const GOAL = { kind: 'goal', id: 'read' };
const MOMENT = { kind: 'moment', id: 'launch' };
const CHECK_IN = { kind: 'checkIn', id: 'read_2027-01-05' };
const VERSION_1_BACKUP = 'test/fixtures/version-1/backup.daymark';

let phone;
let backupPath;

const listCopies = ({ library }, kind) => library.select(kind, 'WHERE copyOf IS NOT NULL');

beforeEach(async () => {
  phone = await createSamplePhone();
  backupPath = await exportToFile(phone);
  await phone.ports.clock.advance(DAY_MS);
});

describe('copies', () => {
  test('newer text and photos reach the Trash of every device', async () => {
    phone.ports.syncStore.signIn();
    const tablet = await createSignedInDevice(phone.ports.syncStore.cloud);
    await phone.seed({ photos: [{ id: 'snow' }] }, [generatePhoto('snow')]);
    await updateItem(phone, ENTRY, { text: 'Newer', photoIds: ['snow'] });
    await syncInOrder(phone, tablet);

    await importFile(phone, backupPath);
    await syncInOrder(phone, tablet);

    for (const device of [phone, tablet]) {
      await removeExpiredData(device);
      expect(await readItem(device, ENTRY)).toMatchObject({ text: 'First snow', photoIds: [] });
      expect(await listCopies(device, 'entry')).toMatchObject([
        { state: 'trashed', copyOf: 'first', text: 'Newer', photoIds: ['snow'] },
      ]);
      expect(await readPhoto(device, 'snow')).toEqual(generatePhoto('snow'));
    }
  });

  test('text that changes while the preview is open is copied', async () => {
    const { commit } = await prepareFile(phone, backupPath);
    await updateItem(phone, ENTRY, { text: 'Newer' });
    await commit(createTask());
    expect(await listCopies(phone, 'entry')).toMatchObject([{ text: 'Newer' }]);
  });

  test('repeating an import makes no second copy', async () => {
    await updateItem(phone, ENTRY, { text: 'Newer' });
    await importFile(phone, backupPath);
    await importFile(phone, backupPath);
    expect(await listCopies(phone, 'entry')).toHaveLength(1);
  });

  test('a newer backup makes no copy of the text that it supersedes', async () => {
    const tablet = await createPhone();
    await importFile(tablet, backupPath);
    await updateItem(phone, ENTRY, { text: 'Newer' });
    await importFile(tablet, await exportToFile(phone));
    expect(await readItem(tablet, ENTRY)).toMatchObject({ text: 'Newer' });
    expect(await listCopies(tablet, 'entry')).toEqual([]);
  });

  test.each([{ note: 'Chapter 3' }, { amount: 12 }, { isSkipped: true }])(
    'a check-in with %j is kept in a copy of its Goal',
    async (edit) => {
      await updateItem(phone, CHECK_IN, edit);
      await importFile(phone, backupPath);
      const [copy] = await listCopies(phone, 'goal');
      expect(
        await phone.library.select('checkIn', 'WHERE goalId = ? ORDER BY day', [copy.id]),
      ).toMatchObject([{ day: '2027-01-05', ...edit }, { day: '2027-01-06' }]);
    },
  );
});

test('the preview lists the replaced items, those with a copy first', async () => {
  await updateItem(phone, TRIP, { pinned: false });
  await updateItem(phone, ENTRY, { text: 'Newer' });
  await updateItem(phone, CHECK_IN, { amount: 12 });
  expect((await prepareFile(phone, backupPath)).summary.replacedItems).toMatchObject([
    { stored: { text: 'Newer' }, copyScope: 'item' },
    { stored: { title: 'Read' }, copyScope: 'itemAndCheckIns' },
    { stored: { id: 'trip' }, copyScope: 'none' },
  ]);
});

describe('the Archive', () => {
  beforeEach(() => moveItem(phone, TRIP, 'archive'));

  test.each([
    ['is archived', async () => {}],
    ['was trashed from it', () => moveItem(phone, TRIP, 'trash')],
    ['was erased from it', () => eraseItem(phone, TRIP)],
  ])('holds an imported item that %s', async (_, change) => {
    await change();
    await importFile(phone, backupPath);
    expect(await readItem(phone, TRIP)).toMatchObject({ state: 'archived' });
  });

  test('keeps an item that is trashed in the backup', async () => {
    await moveItem(phone, MOMENT, 'restore');
    await importFile(phone, backupPath);
    expect(await readItem(phone, MOMENT)).toMatchObject({ state: 'archived', trashedAt: null });
  });

  test('covers the copy of an archived item', async () => {
    await updateItem(phone, TRIP, { note: 'Secret' });
    await importFile(phone, backupPath);
    expect(await listCopies(phone, 'day')).toMatchObject([
      { note: 'Secret', trashedFrom: 'archived' },
    ]);
  });
});

describe('a version 1 backup', () => {
  test.each([
    [TRIP, { occasion: 'birthday', repeatInterval: 3, reminderMonths: [2] }],
    [MOMENT, { timeZone: 'Asia/Tokyo', alertMinutes: [5], ignoresDnd: true }],
    [ENTRY, { dayId: 'trip' }],
    [GOAL, { color: '#336699', unit: 'pages' }],
    [CHECK_IN, { amount: 12, note: 'Chapter 3' }],
  ])('keeps the version 2 fields of %j', async (ref, fields) => {
    await updateItem(phone, ref, fields);
    await importFile(phone, VERSION_1_BACKUP);
    expect(await readItem(phone, ref)).toMatchObject(fields);
  });

  test('keeps only the previous starts that precede the restored date', async () => {
    await updateItem(phone, TRIP, {
      date: '2027-02-01',
      previousStarts: ['2026-01-01', '2027-01-17'],
    });
    await importFile(phone, VERSION_1_BACKUP);
    expect(await readItem(phone, TRIP)).toMatchObject({ previousStarts: ['2026-01-01'] });
  });

  test('clears a repeatUntil that precedes the restored date', async () => {
    await updateItem(phone, TRIP, { date: '2026-01-01', repeatUntil: '2026-06-01' });
    await importFile(phone, VERSION_1_BACKUP);
    expect(await readItem(phone, TRIP)).toMatchObject({ date: '2027-01-17', repeatUntil: null });
  });
});
