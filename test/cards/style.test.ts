import { PALETTES } from '@/constants/tokens';
import { readCard, updateCardStyle } from '@/services/cards/card';
import { createPhone } from '@/test/support/phone';

const DAY = { kind: 'day', id: 'day' };
const ENTRY = { kind: 'entry', id: 'entry' };
const ROSE = '#B52F5B';

let phone;

beforeEach(async () => {
  phone = await createPhone();
  await phone.seed({
    photos: [{ id: 'first' }, { id: 'second' }, { id: 'unrelated' }],
    days: [{ id: DAY.id, title: 'Trip', date: '2027-01-17' }],
    entries: [{ id: ENTRY.id, date: '2027-01-02', photoIds: ['first', 'second'] }],
  });
});

test("without a photo, the default style uses the app's accent and background", async () => {
  await phone.settings.update({ accent: ROSE, background: 'starry' });
  expect(await readCard(phone, DAY)).toMatchObject({
    layout: 'centered',
    textColor: ROSE,
    backdrop: { background: 'starry' },
  });
});

test('with photos, the default style shows the first', async () => {
  expect(await readCard(phone, ENTRY)).toMatchObject({
    layout: 'split',
    backdrop: { photo: { id: 'first' } },
  });
});

test('concurrent changes to one style are all kept', async () => {
  await Promise.all([
    updateCardStyle(phone, DAY, { layout: 'left' }),
    updateCardStyle(phone, DAY, { textColor: ROSE }),
  ]);
  expect(await readCard(phone, DAY)).toMatchObject({ layout: 'left', textColor: ROSE });
});

test('a style applies only to its own item', async () => {
  await updateCardStyle(phone, DAY, { layout: 'left' });
  expect((await readCard(phone, ENTRY)).layout).toBe('split');
});

test.each([
  ['second', { photo: { id: 'second' } }],
  ['grid', { background: 'grid' }],
  ['unrelated', { photo: { id: 'first' } }],
])('the backdrop key "%s" resolves to %j', async (backdrop, expected) => {
  await updateCardStyle(phone, ENTRY, { backdrop });
  expect((await readCard(phone, ENTRY)).backdrop).toMatchObject(expected);
});

test('an entry in a read-only timeline can be styled', async () => {
  const itemRef = { kind: 'entry', id: 'read-only' };
  await phone.seed({
    timelines: [{ id: 'travel', name: 'Travel' }],
    entries: [{ id: itemRef.id, timelineId: 'travel', date: '2027-01-02', text: 'Kyoto' }],
  });
  await updateCardStyle(phone, itemRef, { layout: 'left' });
  expect((await readCard(phone, itemRef)).layout).toBe('left');
});

test('a style for a missing item is refused', async () => {
  const update = updateCardStyle(phone, { kind: 'day', id: 'missing' }, { layout: 'left' });
  await expect(update).rejects.toThrow('errors.itemGone');
});

describe('a memorial', () => {
  const MEMORIAL = { kind: 'day', id: 'memorial' };

  beforeEach(() =>
    phone.seed({
      days: [{ id: MEMORIAL.id, title: 'Joe', date: '2015-01-12', occasion: 'memorial' }],
    }),
  );

  test("ignores the app's accent and festive background", async () => {
    await phone.settings.update({ accent: ROSE, background: 'particles' });
    expect(await readCard(phone, MEMORIAL)).toMatchObject({
      textColor: PALETTES.light.ink,
      backdrop: { background: 'dawn' },
    });
  });

  test('ignores a stored festive background', async () => {
    await updateCardStyle(phone, MEMORIAL, { backdrop: 'circles' });
    expect((await readCard(phone, MEMORIAL)).backdrop).toEqual({ background: 'dawn' });
  });
});
