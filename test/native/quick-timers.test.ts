import { describeEachPlatform, launchApp } from './rig';

const TEA = { title: 'Tea', targetAt: '2027-01-07T11:00:00.000Z', timerSeconds: 180 };

describeEachPlatform((platform) => {
  test('one tap starts a titled timer that rings in Do Not Disturb', async () => {
    const settings = { dndStart: '11:00', dndEnd: '15:00' };
    const app = await launchApp(platform, 'moments', { settings });
    app.tap('Start a 10 min timer');

    expect(app).toShow(/^10-minute timer, .* rings in Do Not Disturb$/);
    expect(app.device.notifications.listPending()).toMatchObject([
      { title: '10-minute timer', at: '2027-01-07T12:10:03.000Z' },
    ]);
  });

  test('"+1 min" postpones the notification', async () => {
    const app = await launchApp(platform, 'moments');
    app.tap('Start a 3 min timer');
    app.tap('+1 min: 3-minute timer');

    expect(app.device.notifications.listPending()).toMatchObject([
      { at: '2027-01-07T12:04:03.000Z' },
    ]);
  });
});

test.each(['Restart: Tea', 'Start a 3 min timer'])(
  '"%s" reuses the reached timer',
  async (label) => {
    const app = await launchApp('android', 'moments', { seed: { moments: [TEA] } });
    app.tap(label);

    expect(app).toShow(/^Tea, 2 minutes left/);
    expect(app.device.sqlite.query('SELECT title FROM moments')).toEqual([{ title: 'Tea' }]);
  },
);

test('the list scrolls to a restarted timer', async () => {
  const upcoming = Array(8).fill({ title: 'Launch', targetAt: '2027-02-01T12:00:00.000Z' });
  const app = await launchApp('android', 'moments', { seed: { moments: [...upcoming, TEA] } });
  app.scrollBy(2000);
  app.tap('Restart: Tea');

  expect(app.isInViewport(/^Tea, 2 minutes left/)).toBe(true);
});

test('a timer that cannot ring says so', async () => {
  const app = await launchApp('android', 'moments', { settings: { notificationsOn: false } });
  app.tap('Start a 3 min timer');

  expect(app).toShow("Notifications are off, so this timer won't ring.");
});

test('a long list scrolls at once to a timer at its end', async () => {
  const moments = Array(300).fill({ title: 'Lap', targetAt: '2027-01-07T12:10:00.000Z' });
  const app = await launchApp('android', 'moments', { seed: { moments } });
  app.tap('Start a 25 min timer');
  expect(app.isInViewport(/^25-minute timer,/)).toBe(true);
});
