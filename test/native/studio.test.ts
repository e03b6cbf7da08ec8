import { describeEachPlatform, launchApp } from './rig';

test('denied photo access leads to system Settings', async () => {
  const days = [{ id: 'trip', title: 'Trip', date: '2027-01-17' }];
  const app = await launchApp('ios', 'studio/day/trip', { seed: { days } });
  app.device.photoLibrary.canSave = false;
  app.tap('Save to Photos');
  expect(app).toShow(/Photo access is off/);

  app.tap('Open Settings');
  expect(app.device.linking.openedTargets).toEqual(['app-settings:']);
  expect(app).not.toShow('Saved to Photos');
});

test("a Moment's preview counts down", async () => {
  const moments = [{ id: 'tea', title: 'Tea', targetAt: '2027-01-07T15:30:00.000Z' }];
  const app = await launchApp('ios', 'studio/moment/tea', { seed: { moments } });
  expect(app).toShow(/^Card preview.*Tea, 03:29:57 left/);

  app.skipTo('2027-01-07T13:00:00Z');
  expect(app).toShow(/^Card preview.*Tea, 02:29:59 left/);
});

describeEachPlatform((platform) => {
  const days = [
    { id: 'mum', title: 'Mum', date: '1962-01-19', repeat: 'yearly', occasion: 'birthday' },
  ];

  test("the owner's message is still on the card after a relaunch", async () => {
    const app = await launchApp(platform, 'studio/day/mum', { seed: { days } });
    app.tap('Add your own line');
    app.type('Shown on the card', ' See you  there ');
    app.tap('Save');

    app.relaunch('studio/day/mum');
    expect(app).toShow(/^Card preview: Mum turns 65, 12 days left.*, See you there$/);
  });

  test('the preview follows a change of the system language', async () => {
    const app = await launchApp(platform, 'studio/day/mum', { seed: { days } });
    app.leave();
    app.device.system.locale = { languageTag: 'zh-CN', regionCode: 'CN' };
    app.open();

    expect(app).toShow(/Mum 65 ?岁/);
  });

  test('a message over the limit is refused', async () => {
    const app = await launchApp(platform, 'studio/day/mum', { seed: { days } });
    app.tap('Add your own line');
    app.type('Shown on the card', 'a'.repeat(61));
    app.tap('Save');
    expect(app).toShow('Use at most 60 characters');
  });
});
