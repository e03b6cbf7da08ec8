import { parseDateTime } from '@internationalized/date';
import fc from 'fast-check';

import { instantAt, isoInstant } from '@/domain/calendar/local-time';
import { anyInstant, anyZoneName, zoneNamed } from '@/test/support/arbitraries';
import { createPhone } from '@/test/support/phone';

test.each([
  ['a skipped time moves forward', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['a repeated time uses the first', '2026-11-01', '01:30', '2026-11-01T05:30:00.000Z'],
  [
    'the evening after a change uses the new offset',
    '2026-11-01',
    '21:00',
    '2026-11-02T02:00:00.000Z',
  ],
])('%s', (_, date, time, instant) => {
  expect(isoInstant(instantAt(date, time, zoneNamed('America/New_York')))).toBe(instant);
});

test('any wall-clock time gives the instant that the time-zone database does', () => {
  fc.assert(
    fc.property(anyInstant, anyZoneName, (wall, zone) => {
      const text = isoInstant(wall).slice(0, 19);
      const [date, time] = text.split('T');
      expect(instantAt(date, time, zoneNamed(zone))).toBe(+parseDateTime(text).toDate(zone));
    }),
    { numRuns: 1000 },
  );
});

test('today is announced at midnight, after travel and on return to the app', async () => {
  const { time, events, ports } = await createPhone({
    now: '2027-01-07T15:59:00Z',
    zone: 'Asia/Singapore',
  });
  const seen = [];
  events.on('time', () => seen.push(time.today()));
  time.watch();

  await ports.clock.advanceTo('2027-01-07T16:00:00Z');
  ports.clock.setZone('America/Los_Angeles');
  await ports.clock.advanceTo('2027-01-08T08:00:00Z');
  ports.lifecycle.become('active');

  expect(seen).toEqual(['2027-01-08', '2027-01-07', '2027-01-08', '2027-01-08']);
});
