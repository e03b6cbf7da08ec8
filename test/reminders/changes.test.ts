import { HOUR_MS } from '@/constants/time';

import { listDeliveryTimes, NIGHT_WINDOW, startDevice, waitForRefresh } from './support';

const LAUNCH = { id: 'launch', title: 'Launch', targetAt: '2027-01-07T23:00:00.000Z' };
const TRIP = { id: 'trip', title: 'Trip', date: '2027-01-08' };

async function changeSettingsAt(device, instant, changes) {
  await device.ports.clock.advanceTo(instant);
  await device.settings.update(changes);
  await device.ports.clock.advanceTo('2027-01-09T12:00Z');
}

describe.each([
  ['Moment', { moments: [LAUNCH] }],
  ['Day', { days: [TRIP] }],
])('a %s reminder that Do Not Disturb holds', (_kind, seed) => {
  test.each([
    ['is switched off', { dndStart: null, dndEnd: null }],
    ['is shortened to a past time', { dndEnd: '06:00' }],
  ])('is delivered when the window %s', async (_title, changes) => {
    const device = await startDevice({
      seed,
      settings: { ...NIGHT_WINDOW, dayReminderTime: '05:00' },
    });
    await changeSettingsAt(device, '2027-01-08T06:30Z', changes);
    expect(listDeliveryTimes(device)).toEqual(['2027-01-08T06:30']);
  });
});

test('moving the Day reminder time later does not repeat a delivered reminder', async () => {
  const device = await startDevice({ seed: { days: [TRIP] } });
  await changeSettingsAt(device, '2027-01-08T10:00Z', { dayReminderTime: '18:00' });
  expect(listDeliveryTimes(device)).toEqual(['2027-01-08T09:00']);
});

test('moving the Day reminder time into the past delivers the pending reminder', async () => {
  const device = await startDevice({ seed: { days: [TRIP] } });
  await changeSettingsAt(device, '2027-01-08T08:30Z', { dayReminderTime: '08:00' });
  expect(listDeliveryTimes(device)).toEqual(['2027-01-08T08:30']);
});

test('a launch delivers a past reminder whose alarm the system dropped', async () => {
  const device = await startDevice({ seed: { moments: [LAUNCH] } });
  device.terminate();
  device.ports.notifier.dropAlarms();
  await device.ports.clock.advanceTo('2027-01-08T08:00Z');
  await device.relaunch();
  await device.ports.clock.advance(HOUR_MS);
  expect(listDeliveryTimes(device)).toEqual(['2027-01-08T08:00']);
});

test.each([
  ['moment', LAUNCH, { targetAt: '2027-01-09T12:00:00.000Z' }, 'Trip'],
  ['day', TRIP, { date: '2027-01-20' }, 'Launch'],
])('postponing a %s dismisses its delivered notification', async (kind, { id }, changes, title) => {
  const device = await startDevice({ seed: { moments: [LAUNCH], days: [TRIP] } });
  await device.ports.clock.advanceTo('2027-01-08T10:00Z');
  await device.library.write(async (tx) =>
    tx.save(kind, { ...(await tx.get(kind, id)), ...changes }),
  );
  await waitForRefresh(device);
  expect(await device.ports.notifier.getPresented()).toMatchObject([{ title }]);
});
