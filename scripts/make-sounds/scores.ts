import type { SoundName } from '@/constants/sounds';

import type { Instrument, Note, Score } from './synthesis';

const TAP_PEAK = 0.16;
const CUE_PEAK = 0.35;
const ALERT_PEAK = 0.85;
/** After this many decay periods a note is under 1% of its initial amplitude. */
const TAIL_DECAY_COUNT = 5;

function defineInstrument(
  attackSeconds: number,
  ...overtones: [frequencyRatio: number, gain: number, decaySeconds: number][]
): Instrument {
  return {
    attackSeconds,
    overtones: overtones.map(([frequencyRatio, gain, decaySeconds]) => ({
      frequencyRatio,
      gain,
      decaySeconds,
    })),
  };
}

const PAPER = defineInstrument(
  0.001,
  [1, 1, 0.024],
  [2.3, 0.5, 0.01],
  [4.1, 0.35, 0.005],
  [7.7, 0.25, 0.003],
);
const GLASS = defineInstrument(0.002, [1, 1, 0.11], [2.76, 0.3, 0.05], [5.4, 0.12, 0.02]);
const CHIME = defineInstrument(0.003, [1, 1, 0.42], [2.76, 0.25, 0.18], [5.4, 0.08, 0.07]);
const BELL = defineInstrument(
  0.002,
  [0.5, 0.35, 0.6],
  [1, 1, 0.55],
  [1.2, 0.45, 0.4],
  [1.5, 0.2, 0.3],
  [2, 0.6, 0.3],
  [3, 0.25, 0.15],
);
const MARIMBA = defineInstrument(0.003, [1, 1, 0.17], [4, 0.35, 0.04], [9.9, 0.1, 0.012]);
const PULSE = defineInstrument(0.012, [1, 1, 0.06], [2, 0.3, 0.05], [3, 0.25, 0.05]);

function sequenceNotes(pitches: readonly number[], intervalSeconds = 0, offsetSeconds = 0): Note[] {
  return pitches.map((pitch, index) => ({
    pitch,
    startSeconds: offsetSeconds + index * intervalSeconds,
  }));
}

function buildScore(instrument: Instrument, peakAmplitude: number, ...phrases: Note[][]): Score {
  const notes = phrases.flat();
  const lastStart = Math.max(...notes.map(({ startSeconds }) => startSeconds));
  const longestDecay = Math.max(...instrument.overtones.map(({ decaySeconds }) => decaySeconds));
  const durationSeconds = lastStart + longestDecay * TAIL_DECAY_COUNT;
  return { instrument, notes, peakAmplitude, durationSeconds };
}

// In both packs, rising pitch confirms an action and falling pitch reverses one.
export const SCORES: Record<SoundName, Score> = {
  paper_tap: buildScore(PAPER, TAP_PEAK, sequenceNotes([76])),
  paper_save: buildScore(PAPER, CUE_PEAK, sequenceNotes([72, 79], 0.08)),
  paper_check: buildScore(PAPER, CUE_PEAK, sequenceNotes([72, 76, 84], 0.06)),
  paper_undo: buildScore(PAPER, CUE_PEAK, sequenceNotes([79, 74], 0.08)),
  paper_remove: buildScore(PAPER, CUE_PEAK, sequenceNotes([74, 69, 62], 0.05)),
  paper_error: buildScore(PAPER, CUE_PEAK, sequenceNotes([61, 61], 0.13)),
  glass_tap: buildScore(GLASS, TAP_PEAK, sequenceNotes([91])),
  glass_save: buildScore(GLASS, CUE_PEAK, sequenceNotes([84, 91], 0.09)),
  glass_check: buildScore(GLASS, CUE_PEAK, sequenceNotes([84, 88, 96], 0.07)),
  glass_undo: buildScore(GLASS, CUE_PEAK, sequenceNotes([91, 86], 0.09)),
  glass_remove: buildScore(GLASS, CUE_PEAK, sequenceNotes([86, 81, 74], 0.06)),
  glass_error: buildScore(GLASS, CUE_PEAK, sequenceNotes([73, 72], 0.14)),
  moment_chime: buildScore(
    CHIME,
    ALERT_PEAK,
    sequenceNotes([79, 84, 88, 91], 0.18),
    sequenceNotes([88, 96], 0.24, 1),
  ),
  moment_bell: buildScore(BELL, ALERT_PEAK, sequenceNotes([76, 76], 1.1)),
  moment_marimba: buildScore(
    MARIMBA,
    ALERT_PEAK,
    sequenceNotes([72, 76, 79, 76, 81], 0.14),
    sequenceNotes([74, 77, 81, 79, 84], 0.14, 1.12),
  ),
  moment_pulse: buildScore(
    PULSE,
    ALERT_PEAK,
    ...[0, 0.9, 1.8].map((offsetSeconds) => sequenceNotes([81, 81, 88], 0.15, offsetSeconds)),
  ),
};
