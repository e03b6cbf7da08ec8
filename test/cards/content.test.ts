import { readCard } from '@/services/cards/card';
import { createPhone } from '@/test/support/phone';

async function readContent(kind, seed, phoneOptions = {}) {
  const phone = await createPhone(phoneOptions);
  await phone.seed(seed);
  return (await readCard(phone, { kind, id: 'item' })).content;
}

test.each([
  ['2027-01-17', 'none', '10', 'days left'],
  ['2027-01-08', 'none', '1', 'day left'],
  ['2021-01-07', 'yearly', 'Today', ''],
  ['1961-06-03', 'none', '23,959', 'days since'],
])('a Day on %s with repeat %s shows "%s %s"', async (date, repeat, value, caption) => {
  const content = await readContent('day', { days: [{ id: 'item', title: 'Trip', date, repeat }] });
  expect(content).toMatchObject({ title: 'Trip', value, caption });
});

test.each([
  ['birthday', 'Mum', 'Mum turns 65', undefined, 'festive'],
  ['birthday', "Mum's birthday", "Mum's birthday", 'turns 65', 'festive'],
  ['anniversary', 'Wedding', 'Wedding', '65th anniversary', 'festive'],
  ['memorial', 'Grandpa', 'Grandpa', '65 years on', 'solemn'],
  ['deadline', 'Tax return', 'Tax return', undefined, 'neutral'],
])('the %s "%s" has the title "%s" and the label %s', async (occasion, title, ...expected) => {
  const days = [{ id: 'item', title, occasion, date: '1962-01-19', repeat: 'yearly' }];
  const content = await readContent('day', { days });
  expect([content.title, content.occasion, content.tone]).toEqual(expected);
  expect(content.subtitle).not.toContain('65');
});

test('an upcoming memorial has its own caption', async () => {
  const days = [
    { id: 'item', title: 'Joe', occasion: 'memorial', date: '2015-01-12', repeat: 'yearly' },
  ];
  expect(await readContent('day', { days })).toMatchObject({ value: '5', caption: 'days away' });
});

test.each(['day', 'moment'])('a %s card omits the note', async (kind) => {
  const item = { id: 'item', title: 'Trip', note: 'Door code' };
  const content = await readContent(kind, {
    days: [{ ...item, date: '2027-01-17' }],
    moments: [{ ...item, targetAt: '2027-01-17T07:25:00.000Z' }],
  });
  expect(JSON.stringify(content)).not.toContain('Door code');
});

test.each([
  ['2027-01-17T00:43:57.000Z', '9d 12:43:57', 'left'],
  ['2027-01-07T09:18:57.000Z', '02:41:03', 'ago'],
])('a Moment at %s shows "%s %s"', async (targetAt, value, caption) => {
  const content = await readContent('moment', {
    moments: [{ id: 'item', title: 'Tea', targetAt }],
  });
  expect(content).toMatchObject({ value, caption });
});

test('a Moment shows its absolute local date', async () => {
  const moments = [{ id: 'item', title: 'Tea', targetAt: '2027-01-07T22:25:00.000Z' }];
  const content = await readContent('moment', { moments }, { zone: 'Asia/Tokyo' });
  expect(content.subtitle).toMatch(/8 Jan 2027 · 07:25:00$/);
});

test('an entry keeps its line breaks without blank lines', async () => {
  const entries = [{ id: 'item', date: '2027-01-02', text: '\n First snow.\r\n\r\nSo quiet.\n' }];
  expect((await readContent('entry', { entries })).text).toBe('First snow.\nSo quiet.');
});

test('a Goal shows its streak, totals and last seven days', async () => {
  const content = await readContent('goal', {
    goals: [{ id: 'item', title: 'Read', startDate: '2027-01-01' }],
    checkIns: [1, 2, 3, 5, 6].map((day) => ({ goalId: 'item', day: `2027-01-0${day}` })),
  });
  expect(content).toMatchObject({
    value: '2',
    subtitle: 'Best streak 3 · 5 check-ins',
    recentCheckIns: [
      'completed',
      'completed',
      'completed',
      'open',
      'completed',
      'completed',
      'open',
    ],
  });
});
