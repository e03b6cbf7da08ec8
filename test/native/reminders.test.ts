import { describeEachPlatform, launchApp } from './rig';

describeEachPlatform((platform) => {
  test('a tap on a reminder launches the app at its item', async () => {
    const days = [{ title: 'Trip', date: '2027-01-08' }];
    const app = await launchApp(platform, 'days', { seed: { days } });
    app.device.killProcess();
    app.waitUntil('2027-01-08T09:05:00Z');
    app.openNotification('Trip');

    expect(app.readLabels()).toContain('Total, Today');
  });

  test('the time picker moves Day reminders', async () => {
    const days = [{ title: 'Trip', date: '2027-01-08' }];
    const app = await launchApp(platform, 'settings', { seed: { days } });
    app.pickTime('Day reminders at', '18:30');

    expect(app.device.notifications.listPending()).toMatchObject([
      { at: '2027-01-08T18:30:00.000Z' },
    ]);
  });
});
