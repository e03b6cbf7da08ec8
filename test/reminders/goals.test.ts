import { DEFAULT_CHECK_IN } from '@/domain/records/defaults';
import { DAY_MS } from '@/constants/time';
import { setCheckIn } from '@/services/goals/check-ins';
import { moveItem } from '@/services/items/move';
import { applyCheckInAction } from '@/services/reminders/presented';

import {
  listBodies,
  listDeliveryTimes,
  listFireTimes,
  READING_GOAL,
  startDevice,
  waitForRefresh,
} from './support';

const startAt20 = () => startDevice({ now: '2027-01-07T20:00Z', seed: { goals: [READING_GOAL] } });

function receiveSyncedCheckIn(device, day) {
  const checkIn = { id: `read_${day}`, goalId: 'read', day, createdAt: `${day}T10:00:00.000Z` };
  return device.library.write(
    (tx) => tx.save('checkIn', { ...DEFAULT_CHECK_IN, ...checkIn }),
    'sync',
  );
}

describe('Goal reminders', () => {
  test('an unchecked Goal reminds daily while the app stays closed', async () => {
    const device = await startAt20();
    device.terminate();
    await device.ports.clock.advance(3 * DAY_MS);
    expect(listDeliveryTimes(device)).toEqual([
      '2027-01-07T21:00',
      '2027-01-08T21:00',
      '2027-01-09T21:00',
    ]);
  });

  test('acceptance 4: a check-in at 20:00 suppresses only that evening', async () => {
    const device = await startAt20();
    await setCheckIn(device, 'read', '2027-01-07', true);
    await device.ports.clock.advanceTo('2027-01-08T22:00Z');
    expect(listDeliveryTimes(device)).toEqual(['2027-01-08T21:00']);
  });

  test('a relaunch does not restore the reminder of a completed day', async () => {
    const device = await startAt20();
    await setCheckIn(device, 'read', '2027-01-07', true);
    await device.ports.clock.advanceTo('2027-01-07T20:30Z');
    expect((await listFireTimes(await device.relaunch()))[0]).toBe('2027-01-08T21:00');
  });

  test("undoing a check-in restores today's reminder once", async () => {
    const device = await startAt20();
    await setCheckIn(device, 'read', '2027-01-07', true);
    await device.ports.clock.advanceTo('2027-01-07T20:10Z');
    await setCheckIn(device, 'read', '2027-01-07', false);
    await device.ports.clock.advanceTo('2027-01-08T22:00Z');
    expect(listDeliveryTimes(device)).toEqual(['2027-01-07T21:00', '2027-01-08T21:00']);
  });

  test("a check-in never cancels tomorrow's reminder", async () => {
    const device = await startAt20();
    const [, tomorrow] = await device.reminders.listUpcoming();
    const cancel = jest.spyOn(device.ports.notifier, 'cancel');
    await setCheckIn(device, 'read', '2027-01-07', true);
    await waitForRefresh(device);
    expect(cancel).not.toHaveBeenCalledWith(tomorrow.id);
  });

  test.each([
    ['2027-01-06', '2027-01-07T21:00'],
    ['2027-01-07', '2027-01-08T21:00'],
  ])('after a synced check-in for %s, the next reminder is %s', async (day, expected) => {
    const device = await startAt20();
    await receiveSyncedCheckIn(device, day);
    await waitForRefresh(device);
    expect((await listFireTimes(device))[0]).toBe(expected);
  });

  test('a Goal sends nothing before its start date', async () => {
    const device = await startDevice({
      seed: { goals: [{ ...READING_GOAL, startDate: '2027-03-01' }] },
    });
    expect((await listFireTimes(device))[0]).toBe('2027-03-01T21:00');
  });

  test('a Goal without a reminder time sends nothing', async () => {
    const device = await startDevice({ seed: { goals: [{ title: 'Walk' }] } });
    expect(await listFireTimes(device)).toEqual([]);
  });

  test('only the last pending reminder asks to open the app', async () => {
    const bodies = await listBodies(await startAt20());
    expect(bodies.findIndex((body) => body.includes('Open the app'))).toBe(59);
  });

  test('a check-in dismisses the delivered reminder', async () => {
    const device = await startAt20();
    await device.ports.clock.advanceTo('2027-01-07T21:30Z');
    expect(await device.ports.notifier.getPresented()).toHaveLength(1);
    await setCheckIn(device, 'read', '2027-01-07', true);
    await waitForRefresh(device);
    expect(await device.ports.notifier.getPresented()).toEqual([]);
  });
});

describe("responding to last night's reminder", () => {
  let device;
  let notification;
  beforeEach(async () => {
    device = await startAt20();
    await device.ports.clock.advanceTo('2027-01-08T07:00Z');
    [notification] = device.ports.notifier.deliveries;
  });

  test('"Check in" checks the day that the reminder was for', async () => {
    await applyCheckInAction(device, { notification, actionId: notification.options.action.id });
    expect(await device.library.select('checkIn')).toMatchObject([{ day: '2027-01-07' }]);
  });

  test('a plain tap checks nothing', async () => {
    await applyCheckInAction(device, { notification, actionId: null });
    expect(await device.library.count('checkIn')).toBe(0);
  });

  test('"Check in" ignores a Goal that was archived since', async () => {
    await moveItem(device, { kind: 'goal', id: 'read' }, 'archive');
    await applyCheckInAction(device, { notification, actionId: notification.options.action.id });
    expect(await device.library.count('checkIn')).toBe(0);
  });
});

describe('Goal reminders by schedule', () => {
  async function listReminderDays(schedules, checkIns = []) {
    const device = await startDevice({
      seed: {
        goals: [{ ...READING_GOAL, startDate: '2027-01-04', schedules }],
        checkIns: checkIns.map((checkIn) => ({ ...checkIn, goalId: READING_GOAL.id })),
      },
    });
    return (await listFireTimes(device)).slice(0, 2).map((time) => time.slice(5, 10));
  }

  const from = '2027-01-04';

  test.each([
    ['rest days', { kind: 'weekdays', weekdays: [1, 3, 5] }, [], ['01-08', '01-11']],
    [
      'a week that is met',
      { kind: 'weekly', times: 1, weekStart: 1 },
      [{ day: from }],
      ['01-11', '01-12'],
    ],
    [
      'a skipped day',
      { kind: 'daily' },
      [{ day: '2027-01-07', isSkipped: true }],
      ['01-08', '01-09'],
    ],
    ['a pause', { kind: 'paused' }, [], []],
  ])('there are none for %s', async (_, rule, checkIns, expectedDays) => {
    expect(await listReminderDays([{ ...rule, from }], checkIns)).toEqual(expectedDays);
  });

  test('a day below its target still reminds', async () => {
    const days = await listReminderDays(
      [{ kind: 'daily', target: 8, from }],
      [{ day: '2027-01-07', amount: 3 }],
    );
    expect(days).toEqual(['01-07', '01-08']);
  });
});
