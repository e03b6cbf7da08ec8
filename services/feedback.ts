import type { Cue, SoundName } from '@/constants/sounds';

import type { Core } from './core';

/** Plays the sound and the haptic of `cue`, each if its setting is on. */
export function playCue({ ports, settings }: Core, cue: Cue): void {
  const { soundsOn, soundPack, hapticsOn } = settings.current();
  // Rejections are ignored: audio is unavailable during a call, and the action itself succeeded.
  void Promise.allSettled([
    soundsOn && ports.speaker.playSound(`${soundPack}_${cue}`),
    hapticsOn && ports.speaker.playHaptic(cue),
  ]);
}

/** Plays `sound` regardless of `soundsOn` and silent mode. A failure is emitted as a `problem`. */
export function previewSound({ ports, events }: Core, sound: SoundName): void {
  ports.speaker
    .playSound(sound, { playsInSilentMode: true })
    .catch((error: unknown) => events.emit('problem', { title: 'settings.sounds.failed', error }));
}
