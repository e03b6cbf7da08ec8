export const SAMPLE_RATE = 22_050;

const FADE_OUT_SECONDS = 0.03;

/** A sine component of a note. Its amplitude falls by a factor of e every `decaySeconds`. */
interface Overtone {
  readonly frequencyRatio: number;
  readonly gain: number;
  readonly decaySeconds: number;
}

export interface Instrument {
  readonly attackSeconds: number;
  readonly overtones: readonly Overtone[];
}

export interface Note {
  /** A MIDI note number: 69 is A4, 440 Hz. */
  readonly pitch: number;
  readonly startSeconds: number;
}

export interface Score {
  readonly instrument: Instrument;
  readonly notes: readonly Note[];
  readonly durationSeconds: number;
  /** The largest absolute sample value, from 0 to 1. */
  readonly peakAmplitude: number;
}

function sampleNote({ attackSeconds, overtones }: Instrument, note: Note, seconds: number): number {
  const elapsedSeconds = seconds - note.startSeconds;
  if (elapsedSeconds < 0) return 0;
  const fundamentalHz = 440 * 2 ** ((note.pitch - 69) / 12);
  let sample = 0;
  for (const { frequencyRatio, gain, decaySeconds } of overtones) {
    const frequencyHz = fundamentalHz * frequencyRatio;
    // A component above the Nyquist frequency would alias.
    if (frequencyHz >= SAMPLE_RATE / 2) continue;
    const amplitude = gain * Math.exp(-elapsedSeconds / decaySeconds);
    sample += amplitude * Math.sin(2 * Math.PI * frequencyHz * elapsedSeconds);
  }
  return sample * Math.min(1, elapsedSeconds / attackSeconds);
}

/** Returns mono samples, normalized to `peakAmplitude` and faded out to prevent a click. */
export function renderScore(score: Score): number[] {
  const { instrument, notes, durationSeconds, peakAmplitude } = score;
  const samples = Array.from({ length: Math.round(durationSeconds * SAMPLE_RATE) }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const fadeGain = Math.min(1, (durationSeconds - seconds) / FADE_OUT_SECONDS);
    return fadeGain * notes.reduce((sum, note) => sum + sampleNote(instrument, note, seconds), 0);
  });
  const maxAmplitude = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / maxAmplitude) * peakAmplitude);
}
