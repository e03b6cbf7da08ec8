import { describeEachPlatform, launchApp } from './rig';

const seed = {
  categories: [{ id: 'family', name: 'Family' }],
  days: [
    { id: 'mum', title: 'Mum', date: '1962-01-09', repeat: 'yearly', categoryId: 'family' },
    { id: 'dad', title: 'Dad', date: '1960-03-01', repeat: 'yearly' },
    { id: 'trip', title: 'Trip', date: '2027-01-17' },
  ],
};

async function launchWithParentsSelected(platform) {
  const app = await launchApp(platform, 'days', { seed });
  app.longPress(/^Mum, /);
  app.tap('Select');
  app.tap(/^Dad, /);
  return app;
}

describeEachPlatform((platform) => {
  test('one Undo restores every deleted Day', async () => {
    const app = await launchWithParentsSelected(platform);
    app.tap('Delete');
    expect(app).toShow('2 days moved to the Trash');
    expect(app).not.toShow(/^(Mum|Dad), /);
    expect(app).toShow(/^Trip, /);

    app.tap('Undo');
    expect(app).toShow(/^Mum, /);
    expect(app).toShow(/^Dad, /);
  });
});

test('Undo returns each Day to its own category', async () => {
  const app = await launchWithParentsSelected('ios');
  app.tap('Category', { role: 'button' });
  app.tap('Family');
  expect(app).toShow(/^Dad, .*Family/);

  app.tap('Undo');
  expect(app).toShow(/^Mum, .*Family/);
  expect(app).not.toShow(/^Dad, .*Family/);
});

test('an occasion applies to every selected Day', async () => {
  const app = await launchWithParentsSelected('ios');
  app.tap('Occasion');
  app.tap('Birthday');

  expect(app).toShow(/^Mum, .*turns\s65/);
  expect(app).toShow(/^Dad, .*turns\s67/);
});

test('the chosen reminders replace those of the selected Days', async () => {
  const app = await launchWithParentsSelected('android');
  app.tap('Reminders');
  app.tap('On the day');
  app.tap('7 days before');
  app.tap('Save');

  app.tap(/^Dad, /);
  expect(app).toShow('Reminders, 7 days before');
});

test('choosing no reminders also turns off milestone reminders', async () => {
  const days = [{ title: 'Wedding', date: '2019-01-20', remindMilestones: true }];
  const app = await launchApp('ios', 'days', { seed: { days } });
  app.wait(5000);
  expect(app.device.notifications.listPending()).not.toEqual([]);

  app.longPress(/^Wedding, /);
  for (const label of ['Select', 'Reminders', 'On the day', 'Save']) app.tap(label);
  app.wait(5000);
  expect(app.device.notifications.listPending()).toEqual([]);
});

test('a selected Day that the filter hides is left unchanged', async () => {
  const app = await launchWithParentsSelected('ios');
  app.tap('Family');
  app.tap('Archive');
  expect(app).toShow(/“Mum”/);

  app.relaunch('days');
  expect(app).toShow(/^Dad, /);
});

test('"Select all" includes Days that the list had not loaded', async () => {
  const days = Array.from({ length: 45 }, (_, index) => ({
    title: `Day ${index}`,
    date: '2027-03-01',
  }));
  const app = await launchApp('ios', 'days', { seed: { days } });
  app.tap('More');
  app.tap('Select days');
  app.tap('Select all');

  expect(app).toShow('45 selected');
});

test('Back ends selection mode on Android', async () => {
  const app = await launchWithParentsSelected('android');
  expect(app).toShow('2 selected');

  app.goBack();
  expect(app).toShow('Add a day');
});
