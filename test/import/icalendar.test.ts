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
  ['RSCALE=CHINESE;FREQ=YEARLY', { repeat: 'yearly', isLunar: true, lunarMonth: 1, lunarDay: 1 }],
])('the rule %s is supported', async (rule, schedule) => {
  const { candidates } = await previewEvent('DTSTART;VALUE=DATE:20210212', `RRULE:${rule}`);

  expect(candidates).toMatchObject([{ schedule }]);
});

test.each([
  ['RRULE:FREQ=WEEKLY', 'weeklyRule'],
  ['RRULE:FREQ=YEARLY;BYMONTH=2;BYDAY=2FR', 'unsupportedRule'],
  ['RRULE:FREQ=YEARLY;BYMONTH=2,8', 'unsupportedRule'],
  ['RRULE:FREQ=YEARLY;INTERVAL=4', 'unsupportedRule'],
  ['RRULE:FREQ=MONTHLY;BYMONTHDAY=-1', 'unsupportedRule'],
  ['RRULE:FREQ=YEARLY;UNTIL=20240101', 'finiteRule'],
  ['RRULE:FREQ=MONTHLY;COUNT=3', 'finiteRule'],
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
