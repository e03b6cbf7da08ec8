// The files in test/fixtures/import/ are invented. Each is modelled on a kind of real export.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createPhone } from '@/test/support/phone';

import { previewContent } from './run-import';

let services;
beforeAll(async () => (services = await createPhone()));

const previewCase = (name) =>
  previewContent(services, readFileSync(join('test/fixtures/import', name)));
const single = (date) => ({ schedule: { date, repeat: 'none' } });
const yearly = (date) => ({ schedule: { date, repeat: 'yearly', yearKnown: true } });
const yearless = (monthAndDay) => ({
  schedule: { date: `2000-${monthAndDay}`, repeat: 'yearly', yearKnown: false },
});
const lunar = (lunarMonth, lunarDay, fields) => ({ schedule: { lunarMonth, lunarDay, ...fields } });

test.each<[string, object[]]>([
  ['google-name-twice.csv', [{ title: 'Ann Lee', occasion: 'birthday' }]],
  [
    'name-and-event.csv',
    [
      { title: "Anna's birthday", ...yearly('1990-03-15') },
      { title: "Ben's birthday" },
      { title: "Cara's anniversary", occasion: 'anniversary' },
    ],
  ],
  [
    'outlook-no-birthday.csv',
    [
      { title: "Ann Lee's birthday", ...yearly('1990-04-23') },
      { title: "Ann Lee's anniversary", ...yearly('2015-06-20') },
      { title: "Cy Diaz's anniversary", ...yearly('2010-09-14') },
    ],
  ],
  ['thunderbird-split-date.csv', [yearly('1990-04-23')]],
  ['mixed-yearless.csv', [yearly('1990-04-23'), yearless('07-19'), yearless('08-19')]],
  ['arabic-digits.csv', [single('2027-01-17'), single('2027-03-21')]],
  ['zh-header.csv', [{ occasion: 'birthday', ...yearly('1990-04-12') }]],
  ['zh-lunar-header.csv', [lunar(4, 12, { date: '1990-05-06' })]],
  [
    'lunar-words.csv',
    [
      lunar(8, 15, { yearKnown: false }),
      lunar(12, 8, { date: '1951-01-15' }),
      lunar(8, 15, { yearKnown: false }),
    ],
  ],
  [
    'nextcloud-birthdays.ics',
    [{ occasion: 'birthday', ...yearly('1948-04-12') }, yearless('07-19')],
  ],
  ['moving-date.ics', ['2024-03-20', '2025-03-20', '2026-03-20', '2027-03-21'].map(single)],
  [
    'birthday-with-count.ics',
    [{ schedule: { repeatUntil: '2033-04-12' } }, { schedule: { repeatUntil: '2099-12-31' } }],
  ],
  ['fold-inside-character.ics', [{ title: '奶奶的生日' }, { title: 'Trip' }]],
  ['zone-with-byhour.ics', [{ kind: 'moment', targetAt: '2027-04-12T14:00:00.000Z' }]],
  [
    'dayone-markup.json',
    [{ text: 'rain sun wind map (https://example.org) Monday' }, { text: '今天很好玩' }],
  ],
  ['dayone-unlisted-photo.json', [{ warnings: [{ code: 'photosMissing', value: '1' }] }]],
])('%s is read', async (name, candidates) => {
  expect((await previewCase(name)).candidates).toMatchObject(candidates);
});

test("Outlook's 0/0/00 is no date", async () => {
  expect((await previewCase('outlook-no-birthday.csv')).skipCodes).toEqual(['missingDate']);
});

test('a vCard that is not UTF-8 gets advice about contacts', async () => {
  await expect(previewCase('outlook-1252.vcf')).rejects.toMatchObject({
    reason: { code: 'contactsNotUtf8' },
  });
});
