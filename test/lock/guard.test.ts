import { DEFAULT_CARD_STYLE, DEFAULT_CHECK_IN } from '@/domain/records/defaults';
import { ITEM_KINDS } from '@/domain/records/kinds';
import { listArchive } from '@/services/items/archive';
import { moveItem } from '@/services/items/move';
import { openItem } from '@/services/items/open';
import { saveItem } from '@/services/items/save';
import { deleteForever, listTrash } from '@/services/items/trash';

import { ARCHIVED, createLockedPhone } from './support';

const DAY_REF = { kind: 'day', id: 'day' };
const REFUSAL = 'lock.editRefused';

let phone;

beforeEach(async () => {
  phone = await createLockedPhone();
});

async function editDay(edited) {
  await saveItem(phone, { kind: 'day', opened: await phone.library.get('day', 'day'), edited });
}

test('the Archive is not listed while locked', async () => {
  expect(await listArchive(phone)).toBe('locked');
});

test.each(ITEM_KINDS)('an archived %s cannot be opened while locked', async (kind) => {
  expect(await openItem(phone, { kind, id: kind })).toEqual({ status: 'locked' });
});

test.each(ITEM_KINDS)('an archived %s cannot be unarchived while locked', async (kind) => {
  await expect(moveItem(phone, { kind, id: kind }, 'unarchive')).rejects.toThrow(REFUSAL);
});

test('an archived item cannot be edited while locked', async () => {
  await expect(editDay({ title: 'Changed' })).rejects.toThrow(REFUSAL);
});

test('an archived Day can change category while locked', async () => {
  await editDay({ categoryId: 'travel' });
  expect(await phone.library.get('day', 'day')).toMatchObject({ categoryId: 'travel' });
});

test('an archived Goal cannot be checked in while locked', async () => {
  const checkIn = {
    ...DEFAULT_CHECK_IN,
    id: 'goal_2027-01-07',
    goalId: 'goal',
    day: '2027-01-07',
    createdAt: '2027-01-07T12:00:00.000Z',
  };
  await expect(phone.library.write((tx) => tx.save('checkIn', checkIn))).rejects.toThrow(REFUSAL);
});

test('the card style of an archived item cannot be saved while locked', async () => {
  const style = { ...DEFAULT_CARD_STYLE, id: 'entry', layout: 'left', textColor: '#FFFFFF' };
  await expect(phone.library.write((tx) => tx.save('cardStyle', style))).rejects.toThrow(REFUSAL);
});

test('a timeline with an archived entry cannot be erased while locked', async () => {
  await phone.seed({
    timelines: [{ id: 'travel', name: 'Travel' }],
    entries: [{ ...ARCHIVED, timelineId: 'travel', date: '2027-01-01' }],
  });
  const eraseTimeline = (tx) => tx.erase('timeline', ['travel']);
  await expect(phone.library.write(eraseTimeline)).rejects.toThrow(REFUSAL);
});

test('archiving can be undone while locked', async () => {
  await phone.seed({ days: [{ id: 'trip', title: 'Trip', date: '2027-01-17' }] });
  const undo = await moveItem(phone, { kind: 'day', id: 'trip' }, 'archive');
  await undo();
  expect(await phone.library.get('day', 'trip')).toMatchObject({ state: 'active' });
});

test('an authenticated job passes the guard', async () => {
  await phone.lock.runAuthenticated(() => editDay({ title: 'Changed' }));
  expect(await phone.library.get('day', 'day')).toMatchObject({ title: 'Changed' });
});

test('the guard applies again after an authenticated job rejects', async () => {
  const failingJob = () => Promise.reject(new Error('job failed'));
  await expect(phone.lock.runAuthenticated(failingJob)).rejects.toThrow('job failed');
  await expect(editDay({ title: 'Changed' })).rejects.toThrow(REFUSAL);
});

describe('an item trashed from the Archive', () => {
  beforeEach(() => phone.lock.runAuthenticated(() => moveItem(phone, DAY_REF, 'trash')));

  test('is only counted in the Trash while locked', async () => {
    expect(await listTrash(phone)).toMatchObject({ items: [], lockedCount: 1 });
  });

  test('is listed in the Trash once unlocked', async () => {
    await phone.lock.unlock();
    expect(await listTrash(phone)).toMatchObject({ items: [DAY_REF], lockedCount: 0 });
  });

  test('cannot be opened while locked', async () => {
    expect(await openItem(phone, DAY_REF)).toEqual({ status: 'locked' });
  });

  test('cannot be restored while locked', async () => {
    await expect(moveItem(phone, DAY_REF, 'restore')).rejects.toThrow(REFUSAL);
  });

  test('cannot be deleted forever while locked', async () => {
    await expect(deleteForever(phone, [DAY_REF])).rejects.toThrow(REFUSAL);
  });
});
