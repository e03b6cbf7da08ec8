import { readFileSync } from 'node:fs';

import { buildJournal, buildVCard, buildZip } from '@/test/import/fixtures';

import { createCloudAccount, installApp, launchApp } from './rig';
import { encodeImage } from './rig/doubles/image-file';
import { listScratchFiles, readPhotoFiles } from './support';

const seed = {
  days: [{ id: 'trip', title: 'Trip', date: '2027-01-17' }],
  moments: [{ id: 'bread', title: 'Bread', targetAt: '2027-01-07T12:05:00.000Z' }],
  entries: [{ id: 'picnic', date: '2026-06-01', text: 'Picnic' }],
  goals: [{ id: 'read', title: 'Read' }],
};

const BACKUP = {
  name: 'a.daymark',
  content: readFileSync('test/fixtures/version-1/backup.daymark'),
};

async function previewImport(content) {
  const app = await launchApp('android', 'import');
  app.device.documents.selection = { name: 'export', content };
  app.tap('Choose a file');
  return app;
}

describe('when Android recreates the activity', () => {
  test.each([
    ['days/new', 'Title'],
    ['days/trip/edit', 'Title'],
    ['moments/bread/edit', 'Title'],
    ['goals/new', 'Title'],
    ['entries/new', 'Memory'],
    ['entries/picnic/edit', 'Memory'],
  ])('an unsaved edit in %s can still be saved', async (link, label) => {
    const app = await launchApp('android', link, { seed });
    app.type(label, 'Lighthouse');
    app.recreateActivity();
    expect(app.getInputText(label)).toBe('Lighthouse');
    app.tap('Save');
    app.open('search');
    app.type(/Search/, 'Lighth');
    expect(app.readTexts()).toContain('Lighthouse');
  });

  test.each([
    ['days/new', 'Title'],
    ['goals/read/edit', 'Title'],
    ['entries/new', 'Memory'],
  ])('%s closes when a save that was in progress ends', async (link, label) => {
    const app = await launchApp('android', link, { seed });
    app.type(label, 'Lighthouse');
    app.device.sqlite.latencyMs = 2000;
    app.tap('Save');
    app.device.sqlite.latencyMs = 0;
    app.recreateActivity();
    expect(app).not.toShow('Save');
  });

  test('closing a restored editor asks before discarding', async () => {
    const app = await launchApp('android', 'goals/read/edit', { seed });
    app.type('Title', 'Write');
    app.recreateActivity();
    app.recreateActivity();
    app.goBack();
    expect(app.readLabels()).toContain('Discard');
  });

  test('a discarded edit is not restored', async () => {
    const app = await launchApp('android', 'goals/read/edit', { seed });
    app.type('Title', 'Write');
    app.goBack();
    app.tap('Discard');
    app.recreateActivity();
    app.open('goals/read/edit');
    expect(app.getInputText('Title')).toBe('Read');
  });

  test('a picked cover is saved with its Day', async () => {
    const app = await launchApp('android', 'days/trip/edit', { seed });
    app.device.photoLibrary.selection = [{ subject: 'lake' }];
    app.tap(/cover/i, { role: 'button' });
    app.recreateActivity();
    app.tap('Save');
    const photoRows = app.device.sqlite.query('SELECT id FROM photos');
    expect(photoRows).toHaveLength(1);
    expect(Object.keys(readPhotoFiles(app))).toEqual([expect.stringContaining(photoRows[0].id)]);
  });

  describe.each([
    ['days/trip/edit', /^Cover/],
    ['entries/picnic/edit', /^Add photos/],
  ])('in %s', (link, pickerLabel) => {
    let app;
    beforeEach(async () => {
      app = await launchApp('android', link, { seed });
      Object.assign(app.device.photoLibrary, { selection: [{}], fetchDelayMs: 8000 });
    });

    test('Save waits for a photo that is still loading', () => {
      app.tap(pickerLabel);
      app.tap('Save');
      app.recreateActivity();
      app.tap('Save');
      app.wait(8000);
      expect(app.device.sqlite.query('SELECT * FROM photo_references')).toHaveLength(1);
      expect(app).not.toShow('Save');
    });

    test('the lost result of an open picker is reported', () => {
      app.touchAt(app.reveal(pickerLabel));
      app.wait(100);
      app.recreateActivity();
      expect(app).toShow(/^A photo couldn't be added.*Your choice was interrupted/);
      expect(app).not.toShow(/Loading from your library/);
    });
  });

  test('an import preview keeps its selection', async () => {
    const app = await previewImport(
      buildVCard('FN:Ann', 'BDAY:--0117') + buildVCard('FN:Bo', 'BDAY:--0509'),
    );
    app.tap(/^Bo's birthday/);
    app.recreateActivity();
    app.tap('Import');
    expect(app).toShow('1 Day');
  });

  test("an import preview can still read its file's photos", async () => {
    const zip = await buildZip({
      'Travel.json': buildJournal({ text: 'At the lake', photos: [{ md5: 'aa' }] }),
      'photos/aa.jpeg': encodeImage(),
    });
    const app = await previewImport(zip);
    app.recreateActivity();
    app.tap('Import');
    expect(app).toShow(/1 memory · 1 photo/);
  });

  test("closing a restored import preview deletes the file's copy", async () => {
    const app = await previewImport(buildVCard('FN:Ann', 'BDAY:--0117'));
    app.recreateActivity();
    app.goBack();
    expect(listScratchFiles(app)).toEqual([]);
  });

  test('a backup can still be confirmed', async () => {
    const app = await installApp('android');
    app.openFile(BACKUP);
    app.recreateActivity();
    app.tap('Import');
    expect(app.device.sqlite.query('SELECT id FROM days')).not.toEqual([]);
  });

  test('a dialog stays open with its typed text', async () => {
    const app = await launchApp('android', 'categories');
    app.tap('Add a category');
    app.type('Name', 'Travel');
    app.recreateActivity();
    expect(app.getInputText('Name')).toBe('Travel');
  });

  test('the Archive is locked again', async () => {
    const days = [{ title: 'Secret', date: '2027-01-17', state: 'archived' }];
    const app = await launchApp('android', 'settings', { seed: { days } });
    app.tap('Archive Lock');
    app.tap('Archive');
    expect(app.readTexts()).toContain('Secret');
    app.device.deviceLock.answer = 'user_cancel';
    app.recreateActivity();
    expect(app.readTexts()).not.toContain('Secret');
  });

  test('the launch link is not followed again', async () => {
    const app = await launchApp('android', 'days/trip', { seed });
    app.tap(/^Goals/);
    app.recreateActivity();
    expect(app.readTexts()).toContain('Read');
  });

  test('the launch notification is not opened again', async () => {
    const app = await installApp('android', { seed });
    app.device.notifications.permission = 'granted';
    app.open();
    app.device.killProcess();
    app.waitUntil('2027-01-07T12:06:00Z');
    app.openNotification('Bread');
    app.tap(/^Goals/);
    app.recreateActivity();
    expect(app.readTexts()).toContain('Read');
  });

  test('the launch file is not offered again', async () => {
    const app = await installApp('android', { seed });
    app.openFile({ name: 'notes.daymark', content: 'Milk, eggs' });
    expect(app.readTexts()).toContain("This backup can't be read");
    app.tap('Close');
    app.recreateActivity();
    expect(app.readTexts()).not.toContain("This backup can't be read");
  });
});

describe('when Android starts a new activity in a running process', () => {
  test('the same link is followed again', async () => {
    const app = await launchApp('android', 'days/trip', { seed });
    app.tap(/^Goals/);
    app.restartActivity('days/trip');
    expect(app.readTexts()).toContain('Next occurrence');
  });

  test('counts follow the days that passed without an activity', async () => {
    const app = await launchApp('android', 'days', { seed });
    app.destroyActivity();
    app.skipTo('2027-01-09T12:00:00Z');
    app.open();
    expect(app).toShow(/^Trip, 8 days left/);
  });

  test("the previous activity's question cannot discard a draft", async () => {
    const app = await launchApp('android', 'entries/new');
    app.type('Memory', 'Lighthouse');
    app.goBack();
    app.restartActivity();
    expect(app).not.toShow('Discard');
  });

  test("the previous activity's notice is not shown again", async () => {
    const app = await launchApp('android', 'days/trip', { seed });
    app.tap('Delete');
    app.restartActivity();
    expect(app).not.toShow('Undo');
  });

  test('an unanswered question about a wiped cloud is asked again', async () => {
    const app = await launchApp('android', 'cloud', {
      seed,
      cloudAccount: createCloudAccount('android'),
    });
    app.device.network.account = createCloudAccount('android');
    app.tap('Sync now');
    app.restartActivity();
    expect(app).toShow('Keep local only');
  });

  test('the Days list is not in selection mode', async () => {
    const app = await launchApp('android', 'days', { seed });
    app.tap('More');
    app.tap('Select days');
    app.restartActivity();
    expect(app).toShow('Add a day');
  });

  test('its launch file is opened', async () => {
    const app = await launchApp('android');
    app.restartActivity(app.device.documents.provideDocument(BACKUP));
    app.tap('Import');
    expect(app.device.sqlite.query('SELECT id FROM days')).not.toEqual([]);
  });

  test('a dialog does not get the text typed in the previous activity', async () => {
    const app = await launchApp('android', 'categories');
    app.tap('Add a category');
    app.type('Name', 'Travel');
    app.restartActivity('categories');
    app.tap('Add a category');
    expect(app.getInputText('Name')).toBe('');
  });
});
