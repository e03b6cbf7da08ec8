import type { Cue, SoundName } from '@/constants/sounds';

export interface PlaybackOptions {
  /** False by default. */
  readonly playsInSilentMode?: boolean;
}

export interface Speaker {
  /**
   * Stops the app's previous sound and resolves once `sound` has started.
   * Does not interrupt other apps' audio.
   */
  playSound(sound: SoundName, options?: PlaybackOptions): Promise<void>;
  playHaptic(cue: Cue): Promise<void>;
}
