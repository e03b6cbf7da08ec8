import { launchApp } from './rig';
import { addGoal } from './support';

function launchWithCheckIns(link, days, now?) {
  const goals = [{ id: 'read', title: 'Read', startDate: '2027-01-01' }];
  const checkIns = days.map((day) => ({ goalId: 'read', day }));
  return launchApp('android', link, { seed: { goals, checkIns }, now });
}

test('a second tap undoes the check-in', async () => {
  const app = await launchWithCheckIns('goals', ['2027-01-06']);
  app.tap('Check in: Read');
  expect(app).toShow(/1 of 1 today/);

  app.tap('Check in: Read');
  expect(app).toShow(/0 of 1 today/);
  app.relaunch('goals');
  expect(app).toShow(/^Read, 1 day streak/);
});

test('a tap after midnight checks the new day', async () => {
  const app = await launchWithCheckIns('goals', ['2027-01-07'], '2027-01-07T23:58:00Z');
  expect(app.getState('Check in: Read').checked).toBe(true);

  app.skipTo('2027-01-08T00:01:00Z');
  app.tap('Check in: Read');
  expect(app).toShow(/^Read, 2 day streak/);
});

test('a failed check-in is reverted and reported', async () => {
  const app = await launchWithCheckIns('goals', []);
  app.device.sqlite.beforeStatement = (sql) => {
    if (/^(INSERT|REPLACE)/.test(sql)) throw new Error('database or disk is full');
  };
  app.tap('Check in: Read');

  expect(app).toShow(/This device is out of storage/);
  expect(app.getState('Check in: Read').checked).toBe(false);
});

test('checking a missed day in the heatmap joins two streaks', async () => {
  const days = ['2026-12-30', '2027-01-01'];
  const app = await launchWithCheckIns('goals/read', days, '2027-01-02T12:00:00Z');
  for (const label of ['Check in: Read', 'Previous month', /31 December 2026/]) app.tap(label);
  expect(app).toShow('4 best streak');
  expect(app).toShow('4 check-ins');

  app.goBack();
  expect(app).toShow(/^Read, 4 day streak/);
});

test('the reminder switch reveals a time that is saved', async () => {
  const app = await launchWithCheckIns('goals/read', []);
  app.tap('Edit');
  expect(app).not.toShow(/^Reminder time/);

  app.tap('Reminder');
  app.pickTime('Reminder time', '07:30');
  app.tap('Save');
  expect(app).toShow('Every day · 07:30');
});

test('Undo restores a Goal deleted by swipe, with its streak', async () => {
  const app = await launchWithCheckIns('goals', ['2027-01-06']);
  app.drag(/^Read, 1 day streak/, { x: -200 });
  app.tap('Delete');
  expect(app).toShow('Add your first goal');

  app.tap('Undo');
  expect(app).toShow(/^Read, 1 day streak/);
});

test('a Goal added to a long list is scrolled into view', async () => {
  const goals = Array.from({ length: 120 }, (_, index) => ({ title: `Goal ${index}` }));
  const app = await launchApp('android', 'goals', { seed: { goals } });
  addGoal(app, 'Read');

  expect(app.isInViewport(/^Read, 0 day streak/)).toBe(true);
});
