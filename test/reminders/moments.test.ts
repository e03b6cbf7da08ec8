import { listBodies, listFireTimes, NIGHT_WINDOW, startDevice } from './support';

function startWithFlight(time, fields) {
  const flight = { title: 'Flight', targetAt: `2027-01-08T${time}:00.000Z`, ...fields };
  return startDevice({ settings: NIGHT_WINDOW, seed: { moments: [flight] } });
}

test.each([
  [
    'each early alert precedes the target',
    '15:00',
    { alertMinutes: [10, 1440] },
    ['07T15:00', '08T14:50', '08T15:00'],
  ],
  ['a past alert is omitted', '11:00', { alertMinutes: [1440] }, ['08T11:00']],
  ['a repeated offset alerts once', '15:00', { alertMinutes: [10, 10] }, ['08T14:50', '08T15:00']],
  [
    'an alert that is moved past the target is omitted',
    '05:30',
    { alertMinutes: [60] },
    ['08T07:00'],
  ],
  [
    'alerts that are moved to the same time are merged',
    '07:30',
    { alertMinutes: [60, 120] },
    ['08T07:00', '08T07:30'],
  ],
  [
    'ignoresDnd applies to the target and its alerts',
    '05:30',
    { alertMinutes: [60], ignoresDnd: true },
    ['08T04:30', '08T05:30'],
  ],
])('%s', async (_title, time, fields, expected) => {
  const device = await startWithFlight(time, fields);
  expect(await listFireTimes(device)).toEqual(expected.map((suffix) => `2027-01-${suffix}`));
});

test('a moved alert states the time left at its delivery', async () => {
  const device = await startWithFlight('07:30', { alertMinutes: [60] });
  expect(await listBodies(device)).toEqual(['30 minutes left · Today 07:30', "It's time."]);
});
