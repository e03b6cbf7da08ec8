import { readFileSync } from 'node:fs';

import { sendEvent } from '@/services/cards/send-event';
import { importContent } from '@/test/import/run-import';
import { createPhone } from '@/test/support/phone';
import { shelvedItems } from '@/test/support/shelved-items';

const BIRTHDAY = { title: 'Mum', date: '2021-02-12', repeat: 'yearly', occasion: 'birthday' };
const LUNAR_BIRTHDAY = { ...BIRTHDAY, isLunar: true, lunarMonth: 1, lunarDay: 1 };
const FLIGHT = { title: 'Flight', targetAt: '2027-01-17T07:25:00.000Z', timeZone: 'Asia/Tokyo' };

let phone;

beforeEach(async () => {
  phone = await createPhone();
});

async function seedAndSend(kind, item) {
  await phone.seed({ [`${kind}s`]: [{ ...item, id: 'item' }] });
  await sendEvent(phone, { kind, id: 'item' }, { includesNote: false });
  return readFileSync(phone.ports.sharing.shared[0].path, 'utf8');
}

test.each([
  ['Day', 'day', BIRTHDAY],
  ['lunar Day', 'day', LUNAR_BIRTHDAY],
  ['Moment', 'moment', FLIGHT],
])('a sent %s imports as one item without its note', async (_name, kind, item) => {
  const recipient = await createPhone();
  await importContent(recipient, await seedAndSend(kind, { ...item, note: 'Door code' }));
  expect(await recipient.library.select(kind)).toMatchObject([{ ...item, note: null }]);
});

test('the file omits the category', async () => {
  await phone.seed({ categories: [{ id: 'chores', name: 'Chores' }] });
  expect(await seedAndSend('day', { ...BIRTHDAY, categoryId: 'chores' })).not.toMatch(/chores/i);
});

test.each(shelvedItems('Secret', '2027-01-17').days)(
  'a Day that is $state is refused',
  async (day) => {
    await expect(seedAndSend('day', day)).rejects.toThrow(/send.archived|itemGone/);
    expect(phone.ports.sharing.shared).toEqual([]);
  },
);
