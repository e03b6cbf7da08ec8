import {
  addEventListener,
  configure,
  refresh,
  type NetInfoState,
} from '@react-native-community/netinfo';

import type { Network } from '@/services/ports/network';

function isStateMetered({ details }: NetInfoState): boolean {
  return details?.isConnectionExpensive ?? true;
}

export function createNetwork(): Network {
  let isConfigured = false;

  /** Runs on first use, so that launch does not load NetInfo. */
  function ensureConfigured() {
    if (isConfigured) return;
    isConfigured = true;
    // By default, NetInfo on iOS polls a Google server to test reachability.
    configure({ reachabilityShouldRun: () => false });
  }

  return {
    async isMetered() {
      ensureConfigured();
      // iOS delivers no events in the background, so the cached state can be stale.
      return isStateMetered(await refresh());
    },
    onChange(listener) {
      ensureConfigured();
      return addEventListener((state) => listener(isStateMetered(state)));
    },
  };
}
