import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { loadSample } from '@/dev/sample/load';
import { DEFAULT_DAY } from '@/domain/records/defaults';
import { KINDS } from '@/domain/records/kinds';
import { SCHEMAS } from '@/domain/records/schemas';
import { moveItem } from '@/services/items/move';
import { saveItem } from '@/services/items/save';
import { createPhone } from '@/test/support/phone';

const TRIP = { ...DEFAULT_DAY, id: 'trip', title: 'Trip', date: '2027-01-17' };
const REF = { kind: 'day', id: 'trip' } as const;
const save = (phone, fields = {}) =>
  phone.library.write((tx) => tx.save('day', { ...TRIP, ...fields }));
const stored = (phone) => phone.library.get('day', 'trip');

test('a saved record outlives the app, with its text and unknown fields intact, and waits in the outbox', async () => {
  const phone = await createPhone();
  const fields = {
    title: `'); DROP TABLE days; -- "月" 👩‍👩‍👧`,
    note: '[1]',
    sortIndex: 2 ** 52,
    mood: { sunny: true },
  };
  await save(phone, fields);
  const again = await phone.relaunch();
  expect(await stored(again)).toMatchObject({ ...TRIP, ...fields });
  expect(await again.library.all('SELECT kind, id FROM outbox')).toEqual([REF]);
});

test('limits count characters as people see them', async () => {
  const phone = await createPhone();
  await save(phone, { title: '👩‍👩‍👧'.repeat(40) });
  await expect(save(phone, { title: 'a'.repeat(41) })).rejects.toThrow('tooLong:40');
  await expect(save(phone, { title: '  ' })).rejects.toThrow('required');
});

test('a write that fails halfway changes nothing, tells no listener and blocks no later write', async () => {
  const phone = await createPhone();
  const heard = jest.fn();
  phone.events.on('changed', heard);
  const failing = phone.library.write(async (tx) => {
    await tx.save('day', TRIP);
    await tx.save('day', { ...TRIP, id: 'bad', date: '2027-02-30' });
  });
  await expect(failing).rejects.toThrow('date');
  expect(await phone.library.count('day')).toBe(0);
  expect(heard).not.toHaveBeenCalled();

  await save(phone);
  expect(heard).toHaveBeenCalledTimes(1);
});

test("a listener's failure is reported and does not fail the save", async () => {
  const phone = await createPhone();
  const reported = jest.fn();
  phone.events.on('problem', reported);
  phone.events.on('changed', () => JSON.parse('{'));
  await save(phone);
  expect(await stored(phone)).toBeDefined();
  expect(reported).toHaveBeenCalledTimes(1);
});

test('stamps only rise, through a clock set back and a deletion', async () => {
  const phone = await createPhone();
  await save(phone);
  phone.ports.clock.set('2020-01-01T00:00:00Z');
  await phone.library.write((tx) => tx.erase('day', ['trip']));
  await save(phone);
  expect((await stored(phone)).updatedAt).toBe('2027-01-07T12:00:00.002Z');
  expect((await phone.library.tombstones('day', ['trip'])).size).toBe(0);
});

test('an edit stamps only the fields that it changes', async () => {
  const phone = await createPhone();
  await save(phone);
  await save(phone, { sortIndex: 7 });
  expect(Object.keys((await stored(phone)).history.stamps)).toEqual(['sortIndex']);
});

test('a title at its limit that ends in half an emoji is stored within the limit', async () => {
  const phone = await createPhone();
  await save(phone, { title: `${'a'.repeat(39)}\uD83D` });
  expect((await stored(phone)).title).toBe(`${'a'.repeat(39)}\uFFFD`);
});

test('a new database gets a new device id', async () => {
  const phone = await createPhone();
  const deviceId = await phone.library.deviceId();
  phone.ports.database.kill();
  rmSync(phone.ports.database.path);
  expect(await (await phone.relaunch()).library.deviceId()).not.toBe(deviceId);
});

test('Restore returns an item to the Archive, and Undo to the Trash', async () => {
  const phone = await createPhone();
  await save(phone);
  await moveItem(phone, REF, 'archive');
  await moveItem(phone, REF, 'trash');
  const undo = await moveItem(phone, REF, 'restore');
  expect(await stored(phone)).toMatchObject({ state: 'archived', trashedAt: null });
  await undo();
  expect(await stored(phone)).toMatchObject({ state: 'trashed', trashedFrom: 'archived' });
});

test('an editor saves only what was changed in it', async () => {
  const phone = await createPhone();
  await save(phone, { note: 'Written elsewhere while the editor was open' });
  await saveItem(phone, { kind: 'day', opened: TRIP, edited: { title: 'Kyoto', note: null } });
  expect(await stored(phone)).toMatchObject({
    title: 'Kyoto',
    note: expect.stringContaining('elsewhere'),
  });
});

test('a damaged database is refused and left as it is', async () => {
  const phone = await createPhone();
  const { database } = phone.ports;
  database.kill();
  writeFileSync(database.path, 'not a database '.repeat(500));
  await expect(phone.relaunch()).rejects.toMatchObject({ damage: 'corrupt' });
  expect(readFileSync(database.path, 'utf8')).toBe('not a database '.repeat(500));
});

test('a database from a newer version is refused', async () => {
  const phone = await createPhone();
  await phone.library.all('PRAGMA user_version = 99');
  await expect(phone.relaunch()).rejects.toThrow('errors.newerDatabase');
});

test('damaged settings leave the Archive locked', async () => {
  const phone = await createPhone();
  await phone.ports.keyValue.set('settings', '{"archiveLock":tr');
  expect((await phone.relaunch()).settings.current().archiveLock).toBe(true);
});

test('the sample library passes the schemas', async () => {
  const phone = await createPhone();
  await loadSample(phone, 'small');
  for (const kind of KINDS) {
    for (const record of await phone.library.select(kind))
      SCHEMAS[kind].validateSync(record, { strict: true });
  }
  expect(await phone.library.count('checkIn')).toBe(120);
});
