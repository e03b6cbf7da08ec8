import { launchApp } from './rig';
import { openTab } from './support';

const seed = { goals: [{ id: 'read', title: 'Read' }] };

describe('the tab bar', () => {
  test('keeps the open item of a tab that is left', async () => {
    const app = await launchApp('android', 'goals/read', { seed });
    openTab(app, 'Days');
    openTab(app, 'Goals');
    expect(app).toShow('Share');
  });

  test('returns the selected tab to its list', async () => {
    const app = await launchApp('android', 'goals/read', { seed });
    openTab(app, 'Goals');
    expect(app).toShow('Add a goal');
  });
});

describe('when a slow save ends', () => {
  const SAVE_MS = 3000;
  let app;
  beforeEach(async () => {
    app = await launchApp('android', 'goals/read/edit', { seed });
    app.type('Title', 'Write');
    app.device.sqlite.latencyMs = SAVE_MS;
    app.tap('Save');
    app.device.sqlite.latencyMs = 0;
  });

  test('the editor closes under a screen that a link has opened', () => {
    app.open('calculator');
    app.wait(SAVE_MS);
    expect(app).toShow('Date Calculator');

    app.goBack();
    expect(app).not.toShow('Save');
  });

  test('the question about discarding is withdrawn', () => {
    app.goBack();
    expect(app).toShow('Discard');

    app.wait(SAVE_MS);
    expect(app).not.toShow('Discard');
  });
});
