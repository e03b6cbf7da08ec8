import { RECORD_VERSION } from '@/domain/records/upgrade';

import { launchApp } from './rig';

const NOTICE = /^A newer version of the app has changed this item/;
const seed = {
  days: [{ id: 'day', title: 'Trip', date: '2027-01-17' }],
  moments: [{ id: 'moment', title: 'Launch', targetAt: '2027-01-17T12:00:00.000Z' }],
  entries: [{ id: 'entry', text: 'Picnic', date: '2027-01-02' }],
  goals: [{ id: 'goal', title: 'Read' }],
};

/** Stores what a pull does for a change of a newer format. */
async function launchWithNewerChange(platform, kind) {
  const app = await launchApp(platform, 'settings', { seed });
  app.device.sqlite.query(
    'INSERT INTO unreadable_changes (kind, id, updatedAt, format) VALUES (?, ?, ?, ?) RETURNING id',
    [kind, kind, '2027-01-07T13:00:00.000Z', RECORD_VERSION + 1],
  );
  return app;
}

test.each([
  ['ios', 'day', 'days/day'],
  ['ios', 'entry', 'entries/entry'],
  ['android', 'moment', 'moments/moment'],
  ['android', 'goal', 'goals/goal'],
])('%s: a read-only %s says so on its detail and in its editor', async (platform, kind, link) => {
  const app = await launchWithNewerChange(platform, kind);
  app.open(link);
  expect(app).toShow(NOTICE);
  expect(app).not.toShow('Edit');

  app.open(`${link}/edit`);
  expect(app).toShow('Save');
  expect(app).toShow(NOTICE);
});

test('another item shows no notice', async () => {
  const app = await launchWithNewerChange('ios', 'day');
  app.open('goals/goal');
  expect(app).not.toShow(NOTICE);
});
