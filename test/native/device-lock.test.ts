import { describeEachPlatform, launchApp } from './rig';

const seed = { days: [{ title: 'Secret', date: '2027-01-17', state: 'archived' }] };

async function launchWithLock(platform) {
  const app = await launchApp(platform, 'settings', { seed });
  app.tap('Archive Lock');
  return app;
}

describeEachPlatform((platform) => {
  test('the passcode opens the Archive on a device without biometrics', async () => {
    const app = await launchWithLock(platform);
    Object.assign(app.device.deviceLock, { hasBiometrics: false, promptCount: 0 });
    app.tap('Archive');
    expect(app.device.deviceLock.promptCount).toBe(1);
    expect(app.readTexts()).toContain('Secret');
  });

  test('Archive Lock asks for a passcode on a device without one', async () => {
    const app = await launchApp(platform, 'settings');
    app.device.deviceLock.hasPasscode = false;
    app.tap('Archive Lock');
    expect(app.readTexts().join()).toContain("Archive Lock uses this device's passcode.");
  });

  test.each([
    ['lockout', true],
    ['system_cancel', false],
  ])('after the prompt error %s, showing a failure is %s', async (answer, isFailureShown) => {
    const app = await launchWithLock(platform);
    app.device.deviceLock.answer = answer;
    app.tap('Archive');
    expect(app.readTexts().join().includes("couldn't confirm that it's you")).toBe(isFailureShown);
  });

  test('the app switcher hides the app only while the Archive is open', async () => {
    const app = await launchWithLock(platform);
    app.tap('Archive');
    expect(app.device.deviceLock.isScreenProtected).toBe(true);
    app.goBack();
    expect(app.device.deviceLock.isScreenProtected).toBe(false);
  });
});

test('android protects a new activity after a protected one was destroyed', async () => {
  const app = await launchWithLock('android');
  app.tap('Archive');
  app.recreateActivity();
  app.open('settings');
  app.tap('Archive');
  expect(app.device.deviceLock.isScreenProtected).toBe(true);
});
