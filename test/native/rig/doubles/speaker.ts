import { ignoreCalls } from '../runtime/native-module';

/** expo-audio and expo-haptics. */
export function createSpeakerDouble({ platform }) {
  let audioMode = {};
  const unpausedPlayers = new Set();

  const isMuted = () => speaker.isSilent && !audioMode.playsInSilentMode;
  const recordHaptic = (name) => void speaker.playedHaptics.push(name);

  const playerClass = {
    construct(source) {
      speaker.playerCount++;
      return { source };
    },
    functions: {
      ...ignoreCalls('replace'),
      pause: (player) => void unpausedPlayers.delete(player),
      play(player) {
        if (isMuted()) return;
        unpausedPlayers.add(player);
        speaker.playedUris.push(player.source.uri);
      },
    },
    asyncFunctions: {
      /** ExoPlayer restarts a finished player that was not paused, whatever the ringer mode. */
      seekTo(player) {
        if (platform === 'android' && unpausedPlayers.has(player)) {
          speaker.playedUris.push(player.source.uri);
        }
      },
    },
  };

  const speaker = {
    /** The silent switch, or Android's silent ringer mode. */
    isSilent: false,
    /** The sounds that were audible. */
    playedUris: [],
    /** `selection`, an impact style or a notification type. */
    playedHaptics: [],
    playerCount: 0,
    getAudioMode: () => audioMode,
    /** The sounds that were started and not paused since. */
    listUnpausedUris: () => [...unpausedPlayers].map(({ source }) => source.uri),
    install(runtime) {
      audioMode = { playsInSilentMode: platform === 'android' };
      unpausedPlayers.clear();
      runtime.defineExpoModule('ExpoAudio', {
        classes: {
          AudioPlayer: playerClass,
          AudioRecorder: {},
          AudioPlaylist: {},
          AudioStream: {},
        },
        asyncFunctions: { setAudioModeAsync: (mode) => void (audioMode = mode) },
      });
      runtime.defineExpoModule('ExpoHaptics', {
        asyncFunctions: {
          impactAsync: recordHaptic,
          notificationAsync: recordHaptic,
          selectionAsync: () => recordHaptic('selection'),
        },
      });
      runtime.defineTurboModule('SoundManager', {
        platform: 'android',
        functions: ignoreCalls('playTouchSound'),
      });
    },
  };
  return speaker;
}
