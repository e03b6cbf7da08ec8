import { describeEachPlatform, launchApp } from './rig';

const seed = { goals: [{ title: 'Read' }, { title: 'Run' }] };

const toSoundNames = (uris) => uris.map((uri) => /(paper|glass|moment)_[a-z]+/.exec(uri)[0]);
const listPlayedSounds = (app) => toSoundNames(app.device.speaker.playedUris);

describeEachPlatform((platform) => {
  test("a check-in plays its sound over other apps' audio, and its haptic", async () => {
    const app = await launchApp(platform, 'goals', { seed });
    app.tap('Check in: Read');
    expect(listPlayedSounds(app)).toEqual(['paper_check']);
    expect(app.device.speaker.getAudioMode().interruptionMode).toBe('mixWithOthers');
    expect(app.device.speaker.playedHaptics).toEqual(['success']);
  });

  test('a repeated effect obeys a silent switch that was set after its first playback', async () => {
    const app = await launchApp(platform, 'goals', { seed });
    app.tap('Check in: Read');
    app.device.speaker.isSilent = true;
    app.tap('Check in: Run');
    expect(listPlayedSounds(app)).toEqual(['paper_check']);
  });

  test("each Moment sound's preview is audible on silent", async () => {
    const app = await launchApp(platform, 'moments/new');
    app.device.speaker.isSilent = true;
    const labels = ['Chime', 'Bell', 'Marimba', 'Pulse'];
    for (const label of labels) app.tap(label);
    expect(listPlayedSounds(app)).toEqual(labels.map((label) => `moment_${label.toLowerCase()}`));
  });

  test('a preview stops the previous one', async () => {
    const app = await launchApp(platform, 'settings/sounds');
    app.tap('Undo');
    app.tap('Error');
    expect(toSoundNames(app.device.speaker.listUnpausedUris())).toEqual(['paper_error']);
  });

  test('an effect after a preview is mute on silent', async () => {
    const app = await launchApp(platform, 'settings/sounds', { seed });
    app.device.speaker.isSilent = true;
    app.tap('Undo');
    app.open('goals');
    app.tap('Check in: Read');
    expect(listPlayedSounds(app)).toEqual(['paper_undo']);
  });
});

test('a repeated effect reuses its player', async () => {
  const app = await launchApp('android', 'goals', { seed });
  app.tap('Check in: Read');
  app.tap('Check in: Run');
  expect(listPlayedSounds(app)).toEqual(['paper_check', 'paper_check']);
  expect(app.device.speaker.playerCount).toBe(1);
});

test('a refused Save plays the error haptic', async () => {
  const app = await launchApp('ios', 'goals/new');
  app.tap('Save');
  expect(app.device.speaker.playedHaptics).toEqual(['error']);
});

test('undoing a check-in plays a light haptic', async () => {
  const app = await launchApp('ios', 'goals', { seed });
  const point = app.reveal('Check in: Read');
  app.tap('Check in: Read');
  app.touchAt(point);
  app.wait(1000);
  expect(app.device.speaker.playedHaptics).toEqual(['success', 'light']);
});
