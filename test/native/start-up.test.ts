import { describeEachPlatform, installApp, launchApp } from './rig';

test('a database that cannot be opened offers Retry and keeps what it holds', async () => {
  const app = await installApp('ios', { seed: { days: [{ title: 'Trip', date: '2027-01-17' }] } });
  app.device.sqlite.beforeStatement = () => {
    throw new Error('disk I/O error');
  };
  app.open();
  expect(app).toShow("Your data couldn't be opened");
  expect(app.device.display.isSplashVisible).toBe(false);

  app.device.sqlite.beforeStatement = () => {};
  app.tap('Retry');
  expect(app).toShow(/^Trip, 10 days left/);
});

describeEachPlatform((platform) => {
  test('an unknown link says so, and Back leads to Days', async () => {
    const app = await launchApp(platform, 'nowhere');
    expect(app).toShow('This link leads nowhere');

    app.goBack();
    expect(app).toShow('Add your first day');
  });
});
