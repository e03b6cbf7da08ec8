import { describeEachPlatform, launchApp } from './rig';

const readEntries = (app) => app.device.sqlite.query('SELECT date, text FROM entries');

describeEachPlatform((platform) => {
  async function relaunchWithDraft(link) {
    const app = await launchApp(platform, 'entries/new');
    app.type('Memory', 'First snow');
    app.relaunch(link);
    return app;
  }

  test('a new memory keeps its own date, and the old draft stays', async () => {
    const app = await relaunchWithDraft('entries/new?date=2026-12-25');
    app.type('Memory', 'Dinner');
    app.tap('Save');
    expect(readEntries(app)).toEqual([{ date: '2026-12-25', text: 'Dinner' }]);

    app.relaunch('timeline');
    expect(app).toShow('Unsaved memory, 7 Jan 2027 · First snow');
  });

  test('continuing the old draft keeps what was typed as another draft', async () => {
    const app = await relaunchWithDraft('entries/new?date=2026-12-25');
    app.type('Memory', 'Dinner');
    app.tap(/^Continue your unsaved memory, .*First snow/);
    app.tap('Save');
    expect(readEntries(app)).toEqual([{ date: '2027-01-07', text: 'First snow' }]);

    app.relaunch('timeline');
    expect(app).toShow('Unsaved memory, 25 Dec 2026 · Dinner');
  });

  test('discarding changes to a continued draft keeps the draft', async () => {
    const app = await relaunchWithDraft('timeline');
    app.tap(/^Unsaved memory, /);
    app.type('Memory', 'Mistake');
    for (const label of ['Close', 'Discard']) app.tap(label);

    expect(app).toShow(/^Unsaved memory, .*First snow/);
  });

  test('Delete draft removes it', async () => {
    const app = await relaunchWithDraft('timeline');
    for (const label of [/^Unsaved memory, /, 'Delete draft', 'Delete', 'Close']) app.tap(label);

    expect(app).toShow('New timeline');
    expect(app).not.toShow(/^Unsaved memory/);
  });

  test('the launch notice is gone once the draft is saved', async () => {
    const app = await relaunchWithDraft('timeline');
    expect(app).toShow('You have an unsaved memory.');
    for (const label of [/^Unsaved memory, /, 'Save']) app.tap(label);

    expect(app).not.toShow('You have an unsaved memory.');
  });
});
