import { describeEachPlatform, launchApp } from './rig';

const HOSTED_URL = 'https://example.com/privacy';

/** Does what a build with `EXPO_PUBLIC_PRIVACY_POLICY_URL` does. */
const inlineHostedUrl = (source) =>
  source.replace("PRIVACY_POLICY_URL = '';", `PRIVACY_POLICY_URL = '${HOSTED_URL}';`);

test('About opens the full policy', async () => {
  const app = await launchApp('ios', 'about');
  app.tap('Privacy policy');
  expect(app).toShow('How long data is kept');
  expect(app).toShow(/^Android's system backup/);
});

describeEachPlatform((platform) => {
  test('View online opens the hosted address of the build', async () => {
    const app = await launchApp(platform, 'about/privacy', { editBundle: inlineHostedUrl });
    app.tap('View online');
    expect(app.device.linking.openedTargets).toEqual([HOSTED_URL]);
  });
});
