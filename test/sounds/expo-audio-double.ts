/**
 * Models expo-audio's Android player: `play` checks the silent mode, a finished player stays at
 * its end, and seeking restarts a finished player unless it was paused.
 */
export function createExpoAudioDouble() {
  const state = {
    isDeviceSilent: false,
    audioMode: { playsInSilentMode: true },
    players: [],
    listAudibleSources: () =>
      state.players
        .filter((player) => player.playWhenReady && !player.isAtEnd)
        .map(({ source }) => source),
    finishPlayback: () => state.players.forEach((player) => (player.isAtEnd = true)),
  };

  function createAudioPlayer(source) {
    const player = {
      source,
      playWhenReady: false,
      isAtEnd: false,
      play() {
        if (state.audioMode.playsInSilentMode || !state.isDeviceSilent) player.playWhenReady = true;
      },
      pause() {
        player.playWhenReady = false;
      },
      async seekTo() {
        player.isAtEnd = false;
      },
    };
    state.players.push(player);
    return player;
  }

  const setAudioModeAsync = jest.fn(async (audioMode) => {
    await Promise.resolve();
    state.audioMode = audioMode;
  });

  return { state, module: { createAudioPlayer, setAudioModeAsync } };
}
