import { createSpeaker } from '@/lib/speaker';
import type { Speaker } from '@/services/ports/speaker';

/** Playback was interrupted, or preceded the first user gesture. */
const EXPECTED_ERROR_NAMES = ['AbortError', 'NotAllowedError'];

/** The shipped adapter's sounds, without haptics. */
export function createDevSpeaker(): Speaker {
  // expo-audio discards the promise of `play`, so each rejection would be reported as unhandled.
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function playIgnoringExpectedErrors() {
    return play.call(this).catch((error: DOMException) => {
      if (!EXPECTED_ERROR_NAMES.includes(error.name)) throw error;
    });
  };
  return { ...createSpeaker(), playHaptic: async () => undefined };
}
