import { TRASHED } from '@/test/trash/support';

import { createCloudAccount, describeEachPlatform, launchApp } from './rig';
import { openTab } from './support';

const seed = {
  days: [{ ...TRASHED, title: 'Visa', date: '2027-04-30' }],
  moments: [{ ...TRASHED, title: 'Launch', targetAt: '2027-01-17T12:00:00.000Z' }],
  goals: [{ ...TRASHED, trashedFrom: 'archived', id: 'secret', title: 'Secret' }],
};
const LOCKED_TRASH = { seed, settings: { archiveLock: true } };

test('Delete Forever erases an item only after confirmation', async () => {
  const app = await launchApp('ios', 'trash', { seed });
  app.tap('Delete Forever');
  app.tap('Cancel');
  expect(app).toShow('Visa');

  app.tap('Delete Forever');
  app.tap('Delete Forever');
  expect(app).not.toShow('Visa');
  expect(app).toShow('Launch');
});

test('Empty keeps the locked items', async () => {
  const app = await launchApp('ios', 'trash', LOCKED_TRASH);
  app.tap('Empty');
  expect(app).toShow(/2 items will be deleted/);
  app.tap('Empty Trash');
  expect(app).not.toShow(/Visa|Launch|Secret/);

  app.tap(/1 locked item/);
  expect(app).toShow('Secret');
});

test('a launch after 30 days empties the Trash', async () => {
  const app = await launchApp('ios', 'trash', { seed });
  expect(app).toShow(/30 days remaining/);

  app.device.killProcess();
  app.waitUntil('2027-02-06T12:00:00Z');
  app.open('trash');
  expect(app).toShow('The Trash is empty');
});

describeEachPlatform((platform) => {
  test('items are back in the Trash when a clock that was ahead is corrected', async () => {
    const app = await launchApp(platform, 'trash', { seed });
    app.device.killProcess();
    app.waitUntil('2027-03-07T12:00:00Z');
    app.open('trash');
    expect(app).toShow('The Trash is empty');

    app.device.killProcess();
    app.device.loop.rewindTo(Date.parse('2027-01-08T12:00:00Z'));
    app.open('trash');
    expect(app).toShow('Visa');
    expect(app).toShow(/29 days remaining/);
  });
});

test('a link to an item trashed from the Archive offers Restore once unlocked', async () => {
  const app = await launchApp('ios', 'goals/secret', LOCKED_TRASH);
  app.tap('Unlock Archive');
  app.tap('Restore');

  expect(app).toShow(/Restored to the Archive/);
});

test('unsaved edits survive the erasure of their item on another device', async () => {
  const cloudAccount = createCloudAccount('ios');
  const goals = [{ id: 'read', title: 'Read' }];
  const phone = await launchApp('ios', 'goals/read/edit', { seed: { goals }, cloudAccount });
  phone.type('Title', 'Read more');
  phone.leave();

  const tablet = await launchApp('ios', 'goals/read', { cloudAccount });
  tablet.tap('Delete');
  tablet.open('trash');
  for (const label of ['Empty', 'Empty Trash']) tablet.tap(label);
  tablet.wait(5000);
  phone.waitUntil('2027-01-07T12:10:00Z');
  phone.open();
  expect(phone.device.sqlite.query('SELECT id FROM goals')).toEqual([]);

  phone.tap('Save');
  openTab(phone, 'Goals');
  expect(phone).toShow('Read more');
});
