import { SCORES } from '@/scripts/make-sounds/scores';

import { createExpoAudioDouble } from './expo-audio-double';

const SOUND_NAMES = Object.keys(SCORES);

let audio;
let playedHaptics;
let speaker;

beforeEach(async () => {
  audio = createExpoAudioDouble();
  playedHaptics = [];
  jest.resetModules();
  jest.doMock('expo-audio', () => audio.module);
  jest.doMock('expo-haptics', () => ({
    ImpactFeedbackStyle: { Light: 'light', Medium: 'medium' },
    NotificationFeedbackType: { Success: 'success', Error: 'error' },
    selectionAsync: async () => playedHaptics.push('selection'),
    impactAsync: async (style) => playedHaptics.push(`${style} impact`),
    notificationAsync: async (type) => playedHaptics.push(`${type} notification`),
  }));
  // Metro replaces an asset with its id; the file name serves as the id here.
  for (const soundName of SOUND_NAMES) {
    jest.doMock(`@/assets/sounds/${soundName}.wav`, () => `${soundName}.wav`);
  }
  const { createSpeaker } = await import('@/lib/speaker');
  speaker = createSpeaker();
});

test('createSpeaker does not configure the audio session', () => {
  expect(audio.module.setAudioModeAsync).not.toHaveBeenCalled();
});

test.each(SOUND_NAMES)('%s plays the file of the same name', async (soundName) => {
  await speaker.playSound(soundName);
  expect(audio.state.listAudibleSources()).toEqual([`${soundName}.wav`]);
});

test("sounds mix with other apps' audio", async () => {
  await speaker.playSound('paper_tap');
  expect(audio.state.audioMode.interruptionMode).toBe('mixWithOthers');
});

test('the first sound obeys the silent switch', async () => {
  audio.state.isDeviceSilent = true;
  await speaker.playSound('paper_tap');
  expect(audio.state.listAudibleSources()).toEqual([]);
});

test('a repeated sound obeys a silent switch that was set after its first playback', async () => {
  await speaker.playSound('paper_tap');
  audio.state.finishPlayback();
  audio.state.isDeviceSilent = true;
  await speaker.playSound('paper_tap');
  expect(audio.state.listAudibleSources()).toEqual([]);
});

test('a finished sound plays again', async () => {
  await speaker.playSound('paper_tap');
  audio.state.finishPlayback();
  await speaker.playSound('paper_tap');
  expect(audio.state.listAudibleSources()).toEqual(['paper_tap.wav']);
});

test('a repeated sound reuses its player', async () => {
  await speaker.playSound('paper_tap');
  await speaker.playSound('paper_tap');
  expect(audio.state.players).toHaveLength(1);
});

test('a sound stops the previous one', async () => {
  await speaker.playSound('moment_bell');
  await speaker.playSound('moment_chime');
  expect(audio.state.listAudibleSources()).toEqual(['moment_chime.wav']);
});

test('of two concurrent requests, only the later one plays', async () => {
  await Promise.all([speaker.playSound('moment_bell'), speaker.playSound('moment_chime')]);
  expect(audio.state.listAudibleSources()).toEqual(['moment_chime.wav']);
});

test('a failure to set the audio mode is retried by the next sound', async () => {
  audio.module.setAudioModeAsync.mockRejectedValueOnce(new Error('Audio session unavailable.'));
  await expect(speaker.playSound('paper_tap')).rejects.toThrow('Audio session unavailable.');
  await speaker.playSound('paper_tap');
  expect(audio.state.audioMode.playsInSilentMode).toBe(false);
});

test.each([
  ['tap', 'selection'],
  ['save', 'success notification'],
  ['check', 'success notification'],
  ['undo', 'light impact'],
  ['remove', 'medium impact'],
  ['error', 'error notification'],
])('the %s cue plays the %s haptic', async (cue, expectedHaptic) => {
  await speaker.playHaptic(cue);
  expect(playedHaptics).toEqual([expectedHaptic]);
});
