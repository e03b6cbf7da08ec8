import { installApp, launchApp } from './rig';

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
