import { createCloudAccount, describeEachPlatform, launchApp } from './rig';

const seed = {
  days: [{ title: 'Trip', date: '2027-01-17', pinned: true }],
  moments: [{ title: 'Bread', targetAt: '2027-01-07T12:05:00.000Z' }],
  entries: [{ date: '2027-02-01', text: 'Picnic' }],
  goals: [{ title: 'Read' }],
};

describeEachPlatform((platform) => {
  test("a widget's add link that launches the app ends on the item's tab", async () => {
    const app = await launchApp(platform, 'goals/new');
    app.type('Title', 'Swim');
    app.tap('Save');

    expect(app).toShow('Add a goal');
  });

  test("a widget's add link in the running app ends on the item's tab", async () => {
    const app = await launchApp(platform);
    app.open('moments/new');
    app.type('Title', 'Tea');
    app.tap('Save');

    expect(app).toShow('Add a moment');
  });
});

test.each([
  [undefined, 'Add a day', 'Title'],
  ['moments', 'Add a moment', 'Title'],
  ['timeline', 'Add a memory', 'Memory'],
  ['goals', 'Add a goal', 'Title'],
])('on a tablet at %s, "%s" opens the new item in the pane', async (link, addLabel, field) => {
  const app = await launchApp('ios', link, { seed, window: { width: 1024, height: 768 } });
  app.tap(addLabel);
  app.type(field, 'Lighthouse');
  app.tap('Save');
  app.tap('Delete');

  expect(app).toShow('“Lighthouse”');
});

test.each(['goals', 'moments', 'timeline'])(
  'the empty state of %s is withdrawn while synced items load',
  async (link) => {
    const cloudAccount = createCloudAccount('ios');
    const app = await launchApp('ios', link, { cloudAccount });
    await launchApp('ios', link, { cloudAccount, seed });
    expect(app).toShow('Import from another app');

    app.leave();
    app.device.sqlite.latencyMs = 200;
    app.open();
    const isItemShown = () => app.readLabels().some((label) => /Read|Bread|1 memory/.test(label));
    let previousTexts;
    for (let step = 0; step < 1000 && !isItemShown(); step++) {
      previousTexts = app.readTexts();
      app.wait(100);
    }

    expect(isItemShown()).toBe(true);
    expect(previousTexts).not.toContain('Import from another app');
  },
);
