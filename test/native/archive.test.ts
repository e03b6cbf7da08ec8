import { describeEachPlatform, installApp, launchApp } from './rig';
import { openTab } from './support';

const SECRET = { id: 'secret', state: 'archived' };
const TITLES = ['Secret day', 'Secret moment', 'Secret memory', 'Secret goal'];

const LOCKED_ARCHIVE = {
  settings: { archiveLock: true },
  seed: {
    photos: [{ id: 'photo' }],
    days: [{ ...SECRET, title: 'Secret day', date: '2027-01-17' }],
    moments: [{ ...SECRET, title: 'Secret moment', targetAt: '2027-01-17T12:00:00.000Z' }],
    entries: [{ ...SECRET, text: 'Secret memory', date: '2027-01-02', photoIds: ['photo'] }],
    goals: [{ ...SECRET, title: 'Secret goal' }],
  },
};

const LOCKED_LINKS = [
  'archive',
  'entries/secret/photos/0',
  'items/day/secret',
  'studio/day/secret',
  ...['days', 'moments', 'entries', 'goals'].flatMap((section) => [
    `${section}/secret`,
    `${section}/secret/edit`,
  ]),
];

async function launchUnlocked(platform, link) {
  const app = await launchApp(platform, link, LOCKED_ARCHIVE);
  app.tap('Unlock Archive');
  expect(app).toShow(/Secret/);
  return app;
}

test.each(LOCKED_LINKS)('%s stays locked after a cancelled prompt', async (link) => {
  const app = await launchApp('ios', link, LOCKED_ARCHIVE);
  app.device.deviceLock.answer = 'user_cancel';
  app.tap('Unlock Archive');

  expect(app).toShow(/is locked$/);
  expect(app).not.toShow(/Secret/);
});

test('switching tabs relocks an archived item opened by a link', async () => {
  const app = await launchUnlocked('ios', 'goals/secret');
  openTab(app, 'Days');
  openTab(app, 'Goals');

  expect(app).not.toShow(/Secret/);
});

test('an item of each kind opens and unarchives after one unlock', async () => {
  const app = await launchUnlocked('ios', 'archive');
  for (const title of TITLES) {
    app.tap(title);
    expect(app).toShow('Unarchive');
    app.goBack();
    app.tap(`Unarchive ${title}`);
  }

  expect(app).toShow('Nothing archived');
  expect(app.device.deviceLock.promptCount).toBe(1);
});

describeEachPlatform((platform) => {
  test('leaving the Archive relocks it', async () => {
    const app = await launchUnlocked(platform, 'archive');
    app.goBack();
    openTab(app, 'Settings');
    app.tap('Archive');

    expect(app.device.deviceLock.promptCount).toBe(2);
  });

  test('entering the background relocks the open Archive', async () => {
    const app = await launchUnlocked(platform, 'archive');
    app.leave();
    app.open();

    expect(app).toShow('The Archive is locked');
    expect(app).not.toShow(/Secret/);
  });

  test('a relock hides unsaved edits until the next unlock', async () => {
    const app = await launchUnlocked(platform, 'goals/secret/edit');
    app.type('Title', 'Secret plan');
    app.leave();
    app.open();
    expect(app).toShow(/Your changes are still here/);
    expect(app).not.toShow(/Secret/);

    app.tap('Unlock Archive');
    expect(app.getInputText('Title')).toBe('Secret plan');
  });

  test('an unlocked Studio works until the app enters the background', async () => {
    const app = await launchUnlocked(platform, 'studio/day/secret');
    app.tap('Rose');
    app.tap('Save to Photos');
    expect(app.device.photoLibrary.savedImages).toHaveLength(1);

    app.leave();
    expect(app).toShow('This item is locked');
    expect(app).not.toShow(/Secret/);
  });

  test('without a device passcode the Archive opens and says why', async () => {
    const app = await installApp(platform, LOCKED_ARCHIVE);
    app.device.deviceLock.hasPasscode = false;
    app.open('settings');
    app.tap('Archive');

    expect(app.readTexts()).toEqual(expect.arrayContaining(TITLES));
    expect(app).toShow(/This device has no passcode/);
  });
});

test('without a device passcode a link opens the Archive', async () => {
  const app = await installApp('ios', LOCKED_ARCHIVE);
  app.device.deviceLock.hasPasscode = false;
  app.open('archive');

  expect(app.readTexts()).toEqual(expect.arrayContaining(TITLES));
});
