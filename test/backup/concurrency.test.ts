import { CLEANUP_DELAY_MS, startLaunchCleanup } from '@/services/cleanup';
import { CancellationError, createTask } from '@/services/task';
import { updateItem } from '@/test/support/records';
import { createTaskCancelledAt } from '@/test/support/tasks';
import { eraseItem } from '@/test/sync/support/devices';

import { createSamplePhone } from './sample-library';
import { exportToFile, loadBackup, prepareFile } from './support';

let phone;
beforeEach(async () => (phone = await createSamplePhone()));

/** Awaits `action` once, after the first read of `table`. It would deadlock if the queue were held. */
function runAfterExportRead(table, action) {
  const { database } = phone.ports;
  const { open } = database;
  let actionResult;
  database.open = async (file) => {
    const sql = await open(file);
    async function all(query, params) {
      const rows = await sql.all(query, params);
      if (query.includes(`FROM ${table}`)) await (actionResult ??= action());
      return rows;
    }
    return { ...sql, all };
  };
}

test('an export keeps an entry that is erased meanwhile, with its photos', async () => {
  const expected = await loadBackup(await exportToFile(phone));
  runAfterExportRead('days', () => eraseItem(phone, { kind: 'entry', id: 'first' }));

  const actual = await loadBackup(await exportToFile(phone));

  expect(await phone.library.get('entry', 'first')).toBeUndefined();
  expect(actual.data).toEqual(expected.data);
});

describe("the export's copy of the database", () => {
  test('is deleted after the export', async () => {
    await exportToFile(phone);
    expect(await phone.ports.database.exists('export')).toBe(false);
  });

  test('is deleted after a cancellation', async () => {
    await expect(exportToFile(phone, createTaskCancelledAt(1))).rejects.toThrow(CancellationError);
    expect(await phone.ports.database.exists('export')).toBe(false);
  });

  test('is deleted by the launch after a kill', async () => {
    await phone.ports.database.copy('library', 'export');
    startLaunchCleanup(phone);
    await phone.ports.clock.advance(CLEANUP_DELAY_MS);
    expect(await phone.ports.database.exists('export')).toBe(false);
  });
});

test('an import keeps in the Trash an edit made while it was planning', async () => {
  const backupPath = await exportToFile(phone);
  const preparedImport = await prepareFile(phone, backupPath);
  const { write } = phone.library;
  jest.spyOn(phone.library, 'write').mockImplementationOnce(async (...args) => {
    await updateItem(phone, { kind: 'day', id: 'trip' }, { title: 'Edited' });
    return write(...args);
  });

  await preparedImport.commit(createTask());

  expect(await phone.library.select('day', "WHERE copyOf = 'trip'")).toMatchObject([
    { title: 'Edited', state: 'trashed' },
  ]);
});
