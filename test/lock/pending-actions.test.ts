import { undoImport } from '@/services/import/undo';
import { moveItem } from '@/services/items/move';
import { CancellationError, createTask } from '@/services/task';
import { prepareFile } from '@/test/backup/support';
import { buildVCard } from '@/test/import/fixtures';
import { importContent } from '@/test/import/run-import';
import { createPhone } from '@/test/support/phone';

import { createLockedPhone } from './support';

const PICNIC = { kind: 'day', id: 'picnic' };
const BACKUP_PATH = 'test/fixtures/version-1/backup.daymark';

let phone;

function leaveAndReturn() {
  phone.ports.lifecycle.become('background');
  phone.ports.lifecycle.become('active');
}

const readPicnicState = async () => (await phone.library.get('day', 'picnic')).state;

beforeEach(async () => {
  phone = await createLockedPhone();
  await phone.seed({ days: [{ id: 'picnic', title: 'Picnic', date: '2027-01-17' }] });
});

describe('Undo', () => {
  test.each([
    ['cancelled', 'archived'],
    ['authenticated', 'active'],
  ])('of archiving, %s after leaving the app, leaves the item %s', async (result, state) => {
    const undo = await moveItem(phone, PICNIC, 'archive');
    leaveAndReturn();
    phone.ports.deviceLock.nextResult = result;
    await undo();
    expect(await readPicnicState()).toBe(state);
  });

  test('outside the Archive never prompts', async () => {
    const undo = await moveItem(phone, PICNIC, 'trash');
    leaveAndReturn();
    expect(await undo()).toBe(true);
    expect(phone.ports.deviceLock.promptCount).toBe(0);
  });

  test('of trashing an archived item prompts after a relock', async () => {
    await phone.lock.unlock();
    const undo = await moveItem(phone, { kind: 'day', id: 'day' }, 'trash');
    phone.lock.relock();
    phone.ports.deviceLock.nextResult = 'cancelled';
    expect(await undo()).toBe(false);
  });

  test('of an import from another app prompts for an item archived since', async () => {
    const result = await importContent(phone, buildVCard('FN:Ann', 'BDAY:1980-03-22'));
    const [{ id }] = result.records.day;
    await moveItem(phone, { kind: 'day', id }, 'archive');
    phone.ports.deviceLock.nextResult = 'cancelled';
    await undoImport(phone, result);
    expect(await phone.library.get('day', id)).toBeDefined();
  });

  test('prompts when the item was archived after the move', async () => {
    const undo = await moveItem(phone, PICNIC, 'trash');
    await moveItem(phone, PICNIC, 'restore');
    await moveItem(phone, PICNIC, 'archive');
    phone.ports.deviceLock.nextResult = 'cancelled';
    await undo();
    expect(await readPicnicState()).toBe('archived');
  });
});

test.each(['undo', 'import'])('the guard checks a write with origin %s', async (origin) => {
  const result = phone.library.write((tx) => tx.erase('day', ['day']), origin);
  await expect(result).rejects.toThrow('lock.editRefused');
});

describe('a prepared backup import', () => {
  async function expectCancelledCommit({ commit }) {
    phone.ports.deviceLock.nextResult = 'cancelled';
    await expect(commit(createTask())).rejects.toThrow(CancellationError);
    expect(await phone.library.get('day', 'trip')).toBeUndefined();
    expect(await phone.ports.files.list('scratch')).toEqual([]);
  }

  test('commits without a second prompt', async () => {
    await (await prepareFile(phone, BACKUP_PATH)).commit(createTask());
    expect(phone.ports.deviceLock.promptCount).toBe(1);
  });

  test('prompts again after leaving the app', async () => {
    const preparedImport = await prepareFile(phone, BACKUP_PATH);
    leaveAndReturn();
    await expectCancelledCommit(preparedImport);
  });

  test('prompts when the lock was enabled after the preview', async () => {
    phone = await createPhone();
    const preparedImport = await prepareFile(phone, BACKUP_PATH);
    await phone.lock.enable();
    await expectCancelledCommit(preparedImport);
  });
});
