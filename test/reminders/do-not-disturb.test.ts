import { applyDoNotDisturb } from '@/domain/reminders/do-not-disturb';
import { setCheckIn } from '@/services/goals/check-ins';
import { zoneNamed } from '@/test/support/arbitraries';

import { listBodies, listDeliveryTimes, NIGHT_WINDOW, READING_GOAL, startDevice } from './support';

describe('applyDoNotDisturb', () => {
  test.each([
    ['22:00', '07:00', '2027-01-07T21:59:59Z', '2027-01-07T21:59:59Z'],
    ['22:00', '07:00', '2027-01-07T22:00Z', '2027-01-08T07:00Z'],
    ['22:00', '07:00', '2027-01-08T06:59:59Z', '2027-01-08T07:00Z'],
    ['22:00', '07:00', '2027-01-08T07:00Z', '2027-01-08T07:00Z'],
    ['13:00', '15:00', '2027-01-07T14:00Z', '2027-01-07T15:00Z'],
    ['13:00', '15:00', '2027-01-07T23:00Z', '2027-01-07T23:00Z'],
    ['22:00', '00:00', '2027-01-07T23:00Z', '2027-01-08T00:00Z'],
    ['09:00', '09:00', '2027-01-07T09:00Z', '2027-01-07T09:00Z'],
    ['22:00', null, '2027-01-07T23:00Z', '2027-01-07T23:00Z'],
  ])('window %s to %s delivers %s at %s', (dndStart, dndEnd, dueAt, expected) => {
    expect(applyDoNotDisturb(Date.parse(dueAt), { dndStart, dndEnd }, () => 0)).toBe(
      Date.parse(expected),
    );
  });

  test.each([
    ['a skipped end moves forward', '02:30', '2027-03-13T23:00-05:00', '2027-03-14T03:30-04:00'],
    ['a repeated end uses the first', '01:30', '2027-11-06T23:00-04:00', '2027-11-07T01:30-04:00'],
    [
      'a repeated end never moves a reminder earlier',
      '01:30',
      '2027-11-07T01:15-05:00',
      '2027-11-07T01:30-05:00',
    ],
  ])('daylight saving: %s', (_title, dndEnd, dueAt, expected) => {
    const zone = zoneNamed('America/New_York');
    expect(applyDoNotDisturb(Date.parse(dueAt), { dndStart: '22:00', dndEnd }, zone)).toBe(
      Date.parse(expected),
    );
  });
});

describe('a Goal reminder due at 23:00 with Do Not Disturb from 22:00 to 07:00', () => {
  let device;
  beforeEach(async () => {
    device = await startDevice({
      settings: NIGHT_WINDOW,
      seed: { goals: [{ ...READING_GOAL, reminderTime: '23:00' }] },
    });
  });

  test('acceptance 6: it is delivered at 07:00', async () => {
    await device.ports.clock.advanceTo('2027-01-08T12:00Z');
    expect(listDeliveryTimes(device)).toEqual(['2027-01-08T07:00']);
  });

  test('it survives a relaunch after midnight', async () => {
    await device.ports.clock.advanceTo('2027-01-08T01:00Z');
    await device.relaunch();
    await device.ports.clock.advanceTo('2027-01-08T12:00Z');
    expect(listDeliveryTimes(device)).toEqual(['2027-01-08T07:00']);
  });

  test('it is worded for the next morning', async () => {
    expect((await listBodies(device))[0]).toBe("You haven't checked in for yesterday.");
  });

  test.each([
    ['its own day cancels it', '2027-01-07', []],
    ['the next day does not cancel it', '2027-01-08', ['2027-01-08T07:00']],
  ])('a check-in for %s', async (_title, day, expected) => {
    await device.ports.clock.advanceTo('2027-01-08T01:00Z');
    await setCheckIn(device, 'read', day, true);
    await device.ports.clock.advanceTo('2027-01-08T12:00Z');
    expect(listDeliveryTimes(device)).toEqual(expected);
  });
});

describe('a Moment inside Do Not Disturb', () => {
  test.each([
    ['2027-01-07T23:00:15.000Z', 'Reached yesterday at 23:00:15'],
    ['2027-01-08T03:00:00.000Z', 'Reached at 03:00:00'],
  ])('at %s reads "%s"', async (targetAt, expected) => {
    const device = await startDevice({
      settings: NIGHT_WINDOW,
      seed: { moments: [{ title: 'Launch', targetAt }] },
    });
    expect(await listBodies(device)).toEqual([expected]);
  });

  test('is still delivered after a failure to record its new time', async () => {
    const device = await startDevice({
      seed: { moments: [{ title: 'Launch', targetAt: '2027-01-07T23:00:00.000Z' }] },
    });
    await device.settings.update(NIGHT_WINDOW);
    jest.spyOn(device.ports.keyValue, 'set').mockRejectedValueOnce(new Error('ENOSPC'));
    await device.ports.clock.advanceTo('2027-01-08T12:00Z');
    expect(listDeliveryTimes(device)).toEqual(['2027-01-08T07:00']);
  });

  test('is not repeated when the window is set after it fired', async () => {
    const device = await startDevice({
      seed: { moments: [{ title: 'Launch', targetAt: '2027-01-07T23:00:00.000Z' }] },
    });
    device.terminate();
    await device.ports.clock.advanceTo('2027-01-07T23:05Z');
    const relaunched = await device.relaunch();
    await relaunched.settings.update(NIGHT_WINDOW);
    await device.ports.clock.advanceTo('2027-01-08T12:00Z');
    expect(listDeliveryTimes(device)).toEqual(['2027-01-07T23:00']);
  });
});
