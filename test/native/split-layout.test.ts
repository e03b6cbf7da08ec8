import { launchApp } from './rig';

const WIDE_WINDOW = { width: 1024, height: 768 };
const days = [
  { title: 'Trip', date: '2027-01-17', note: 'Pack boots', sortIndex: 1 },
  { title: 'Exam', date: '2027-02-01', note: 'Room B', sortIndex: 2 },
];

const launchWide = (link, options) => launchApp('ios', link, { window: WIDE_WINDOW, ...options });

test('the detail pane follows the selection, starting with the first item', async () => {
  const app = await launchWide('days', { seed: { days } });
  expect(app).toShow('Pack boots');

  app.tap(/^Exam, /);
  expect(app).toShow('Room B');
  expect(app).toShow(/^Trip, /);
});

test('resizing the window keeps the open item', async () => {
  const app = await launchWide('days', { seed: { days } });
  app.tap(/^Exam, /);
  app.resize({ width: 768, height: 1024 });
  expect(app).not.toShow(/^Trip, /);
  expect(app).toShow('Room B');

  app.resize(WIDE_WINDOW);
  expect(app).toShow(/^Trip, /);
  expect(app).toShow('Room B');
});

test('deleting the default item stays on the tab', async () => {
  const app = await launchWide('goals', { seed: { goals: [{ title: 'Read' }] } });
  app.tap('Delete');

  expect(app).toShow('The goal you choose opens here.');
});

test('archiving the open item from its row closes its detail', async () => {
  const app = await launchWide('days', { seed: { days } });
  app.tap(/^Exam, /);
  app.longPress(/^Exam, /);
  app.tap('Archive');

  expect(app).toShow('Pack boots');
});

test('the Moments list keeps ticking beside an open detail', async () => {
  const moments = [{ title: 'Tea', targetAt: '2027-01-07T12:05:00.000Z' }];
  const app = await launchWide('moments', { seed: { moments } });
  app.tap(/^Tea, /);
  app.skipTo('2027-01-07T12:06:00Z');

  expect(app.findAll(/^Tea, Reached/, { role: 'button' })).toHaveLength(1);
});

test('the detail pane keeps an item locked before and after a visit to the Archive', async () => {
  const app = await launchWide('days/private', {
    seed: { days: [{ id: 'private', title: 'Secret', date: '2027-01-09', state: 'archived' }] },
    settings: { archiveLock: true },
  });
  expect(app).toShow('Unlock Archive');
  expect(app).not.toShow(/Secret/);

  app.tap('More');
  app.tap('Archive');
  expect(app).toShow('Unarchive Secret');

  app.goBack();
  expect(app).toShow('Unlock Archive');
  expect(app).not.toShow(/Secret/);
});
