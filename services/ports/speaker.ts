import type { Cue, SoundName } from '@/constants/sounds';

export interface Speaker {
  /**
   * Stops the app's previous sound and resolves once `sound` has started.
   * Obeys the silent switch and does not interrupt other apps' audio.
   */
  playSound(sound: SoundName): Promise<void>;
  playHaptic(cue: Cue): Promise<void>;
}
