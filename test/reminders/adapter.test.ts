import { Platform } from 'react-native';

import { createNotifier } from '@/lib/notifier';

import {
  nativeState,
  resetNativeState,
  simulateDelivery,
  simulateResponse,
} from './expo-notifications-double';
import { READING_GOAL, startDevice } from './support';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-notifications', () => jest.requireActual('./expo-notifications-double'));

const NOW = Date.parse('2027-01-07T12:00Z');
const FIRE_AT = NOW + 90_000;
const BELL_OPTIONS = {
  channel: { id: 'moment_bell', name: 'Moments (Bell)' },
  sound: 'moment_bell',
  isTimeSensitive: true,
};
const ACTION_OPTIONS = { action: { id: 'checkIn', label: 'Check in' } };

let notifier;
const scheduleTea = (options = {}, fireAt = FIRE_AT) =>
  notifier.schedule('tea', fireAt, 'Tea', 'Ready', options);

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  resetNativeState();
  notifier = createNotifier();
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => {
    Platform.OS = platform;
  });

  test('schedule works with four arguments', async () => {
    expect(await notifier.schedule('tea', FIRE_AT, 'Tea', 'Ready')).toBe('scheduled');
  });

  test('pending returns the scheduled values', async () => {
    await scheduleTea(BELL_OPTIONS);
    expect(await notifier.pending()).toEqual([
      { id: 'tea', fireAt: FIRE_AT, title: 'Tea', body: 'Ready', options: BELL_OPTIONS },
    ]);
  });

  test('cancel removes one notification', async () => {
    await scheduleTea();
    await notifier.schedule('eggs', FIRE_AT, 'Eggs', 'Ready');
    await notifier.cancel('tea');
    expect(await notifier.pending()).toMatchObject([{ id: 'eggs' }]);
  });

  test('cancelAll empties the pending list', async () => {
    await scheduleTea();
    await notifier.cancelAll();
    expect(await notifier.pending()).toEqual([]);
  });

  test('schedule returns "denied" without permission', async () => {
    nativeState.permission = { status: 'denied', granted: false };
    expect(await scheduleTea()).toBe('denied');
    expect(nativeState.scheduled.size).toBe(0);
  });

  test('schedule returns "expired" for a past time', async () => {
    expect(await scheduleTea({}, NOW - 1)).toBe('expired');
  });

  test('an action is registered to open the app', async () => {
    await scheduleTea(ACTION_OPTIONS);
    const { categoryIdentifier } = nativeState.scheduled.get('tea').content;
    expect(nativeState.categories.get(categoryIdentifier)).toEqual([
      { identifier: 'checkIn', buttonTitle: 'Check in', options: { opensAppToForeground: true } },
    ]);
  });

  test('the scheduler recognises its own pending notifications', async () => {
    const device = await startDevice({ ports: { notifier }, seed: { goals: [READING_GOAL] } });
    const schedule = jest.spyOn(notifier, 'schedule');
    await device.reminders.refresh();
    expect(nativeState.scheduled.size).toBe(60);
    expect(schedule).not.toHaveBeenCalled();
  });
});

describe('iOS specifics', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  test('a Moment has its sound file and the time-sensitive level', async () => {
    await scheduleTea(BELL_OPTIONS);
    expect(nativeState.scheduled.get('tea').content).toMatchObject({
      sound: 'moment_bell.wav',
      interruptionLevel: 'timeSensitive',
    });
  });

  test('a fractional second is rounded up', async () => {
    await scheduleTea({}, NOW + 400);
    expect(nativeState.scheduled.get('tea').trigger.date).toBe(NOW + 1000);
  });

  test("requestPermission returns the prompt's result", async () => {
    nativeState.permission = { status: 'undetermined', granted: false };
    expect(await notifier.requestPermission()).toBe('granted');
  });
});

describe('Android specifics', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  test("the trigger's channel has the chosen sound", async () => {
    await scheduleTea(BELL_OPTIONS);
    const { channelId } = nativeState.scheduled.get('tea').trigger;
    expect(nativeState.channels.get(channelId).sound).toBe('moment_bell.wav');
  });

  test('a channel is renamed when the language changes', async () => {
    await scheduleTea({ channel: { id: 'days', name: 'Days' } });
    await scheduleTea({ channel: { id: 'days', name: '日子' } });
    expect(nativeState.channels.get('days').name).toBe('日子');
  });

  test('notifications disabled in system Settings count as denied', async () => {
    nativeState.permission = { status: 'denied', granted: true };
    expect(await notifier.getPermission()).toBe('denied');
  });

  test('getPresented skips the group summary', async () => {
    nativeState.presented.set('summary', { request: { identifier: 'summary', content: {} } });
    expect(await notifier.getPresented()).toEqual([]);
  });
});

describe('delivery', () => {
  test('the foreground shows a banner and plays the sound', async () => {
    notifier.onDelivery(jest.fn());
    expect(await nativeState.handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  test('the listener is called', async () => {
    const listener = jest.fn();
    notifier.onDelivery(listener);
    await scheduleTea();
    simulateDelivery('tea');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('dismiss removes a presented notification', async () => {
    await scheduleTea();
    simulateDelivery('tea');
    const [{ id }] = await notifier.getPresented();
    await notifier.dismiss(id);
    expect(await notifier.getPresented()).toEqual([]);
  });
});

describe('responses', () => {
  let listener;
  let delivered;
  beforeEach(async () => {
    listener = jest.fn();
    await scheduleTea(ACTION_OPTIONS);
    delivered = simulateDelivery('tea');
  });

  test('the tap that launched the app is reported', () => {
    simulateResponse(delivered);
    notifier.onResponse(listener);
    expect(listener.mock.calls).toMatchObject([[{ notification: { id: 'tea' }, actionId: null }]]);
  });

  test('a launch tap that also arrives as an event is reported once', () => {
    simulateResponse(delivered);
    notifier.onResponse(listener);
    simulateResponse(delivered);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a handled tap is not replayed after a JavaScript reload', () => {
    notifier.onResponse(jest.fn());
    simulateResponse(delivered);
    createNotifier().onResponse(listener);
    expect(listener).not.toHaveBeenCalled();
  });

  test('an action reports its id', () => {
    notifier.onResponse(listener);
    simulateResponse(delivered, 'checkIn');
    expect(listener.mock.calls).toMatchObject([[{ actionId: 'checkIn' }]]);
  });
});
