import { setTimeout as delay } from 'node:timers/promises';

import { addDays } from '@/domain/calendar/iso-date';
import { KINDS } from '@/domain/records/kinds';
import { PartialImportError } from '@/services/import/rollback';
import { undoImport } from '@/services/import/undo';
import { CancellationError, createTask } from '@/services/task';
import { createPhone } from '@/test/support/phone';
import { createTaskCancelledAt } from '@/test/support/tasks';
import { createSyncedPair, syncInOrder } from '@/test/sync/support/devices';

import { buildJournal, buildZip } from './fixtures';
import { importContent } from './run-import';

const listOf = (length, buildValue) => Array.from({ length }, (_, index) => buildValue(index));

/** Each title and date occurs twice, in different steps. */
const CSV = [
  'title,date,category,note',
  ...listOf(120, (index) => `Day ${index % 60},2027-01-17,Group ${index % 50},Note ${index}`),
].join('\n');

const JOURNAL = buildJournal(
  ...listOf(30, (index) => ({ text: `Entry ${index}`, photos: [{ md5: `a${index}` }] })),
);

function buildJournalZip() {
  const photos = listOf(30, (index) => [`photos/a${index}.jpeg`, `photo ${index}`]);
  return buildZip({ 'Travel.json': JOURNAL, ...Object.fromEntries(photos) });
}

function buildLoopZip() {
  const rows = listOf(200, (index) => `${addDays('2027-01-06', -index)},YES_MANUAL`);
  return buildZip({
    'Habits.csv': 'Position,Name,Archived?\n001,Stretch,false\n002,Run,true',
    '001 Stretch/Checkmarks.csv': rows.join('\n'),
    '002 Run/Checkmarks.csv': rows.join('\n'),
  });
}

/** The archived Goal of the Loop export is then locked. */
async function createLockedPhone() {
  const phone = await createPhone();
  await phone.settings.update({ archiveLock: true });
  await phone.sync.syncNow();
  return phone;
}

async function readState({ library, ports }) {
  const state = {
    tombstones: await library.all('SELECT * FROM tombstones ORDER BY id'),
    photoFiles: await ports.files.list('photos'),
  };
  for (const kind of KINDS) state[kind] = await library.select(kind, 'ORDER BY id');
  return state;
}

/** Without what differs between two devices: stamps, sort indexes and the ids of photos. */
async function readContent(phone) {
  const { category, day, entry, photo, goal, checkIn } = await readState(phone);
  return {
    ids: [...category, ...goal, ...checkIn].map(({ id }) => id),
    days: day.map(({ id, note, categoryId }) => [id, note, categoryId]),
    entries: entry.map(({ id, text, photoIds }) => [id, text, photoIds.length]),
    photoCount: photo.length,
  };
}

/** Returns a function that counts the attempts to commit. */
function failCommits({ ports: { database } }, shouldFail = (_commitIndex) => false) {
  let commitCount = 0;
  database.beforeStatement = (sql) => {
    if (sql === 'COMMIT' && shouldFail(commitCount++)) throw new Error('ENOSPC');
  };
  return () => commitCount;
}

describe.each([
  ['a CSV file', async () => CSV],
  ['a Day One zip', buildJournalZip],
  ['a Loop export', buildLoopZip],
])('the import of %s', (_, buildContent) => {
  let content, completeContent, stepCount;

  beforeAll(async () => {
    const phone = await createLockedPhone();
    const countCommits = failCommits(phone);
    content = await buildContent();
    await importContent(phone, content);
    stepCount = countCommits();
    completeContent = await readContent(phone);
  });

  async function killAtStep(phone, stepIndex) {
    failCommits(phone, (commitIndex) => commitIndex >= stepIndex);
    await expect(importContent(phone, content)).rejects.toThrow(PartialImportError);
    failCommits(phone);
    return phone.relaunch();
  }

  test('takes several transactions', () => {
    expect(stepCount).toBeGreaterThan(1);
  });

  test('leaves nothing after a failure in any step', async () => {
    const phone = await createLockedPhone();
    const initialState = await readState(phone);
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      failCommits(phone, (commitIndex) => commitIndex === stepIndex);
      await expect(importContent(phone, content)).rejects.toThrow('ENOSPC');
      expect(await readState(phone)).toEqual(initialState);
    }
  });

  test('restores the tombstones that it replaced when cancelled', async () => {
    const phone = await createLockedPhone();
    phone.ports.syncStore.signIn();
    await undoImport(phone, await importContent(phone, content));
    const initialState = await readState(phone);

    const result = importContent(phone, content, createTaskCancelledAt(100));

    await expect(result).rejects.toThrow(CancellationError);
    expect(initialState.tombstones).not.toEqual([]);
    expect(await readState(phone)).toEqual(initialState);
  });

  test('is completed by another after a kill at any step', async () => {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      const phone = await killAtStep(await createLockedPhone(), stepIndex);
      await importContent(phone, content);
      expect(await readContent(phone)).toEqual(completeContent);
    }
  });

  test('is completed after a kill that followed an Undo', async () => {
    const firstRun = await createLockedPhone();
    firstRun.ports.syncStore.signIn();
    await undoImport(firstRun, await importContent(firstRun, content));
    await firstRun.sync.setEnabled(false);
    await firstRun.sync.syncNow();
    const phone = await killAtStep(firstRun, stepCount - 1);

    await importContent(phone, content);

    expect(await readContent(phone)).toEqual(completeContent);
  });
});

test('a cancelled import restores the entries that it gave photos', async () => {
  const phone = await createPhone();
  await importContent(phone, JOURNAL);
  const initialState = await readState(phone);

  const result = importContent(phone, await buildJournalZip(), createTaskCancelledAt(100));

  await expect(result).rejects.toThrow(CancellationError);
  expect(await readState(phone)).toEqual(initialState);
});

test('a read runs between the steps of an import', async () => {
  const phone = await createPhone();
  let dayCount;
  const task = createTask({ onProgress: () => (dayCount ??= phone.library.count('day')) });

  await importContent(phone, CSV, task);

  expect(await dayCount).toBe(40);
});

test('categories that different steps create get different colours', async () => {
  const phone = await createPhone();
  const rows = listOf(120, (index) => `Day ${index},2027-01-17,Group ${Math.floor(index / 40)}`);

  await importContent(phone, ['title,date,category', ...rows].join('\n'));

  const categories = await phone.library.select('category');
  expect(new Set(categories.map(({ color }) => color)).size).toBe(3);
});

describe('with a sync requested after each step', () => {
  let phone, tablet;
  beforeEach(async () => ({ phone, tablet } = await createSyncedPair({})));

  async function importOnPhone({ cancelPercent = Infinity }) {
    const controller = new AbortController();
    function onProgress(percent) {
      void phone.sync.syncNow();
      if (percent >= cancelPercent) controller.abort();
    }
    const task = createTask({ signal: controller.signal, onProgress });
    await Promise.allSettled([importContent(phone, CSV, task)]);
    await syncInOrder(phone, tablet);
  }

  test('a finished import reaches another device', async () => {
    await importOnPhone({});

    expect(await tablet.library.count('day')).toBe(120);
  });

  test('a cancelled import leaves nothing on another device', async () => {
    const initialState = await readState(tablet);

    await importOnPhone({ cancelPercent: 100 });

    expect(await readState(tablet)).toEqual(initialState);
  });

  test("a cancelled import keeps another device's unsynced import of the file", async () => {
    await importContent(tablet, CSV);
    const initialState = await readState(tablet);

    await importOnPhone({ cancelPercent: 100 });

    expect(await readState(tablet)).toEqual(initialState);
  });
});

describe('Undo', () => {
  test('removes the rest when repeated after a failure', async () => {
    const { phone } = await createSyncedPair({});
    const initialContent = await readContent(phone);
    const result = await importContent(phone, CSV);
    failCommits(phone, (commitIndex) => commitIndex === 1);
    await expect(undoImport(phone, result)).rejects.toThrow('ENOSPC');

    await undoImport(phone, result);

    expect(await readContent(phone)).toEqual(initialContent);
  });

  test('removes nothing when the prompt for its last step is cancelled', async () => {
    const phone = await createLockedPhone();
    const result = await importContent(phone, await buildLoopZip());
    phone.ports.deviceLock.nextResult = 'cancelled';

    await undoImport(phone, result);

    expect(await phone.library.count('goal')).toBe(2);
  });

  test("keeps another device's items when the device comes online between steps", async () => {
    const { phone, tablet } = await createSyncedPair({});
    await importContent(tablet, CSV);
    phone.ports.syncStore.condition = 'signed out';
    const result = await importContent(phone, CSV);
    function reportProgress() {
      phone.ports.syncStore.signIn();
      // A paused sync does not finish before Undo does.
      return Promise.race([phone.sync.syncNow(), delay(200)]);
    }

    await undoImport(phone, result, { ...createTask(), reportProgress });
    await syncInOrder(phone, tablet);

    expect(await tablet.library.count('day', "WHERE state = 'active'")).toBe(120);
    expect(await tablet.library.count('category')).toBe(50);
  });
});
