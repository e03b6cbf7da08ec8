import type { Speaker } from '@/services/ports/speaker';

// TODO: not built yet.
export function createSpeaker(): Speaker {
  return {};
}
