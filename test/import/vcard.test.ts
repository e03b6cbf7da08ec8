import { nextOccurrence } from '@/domain/days/occurrences';
import { createPhone } from '@/test/support/phone';

import { buildVCard } from './fixtures';
import { previewContent } from './run-import';

let services;
beforeAll(async () => (services = await createPhone()));

const previewCard = (...lines) => previewContent(services, buildVCard(...lines));

test.each([
  'BDAY:1980-03-22',
  'bday;value=date:19800322',
  'BDAY:1980-03-22T23:30:00-08:00',
  'BDAY:19800322T000000Z',
  'BDAY;VALUE=text:22 March 1980',
  'X-ANDROID-CUSTOM:vnd.android.cursor.item/contact_event;1980-03-22;3;;;',
])('%s keeps the written date', async (line) => {
  const { candidates } = await previewCard('FN:Ann', line);

  expect(candidates).toMatchObject([
    {
      title: "Ann's birthday",
      schedule: { date: '1980-03-22', repeat: 'yearly', yearKnown: true },
    },
  ]);
});

test.each([
  ['BDAY:--0509', '05-09'],
  ['BDAY:--05-09', '05-09'],
  ['BDAY:1604-05-09', '05-09'],
  ['BDAY;X-APPLE-OMIT-YEAR=1604:1604-05-09', '05-09'],
  ['BDAY;X-APPLE-OMIT-YEAR=1604;VALUE=DATE:16040105', '01-05'],
])('%s has no known year', async (line, monthAndDay) => {
  const [{ schedule }] = (await previewCard('FN:Ann', line)).candidates;

  expect(schedule).toMatchObject({ repeat: 'yearly', yearKnown: false });
  expect(schedule.date.slice(5)).toBe(monthAndDay);
});

test('29 February without a year stays 29 February', async () => {
  const [{ schedule }] = (await previewCard('FN:Ann', 'BDAY:--0229')).candidates;

  expect(nextOccurrence(schedule, '2027-01-07')).toBe('2027-02-28');
  expect(nextOccurrence(schedule, '2027-03-01')).toBe('2028-02-29');
});

test.each([
  [['ANNIVERSARY:19960415'], "Ann's anniversary"],
  [['X-MS-ANNIVERSARY:19960415'], "Ann's anniversary"],
  [['item2.X-ABDATE:1996-04-15', 'item2.X-ABLabel:_$!<Anniversary>!$_'], "Ann's anniversary"],
  [['item1.X-ABLabel:Blog', 'item2.X-ABDATE:1996-04-15', 'item2.X-ABLabel:Met'], 'Ann: Met'],
])('%j is titled %s', async (lines, expectedTitle) => {
  const { candidates } = await previewCard('FN:Ann', ...lines);

  expect(candidates).toMatchObject([{ title: expectedTitle, schedule: { date: '1996-04-15' } }]);
});

test("Apple's Chinese birthday becomes a lunar Day", async () => {
  const { candidates } = await previewCard('FN:Li', 'X-ALTBDAY;CALSCALE=chinese:007800070815');

  expect(candidates).toMatchObject([
    { schedule: { date: '1990-10-03', isLunar: true, lunarMonth: 8, lunarDay: 15 } },
  ]);
});

test('a vCard 2.1 name with an unnamed parameter and a soft line break is decoded', async () => {
  const { candidates } = await previewCard(
    'FN;CHARSET=UTF-8;QUOTED-PRINTABLE:Zo=C3=',
    '=AB 100%',
    'BDAY:19800322',
  );

  expect(candidates[0].title).toBe("Zoë 100%'s birthday");
});

test('the structured name is used when FN is absent', async () => {
  const { candidates } = await previewCard('N:Lee\\, Jr.;Sam;;;', 'BDAY:19800322');

  expect(candidates[0].title).toBe("Sam Lee, Jr.'s birthday");
});

test('a birthday given twice is listed once', async () => {
  const { candidates } = await previewCard('FN:Ann', 'BDAY:19800322', 'BDAY:1980-03-22');

  expect(candidates).toHaveLength(1);
});

test('an invalid card is reported and the next one is read', async () => {
  const text = buildVCard('FN:Ann', 'BDAY:long ago') + buildVCard('FN:Bo', 'BDAY:19800322');

  const { candidates, skippedRecords } = await previewContent(services, text);

  expect(skippedRecords).toMatchObject([{ label: 'Ann', reason: { value: 'long ago' } }]);
  expect(candidates).toMatchObject([{ title: "Bo's birthday" }]);
});

test('contacts without any date produce a notice', async () => {
  expect((await previewCard('FN:Ann')).noticeCodes).toEqual(['noContactDates']);
});

test('a Chinese name without FN starts with its family name', async () => {
  const { candidates } = await previewCard('N:张;三;;;', 'BDAY:1980-03-22');

  expect(candidates).toMatchObject([{ title: "张三's birthday" }]);
});
