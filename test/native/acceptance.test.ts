import { ACCENTS } from '@/constants/tokens';
import { KINDS } from '@/domain/records/kinds';
import { TABLES } from '@/services/library/tables';

import { describeEachPlatform, installApp, launchApp } from './rig';
import { addGoal, PACK_PRODUCT_ID, readPhotoFiles } from './support';

const TRIP = { id: 'trip', title: 'Trip', date: '2027-01-17' };

describeEachPlatform((platform) => {
  test('acceptance 1: a Day ten days ahead reads 10 in the list and twice in the detail', async () => {
    const app = await launchApp(platform, undefined, { settings: null });
    app.tap('Get started');
    for (let step = 0; step < 3; step++) app.tap('Continue');
    expect(app.readTexts()).toContain('Add your first day');

    app.tap('Add a day');
    app.type('Title', 'Trip');
    app.tap(/17 January 2027/);
    app.tap('Save');
    app.tap(/^Trip, 10 days left/);

    expect(app.readLabels()).toEqual(expect.arrayContaining(['10 days left', 'Total, 10 days']));
  });

  test('acceptance 2: a yearly lunar 1/1 shows the next Gregorian equivalent', async () => {
    const app = await launchApp(platform, 'days/new');
    app.type('Title', 'New Year');
    app.tap('Lunar date');
    app.tap(/^Lunar year/);
    for (const option of ['1950s', '1950', 'Month 1', '1', 'Yearly']) app.tap(option);
    app.tap('Save');
    app.tap(/^New Year, 30 days left/);

    expect(app.readLabels()).toContainEqual(
      expect.stringMatching(/^Next occurrence.* 6 Feb 2027$/),
    );
  });

  test('acceptance 3: a Moment 90 seconds ahead reaches zero and notifies on time', async () => {
    const moments = [{ title: 'Tea', targetAt: '2027-01-07T12:01:30.000Z' }];
    const app = await launchApp(platform, 'moments', { seed: { moments } });
    expect(app.readTexts()).toContain('00:01:27');
    app.leave();

    app.waitUntil('2027-01-07T12:01:29.999Z');
    expect(app.device.notifications.delivered).toEqual([]);
    app.waitUntil('2027-01-07T12:01:30.000Z');
    expect(app.device.notifications.delivered).toMatchObject([{ title: 'Tea' }]);

    app.device.lifecycle.setState('active');
    app.wait(500);
    expect(app.readTexts().join(' ')).toMatch(/Reached 00:00:00/);
  });

  test("acceptance 4: a check-in at 20:00 raises the streak and cancels that day's reminder", async () => {
    const app = await launchApp(platform, 'goals', {
      now: '2027-01-07T20:00:00Z',
      seed: {
        goals: [{ id: 'read', title: 'Read', reminderTime: '21:00', startDate: '2027-01-06' }],
        checkIns: [{ goalId: 'read', day: '2027-01-06' }],
      },
    });
    app.tap('Check in: Read');
    expect(app.readLabels()).toContainEqual(expect.stringMatching(/^Read, 2 day streak/));

    app.leave();
    app.waitUntil('2027-01-08T22:00:00Z');
    expect(app.device.notifications.delivered).toMatchObject([{ at: '2027-01-08T21:00:00.000Z' }]);
  });

  test('acceptance 5: a missed day resets the streak and keeps the best streak', async () => {
    const app = await launchApp(platform, 'goals');
    addGoal(app, 'Read');
    for (const nextDate of ['2027-01-08', '2027-01-09', '2027-01-11']) {
      app.tap('Check in: Read');
      app.skipTo(`${nextDate}T12:00:00Z`);
    }
    app.tap(/^Read, 0 day streak/);

    expect(app.readLabels()).toContain('3 best streak');
  });

  test('acceptance 6: Do Not Disturb moves a 23:00 reminder to 07:00', async () => {
    const moments = [{ title: 'Launch', targetAt: '2027-01-07T23:00:00.000Z' }];
    const app = await launchApp(platform, 'settings', { seed: { moments } });
    app.tap('Do Not Disturb');
    app.leave();
    app.waitUntil('2027-01-08T12:00:00Z');

    expect(app.device.notifications.delivered).toMatchObject([
      { title: 'Launch', at: '2027-01-08T07:00:00.000Z' },
    ]);
  });

  test('acceptance 7: deleting a timeline with Move puts its entries in Default', async () => {
    const entries = ['Kyoto', 'Nara'].map((text) => ({
      text,
      date: '2026-04-01',
      timelineId: 'travel',
    }));
    const app = await installApp(platform, {
      seed: { timelines: [{ id: 'travel', name: 'Travel' }], entries },
    });
    app.device.store.grantProduct(PACK_PRODUCT_ID);
    app.open('timeline');
    app.longPress(/^Travel,/);
    app.tap('Delete');
    app.tap('Move entries to Default');
    expect(app.readTexts()).not.toContain('Travel');

    app.tap(/^Default Timeline,/);
    expect(app.readTexts()).toEqual(expect.arrayContaining(['Kyoto', 'Nara']));
  });

  test('acceptance 8: a second timeline opens the Paywall and is created after the purchase', async () => {
    const app = await launchApp(platform, 'timeline');
    app.tap('New timeline');
    app.type('Name', 'Travel');
    app.tap('Save');
    expect(app.readTexts()).toContain('£4.99');

    app.tap('Buy');
    app.tap(/^Travel,/);
    expect(app.readTexts()).toContain('Record your first memory');
    expect(app.device.store.isFinished).toBe(true);
  });

  test('acceptance 9: a Day restored from the Trash has all its fields', async () => {
    const fields = { categoryId: 'travel', coverImageId: 'cover', note: 'Pack', repeat: 'yearly' };
    const app = await launchApp(platform, 'days', {
      seed: {
        categories: [{ id: 'travel', name: 'Travel' }],
        photos: [{ id: 'cover' }],
        days: [{ ...TRIP, ...fields }],
      },
    });
    app.drag(/^Trip, /, { x: -250 });
    app.tap('Delete');
    expect(app.readTexts()).toContain('Add your first day');

    app.relaunch('settings');
    app.tap('Trash, 1');
    app.tap(/^Restore/);
    app.open('days');
    expect(app.readLabels()).toContainEqual(expect.stringMatching(/^Trip, 10 days left/));
    expect(app.device.sqlite.query('SELECT * FROM days')).toMatchObject([{ ...TRIP, ...fields }]);
  });

  test('acceptance 10: cancelling authentication shows nothing archived', async () => {
    const days = [{ ...TRIP, title: 'Secret', state: 'archived' }];
    const app = await launchApp(platform, 'settings', { seed: { days } });
    app.tap('Archive Lock');

    app.device.deviceLock.answer = 'user_cancel';
    app.tap('Archive');
    expect(app.readTexts()).toContain('Archive Lock');
    expect(app.readTexts()).not.toContain('Secret');

    app.device.deviceLock.answer = 'success';
    app.tap('Archive');
    expect(app.readTexts()).toContain('Secret');
  });

  test('acceptance 11: export, reinstall and import restores every record and photo', async () => {
    const readLibrary = (app) => ({
      photoFiles: readPhotoFiles(app),
      rows: KINDS.map((kind) =>
        app.device.sqlite
          .query(`SELECT * FROM ${TABLES[kind]} ORDER BY id`)
          .map(({ history, ...row }) => row),
      ),
    });
    const original = await launchApp(platform, 'backup', { sample: 'small' });
    original.tap('Export Backup');

    const reinstalled = await launchApp(platform, 'backup');
    [reinstalled.device.documents.selection] = original.device.documents.readSavedFiles();
    reinstalled.tap('Import Backup');
    reinstalled.tap('Import');

    expect(reinstalled.readTexts()).toContain('Backup imported');
    expect(Object.keys(readPhotoFiles(reinstalled))).toHaveLength(12);
    expect(readLibrary(reinstalled)).toEqual(readLibrary(original));
  });

  test('acceptance 11: a renamed text file shows the error', async () => {
    const app = await launchApp(platform, 'backup');
    app.device.documents.selection = { name: 'notes.daymark', content: 'Milk, eggs' };
    app.tap('Import Backup');

    expect(app.readTexts()).toContain("This backup can't be read");
  });

  test('acceptance 12: a new text colour is in the saved image and persists', async () => {
    const rose = ACCENTS.find(({ name }) => name === 'rose').light;
    const app = await launchApp(platform, 'days/trip', { seed: { days: [TRIP] } });
    app.tap('Studio');
    app.tap('Rose');
    app.tap('Save to Photos');

    const [image] = app.device.photoLibrary.savedImages;
    expect(image.texts).toContainEqual({ text: 'Trip', color: rose });
    expect(app.readTexts()).toEqual(expect.arrayContaining(['Saved to Photos', 'Save to Photos']));

    app.relaunch('studio/day/trip');
    expect(app.getState('Rose').checked).toBe(true);
  });
});
