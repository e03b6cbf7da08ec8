import { describeEachPlatform, installApp, launchApp } from './rig';

const TEA = { title: 'Tea', targetAt: '2027-01-07T12:00:10.000Z', sound: 'bell' };
const READ = { title: 'Read', reminderTime: '12:01' };
const OPEN_SETTINGS = 'Notifications are off — open Settings';

const launchWithTea = (platform, fields?) =>
  launchApp(platform, 'days', { seed: { moments: [{ ...TEA, ...fields }] } });

/** The Goal's reminder has arrived while the app was not running. */
async function deliverGoalReminder(platform) {
  const app = await launchApp(platform, 'goals', { seed: { goals: [READ] } });
  app.device.killProcess();
  app.waitUntil('2027-01-07T12:02:00Z');
  return app;
}

describeEachPlatform((platform) => {
  async function answerFirstPrompt(promptAnswer) {
    const app = await installApp(platform, { seed: { moments: [TEA] } });
    Object.assign(app.device.notifications, { permission: 'undetermined', promptAnswer });
    app.open('reminders');
    app.tap('Allow notifications to get reminders');
    return app;
  }

  test('granting a permission that was never requested schedules the reminders', async () => {
    const app = await answerFirstPrompt('granted');
    expect(app.device.notifications.listPending()).toMatchObject([{ title: 'Tea' }]);
  });

  test('denying the permission for good offers system Settings', async () => {
    const app = await answerFirstPrompt('denied');
    expect(app.readTexts()).toContain(OPEN_SETTINGS);
  });

  test('nothing is scheduled without the permission', async () => {
    const app = await answerFirstPrompt('denied');
    expect(app.device.notifications.listPending()).toEqual([]);
  });

  test('a reminder appears with its sound while the app is open', async () => {
    const app = await launchWithTea(platform);
    app.skipTo(TEA.targetAt);
    expect(app.device.notifications.delivered).toMatchObject([{ title: 'Tea', playsSound: true }]);
  });

  test('the Check in action launches the app and checks the Goal in', async () => {
    const app = await deliverGoalReminder(platform);
    const { categories, delivered } = app.device.notifications;
    const [action] = categories.get(delivered[0].categoryIdentifier);
    expect(action.options).toEqual({ opensAppToForeground: true });
    app.openNotification('Read', action.identifier);
    app.relaunch('goals');
    expect(app.readLabels()).toContainEqual(expect.stringMatching(/^Read, 1 day streak/));
  });

  test('a launch tap that also arrives as an event opens its item once', async () => {
    const app = await deliverGoalReminder(platform);
    const response = app.device.notifications.respond('Read');
    app.open();
    app.goBack();
    const labels = app.readLabels();
    app.device.notifications.emitResponse(response);
    app.wait(1000);
    expect(app.readLabels()).toEqual(labels);
  });

  test('a check-in dismisses the presented reminder', async () => {
    const app = await deliverGoalReminder(platform);
    app.open('goals');
    expect(app.device.notifications.listPresented()).toHaveLength(1);
    app.tap('Check in: Read');
    expect(app.device.notifications.listPresented()).toEqual([]);
  });

  test('switching Notifications off cancels every reminder', async () => {
    const app = await launchApp(platform, 'settings', { seed: { goals: [READ] } });
    app.tap('Notifications');
    expect(app.device.notifications.listPending()).toEqual([]);
  });
});

describe('ios', () => {
  test('a Moment has its sound file and the time-sensitive level', async () => {
    const app = await launchWithTea('ios');
    expect(app.device.notifications.listPending()).toMatchObject([
      { sound: 'moment_bell.wav', interruptionLevel: 'timeSensitive' },
    ]);
  });

  test('a fractional second is rounded up', async () => {
    const app = await launchWithTea('ios', { targetAt: '2027-01-07T12:00:10.400Z' });
    expect(app.device.notifications.listPending()[0].at).toBe('2027-01-07T12:00:11.000Z');
  });
});

describe('android', () => {
  function getPendingChannel({ device: { notifications } }) {
    return notifications.channels.get(notifications.listPending()[0].channelId);
  }

  test("a Moment's channel has its sound", async () => {
    expect(getPendingChannel(await launchWithTea('android')).sound).toBe('moment_bell.wav');
  });

  test('a group summary does not prevent dismissing a reminder', async () => {
    const app = await deliverGoalReminder('android');
    app.device.notifications.presentGroupSummary();
    app.open('goals');
    app.tap('Check in: Read');
    expect(app.device.notifications.listPresented()).toMatchObject([{ identifier: 'summary' }]);
  });

  test('a channel is renamed when the language changes', async () => {
    const app = await launchApp('android', 'settings', { seed: { goals: [READ] } });
    app.tap(/^Language/);
    app.tap(/中文/);
    expect(getPendingChannel(app).name).toBe('目标');
  });

  test('notifications that are switched off in system Settings count as denied', async () => {
    const app = await installApp('android');
    app.device.notifications.isSwitchedOff = true;
    app.open('reminders');
    expect(app.readTexts()).toContain(OPEN_SETTINGS);
  });
});
