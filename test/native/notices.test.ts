import { launchApp } from './rig';

const seed = {
  days: [{ id: 'trip', title: 'Trip', date: '2027-01-17' }],
  entries: [{ id: 'picnic', date: '2026-06-01', text: 'Picnic\nBy the river' }],
};

test.each([
  ['days/trip', '“Trip”'],
  ['entries/picnic', '“Picnic”'],
])('the notice after deleting %s names it', async (link, subject) => {
  const app = await launchApp('android', link, { seed });
  app.tap('Delete');

  expect(app).toShow(subject);
});

test('a notice does not name an item that Archive Lock protects', async () => {
  const app = await launchApp('android', 'days/trip', { seed, settings: { archiveLock: true } });
  app.tap('Archive');

  expect(app).toShow('Moved to the Archive');
  expect(app).not.toShow(/Trip/);
});

describe('an Undo from before a dialog', () => {
  async function openDialogAfterDelete() {
    const app = await launchApp('android', 'entries/picnic', { seed });
    app.tap('Delete');
    app.open('timeline');
    app.tap('New timeline');
    return app;
  }

  test('is hidden while the dialog is open', async () => {
    const app = await openDialogAfterDelete();

    expect(app).not.toShow('Undo');
  });

  test('returns when the dialog closes', async () => {
    const app = await openDialogAfterDelete();
    app.goBack();

    expect(app).toShow('Undo');
  });
});

test('the notice about More leaves that row uncovered', async () => {
  const app = await launchApp('android', 'settings');
  app.tap(/^Minimal/);
  const notice = app.getBounds({ testID: 'notice' });

  expect(notice.y + notice.height).toBeLessThan(app.getBounds('More').y);
});

test.each([568, 667, 844])(
  'a notice clears the tapped control at a height of %i',
  async (height) => {
    const app = await launchApp('android', 'settings', { window: { height } });
    app.tap('Restore Purchases');
    const control = app.getBounds('Restore Purchases');
    const notice = app.getBounds({ testID: 'notice' });

    const gaps = [control.y - notice.y - notice.height, notice.y - control.y - control.height];
    expect(Math.max(...gaps)).toBeGreaterThan(0);
  },
);
