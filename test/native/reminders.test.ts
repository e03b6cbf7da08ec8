import { describeEachPlatform, installApp, launchApp } from './rig';
import { openTab } from './support';

const DENIED_NOTICE = 'Notifications are off — open Settings';
const days = [{ title: 'Trip', date: '2027-01-08' }];
const goals = [{ title: 'Read', reminderTime: '21:00' }];

test('the upcoming list explains a reminder that Do Not Disturb moved', async () => {
  const moments = [{ title: 'Launch', targetAt: '2027-01-07T23:00:00.000Z' }];
  const app = await launchApp('android', 'settings', { seed: { moments } });
  app.tap('Do Not Disturb');
  app.tap('Upcoming reminders, 1');

  expect(app).toShow(/^Launch.* 07:00/);
  expect(app).toShow(/Moved from 23:00 by Do Not Disturb/);
  expect(app.device.notifications.listPending()).toMatchObject([
    { body: 'Reached yesterday at 23:00:00' },
  ]);
});

test('Do Not Disturb keeps its times while it is switched off', async () => {
  const settings = { dndStart: '23:30', dndEnd: '06:15' };
  const app = await launchApp('android', 'settings', { settings });
  app.tap(/^Do Not Disturb/, { role: 'switch' });
  app.relaunch('settings');
  app.tap(/^Do Not Disturb/, { role: 'switch' });

  expect(app).toShow('Reminders wait until 06:15');
});

test('allowing exact alarms from the notice reschedules the inexact ones', async () => {
  const app = await installApp('android', { seed: { days } });
  const { notifications, linking } = app.device;
  notifications.allowsExactAlarms = false;
  app.open('settings');
  expect(notifications.listPending()).toMatchObject([{ isExact: false }]);

  notifications.allowsExactAlarms = true;
  app.tap(/^Exact alarms are off/, { role: 'button' });
  expect(linking.openedTargets).toEqual(['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']);
  expect(notifications.listPending()).toMatchObject([{ isExact: true }]);
  expect(app).not.toShow(/^Exact alarms are off/);
});

test('the master switch empties the upcoming list', async () => {
  const app = await launchApp('android', 'settings', { seed: { days } });
  expect(app).toShow('Upcoming reminders, 1');
  app.tap('Notifications', { role: 'switch' });
  app.tap('Upcoming reminders, 0');

  expect(app).toShow('Nothing is scheduled');
  expect(app.device.notifications.listPending()).toEqual([]);
});

test('a tap on a reminder during an edit keeps the unsaved text', async () => {
  const app = await launchApp('android', 'goals/new', { seed: { goals } });
  app.type('Title', 'Unsaved');
  app.skipTo('2027-01-07T21:00:00Z');
  app.openNotification('Read');
  expect(app).toShow('Check in: Read');

  app.goBack();
  expect(app.getInputText('Title')).toBe('Unsaved');
});

describeEachPlatform((platform) => {
  test('a tap on a reminder launches the app at its item, above its list', async () => {
    const app = await launchApp(platform, 'days', { seed: { days } });
    app.device.killProcess();
    app.waitUntil('2027-01-08T09:05:00Z');
    app.openNotification('Trip');
    expect(app).toShow('Total, Today');

    app.goBack();
    expect(app).toShow('Add a day');
  });

  test('the time picker moves Day reminders', async () => {
    const app = await launchApp(platform, 'settings', { seed: { days } });
    app.pickTime('Day reminders at', '18:30');
    app.tap('Upcoming reminders, 1');

    expect(app).toShow(/^Trip.* 18:30/);
    expect(app.device.notifications.listPending()).toMatchObject([
      { at: '2027-01-08T18:30:00.000Z' },
    ]);
  });

  test('"Send a test" delivers a notification', async () => {
    const app = await launchApp(platform, 'reminders');
    app.tap('Send a test');
    app.wait(5000);

    expect(app.device.notifications.delivered).toMatchObject([{ title: 'Test reminder' }]);
  });

  test('a Goal saved without permission is scheduled once it is granted', async () => {
    const app = await installApp(platform);
    app.device.notifications.permission = 'denied';
    app.open('goals/new');
    app.type('Title', 'Read');
    app.tap('Reminder');
    expect(app).toShow(DENIED_NOTICE);
    app.tap('Save');
    openTab(app, 'Settings');
    expect(app).toShow('Upcoming reminders, 0');

    app.tap(DENIED_NOTICE);
    expect(app.device.linking.openedTargets).toHaveLength(1);
    app.leave();
    app.device.notifications.permission = 'granted';
    app.open();
    expect(app).toShow('Upcoming reminders, 60');
    expect(app).not.toShow(DENIED_NOTICE);
  });

  test('"Check in" pressed the next morning checks the day of the reminder', async () => {
    const app = await launchApp(platform, 'days', { seed: { goals } });
    app.leave();
    app.waitUntil('2027-01-08T07:00:00Z');
    const [[checkInAction]] = app.device.notifications.categories.values();
    app.openNotification('Read', checkInAction.identifier);

    expect(app).toShow(/Checked in for Thursday,? 7 January/);
    expect(app.getState(/ 7 January 2027/).checked).toBe(true);
    expect(app.getState('Check in: Read').checked).toBe(false);
  });
});
