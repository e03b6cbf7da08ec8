import { describeEachPlatform, launchApp } from './rig';

const FETCH_DELAY_MS = 8000;

function pickSlowPhotos(app, label) {
  Object.assign(app.device.photoLibrary, { selection: [{}, {}], fetchDelayMs: FETCH_DELAY_MS });
  app.tap(label);
}

const countSavedPhotos = (app) => app.device.sqlite.query('SELECT * FROM photo_references').length;

describeEachPlatform((platform) => {
  describe.each([
    { editor: 'memory', link: 'entries/new', label: /^Add photos/, photoCount: 2 },
    { editor: 'Day', link: 'days/trip/edit', label: /^Cover/, photoCount: 1 },
  ])('while the $editor editor waits for originals', ({ link, label, photoCount }) => {
    let app;
    beforeEach(async () => {
      const seed = { days: [{ id: 'trip', title: 'Trip', date: '2027-01-17' }] };
      app = await launchApp(platform, link, { seed });
      pickSlowPhotos(app, label);
    });

    test('it shows progress', () => {
      expect(app.readTexts()).toContain('Loading from your library…');
      app.wait(FETCH_DELAY_MS);
      expect(app.readTexts()).not.toContain('Loading from your library…');
    });

    test('Save stores them when they arrive', () => {
      app.tap('Save');
      app.wait(FETCH_DELAY_MS);
      expect(countSavedPhotos(app)).toBe(photoCount);
      expect(app.device.sqlite.query('SELECT id FROM photos')).toHaveLength(photoCount);
      expect(app.readLabels()).not.toContain('Save');
    });

    test('Close asks first', () => {
      app.tap('Close');
      expect(app.readLabels()).toContain('Discard');
    });
  });

  describe('with a memory whose photos are loading', () => {
    let app;
    beforeEach(async () => {
      app = await launchApp(platform, 'entries/new');
      app.type('Memory', 'Picnic');
      pickSlowPhotos(app, /^Add photos/);
    });

    test('a cancelled Save leaves the editor open, and the photos still arrive', () => {
      app.tap('Save');
      app.tap('Cancel');
      app.wait(FETCH_DELAY_MS);
      expect(app.readLabels()).toContain('Photo 2 of 2');
      expect(countSavedPhotos(app)).toBe(0);
    });

    test('Save leaves the editor open if the fetch fails', () => {
      app.tap('Save');
      app.device.photoLibrary.canFetch = false;
      app.wait(FETCH_DELAY_MS);
      expect(app.readTexts()).toContainEqual(expect.stringMatching(/^A photo couldn't be added/));
      expect(app.getInputText('Memory')).toBe('Picnic');
    });

    test('photos that arrive after the editor has closed are reported', () => {
      app.tap('Close');
      app.tap('Discard');
      app.wait(FETCH_DELAY_MS - 2000);
      expect(app.readTexts()).toContain(
        "The editor closed before 2 photos loaded, so they weren't added.",
      );
    });
  });

  test('a cancelled picker leaves nothing to discard', async () => {
    const app = await launchApp(platform, 'entries/new');
    app.tap(/^Add photos/);
    app.tap('Close');
    expect(app.readLabels()).not.toContain('Discard');
  });
});

test('android: photos picked while the process was dead return with the draft', async () => {
  const app = await launchApp('android', 'entries/new');
  pickSlowPhotos(app, /^Add photos/);
  app.device.photoLibrary.hasPendingResult = true;
  app.relaunch();
  app.tap('Continue');
  app.tap('Save');
  expect(countSavedPhotos(app)).toBe(2);
});
