import { describeEachPlatform, installApp, launchApp } from './rig';

const seed = { days: [{ title: 'Trip', date: '2027-01-17' }] };

test('iOS stores a timeline for the Days widget at launch', async () => {
  const app = await launchApp('ios', 'days', { seed });
  const [firstEntry] = app.device.widgets.timelines.get('DaysWidget');
  expect(JSON.stringify(firstEntry)).toContain('Trip');
});

test('Android draws a new widget without the app being open', async () => {
  const app = await installApp('android', { seed });
  const widgetId = app.device.widgets.add('DaysWidget');
  app.wait(60_000);
  expect(JSON.stringify(app.device.widgets.drawings.get(widgetId))).toContain('Trip');
});

describe('when the language changes in a process that a widget started', () => {
  let app;
  beforeEach(async () => {
    app = await installApp('android', { seed });
    app.device.widgets.add('DaysWidget');
    app.wait(2000);
    app.device.system.locale = { languageTag: 'zh-CN', regionCode: 'CN' };
  });

  test('the next drawing follows it', () => {
    const widgetId = app.device.widgets.add('DaysWidget');
    app.wait(2000);
    expect(JSON.stringify(app.device.widgets.drawings.get(widgetId))).toContain('还有 10 天');
  });

  test('the first screen follows it', () => {
    app.open();
    expect(app).toShow('设置');
  });
});

test('a check-in from the Android widget appears in the Goals list', async () => {
  const app = await launchApp('android', 'goals', { seed: { goals: [{ title: 'Read' }] } });
  const { widgets } = app.device;
  app.leave();
  const widgetId = widgets.add('GoalsWidget');
  app.wait(1000);

  const listViews = (view) => [view, ...(view.children ?? []).flatMap(listViews)];
  const { props } = listViews(widgets.drawings.get(widgetId).light).find(
    (view) => view.props?.accessibilityLabel === 'Check in: Read',
  );
  widgets.click(widgetId, props.clickAction, props.clickActionData);
  app.wait(1000);
  app.open();
  expect(app.getState('Check in: Read').checked).toBe(true);
});

test('a tap that the iOS extension stored appears in the Goals list', async () => {
  const app = await launchApp('ios', 'goals', { seed: { goals: [{ id: 'read', title: 'Read' }] } });
  app.leave();
  const [entry] = app.device.widgets.timelines.get('GoalsWidget');
  entry.props.taps = [
    { id: '1:0', tappedAt: entry.timestamp, goalId: 'read', day: '2027-01-07', isChecked: true },
  ];
  app.open();
  app.wait(2000);
  expect(app.getState('Check in: Read').checked).toBe(true);
});

function deleteRow(app, label) {
  app.drag(label, { x: -250 });
  app.tap('Delete');
  app.wait(2000);
}

describeEachPlatform((platform) => {
  async function launchWithCover() {
    const app = await launchApp(platform, 'days', {
      seed: { photos: [{ id: 'lake' }], days: [{ ...seed.days[0], coverImageId: 'lake' }] },
    });
    const { widgets } = app.device;
    if (platform === 'android') widgets.add('DaysWidget', { width: 158, height: 158 });
    app.wait(2000);
    const published = JSON.stringify([...widgets.timelines.values(), ...widgets.drawings.values()]);
    const [coverUri] = published.match(/file:[^"]+lake\.cover\.jpg/);
    return { app, coverUri };
  }

  test("a widget refers to a copy of its Day's cover", async () => {
    const { app, coverUri } = await launchWithCover();
    expect(app.device.disk.exists(coverUri)).toBe(true);
  });

  test('deleting a Day removes the copy of its cover', async () => {
    const { app, coverUri } = await launchWithCover();
    deleteRow(app, /^Trip, /);
    expect(app.device.disk.exists(coverUri)).toBe(false);
  });
});

describe('the Live Activity', () => {
  const launchWithMoment = (targetAt = '2027-01-07T15:30:00.000Z') =>
    launchApp('ios', 'moments', { seed: { moments: [{ id: 'tea', title: 'Tea', targetAt }] } });
  const listUrls = (app) => [...app.device.widgets.activities].map(({ url }) => url);

  test('starts once for a Moment in its last eight hours', async () => {
    const app = await launchWithMoment();
    app.relaunch('moments');
    expect(listUrls(app)).toEqual(['countdownmemory://moments/tea']);
  });

  test('does not start for a later Moment', async () => {
    expect(listUrls(await launchWithMoment('2027-01-07T21:00:00.000Z'))).toEqual([]);
  });

  test('starts when a Moment enters its last eight hours while the app is open', async () => {
    const app = await launchWithMoment('2027-01-07T20:01:00.000Z');
    expect(listUrls(app)).toEqual([]);
    app.wait(62_000);
    expect(listUrls(app)).toEqual(['countdownmemory://moments/tea']);
  });

  test('ends when its Moment is deleted', async () => {
    const app = await launchWithMoment();
    deleteRow(app, /^Tea, /);
    expect(listUrls(app)).toEqual([]);
  });

  test('is dismissed after iOS has ended it, when its Moment is deleted', async () => {
    const app = await launchWithMoment();
    const [activity] = app.device.widgets.activities;
    activity.isEnded = true;
    deleteRow(app, /^Tea, /);
    expect(listUrls(app)).toEqual([]);
  });

  test('does not restart after the user dismissed it', async () => {
    const app = await launchWithMoment();
    app.device.widgets.activities.clear();
    app.relaunch('moments');
    expect(listUrls(app)).toEqual([]);
  });

  test('reports no error when it is turned off in Settings', async () => {
    const moments = [{ title: 'Tea', targetAt: '2027-01-07T15:30:00.000Z' }];
    const app = await installApp('ios', { seed: { moments } });
    app.device.widgets.areActivitiesEnabled = false;
    app.open();
    expect(app).not.toShow(/widgets couldn/);
  });
});
