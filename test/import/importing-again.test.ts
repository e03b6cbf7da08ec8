import { setCheckIn } from '@/services/goals/check-ins';
import { undoImport } from '@/services/import/undo';
import { createPhone } from '@/test/support/phone';
import { updateItem } from '@/test/support/records';
import { createSyncedPair, syncInOrder } from '@/test/sync/support/devices';

import {
  buildCalendar,
  buildEvent,
  buildJournal,
  buildVCard,
  buildZip,
  LOOP_FILES,
} from './fixtures';
import { importContent, previewContent } from './run-import';

let services;
beforeEach(async () => (services = await createPhone()));

async function listStatuses(content) {
  const { items } = await previewContent(services, content);
  return items.map(({ status }) => status);
}

describe('a calendar event', () => {
  const UID = 'UID:5f2c0b7e-91d4-4a6b-8c3e@example.org';
  const buildAppointment = (start, ...lines) =>
    buildCalendar(buildEvent('SUMMARY:Dentist', `DTSTART:${start}`, ...lines));

  test.each([UID, ''])('is recognized after its time has passed (%s)', async (uidLine) => {
    const calendar = buildAppointment('20270601T090000Z', uidLine);
    await importContent(services, calendar);
    jest.spyOn(services.time, 'now').mockReturnValue(Date.parse('2027-06-03T09:00:00Z'));

    expect((await previewContent(services, calendar)).items).toMatchObject([
      { status: 'imported', candidate: { kind: 'day' } },
    ]);
  });

  test('is recognized by its UID on another date', async () => {
    await importContent(services, buildAppointment('20270601', UID));

    expect(await listStatuses(buildAppointment('20270608', UID))).toEqual(['rescheduled']);
  });

  test('is recognized by its UID under another title', async () => {
    await importContent(services, buildAppointment('20270601', UID));

    expect(await listStatuses(buildAppointment('20270601', UID, 'SUMMARY:Hygienist'))).toEqual([
      'imported',
    ]);
  });

  test('can be selected when it has moved from the past into the future', async () => {
    await importContent(services, buildAppointment('20260601T090000Z', UID));

    expect(await listStatuses(buildAppointment('20270601T090000Z', UID))).toEqual(['matching']);
  });

  test('is stored once beside another with its UID in the same zip', async () => {
    const zip = await buildZip({
      'home.ics': buildAppointment('20270601', UID),
      'work.ics': buildAppointment('20270901', UID),
    });

    await importContent(services, zip);

    expect(await services.library.count('day')).toBe(2);
    expect(await listStatuses(zip)).toEqual(['imported', 'imported']);
  });

  test('is not mistaken for another with the same short UID', async () => {
    await importContent(services, buildAppointment('20270601', 'UID:1'));

    expect(await listStatuses(buildAppointment('20270901', 'UID:1', 'SUMMARY:Trip'))).toEqual([
      'new',
    ]);
  });
});

test.each([
  ['Ann Lee', 'Lee, Ann'],
  ['Lee Ann Marie', 'Ann Marie Lee'],
  ['王小明', '小明 王'],
])('the contact %s is recognized as %s', async (firstName, secondName) => {
  await importContent(services, buildVCard(`FN:${firstName}`, 'BDAY:19900412'));

  expect(await listStatuses(buildVCard(`FN:${secondName}`, 'BDAY:19900412'))).toEqual(['imported']);
});

describe("Day One's zip after its JSON alone", () => {
  const photos = Array.from({ length: 10 }, (_, index) => ({ md5: `a${index}` }));
  const journal = buildJournal({ text: 'Lake', photos });
  const listEntries = (device = services) => device.library.select('entry', 'ORDER BY id DESC');
  let zip, entry;

  beforeEach(async () => {
    zip = await buildZip({
      'Travel.json': journal,
      ...Object.fromEntries(photos.map(({ md5 }) => [`photos/${md5}.jpeg`, md5])),
    });
    const { records } = await importContent(services, journal);
    entry = { kind: 'entry', id: records.entry[0].id };
    await updateItem(services, entry, { text: 'Edited' });
  });

  test('adds the photos and keeps the edited text', async () => {
    await importContent(services, zip);

    const entries = await listEntries();
    expect(entries.map(({ text, photoIds }) => [text, photoIds.length])).toEqual([
      ['Edited', 9],
      ['', 1],
    ]);
  });

  test('is undone without deleting the entry', async () => {
    await undoImport(services, await importContent(services, zip));

    expect(await listEntries()).toMatchObject([{ text: 'Edited', photoIds: [] }]);
    expect(await services.library.count('photo')).toBe(0);
  });

  test('does not offer photos that the owner removed', async () => {
    await importContent(services, zip);
    await updateItem(services, entry, { photoIds: [] });

    expect(await listStatuses(zip)).toEqual(['imported']);
  });

  test('does not offer photos for an entry in a locked Archive', async () => {
    await updateItem(services, entry, { state: 'archived' });
    await services.settings.update({ archiveLock: true });

    expect(await listStatuses(zip)).toEqual(['imported']);
  });

  test('syncs the photos to a device that has the entry', async () => {
    const { phone, tablet, advanceClocks } = await createSyncedPair({});
    await importContent(tablet, journal);
    await syncInOrder(tablet, phone);
    await advanceClocks();

    await importContent(phone, zip);
    await syncInOrder(phone, tablet);

    expect((await listEntries(tablet)).map(({ photoIds }) => photoIds.length)).toEqual([9, 1]);
  });
});

describe('a newer Loop export', () => {
  const CHECKMARKS_PATH = '001 Stretch/Checkmarks.csv';
  let newerZip, goal, earlierCount;

  beforeEach(async () => {
    newerZip = await buildZip({
      ...LOOP_FILES,
      [CHECKMARKS_PATH]: `${LOOP_FILES[CHECKMARKS_PATH]}\n2027-01-07,YES_MANUAL,`,
    });
    [goal] = (await importContent(services, await buildZip(LOOP_FILES))).records.goal;
    earlierCount = await services.library.count('checkIn');
  });

  test('adds its new check-in, but not one that the owner removed', async () => {
    await setCheckIn(services, goal.id, '2027-01-06', false);

    const { records } = await importContent(services, newerZip);

    expect(records).toMatchObject({ goal: [], checkIn: [{ goalId: goal.id, day: '2027-01-07' }] });
  });

  test('is undone without deleting the earlier check-ins', async () => {
    await undoImport(services, await importContent(services, newerZip));

    expect(await services.library.count('checkIn')).toBe(earlierCount);
  });

  test('can be imported again after Undo', async () => {
    await undoImport(services, await importContent(services, newerZip));

    await importContent(services, newerZip);

    expect(await services.library.count('checkIn')).toBe(earlierCount + 1);
  });
});

test("a Goal without a target gains only the days that meet Loop's target", async () => {
  const buildExport = (...rows) =>
    buildZip({
      'Habits.csv': 'Position,Name,Type,Target Type,Target Value\n001,Water,NUMERICAL,AT_LEAST,8',
      '001 Water/Checkmarks.csv': ['Date,Value', ...rows].join('\n'),
    });
  const [{ id, startDate }] = (await importContent(services, await buildExport())).records.goal;
  await updateItem(
    services,
    { kind: 'goal', id },
    { schedules: [{ from: startDate, kind: 'daily' }] },
  );

  const { records } = await importContent(
    services,
    await buildExport('2027-01-05,3000', '2027-01-06,8000'),
  );

  expect(records.checkIn).toMatchObject([{ day: '2027-01-06', amount: null }]);
});
