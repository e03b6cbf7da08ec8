import { getDefaultSelection } from '@/services/import/preview';
import { createPhone } from '@/test/support/phone';

import { buildCalendar, buildEvent, buildZip, WINDOWS_TIME_ZONE } from './fixtures';
import { previewContent } from './run-import';

let services;
beforeAll(async () => (services = await createPhone({ zone: 'Asia/Tokyo' })));

const previewEvents = (...events) => previewContent(services, buildCalendar(...events));
const previewEvent = (...lines) =>
  previewEvents(WINDOWS_TIME_ZONE, buildEvent('SUMMARY:Party', ...lines));

test.each([
  'DTSTART;VALUE=DATE:20270310',
  'DTSTART:20270310',
  'DTSTART;TZID=America/Los_Angeles:20270310',
])('%s is an all-day date', async (line) => {
  expect((await previewEvent(line)).candidates).toMatchObject([
    { kind: 'day', schedule: { date: '2027-03-10', repeat: 'none' }, warnings: [] },
  ]);
});

test.each([
  ['DTSTART:20270710T090005Z', '2027-07-10T09:00:05.000Z'],
  ['DTSTART:20270710T090000', '2027-07-10T00:00:00.000Z'],
  ['DTSTART;TZID=Europe/Paris:20270710T090000', '2027-07-10T07:00:00.000Z'],
  ['DTSTART;TZID="Central Standard Time":20270710T090000', '2027-07-10T14:00:00.000Z'],
  ['DTSTART;TZID=Central Standard Time:20271210T090000', '2027-12-10T15:00:00.000Z'],
])('%s is a Moment at %s', async (line, targetAt) => {
  expect((await previewEvent(line)).candidates).toMatchObject([{ kind: 'moment', targetAt }]);
});

test('a future time in an unknown zone becomes a Day with a warning', async () => {
  const { candidates } = await previewEvent('DTSTART;TZID="(UTC+01:00) Somewhere":20270710T090000');

  expect(candidates).toMatchObject([
    { schedule: { date: '2027-07-10' }, warnings: [{ code: 'unknownZone' }] },
  ]);
});

test("a past UTC time becomes a Day on the device's date", async () => {
  const { candidates } = await previewEvent('DTSTART:20200101T200000Z');

  expect(candidates).toMatchObject([{ schedule: { date: '2020-01-02' } }]);
});

test.each([
  ['FREQ=YEARLY', { repeat: 'yearly', isLunar: false }],
  ['FREQ=YEARLY;INTERVAL=1;BYMONTH=2', { repeat: 'yearly' }],
  ['FREQ=MONTHLY;BYMONTHDAY=12', { repeat: 'monthly' }],
  ['FREQ=DAILY;INTERVAL=10;COUNT=3', { repeat: 'daily', repeatUntil: '2021-03-04' }],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=FR;WKST=SU', { repeat: 'weekly', repeatInterval: 2 }],
  ['FREQ=YEARLY;BYMONTH=2;BYDAY=2FR', { repeat: 'yearly', repeatOn: 'weekday' }],
  ['FREQ=MONTHLY;BYDAY=FR;BYSETPOS=2;COUNT=3', { repeatOn: 'weekday', repeatUntil: '2021-04-09' }],
  ['FREQ=YEARLY;COUNT=99999', { repeatUntil: null }],
  ['RSCALE=CHINESE;FREQ=YEARLY;COUNT=2', { repeatUntil: '2022-02-01' }],
  ['RSCALE=CHINESE;FREQ=YEARLY', { repeat: 'yearly', isLunar: true, lunarMonth: 1, lunarDay: 1 }],
])('the rule %s is supported', async (rule, schedule) => {
  const { candidates } = await previewEvent('DTSTART;VALUE=DATE:20210212', `RRULE:${rule}`);

  expect(candidates).toMatchObject([{ schedule }]);
});

test.each([
  ['RRULE:FREQ=WEEKLY;BYDAY=MO,FR', 'unsupportedRule'],
  ['RRULE:FREQ=YEARLY;BYDAY=2FR', 'unsupportedRule'],
  ['RRULE:FREQ=YEARLY;BYMONTH=2,8', 'unsupportedRule'],
  ['RRULE:FREQ=MONTHLY;BYMONTHDAY=-1', 'unsupportedRule'],
  ['RRULE:FREQ=DAILY;INTERVAL=0', 'invalidInterval'],
  ['RRULE:FREQ=YEARLY;UNTIL=20200101', 'endBeforeStart'],
  ['RRULE:RSCALE=HEBREW;FREQ=YEARLY;BYMONTH=5L', 'unsupportedCalendar'],
  ['STATUS:CANCELLED', 'cancelledEvent'],
])('%s is reported as %s', async (line, expectedCode) => {
  const preview = await previewEvent('DTSTART;VALUE=DATE:20210212', line);

  expect(preview).toMatchObject({ candidates: [], skipCodes: [expectedCode] });
});

test('an override of one occurrence does not add a second Day', async () => {
  const preview = await previewEvents(
    buildEvent('UID:1', 'SUMMARY:Party', 'DTSTART:20210213', 'RECURRENCE-ID:20210212'),
    buildEvent('UID:1', 'SUMMARY:Party', 'DTSTART:20200212', 'RRULE:FREQ=YEARLY'),
  );

  expect(preview.candidates).toHaveLength(1);
  expect(preview.skipCodes).toEqual(['occurrenceOverride']);
});

test('single events on one date in consecutive years become one yearly Day', async () => {
  const events = [2025, 2026, 2027].map((year) => buildEvent('SUMMARY:Bo', `DTSTART:${year}0704`));

  expect((await previewEvents(...events)).candidates).toMatchObject([
    { title: 'Bo', schedule: { repeat: 'yearly', yearKnown: false } },
  ]);
});

test("an alarm's description does not replace the event's", async () => {
  const { candidates } = await previewEvent(
    'DTSTART:20270310',
    'DESCRIPTION:Cake\\, tea\\nand ',
    ' music',
    'BEGIN:VALARM',
    'DESCRIPTION:Alarm',
    'END:VALARM',
  );

  expect(candidates[0].note).toBe('Cake, tea\nand music');
});

test('a truncated file yields its complete events', async () => {
  const preview = await previewEvents(
    buildEvent('SUMMARY:Party', 'DTSTART:20270310'),
    'BEGIN:VEVENT\nSUMMARY:Cut\nDTSTART:20270311',
  );

  expect(preview).toMatchObject({
    candidates: [{ title: 'Party' }],
    skipCodes: ['truncatedRecord'],
  });
});

test('a zip of calendars is read', async () => {
  const calendar = buildCalendar(buildEvent('SUMMARY:Party', 'DTSTART:20270310'));

  const preview = await previewContent(services, await buildZip({ 'home.ics': calendar }));

  expect(preview.candidates).toMatchObject([{ title: 'Party' }]);
});

test('the last working day of the month becomes its last day, moved off weekends', async () => {
  const { candidates } = await previewEvent(
    'DTSTART:20270129',
    'RRULE:FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;UNTIL=20270226',
  );

  expect(candidates[0].schedule).toMatchObject({
    date: '2027-01-31',
    repeatOn: 'lastDay',
    weekendShift: 'before',
    repeatUntil: '2027-02-28',
  });
});

test("an UNTIL in UTC is compared with the event's own time", async () => {
  const { candidates } = await previewEvent(
    'DTSTART;TZID=America/New_York:20270201T100000',
    'RRULE:FREQ=WEEKLY;UNTIL=20270301T045959Z',
  );

  expect(candidates[0].schedule.repeatUntil).toBe('2027-02-28');
});

test.each([
  ['a repeat that has ended', 'RRULE:FREQ=WEEKLY;COUNT=5'],
  ['a note that would be cut', `DESCRIPTION:${'a'.repeat(5001)}`],
])('an event with %s starts unselected', async (_description, line) => {
  const preview = await previewEvent('DTSTART:20210212', line);

  expect(preview.items).toMatchObject([{ status: 'new' }]);
  expect(getDefaultSelection(preview).size).toBe(0);
});

test('a Moment keeps its zone and the alerts before its start', async () => {
  const alarms = [
    'TRIGGER:-P1D',
    'TRIGGER:-P0DT0H30M0S',
    'TRIGGER;RELATED=END:-PT5M',
    'TRIGGER:PT0S',
  ].map((trigger) => `BEGIN:VALARM\n${trigger}\nEND:VALARM`);

  const { candidates } = await previewEvent('DTSTART;TZID=Europe/Paris:20270710T090000', ...alarms);

  expect(candidates).toMatchObject([{ timeZone: 'Europe/Paris', alertMinutes: [30, 1440] }]);
});

test('a category that names an occasion sets it', async () => {
  const { candidates } = await previewEvent('DTSTART:20270310', 'CATEGORIES:Public Holidays');

  expect(candidates).toMatchObject([{ occasion: 'holiday' }]);
});

test.each([
  [
    '<b>Bring</b> tea &amp; cake<br><a href="https://example.org">Map</a>',
    'Bring tea & cake\nMap (https://example.org)',
  ],
  [
    'Ann <ann@example.org><br>Join<https://example.org/1>',
    'Ann <ann@example.org>\nJoin<https://example.org/1>',
  ],
  ['<ul><li>Hat</li><li>Boots</li></ul>', '• Hat\n• Boots'],
  ['Ann <ann@example.org> if a < b', 'Ann <ann@example.org> if a < b'],
])('the description %j becomes %j', async (description, note) => {
  const { candidates } = await previewEvent('DTSTART:20270310', `DESCRIPTION:${description}`);

  expect(candidates).toMatchObject([{ note }]);
});

test.each([
  ['ends in UTC', '20270228T235959Z'],
  ['ends in New York', '20270301T045959Z'],
  ['ends in Shanghai', '20270228T155959Z'],
  ['starts in UTC', '20270228T000000Z'],
  ['starts in New York', '20270228T050000Z'],
  ['starts in Berlin', '20270227T230000Z'],
])('an all-day series lasts until the day that %s at its UNTIL', async (_description, until) => {
  const { candidates } = await previewEvent('DTSTART:20270201', `RRULE:FREQ=DAILY;UNTIL=${until}`);

  expect(candidates[0].schedule.repeatUntil).toBe('2027-02-28');
});

test.each([
  ['Birthdays', 'Ann', 'birthday'],
  ['Birthdays', "Ann's anniversary", 'anniversary'],
  ['Birthdays and anniversaries', "Ann's birthday", 'birthday'],
  ['Holidays', "Washington's Birthday", 'holiday'],
  ['Home', 'Birthday party', 'event'],
])('in the calendar %s, %s has the occasion %s', async (calendarName, title, occasion) => {
  const { candidates } = await previewEvents(
    `X-WR-CALNAME:${calendarName}`,
    buildEvent(`SUMMARY:${title}`, 'DTSTART:20150620', 'RRULE:FREQ=YEARLY'),
  );

  expect(candidates).toMatchObject([{ occasion }]);
});

test('a birthday that starts at its next occurrence has no known year', async () => {
  const { candidates } = await previewEvent(
    'DTSTART:20270509',
    'RRULE:FREQ=YEARLY',
    'CATEGORIES:Birthday',
  );

  expect(candidates).toMatchObject([{ schedule: { yearKnown: false } }]);
});
