import { copyFileSync, readdirSync, readFileSync } from 'node:fs';

import { createTask } from '@/services/task';
import { FIXTURE_PASSWORD } from '@/test/fixtures/records';
import { createPhone } from '@/test/support/phone';
import { createTestDatabase } from '@/test/support/ports/database';
import { makeScratchFolder, writeTempFile } from '@/test/support/scratch';
import { createSignedInDevice } from '@/test/sync/support/devices';

import { ERASED_RECORDS } from './sample-library';
import { importFile, prepareFile, readState } from './support';

const VERSIONS = readdirSync('test/fixtures').filter((name) => name.startsWith('version-'));
/** These fields of version 1 become `history`. */
const CONVERTED_STAMP_FIELDS = ['contentSeen', 'detailsStamp', 'stateBy'];

describe.each(VERSIONS)('%s', (version) => {
  const directory = `test/fixtures/${version}`;
  const expected = JSON.parse(readFileSync(`${directory}/expected.json`, 'utf8'), (name, value) =>
    CONVERTED_STAMP_FIELDS.includes(name) ? undefined : value,
  );

  function openFixtureDatabase() {
    const database = createTestDatabase(makeScratchFolder());
    copyFileSync(`${directory}/library.db`, database.path);
    return createPhone({ ports: { database } });
  }

  test('the database opens with every record', async () => {
    const { records } = await readState(await openFixtureDatabase());
    expect(records).toMatchObject(expected.records);
  });

  test('the database migrates to the schema of a new installation', async () => {
    const query = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    const migratedPhone = await openFixtureDatabase();
    const newPhone = await createPhone();
    expect(await migratedPhone.library.all(query)).toEqual(await newPhone.library.all(query));
  });

  test('the backup is recognised without a file extension and restored in full', async () => {
    const phone = await createPhone();
    await importFile(phone, writeTempFile(readFileSync(`${directory}/backup.daymark`), '1000042'));
    expect(await readState(phone)).toMatchObject(expected);
  });

  describe('the sync batch', () => {
    let phone;

    beforeEach(async () => {
      phone = await createSignedInDevice();
      phone.ports.syncStore.cloud.putBlob('batch-fixture', readFileSync(`${directory}/sync.batch`));
    });

    test('adds every record', async () => {
      await phone.sync.syncNow();
      expect((await readState(phone)).records).toMatchObject(expected.records);
    });

    test('deletes the records that have tombstones', async () => {
      phone.ports.clock.set('2027-01-06T12:00:00Z');
      await phone.seed(ERASED_RECORDS);
      await phone.sync.syncNow();
      expect(await phone.library.get('day', 'erased')).toBeUndefined();
      expect(await phone.library.get('checkIn', 'read_2027-01-04')).toBeUndefined();
    });

    test('turns Archive Lock on', async () => {
      await phone.sync.syncNow();
      expect(phone.settings.current().archiveLock).toBe(true);
    });
  });
});

test('the encrypted backup of version 2 is restored in full', async () => {
  const directory = 'test/fixtures/version-2';
  const phone = await createPhone();
  const enterPassword = (tryPassword) => tryPassword(FIXTURE_PASSWORD, createTask());
  const prepared = await prepareFile(
    phone,
    `${directory}/encrypted.daymark`,
    createTask(),
    enterPassword,
  );
  await prepared.commit(createTask());
  expect(await readState(phone)).toMatchObject(
    JSON.parse(readFileSync(`${directory}/expected.json`, 'utf8')),
  );
});
