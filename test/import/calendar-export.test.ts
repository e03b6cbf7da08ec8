import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import ICAL from 'ical.js';

import { listNextOccurrences } from '@/domain/days/occurrences';
import { serializeCalendar, serializeDay } from '@/domain/export/icalendar';
import { DEFAULT_DAY } from '@/domain/records/defaults';
import { exportCalendar } from '@/services/calendar-export';
import { createTask } from '@/services/task';
import { createPhone } from '@/test/support/phone';
import { shelvedItems } from '@/test/support/shelved-items';

import { dayArbitrary, momentArbitrary } from './item-arbitraries';
import { importContent, previewContent } from './run-import';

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

function serializeOneDay(fields, includesNotes = true) {
  const day = { ...DEFAULT_DAY, id: 'day', ...fields };
  return serializeCalendar([serializeDay(day, { now: 0, today: '1990-01-01', includesNotes })]);
}

test('ical.js expands an exported Day to the dates that the app shows', () => {
  fc.assert(
    fc.property(dayArbitrary, (day: any) => {
      const expectedDates = listNextOccurrences(day, '1990-01-01', 6);

      expect(expandEvents(parseEvents(serializeOneDay(day)), 6)).toEqual(expectedDates);
    }),
    { numRuns: 200, seed: 1 },
  );
});

test('an all-day event ends on the next day', () => {
  expect(serializeOneDay({ title: 'Trip', date: '2027-01-31' })).toContain(
    'DTEND;VALUE=DATE:20270201',
  );
});

test('no line exceeds 75 octets', () => {
  const text = serializeOneDay({
    title: 'Trip',
    date: '2027-01-31',
    note: 'a'.repeat(200) + '长'.repeat(200),
  });

  expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBe(75);
});

test('a note can be left out', () => {
  expect(
    serializeOneDay({ title: 'Trip', date: '2027-01-31', note: 'Secret' }, false),
  ).not.toContain('Secret');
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

test('exported Days and Moments are imported unchanged', async () => {
  const days = fc.sample(dayArbitrary, { numRuns: 150, seed: 2 });
  const moments = fc.sample(momentArbitrary, { numRuns: 50, seed: 2 });
  const services = await createPhone();

  await importContent(
    services,
    await exportRecords({ days: days.map((day, sortIndex) => ({ ...day, sortIndex })), moments }),
  );

  expect(await services.library.select('day', 'ORDER BY sortIndex')).toMatchObject(days);
  expect(await services.library.select('moment')).toEqual(
    expect.arrayContaining(moments.map((moment) => expect.objectContaining(moment))),
  );
});

test('exported single Days in consecutive years stay single', async () => {
  const days = [2027, 2028, 2029].map((year) => ({ title: 'Tax due', date: `${year}-01-31` }));

  const { candidates } = await previewContent(await createPhone(), await exportRecords({ days }));

  expect(candidates.map(({ schedule }) => schedule.repeat)).toEqual(['none', 'none', 'none']);
});

test('the events of one exported Day are not reported as repeated records', async () => {
  const text = await exportRecords({ days: [LUNAR_NEW_YEAR] });

  expect(await previewContent(await createPhone(), text)).toMatchObject({
    candidates: [{ title: 'New Year' }],
    noticeCodes: [],
  });
});
