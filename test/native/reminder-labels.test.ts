import { installApp, launchApp } from './rig';

const seed = {
  days: [
    { id: 'trip', title: 'Trip', date: '2027-01-20' },
    { id: 'move', title: 'Move', date: '2026-01-20' },
  ],
  goals: [
    { id: 'read', title: 'Read', reminderTime: '21:00' },
    {
      id: 'swim',
      title: 'Swim',
      reminderTime: '21:00',
      schedules: [{ from: '2027-01-01', kind: 'paused' }],
    },
  ],
  moments: [{ title: 'Launch', targetAt: '2027-01-07T20:00:00.000Z', alertMinutes: [60] }],
};

test.each([
  ['days/trip', /On the day/],
  ['goals/read', /21:00/],
  ['moments', /Alerts 1 hour before/],
])('%s shows its reminder only with permission', async (link, label) => {
  const app = await installApp('ios', { seed });
  app.device.notifications.permission = 'denied';
  app.open(link);
  expect(app).not.toShow(label);

  app.leave();
  app.device.notifications.permission = 'granted';
  app.open();
  expect(app).toShow(label);
});

test.each([
  ['a past Day that does not repeat', 'days/move'],
  ['a paused Goal', 'goals/swim'],
])('%s says that no reminder is ahead', async (_title, link) => {
  const app = await launchApp('android', link, { seed });
  expect(app).toShow(/No reminder ahead/);
});

test('the editor of a past Day says that no reminder is ahead', async () => {
  const app = await launchApp('android', 'days/move', { seed });
  app.tap('Edit');
  expect(app).toShow('No reminder ahead');
});
