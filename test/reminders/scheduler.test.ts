import { DAY_MS, SECOND_MS } from '@/constants/time';
import { addDays } from '@/domain/calendar/iso-date';
import { createServices } from '@/services';
import { moveItem } from '@/services/items/move';

import {
  listDeliveryTimes,
  listFireTimes,
  READING_GOAL,
  startDevice,
  waitForRefresh,
} from './support';

const TEA = { id: 'tea', title: 'Tea', targetAt: '2027-01-07T12:01:30.000Z' };

function createDailyDays(count) {
  return Array.from({ length: count }, (_, index) => ({
    title: `Day ${index}`,
    date: addDays('2027-01-08', index),
  }));
}

describe('Moments', () => {
  test('acceptance 3: a Moment 90 seconds ahead fires on time in the background', async () => {
    const device = await startDevice();
    await device.seed({ moments: [TEA] });
    device.ports.lifecycle.become('background');
    await device.ports.clock.advance(0);
    device.terminate();
    await device.ports.clock.advance(DAY_MS);
    expect(device.ports.notifier.deliveries).toMatchObject([
      { title: 'Tea', deliveredAt: Date.parse(TEA.targetAt) },
    ]);
  });

  test.each([
    ['marimba', 'moment_marimba'],
    ['unknown', 'moment_chime'],
  ])('the sound "%s" is scheduled as %s', async (sound, expected) => {
    const device = await startDevice({ seed: { moments: [{ ...TEA, sound }] } });
    expect(await device.ports.notifier.pending()).toMatchObject([
      { options: { sound: expected, channel: { id: expected } } },
    ]);
  });

  test('the note stays out of the notification', async () => {
    const device = await startDevice({ seed: { moments: [{ ...TEA, note: 'Secret' }] } });
    expect(JSON.stringify(await device.ports.notifier.pending())).not.toContain('Secret');
  });

  test('a refresh just after the target does not cancel a late delivery', async () => {
    const device = await startDevice({ seed: { moments: [TEA] } });
    device.ports.clock.set('2027-01-07T12:01:30.400Z');
    await device.reminders.refresh();
    await waitForRefresh(device);
    expect(device.ports.notifier.deliveries).toHaveLength(1);
  });
});

describe('the limit of 60', () => {
  test('the nearest 60 are pending', async () => {
    const days = createDailyDays(80);
    const device = await startDevice({ seed: { days: days.toReversed() } });
    expect(await listFireTimes(device)).toEqual(
      days.slice(0, 60).map(({ date }) => `${date}T09:00`),
    );
  });

  test('a launch refills the list', async () => {
    const device = await startDevice({ seed: { days: createDailyDays(80) } });
    device.terminate();
    await device.ports.clock.advance(10 * DAY_MS);
    expect(await listFireTimes(device)).toHaveLength(50);
    expect(await listFireTimes(await device.relaunch())).toHaveLength(60);
  });

  test('a delivery in the foreground refills the list', async () => {
    const device = await startDevice({ seed: { days: createDailyDays(80) } });
    await device.ports.clock.advanceTo('2027-01-08T09:01Z');
    expect(await listFireTimes(device)).toHaveLength(60);
  });

  test('eight Goals do not displace a Day six months ahead', async () => {
    const device = await startDevice({
      seed: {
        goals: Array(8).fill({ title: 'Goal', reminderTime: '21:00' }),
        days: [{ title: 'Visa', date: '2027-07-07' }],
      },
    });
    const titles = (await device.reminders.listUpcoming()).map(({ title }) => title);
    expect(titles).toEqual([...Array(59).fill('Goal'), 'Visa']);
  });

  test('a test notification takes one of the 60 slots', async () => {
    const device = await startDevice({ seed: { goals: [READING_GOAL] } });
    await device.reminders.sendTest();
    const titles = (await device.reminders.listUpcoming()).map(({ title }) => title);
    expect(titles).toEqual(['Test reminder', ...Array(59).fill('Read')]);
  });
});

describe('spare slots', () => {
  const RENT = { title: 'Rent', date: '2027-02-01', repeat: 'monthly' };

  test('a monthly Day fills them', async () => {
    const device = await startDevice({ seed: { days: [RENT] } });
    expect(await listFireTimes(device)).toHaveLength(60);
  });

  test('a daily Day does not displace a Day six months ahead', async () => {
    const days = [
      { ...RENT, repeat: 'daily' },
      { title: 'Visa', date: '2027-07-07' },
    ];
    const device = await startDevice({ seed: { days } });
    expect((await listFireTimes(device)).at(-1)).toBe('2027-07-07T09:00');
  });

  test('a yearly Day takes five years of them', async () => {
    const device = await startDevice({ seed: { days: [{ ...RENT, repeat: 'yearly' }] } });
    expect(await listFireTimes(device)).toHaveLength(5);
  });
});

describe('the master switch and permission', () => {
  test('turning the switch off cancels everything', async () => {
    const device = await startDevice({ seed: { moments: [TEA], goals: [READING_GOAL] } });
    await device.settings.update({ notificationsOn: false });
    await waitForRefresh(device);
    expect(await device.ports.notifier.pending()).toEqual([]);
  });

  test('turning the switch on schedules everything', async () => {
    const device = await startDevice({
      settings: { notificationsOn: false },
      seed: { moments: [TEA] },
    });
    await device.settings.update({ notificationsOn: true });
    await waitForRefresh(device);
    expect(await listFireTimes(device)).toHaveLength(1);
  });

  test('permission granted in system Settings takes effect on return', async () => {
    const device = await startDevice({ permission: 'denied', seed: { moments: [TEA] } });
    expect(await listFireTimes(device)).toEqual([]);
    device.ports.lifecycle.become('background');
    device.ports.notifier.permission = 'granted';
    device.ports.lifecycle.become('active');
    await waitForRefresh(device);
    expect(await listFireTimes(device)).toHaveLength(1);
  });

  test('accepting the permission prompt schedules everything', async () => {
    const device = await startDevice({ permission: 'undetermined', seed: { moments: [TEA] } });
    await device.reminders.requestPermission();
    await waitForRefresh(device);
    expect(await listFireTimes(device)).toHaveLength(1);
  });

  test('a headless refresh loads the settings first', async () => {
    const device = await startDevice({
      settings: { notificationsOn: false },
      seed: { moments: [TEA] },
    });
    device.terminate();
    device.ports.database.kill();
    await createServices(device.ports).reminders.refresh();
    expect(await device.ports.notifier.pending()).toEqual([]);
  });
});

describe.each(['archive', 'trash'])('%s', (move) => {
  test('cancels the pending reminder', async () => {
    const device = await startDevice({
      seed: { days: [{ id: 'secret', title: 'Secret', date: '2027-02-01' }] },
    });
    await moveItem(device, { kind: 'day', id: 'secret' }, move);
    await waitForRefresh(device);
    expect(await device.ports.notifier.pending()).toEqual([]);
  });

  test('dismisses the delivered reminder', async () => {
    const device = await startDevice({ seed: { moments: [TEA] } });
    await device.ports.clock.advance(100 * SECOND_MS);
    expect(await device.ports.notifier.getPresented()).toHaveLength(1);
    await moveItem(device, { kind: 'moment', id: 'tea' }, move);
    await waitForRefresh(device);
    expect(await device.ports.notifier.getPresented()).toEqual([]);
  });
});

describe('time zones', () => {
  test('a Goal reminder follows the device to a new zone', async () => {
    const device = await startDevice({
      zone: 'Europe/Amsterdam',
      seed: { goals: [{ ...READING_GOAL, reminderTime: '15:00' }] },
    });
    device.ports.clock.setZone('America/New_York');
    await waitForRefresh(device);
    expect((await listFireTimes(device)).slice(0, 2)).toEqual([
      '2027-01-07T20:00',
      '2027-01-08T20:00',
    ]);
  });

  test('a Moment keeps its instant in a new zone', async () => {
    const device = await startDevice({ zone: 'Europe/Amsterdam', seed: { moments: [TEA] } });
    device.ports.clock.setZone('America/New_York');
    await waitForRefresh(device);
    expect(await listFireTimes(device)).toEqual(['2027-01-07T12:01']);
  });

  test.each([
    [
      'a skipped time moves forward',
      '2027-03-13T12:00Z',
      '02:30',
      ['2027-03-14T07:30', '2027-03-15T06:30'],
    ],
    [
      'a repeated time fires once',
      '2027-11-06T12:00Z',
      '01:30',
      ['2027-11-07T05:30', '2027-11-08T06:30'],
    ],
  ])('daylight saving: %s', async (_title, now, reminderTime, expected) => {
    const device = await startDevice({
      now,
      zone: 'America/New_York',
      seed: { goals: [{ ...READING_GOAL, reminderTime }] },
    });
    await device.ports.clock.advance(2 * DAY_MS);
    expect(listDeliveryTimes(device)).toEqual(expected);
  });
});

describe('reconciliation', () => {
  test('an unchanged plan makes no schedule call', async () => {
    const device = await startDevice({ seed: { moments: [TEA], goals: [READING_GOAL] } });
    const schedule = jest.spyOn(device.ports.notifier, 'schedule');
    await device.reminders.refresh();
    expect(schedule).not.toHaveBeenCalled();
  });

  test('a write returns before any planning starts', async () => {
    const device = await startDevice();
    const read = jest.spyOn(device.library, 'read');
    await device.seed({ moments: [TEA] });
    await device.ports.clock.advance(100);
    expect(read).not.toHaveBeenCalled();
  });

  test('a launch restores alarms that the system dropped', async () => {
    const device = await startDevice({ seed: { moments: [TEA] } });
    device.ports.notifier.dropAlarms();
    await device.relaunch();
    await device.ports.clock.advance(DAY_MS);
    expect(listDeliveryTimes(device)).toEqual(['2027-01-07T12:01']);
  });

  test('setting the clock reschedules unchanged reminders', async () => {
    const device = await startDevice({ seed: { moments: [TEA] } });
    const schedule = jest.spyOn(device.ports.notifier, 'schedule');
    device.ports.clock.set('2027-01-07T11:00Z');
    await device.reminders.refresh();
    expect(schedule).toHaveBeenCalledTimes(1);
  });
});

describe('a failed schedule call', () => {
  const error = new Error('Alarm limit reached.');
  let device;
  let onProblem;
  beforeEach(async () => {
    device = await startDevice();
    onProblem = jest.fn();
    device.events.on('problem', onProblem);
    jest.spyOn(device.ports.notifier, 'schedule').mockRejectedValueOnce(error);
    await device.seed({ days: createDailyDays(3) });
    await waitForRefresh(device);
  });

  test('is reported', () => {
    expect(onProblem).toHaveBeenCalledWith({ title: 'reminders.scheduleFailed', error });
  });

  test('blocks no other reminder', async () => {
    expect(await listFireTimes(device)).toHaveLength(2);
  });

  test('is retried by the next refresh', async () => {
    await device.reminders.refresh();
    expect(await listFireTimes(device)).toHaveLength(3);
  });
});
