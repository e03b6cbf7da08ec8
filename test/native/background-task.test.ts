import { SECOND_MS } from '@/constants/time';

import { createCloudAccount, describeEachPlatform, launchApp } from './rig';

const RESULT_SUCCESS = 1;
const seed = { goals: [{ title: 'Read', reminderTime: '21:00' }] };

/** iOS suspends the process. Android is given the harder case, in which it ends. */
function closeApp(app) {
  app.leave();
  if (app.device.platform === 'android') app.device.killProcess();
}

function runBackgroundTask(app) {
  app.device.backgroundTask.run();
  app.wait(10 * SECOND_MS);
}

async function addMomentOnOtherDevice(platform, cloudAccount) {
  const tablet = await launchApp(platform, 'moments/new', { cloudAccount });
  tablet.type('Title', 'Tea');
  tablet.tap('Save');
  tablet.wait(5 * SECOND_MS);
}

describeEachPlatform((platform) => {
  test('the task refills the pending reminders', async () => {
    const app = await launchApp(platform, 'days', { seed });
    closeApp(app);
    app.waitUntil('2027-01-17T12:00:00Z');
    expect(app.device.notifications.listPending()).toHaveLength(50);

    runBackgroundTask(app);
    expect(app.device.notifications.listPending()).toHaveLength(60);
    expect(app.device.backgroundTask.results).toEqual([RESULT_SUCCESS]);
  });

  test('the task schedules a Moment from another device', async () => {
    const cloudAccount = createCloudAccount(platform);
    const phone = await launchApp(platform, 'days', { cloudAccount });
    closeApp(phone);
    await addMomentOnOtherDevice(platform, cloudAccount);

    runBackgroundTask(phone);
    expect(phone.device.notifications.listPending()).toMatchObject([{ title: 'Tea' }]);
  });

  test('the task downloads nothing while sync is off', async () => {
    const cloudAccount = createCloudAccount(platform);
    const phone = await launchApp(platform, 'cloud', { cloudAccount });
    phone.tap('Sync this device');
    closeApp(phone);
    await addMomentOnOtherDevice(platform, cloudAccount);

    runBackgroundTask(phone);
    expect(phone.device.backgroundTask.results).toEqual([RESULT_SUCCESS]);
    expect(phone.device.sqlite.query('SELECT id FROM moments')).toEqual([]);
  });
});

test('the task republishes the widget timelines', async () => {
  const app = await launchApp('ios', 'days', { seed });
  closeApp(app);
  app.waitUntil('2027-01-17T12:00:00Z');
  app.device.widgets.timelines.clear();

  runBackgroundTask(app);
  expect([...app.device.widgets.timelines.keys()]).toContain('GoalsWidget');
});
