import { createCloudAccount, describeEachPlatform, launchApp } from './rig';

const seed = {
  photos: [{ id: 'lake' }, { id: 'hill' }],
  entries: [{ id: 'picnic', date: '2027-01-02', text: 'Picnic', photoIds: ['lake', 'hill'] }],
};
const LOSING_TEXT = 'By the lake\nWe swam until dark.';
const NOTICE = '“On the hill” was changed in two places. The other version is in the Trash.';

function rewriteEntry(app, text) {
  app.open('entries/picnic/edit');
  app.type('Memory', text);
  app.tap('Save');
  app.wait(5000);
}

/** Returns the device whose text lost, on the Cloud sync screen. */
async function launchWithConflict(platform, settings = {}) {
  const cloudAccount = createCloudAccount(platform);
  const phone = await launchApp(platform, 'days', { seed, cloudAccount, settings });
  const tablet = await launchApp(platform, 'days', { cloudAccount, now: '2027-01-07T12:01:00Z' });
  phone.device.network.isOffline = true;
  rewriteEntry(phone, LOSING_TEXT);
  rewriteEntry(tablet, 'On the hill');
  phone.open('cloud');
  phone.device.network.isOffline = false;
  phone.tap('Sync now');
  return phone;
}

describeEachPlatform((platform) => {
  test('a conflict names its item, and its copy can be read in full and restored', async () => {
    const app = await launchWithConflict(platform);
    expect(app).toShow(NOTICE);

    app.tap('Open Trash');
    app.tap(/Other version/);
    expect(app).toShow(/We swam until dark/);
    expect(app).toShow('Photo 2 of 2');

    app.tap('Restore', { index: -1 });
    expect(app).toShow('The Trash is empty');
  });

  test('archiving the original puts its copy and its name behind Archive Lock', async () => {
    const app = await launchWithConflict(platform, { archiveLock: true });
    app.open('entries/picnic');
    app.tap('Archive');
    app.open('cloud');
    expect(app).toShow(/^An item was changed/);
    expect(app).not.toShow(/lake|hill/);

    app.tap('Open Trash');
    expect(app).not.toShow(/lake/);
    app.tap(/1 locked item/);
    app.tap(/Other version/);
    expect(app).toShow(/We swam/);

    app.leave();
    app.open();
    expect(app).not.toShow(/lake|We swam/);
  });
});

test('the notice goes when its copy is deleted offline', async () => {
  const app = await launchWithConflict('ios');
  app.device.network.isOffline = true;
  app.open('trash');
  for (const label of ['Empty', 'Empty Trash']) app.tap(label);
  app.wait(10_000);
  app.open('cloud');
  expect(app).not.toShow(/other version/);
});

test('the same category made on two devices is listed once', async () => {
  const cloudAccount = createCloudAccount('ios');
  const buildSeed = (title) => ({
    categories: [{ id: title, name: 'Family' }],
    days: [{ id: `day-${title}`, title, date: '2027-03-01', categoryId: title }],
  });
  await launchApp('ios', 'days', { seed: buildSeed('Dad'), cloudAccount });
  const tablet = await launchApp('ios', 'days', { seed: buildSeed('Mum'), cloudAccount });
  tablet.tap('Family');
  expect(tablet).toShow('Dad');
  expect(tablet).toShow('Mum');

  tablet.open('categories');
  expect(tablet.readTexts().filter((text) => text === 'Family')).toHaveLength(1);
});
