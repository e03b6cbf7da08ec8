import { describeEachPlatform, launchApp } from './rig';
import { openTab } from './support';

const TEA = { id: 'tea', title: 'Tea', targetAt: '2027-01-07T13:00:00.000Z' };
const seed = { moments: [TEA] };

describeEachPlatform((platform) => {
  test('a Moment entered to the second counts down to Reached', async () => {
    const app = await launchApp(platform, 'moments', { now: '2027-01-07T12:30:25Z' });
    app.tap('Add a moment');
    app.type('Title', 'Tea');
    app.pickTime('Time', '12:30');
    app.type('Seconds', '45');
    app.tap('Save');
    expect(app).toShow(/^Tea, .* Today 12:30:45$/);

    app.waitUntil('2027-01-07T12:30:44.999Z');
    expect(app).toShow('00:00:01');
    app.wait(1);
    expect(app).toShow('00:00:00');
    app.wait(3000);
    expect(app).toShow(/^Tea, Reached/);
    expect(app).toShow('00:00:03');
  });
});

test('a quick choice sets the target relative to the current time', async () => {
  const app = await launchApp('ios', 'moments/new', { now: '2027-01-07T23:57:10Z' });
  app.type('Title', 'Eggs');
  app.reveal('In 5 minutes');
  app.waitUntil('2027-01-07T23:57:20.600Z');
  app.tap('In 5 minutes');
  app.tap('Save');
  openTab(app, 'Moments');

  expect(app).toShow(/^Eggs, .* Tomorrow 00:02:20$/);
});

test('a past target is rejected at its field until it is corrected', async () => {
  const app = await launchApp('ios', 'moments/tea', { seed });
  app.tap('Edit');
  app.pickTime('Time', '11:00');
  app.tap('Save');
  expect(app).toShow(/Pick a time that is still ahead/);

  app.pickTime('Time', '14:00');
  app.tap('Save');
  expect(app).toShow('Time, 14:00:00');
});

test('a time zone change during an edit does not move the target', async () => {
  const app = await launchApp('ios', 'moments/tea', { seed });
  app.tap('Edit');
  app.tap('Bell');
  app.device.system.setZone('America/New_York');
  app.tap('Save');

  expect(app).toShow('Time, 08:00:00');
  expect(app.device.sqlite.query('SELECT sound, targetAt FROM moments')).toEqual([
    { sound: 'bell', targetAt: TEA.targetAt },
  ]);
});

test('a tick changes the digits and not the accessible name', async () => {
  const app = await launchApp('ios', 'moments', { seed, now: '2027-01-07T12:30:07Z' });
  expect(app).toShow('00:29:50');
  expect(app).toShow('Tea, 29 minutes left, Today 13:00');

  app.wait(5000);
  expect(app).toShow('00:29:45');
  expect(app).toShow('Tea, 29 minutes left, Today 13:00');
});

test('the digits stop while another tab is open and catch up on return', async () => {
  const app = await launchApp('ios', 'moments', { seed, settings: { batterySaver: true } });
  const { counts } = app.device.runtime.views;
  openTab(app, 'Goals');
  app.wait(2000);
  const commitCount = counts.commits;
  app.waitUntil('2027-01-07T12:00:10Z');
  expect(counts.commits).toBe(commitCount);

  openTab(app, 'Moments');
  expect(app).toShow('00:59:49');
});

test('a long list stays virtualized while a detail covers it', async () => {
  const moments = Array.from({ length: 500 }, (_, index) => ({ ...TEA, id: `tea-${index}` }));
  const app = await launchApp('ios', 'moments', { seed: { moments } });
  app.tap(/^Tea, /);
  expect(app).toShow('Studio');

  const mountedRows = app.device.runtime.views
    .listNodes()
    .filter(({ props }) => props.accessibilityLabel?.startsWith('Tea, '));
  expect(mountedRows.length).toBeLessThan(30);
});
