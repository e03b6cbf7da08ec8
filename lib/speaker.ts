import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { SoundName } from '@/constants/sounds';
import type { PlaybackOptions, Speaker } from '@/services/ports/speaker';

import { playHaptic } from './haptics';
import { SOUND_ASSETS } from './sound-assets';

export function createSpeaker(): Speaker {
  const players: Partial<Record<SoundName, AudioPlayer>> = {};
  let activePlayer: AudioPlayer | undefined;
  // Undefined until the audio mode is set, and while it is changing.
  let appliedOptions: PlaybackOptions | undefined;

  async function playSound(
    sound: SoundName,
    { playsInSilentMode = false }: PlaybackOptions = {},
  ): Promise<void> {
    if (appliedOptions?.playsInSilentMode !== playsInSilentMode) {
      appliedOptions = undefined;
      await setAudioModeAsync({
        playsInSilentMode,
        interruptionMode: 'mixWithOthers',
        shouldPlayInBackground: false,
      });
      appliedOptions = { playsInSilentMode };
    }
    // Also pauses a finished player: on Android, seeking would restart it even in silent mode.
    activePlayer?.pause();
    const player = (players[sound] ??= createAudioPlayer(SOUND_ASSETS[sound], {
      keepAudioSessionActive: true,
    }));
    activePlayer = player;
    await player.seekTo(0);
    if (player === activePlayer) player.play();
  }

  return { playSound, playHaptic };
}
