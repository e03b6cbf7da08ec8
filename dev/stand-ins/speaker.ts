import { createSpeaker } from '@/lib/speaker';
import type { Speaker } from '@/services/ports/speaker';

/** The shipped adapter's sounds, without haptics. */
export function createDevSpeaker(): Speaker {
  // expo-audio discards the promise of HTMLMediaElement.play(), which rejects when playback is
  // interrupted or precedes the first user gesture.
  window.addEventListener('unhandledrejection', (event) => {
    if (event.reason instanceof DOMException && event.reason.message.includes('play()')) {
      event.preventDefault();
    }
  });
  return { ...createSpeaker(), playHaptic: async () => undefined };
}
