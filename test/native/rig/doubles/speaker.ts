import { ignoreCalls } from '../runtime/native-module';

/** expo-audio and expo-haptics. */
export function createSpeakerDouble() {
  let audioMode = {};

  const playerClass = {
    construct: (source) => ({ source }),
    functions: {
      ...ignoreCalls('pause', 'replace'),
      play({ source }) {
        if (!speaker.isSilent || audioMode.playsInSilentMode) speaker.playedUris.push(source.uri);
      },
    },
    asyncFunctions: ignoreCalls('seekTo'),
  };

  const speaker = {
    /** The silent switch, or Android's silent ringer mode. */
    isSilent: false,
    /** The sounds that were audible. */
    playedUris: [],
    install(runtime) {
      audioMode = {};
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
        asyncFunctions: ignoreCalls('impactAsync', 'notificationAsync', 'selectionAsync'),
      });
      runtime.defineTurboModule('SoundManager', {
        platform: 'android',
        functions: ignoreCalls('playTouchSound'),
      });
    },
  };
  return speaker;
}
