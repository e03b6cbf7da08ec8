import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ITEM_KINDS } from '@/domain/records/kinds';
import { createPhone } from '@/test/support/phone';
import { HAS_VERSION_1_SOURCE, loadVersion1 } from '@/test/support/released-version';

import { buildCalendar, buildEvent, buildJournal, buildVCard } from './fixtures';
import { importContent, previewContent } from './run-import';

const readCase = (name) => readFileSync(join('test/fixtures/import', name), 'utf8');

const CONTENTS = {
  contacts: buildVCard(
    'FN:Zoë Straße',
    'BDAY:--0229',
    'ANNIVERSARY:20010203',
    'X-ALTBDAY;CALSCALE=chinese:0815',
  ),
  calendar: buildCalendar(
    buildEvent('UID:aaaaaaaaaaaaaaaaaaaa', 'SUMMARY:Flight', 'DTSTART:20270710T090000Z'),
    buildEvent('UID:2', 'SUMMARY:Rent', 'DTSTART:20270131', 'RRULE:FREQ=MONTHLY;BYMONTHDAY=-1'),
    buildEvent('UID:3', 'SUMMARY:Trip', 'DTSTART:20270310', 'DESCRIPTION:<b>Hat</b>'),
    ...[2025, 2026, 2027].map((year) =>
      buildEvent(`UID:${year}`, 'SUMMARY:Bo', `DTSTART:${year}0704`),
    ),
  ),
  spreadsheet:
    'title,date,repeat,lunar,note\nExam,2027-01-17,,,Art\nExam,2027-01-17,,,Maths\nMum,1960-10-05,yearly,yes,',
  'Birday export':
    'type,name,surname,yearMatter,date,notes\nBIRTHDAY,Mia,Ross,false,1991-05-02,\nBIRTHDAY,小明,王,true,1990-04-12,',
  'Google contact list': readCase('google-name-twice.csv'),
  'Outlook contact list': readCase('outlook-no-birthday.csv'),
  'list of names and events': readCase('name-and-event.csv'),
  'Nextcloud calendar': readCase('nextcloud-birthdays.ics'),
  journal: buildJournal({ text: '~~Rain~~' }, { uuid: null, text: '==Sun==' }),
};

(HAS_VERSION_1_SOURCE ? describe : describe.skip)('after an import by version 1', () => {
  let version1;
  beforeAll(() => (version1 = loadVersion1()));
  afterAll(() => version1.removeScratchFolders());

  test.each(Object.keys(CONTENTS))('each item of the %s is recognized by its id', async (name) => {
    const { records } = await version1.importContent(await version1.createPhone(), CONTENTS[name]);
    const services = await createPhone();
    await services.seed({
      days: records.day.map(({ id, date }) => ({ id, date, title: 'Edited' })),
      moments: records.moment.map(({ id, targetAt }) => ({ id, targetAt, title: 'Edited' })),
      entries: records.entry.map(({ id, date }) => ({ id, date, text: 'Edited' })),
    });

    const { items } = await previewContent(services, CONTENTS[name]);

    const recognizedIds = items.filter(({ status }) => status === 'imported').map(({ id }) => id);
    const storedIds = ITEM_KINDS.flatMap((kind) => records[kind].map(({ id }) => id));
    expect(recognizedIds.sort()).toEqual(storedIds.sort());
  });

  test('a category gets the same id', async () => {
    const csv = 'title,date,category\nTrip,2027-01-17,Ｓtraße’s ΟΔΟΣ がø';
    const earlier = await version1.importContent(await version1.createPhone(), csv);

    const { records } = await importContent(await createPhone(), csv);

    expect(records.category[0].id).toBe(earlier.records.category[0].id);
  });
});

test('a lunar Day that version 1 exported is read as one Day', async () => {
  const events = ['2027-02-06', '2028-01-26'].map((date) =>
    buildEvent(
      `UID:day-${date}@countdown-memory`,
      'SUMMARY:New Year',
      `DTSTART;VALUE=DATE:${date.replaceAll('-', '')}`,
      'X-COUNTDOWN-MEMORY-YEAR-UNKNOWN:TRUE',
      'X-COUNTDOWN-MEMORY-DTSTART;VALUE=DATE:20210212',
      'X-COUNTDOWN-MEMORY-RRULE:RSCALE=CHINESE;FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=1;SKIP=BACKWARD',
    ),
  );

  const { candidates } = await previewContent(await createPhone(), buildCalendar(...events));

  expect(candidates).toMatchObject([
    { schedule: { date: '2021-02-12', isLunar: true, yearKnown: false } },
  ]);
});
