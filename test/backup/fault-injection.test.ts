import { createServices } from '@/services';
import { applyPendingSettings } from '@/services/backup/imported-settings';
import { CLEANUP_DELAY_MS, startLaunchCleanup } from '@/services/cleanup';
import { saveItem } from '@/services/items/save';
import { createSeededPhone } from '@/test/support/phone';
import { createTestPorts } from '@/test/support/ports';
import { makeScratchFolder, writeTempFile } from '@/test/support/scratch';

import { createSamplePhone, generatePhoto } from './sample-library';
import { exportToFile, importFile, readState } from './support';

const READ_ONLY_STATEMENT = /^\s*(SELECT|PRAGMA user_version$)/;

/**
 * Runs `operation` with a fault at write number `faultIndex` to the database, files or settings.
 * An 'error' fails that write alone; after a 'kill', every later write and deletion fails too.
 */
async function runWithFault({ database, files, keyValue }, operation, faultType, faultIndex) {
  const { remove } = files;
  const { set } = keyValue;
  let writeCount = 0;

  function throwIfKilled() {
    if (faultType === 'kill' && writeCount > faultIndex) throw new Error('The process was killed.');
  }
  function interceptWrite() {
    throwIfKilled();
    if (writeCount++ === faultIndex) throw new Error('ENOSPC');
  }

  database.beforeStatement = (sql) => READ_ONLY_STATEMENT.test(sql) || interceptWrite();
  files.beforeWrite = interceptWrite;
  files.remove = async (path) => {
    throwIfKilled();
    await remove(path);
  };
  keyValue.set = async (key, value) => {
    interceptWrite();
    await set(key, value);
  };

  const [{ status }] = await Promise.allSettled([operation()]);

  database.beforeStatement = () => {};
  Object.assign(files, { remove, beforeWrite: () => {} });
  keyValue.set = set;
  return { writeCount, hasSucceeded: status === 'fulfilled' };
}

async function relaunchAndRecover(phone) {
  const relaunchedPhone = await phone.relaunch();
  startLaunchCleanup(relaunchedPhone);
  await applyPendingSettings(relaunchedPhone);
  await phone.ports.clock.advance(CLEANUP_DELAY_MS);
  return relaunchedPhone;
}

let backupPath;
beforeAll(async () => {
  const phone = await createSamplePhone();
  await phone.lock.enable();
  backupPath = await exportToFile(phone);
});

/** The fixed name makes ids and stamps identical in every run. */
function createPhoneWithDay() {
  return createSeededPhone(
    { days: [{ id: 'trip', title: 'Local version', date: '2027-02-01' }] },
    { name: 'target' },
  );
}

async function saveDayWithPhoto(phone) {
  const photo = await phone.photos.copyIn(writeTempFile(generatePhoto('new')));
  const opened = await phone.library.get('day', 'trip');
  const edited = { title: 'Edited', coverImageId: photo.id };
  await saveItem(phone, { kind: 'day', opened, edited, photos: [photo] });
}

describe.each([
  ['a save', saveDayWithPhoto],
  ['an import', (phone) => importFile(phone, backupPath)],
])('%s', (_, operation) => {
  let oldState;
  let newState;
  let writeCount;

  async function runOnNewPhone(faultType, faultIndex) {
    const phone = await createPhoneWithDay();
    const result = await runWithFault(phone.ports, () => operation(phone), faultType, faultIndex);
    return { ...result, state: await readState(await relaunchAndRecover(phone)) };
  }

  beforeAll(async () => {
    oldState = await readState(await createPhoneWithDay());
    ({ state: newState, writeCount } = await runOnNewPhone('error', Infinity));
  });

  test('changes the state when no write fails', () => {
    expect(newState).not.toEqual(oldState);
  });

  test('leaves the state that it reports after an error at any write', async () => {
    for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
      const { state, hasSucceeded } = await runOnNewPhone('error', faultIndex);
      expect(state).toEqual(hasSucceeded ? newState : oldState);
    }
  });

  test('leaves the old or the new state after a kill at any write', async () => {
    for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
      expect([oldState, newState]).toContainEqual((await runOnNewPhone('kill', faultIndex)).state);
    }
  });
});

describe('a migration', () => {
  async function migrateWithFault(faultType, faultIndex) {
    const ports = createTestPorts({ folder: makeScratchFolder() });
    const result = await runWithFault(
      ports,
      createServices(ports).library.open,
      faultType,
      faultIndex,
    );
    ports.database.kill();
    const connection = await ports.database.open();
    const [{ user_version: version }] = await connection.all('PRAGMA user_version');
    const objects = await connection.all('SELECT sql FROM sqlite_schema');
    return { ...result, schema: { version, objects } };
  }

  test.each(['error', 'kill'])(
    'leaves the old schema after any write fails (%s)',
    async (faultType) => {
      const { writeCount } = await migrateWithFault(faultType, Infinity);
      expect.hasAssertions();
      for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
        const { schema } = await migrateWithFault(faultType, faultIndex);
        expect(schema).toEqual({ version: 0, objects: [] });
      }
    },
  );
});
