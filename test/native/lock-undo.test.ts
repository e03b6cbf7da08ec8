import { describeEachPlatform, launchApp } from './rig';

async function archiveTrip(platform) {
  const app = await launchApp(platform, 'days', {
    settings: { archiveLock: true },
    seed: { days: [{ title: 'Trip', date: '2027-01-17' }] },
  });
  app.drag(/^Trip, /, { x: -170 });
  app.tap('Archive');
  expect(app).not.toShow(/Trip/);
  return app;
}

describeEachPlatform((platform) => {
  test('an immediate Undo of archiving needs no authentication', async () => {
    const app = await archiveTrip(platform);
    app.tap('Undo');

    expect(app).toShow(/^Trip, /);
    expect(app.device.deviceLock.promptCount).toBe(0);
  });

  test.each([
    ['user_cancel', false],
    ['success', true],
  ])('Undo of archiving prompts after leaving the app: %s', async (answer, isShown) => {
    const app = await archiveTrip(platform);
    app.leave();
    app.open();
    app.device.deviceLock.answer = answer;
    app.tap('Undo');

    expect(app.device.deviceLock.promptCount).toBe(1);
    expect(app.readTexts().includes('Trip')).toBe(isShown);
  });
});
