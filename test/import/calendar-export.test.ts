import { readFileSync } from 'node:fs';

import ICAL from 'ical.js';

import { addDays } from '@/domain/calendar/iso-date';
import { nextOccurrence } from '@/domain/days/occurrences';
import { exportCalendar } from '@/services/calendar-export';
import { createTask } from '@/services/task';
import { createPhone } from '@/test/support/phone';
import { shelvedItems } from '@/test/support/shelved-items';

import { importContent } from './run-import';

const LUNAR_NEW_YEAR = {
  title: 'New Year',
  date: '2021-02-12',
  repeat: 'yearly',
  isLunar: true,
  lunarMonth: 1,
  lunarDay: 1,
};

async function exportRecords(records) {
  const services = await createPhone();
  await services.seed(records);
  await exportCalendar(services, createTask());
  return readFileSync(services.ports.sharing.shared[0].path, 'utf8');
}

const parseEvents = (text) =>
  ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));

function expandEvents(events, dateCount) {
  const dates = [];
  for (const event of events) {
    const iterator = event.iterator();
    for (let time = iterator.next(); time && dates.length < dateCount; time = iterator.next()) {
      dates.push(time.toString());
    }
  }
  return dates;
}

test.each([
  ['2024-02-29', 'yearly'],
  ['2027-01-15', 'monthly'],
  ['2027-01-29', 'monthly'],
  ['2027-01-30', 'monthly'],
  ['2027-01-31', 'monthly'],
])('%s repeating %s expands to the dates that the app shows', async (date, repeat) => {
  const day: any = { title: 'Rent', date, repeat };
  const expectedDates = [date];
  while (expectedDates.length < 15) {
    expectedDates.push(nextOccurrence(day, addDays(expectedDates.at(-1), 1)));
  }

  const events = parseEvents(await exportRecords({ days: [day] }));

  expect(expandEvents(events, expectedDates.length)).toEqual(expectedDates);
});

test('a yearly lunar repeat is written out for 30 years', async () => {
  const events = parseEvents(await exportRecords({ days: [LUNAR_NEW_YEAR] }));

  const dates = events.map((event) => event.startDate.toString());
  expect(dates).toHaveLength(30);
  expect(dates.slice(0, 2)).toEqual(['2027-02-06', '2028-01-26']);
});

test('iCalendar syntax in a note stays text', async () => {
  const note = 'a;b,c\\n\r\nEND:VEVENT\rBEGIN:VEVENT';

  const text = await exportRecords({ days: [{ title: 'Trip', date: '2027-01-17', note }] });

  expect(parseEvents(text).map((event) => event.description)).toEqual([
    'a;b,c\\n\nEND:VEVENT\nBEGIN:VEVENT',
  ]);
});

test('archived and trashed items are not exported', async () => {
  const records = shelvedItems('Secret', '2027-01-05');

  const text = await exportRecords({ ...records, days: [...records.days, LUNAR_NEW_YEAR] });

  expect(text).not.toContain('Secret');
});

test.each([
  { title: 'Trip; "far", away', date: '2027-01-17', note: `${'很长的备注'.repeat(30)}\n👨‍👩‍👧` },
  { title: 'Leap', date: '2000-02-29', repeat: 'yearly', yearKnown: false },
  { title: 'Rent', date: '2026-01-30', repeat: 'monthly' },
  { ...LUNAR_NEW_YEAR, repeat: 'monthly' },
  { ...LUNAR_NEW_YEAR, date: '2020-06-20', lunarMonth: 4, lunarDay: 30, lunarLeap: true },
])('the Day $title ($date) is imported from its export unchanged', async (day) => {
  const services = await createPhone();

  await importContent(services, await exportRecords({ days: [day] }));

  expect(await services.library.select('day')).toMatchObject([day]);
});

test('a Moment is imported from its export unchanged', async () => {
  const moment = { title: 'Launch', targetAt: '2027-03-01T10:20:30.000Z', note: 'Pad 2' };
  const services = await createPhone();

  await importContent(services, await exportRecords({ moments: [moment] }));

  expect(await services.library.select('moment')).toMatchObject([moment]);
});
