import { setImmediate as flushPromises } from 'node:timers/promises';

import { playCue, previewSound } from '@/services/feedback';
import { createPhone } from '@/test/support/phone';

let services;
let speaker;
let problems;

beforeEach(async () => {
  services = await createPhone();
  speaker = services.ports.speaker;
  problems = [];
  services.events.on('problem', (problem) => problems.push(problem));
});

test('a cue plays the sound of the selected pack', async () => {
  await services.settings.update({ soundPack: 'glass' });
  playCue(services, 'save');
  expect(speaker.playedSounds).toEqual(['glass_save']);
});

test('with soundsOn false, a cue plays only its haptic', async () => {
  await services.settings.update({ soundsOn: false });
  playCue(services, 'check');
  expect(speaker).toMatchObject({ playedSounds: [], playedHaptics: ['check'] });
});

test('with hapticsOn false, a cue plays only its sound', async () => {
  await services.settings.update({ hapticsOn: false });
  playCue(services, 'check');
  expect(speaker).toMatchObject({ playedSounds: ['paper_check'], playedHaptics: [] });
});

test('a preview plays with soundsOn false', async () => {
  await services.settings.update({ soundsOn: false });
  previewSound(services, 'moment_bell');
  expect(speaker.playedSounds).toEqual(['moment_bell']);
});

test('a failed cue emits no problem', async () => {
  speaker.playSound = () => Promise.reject(new Error('Audio session activation failed.'));
  playCue(services, 'save');
  await flushPromises();
  expect(problems).toEqual([]);
});

test('a failed preview emits a problem', async () => {
  const error = new Error('Audio session activation failed.');
  speaker.playSound = () => Promise.reject(error);
  previewSound(services, 'moment_bell');
  await flushPromises();
  expect(problems).toEqual([{ title: 'settings.sounds.failed', error }]);
});
