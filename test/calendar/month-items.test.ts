import { wordsOf } from '@/domain/records/items';
import { readMonthItems, readYearsWithItems } from '@/services/month-items';
import { createPhone } from '@/test/support/phone';
import { shelvedItems } from '@/test/support/shelved-items';

const wordsByDate = async (phone, month) =>
  Object.fromEntries(
    Object.entries(await readMonthItems(phone, month)).map(([date, items]) => [
      date,
      items.map(({ item }) => wordsOf(item)),
    ]),
  );

test('a month holds repeats, Moments on their local date, memories and check-ins', async () => {
  const phone = await createPhone({ zone: 'Asia/Singapore' });
  await phone.seed({
    days: [
      { title: 'Rent', date: '2026-01-31', repeat: 'monthly' },
      {
        title: 'New moon',
        date: '2027-02-06',
        repeat: 'monthly',
        isLunar: true,
        lunarMonth: 1,
        lunarDay: 1,
      },
    ],
    moments: [
      { title: 'Launch', targetAt: '2027-08-31T16:00:00.000Z' },
      { title: 'In October there', targetAt: '2027-09-30T16:00:00.000Z' },
    ],
    entries: [{ date: '2027-09-12', text: 'Picnic' }],
    goals: [{ id: 'read', title: 'Read' }],
    checkIns: [{ goalId: 'read', day: '2027-09-12' }],
  });
  expect(await wordsByDate(phone, '2027-09-01')).toEqual({
    '2027-09-01': ['New moon', 'Launch'],
    '2027-09-12': ['Picnic', 'Read'],
    '2027-09-30': ['Rent', 'New moon'],
  });
});

test('only years that hold something are offered', async () => {
  const phone = await createPhone();
  await phone.seed({
    days: [{ title: 'Birthday', date: '2000-01-02', repeat: 'yearly', yearKnown: false }],
    entries: [{ date: '2019-05-01', text: 'Picnic' }],
  });
  expect(await readYearsWithItems(phone)).toEqual([2019, 2027, 2028]);
});

test('archived and trashed items leave no dot and no year', async () => {
  const phone = await createPhone();
  await phone.seed(shelvedItems('Secret', '2020-01-05'));
  expect(await wordsByDate(phone, '2020-01-01')).toEqual({});
  expect(await readYearsWithItems(phone)).toEqual([2027, 2028]);
});

test('a month holds a Moment whose UTC date is in the next month', async () => {
  const phone = await createPhone({ zone: 'Pacific/Honolulu' });
  await phone.seed({ moments: [{ title: 'Luau', targetAt: '2027-10-01T09:59:00.000Z' }] });
  expect(await wordsByDate(phone, '2027-09-01')).toEqual({ '2027-09-30': ['Luau'] });
});

test('a month holds the one-off Days from its first date to its last', async () => {
  const phone = await createPhone();
  const dates = ['2027-08-31', '2027-09-01', '2027-09-30', '2027-10-01'];
  await phone.seed({ days: dates.map((date) => ({ title: date, date })) });
  expect(Object.keys(await wordsByDate(phone, '2027-09-01'))).toEqual(dates.slice(1, 3));
});
