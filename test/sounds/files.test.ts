import { readdirSync, readFileSync } from 'node:fs';

import { MOMENT_SOUNDS } from '@/constants/sounds';
import { SCORES } from '@/scripts/make-sounds/scores';
import { renderScore, SAMPLE_RATE } from '@/scripts/make-sounds/synthesis';
import { encodeWav } from '@/scripts/make-sounds/wav';

const readSoundFile = (soundName) => readFileSync(`assets/sounds/${soundName}.wav`);

test.each(['paper_check', 'glass_tap'])('%s.wav equals the output of its score', (soundName) => {
  const expectedBytes = encodeWav(renderScore(SCORES[soundName]), SAMPLE_RATE);
  expect(readSoundFile(soundName).equals(expectedBytes)).toBe(true);
});

test('each score has exactly one file', () => {
  const expectedFileNames = Object.keys(SCORES).map((soundName) => `${soundName}.wav`);
  expect(readdirSync('assets/sounds').sort()).toEqual(expectedFileNames.sort());
});

test('each sound name is a valid Android resource name', () => {
  for (const soundName of Object.keys(SCORES)) expect(soundName).toMatch(/^[a-z][a-z0-9_]*$/);
});

test.each(MOMENT_SOUNDS)('moment_%s.wav is within the 30-second limit of iOS', (sound) => {
  const wav = readSoundFile(`moment_${sound}`);
  const bytesPerSecond = wav.readUInt32LE(28);
  const dataBytes = wav.readUInt32LE(40);
  expect(dataBytes / bytesPerSecond).toBeLessThan(30);
});
