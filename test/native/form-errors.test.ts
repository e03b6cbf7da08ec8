import { describeEachPlatform, launchApp } from './rig';

const SMALL_WINDOW = { width: 375, height: 667 };

describeEachPlatform((platform) => {
  test('Save scrolls up to the first of two errors', async () => {
    const app = await launchApp(platform, 'days/new', { window: SMALL_WINDOW });
    app.type('Or type a date', 'soon');
    app.scrollBy(2000);
    app.tap('Save');

    expect(app.isInViewport("This can't be empty")).toBe(true);
  });

  test('each Save scrolls to an error that is already displayed', async () => {
    const app = await launchApp(platform, 'days/new', { window: SMALL_WINDOW });
    app.type('Title', 'Trip');
    app.type('Or type a date', 'soon');
    app.tap('Save');
    app.type('Note', 'Pack\n'.repeat(20));
    app.scrollBy(2000);
    expect(app.isInViewport(/./, { role: 'alert' })).toBe(false);

    app.tap('Save');
    expect(app.isInViewport(/./, { role: 'alert' })).toBe(true);
  });

  test("Save scrolls a Moment's error above the keyboard", async () => {
    const app = await launchApp(platform, 'moments/new', { window: SMALL_WINDOW });
    app.tap(/^Date, /);
    app.type('Or type a date', '15/6/2019');
    app.type('Title', 'Tea');
    app.tap('Save');

    const { y, height } = app.getBounds('Pick a time that is still ahead');
    expect(y + height).toBeLessThan(app.device.keyboard.getTop());
  });

  test('Continue scrolls to the error of a backup password', async () => {
    const app = await launchApp(platform, 'backup', { window: { ...SMALL_WINDOW, fontScale: 2 } });
    app.tap('Protect with a password');
    app.tap('Export Backup');
    app.type('Password', 'short');
    app.tap('Continue');

    expect(app.isInViewport('Use at least 8 characters')).toBe(true);
  });

  test('Save in a dialog scrolls to its error', async () => {
    const app = await launchApp(platform, 'timeline', {
      window: { ...SMALL_WINDOW, fontScale: 2 },
    });
    app.tap('New timeline');
    app.tap('Save');

    expect(app.isInViewport("This can't be empty")).toBe(true);
  });
});
