/** Records each sound and haptic in call order. */
export function createTestSpeaker() {
  const playedSounds = [];
  const playedHaptics = [];
  return {
    playedSounds,
    playedHaptics,
    playSound: async (sound) => void playedSounds.push(sound),
    playHaptic: async (cue) => void playedHaptics.push(cue),
  };
}
