import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { SoundName } from '@/constants/sounds';
import type { Speaker } from '@/services/ports/speaker';

import { playHaptic } from './haptics';
import { SOUND_ASSETS } from './sound-assets';

export function createSpeaker(): Speaker {
  const players: Partial<Record<SoundName, AudioPlayer>> = {};
  let activePlayer: AudioPlayer | undefined;
  let isAudioModeSet = false;

  async function playSound(sound: SoundName): Promise<void> {
    if (!isAudioModeSet) {
      await setAudioModeAsync({
        playsInSilentMode: false,
        interruptionMode: 'mixWithOthers',
        shouldPlayInBackground: false,
      });
      isAudioModeSet = true;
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
