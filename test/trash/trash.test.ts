import { countRemainingDays } from '@/domain/trash-retention';
import { moveItem } from '@/services/items/move';
import { countTrash, deleteForever, listTrash } from '@/services/items/trash';
import { createPhone } from '@/test/support/phone';

import {
  EXPIRY_INSTANT,
  insertDraft,
  PHOTO_BYTES,
  TRASHED,
  TRASHED_ENTRY_WITH_PHOTO,
} from './support';

const ENTRY_REF = { kind: 'entry', id: 'entry' };
const GOAL_REF = { kind: 'goal', id: 'goal' };
const TRASHED_GOAL = {
  goals: [{ ...TRASHED, id: 'goal', title: 'Read' }],
  checkIns: [{ goalId: 'goal', day: '2027-01-06' }],
};
const TARGET_AT = '2027-01-17T20:00:05.000Z';
const TRASHED_MOMENT = {
  moments: [{ ...TRASHED, id: 'moment', title: 'Launch', targetAt: TARGET_AT }],
};

let phone;

beforeEach(async () => {
  phone = await createPhone();
});

test.each([
  ['2027-01-01T00:00:00.000Z', 30],
  [TRASHED.trashedAt, 30],
  ['2027-01-08T12:00:00.000Z', 29],
  ['2027-02-06T11:59:59.999Z', 1],
  [EXPIRY_INSTANT, 0],
  ['2027-06-01T00:00:00.000Z', 0],
])('at %s, an item trashed on 7 January has %i days remaining', (now, expected) => {
  const period = { trashedAt: TRASHED.trashedAt, isBackdated: false, countedMs: 0 };
  expect(countRemainingDays(period, Date.parse(now))).toBe(expected);
});

describe('listTrash', () => {
  test('lists every kind, most recently trashed first', async () => {
    const trashOn = (date) => ({ ...TRASHED, trashedAt: `${date}T12:00:00.000Z` });
    await phone.seed({
      days: [
        { ...trashOn('2027-01-04'), title: 'Trip', date: '2027-01-17' },
        { title: 'Active', date: '2027-01-17' },
      ],
      moments: [{ ...trashOn('2027-01-06'), title: 'Launch', targetAt: TARGET_AT }],
      entries: [{ ...trashOn('2027-01-07'), text: '\nFirst snow\nIt melted', date: '2027-01-02' }],
      goals: [{ ...trashOn('2027-01-05'), title: 'Read' }],
    });
    expect((await listTrash(phone)).items).toMatchObject([
      { kind: 'entry', title: 'First snow', remainingDays: 30 },
      { kind: 'moment', title: 'Launch', remainingDays: 29 },
      { kind: 'goal', title: 'Read', remainingDays: 28 },
      { kind: 'day', title: 'Trip', remainingDays: 27 },
    ]);
  });

  test('dates a Moment in the local time zone', async () => {
    phone.ports.clock.setZone('Asia/Tokyo');
    await phone.seed(TRASHED_MOMENT);
    expect((await listTrash(phone)).items).toMatchObject([{ date: '2027-01-18' }]);
  });
});

describe('restoring', () => {
  test('keeps the targetAt of a Moment that has passed', async () => {
    await phone.seed(TRASHED_MOMENT);
    phone.ports.clock.set('2027-01-20T00:00:00Z');
    await moveItem(phone, { kind: 'moment', id: 'moment' }, 'restore');
    const moment = await phone.library.get('moment', 'moment');
    expect(moment).toMatchObject({ state: 'active', targetAt: TARGET_AT });
  });

  test('keeps the check-ins of a Goal', async () => {
    await phone.seed(TRASHED_GOAL);
    await moveItem(phone, GOAL_REF, 'restore');
    expect(await phone.library.count('checkIn')).toBe(1);
  });
});

describe('deleteForever', () => {
  test('erases items of several kinds', async () => {
    await phone.seed({ ...TRASHED_GOAL, ...TRASHED_MOMENT });
    await deleteForever(phone, (await listTrash(phone)).items);
    expect(await countTrash(phone)).toBe(0);
  });

  test('skips an item that was restored after it was listed', async () => {
    await phone.seed(TRASHED_GOAL);
    await moveItem(phone, GOAL_REF, 'restore');
    await deleteForever(phone, [GOAL_REF]);
    expect(await phone.library.count('goal')).toBe(1);
  });

  test('removes the check-ins of the erased Goal only', async () => {
    await phone.seed(TRASHED_GOAL);
    await phone.seed({ checkIns: [{ goalId: 'other', day: '2027-01-06' }] });
    await deleteForever(phone, [GOAL_REF]);
    expect(await phone.library.select('checkIn')).toMatchObject([{ goalId: 'other' }]);
  });

  test('writes tombstones for items but not for their check-ins or photos', async () => {
    await phone.seed({ ...TRASHED_GOAL, ...TRASHED_ENTRY_WITH_PHOTO });
    await deleteForever(phone, [ENTRY_REF, GOAL_REF]);
    const tombstones = await phone.library.all('SELECT kind, id FROM tombstones ORDER BY kind');
    expect(tombstones).toEqual([ENTRY_REF, GOAL_REF]);
  });

  test.each(['photos', 'thumbnails'])('deletes the files in %s', async (directory) => {
    await phone.seed(TRASHED_ENTRY_WITH_PHOTO);
    await phone.ports.files.write(`${directory}/photo.jpg`, PHOTO_BYTES);
    await deleteForever(phone, [ENTRY_REF]);
    expect(await phone.ports.files.list(directory)).toEqual([]);
  });

  test('keeps a photo that another item uses', async () => {
    const days = [{ title: 'Trip', date: '2027-01-17', coverImageId: 'photo' }];
    await phone.seed({ ...TRASHED_ENTRY_WITH_PHOTO, days }, [PHOTO_BYTES]);
    await deleteForever(phone, [ENTRY_REF]);
    expect(await phone.library.count('photo')).toBe(1);
    expect(await phone.ports.files.list('photos')).toEqual(['photo.jpg']);
  });

  test('deletes the draft of the erased entry only', async () => {
    await phone.seed(TRASHED_ENTRY_WITH_PHOTO);
    await insertDraft(phone, 'entry', []);
    await insertDraft(phone, 'other', []);
    await deleteForever(phone, [ENTRY_REF]);
    expect(await phone.library.all('SELECT key FROM drafts')).toEqual([{ key: 'other' }]);
  });
});
