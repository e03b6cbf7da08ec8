import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import { loadBackgroundTimeModule } from '@/modules/background-time';
import type { Lifecycle, Presence } from '@/services/ports/lifecycle';

function toPresence(status: AppStateStatus): Presence {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

async function runWithBackgroundTime<Result>(work: () => Promise<Result>): Promise<Result> {
  if (Platform.OS !== 'ios') return work();
  const backgroundTime = loadBackgroundTimeModule();
  const taskId = backgroundTime.beginTask();
  try {
    return await work();
  } finally {
    await backgroundTime.endTask(await taskId);
  }
}

export function createLifecycle(): Lifecycle {
  let keepAwakeCount = 0;

  async function runWithScreenOn<Result>(work: () => Promise<Result>): Promise<Result> {
    // Android rejects both calls while it has no activity, which must not fail `work`.
    if (++keepAwakeCount === 1) activateKeepAwakeAsync().catch(() => undefined);
    try {
      return await work();
    } finally {
      if (--keepAwakeCount === 0) deactivateKeepAwake().catch(() => undefined);
    }
  }

  return {
    runWithBackgroundTime,
    runWithScreenOn,
    presence: () => toPresence(AppState.currentState),
    onChange(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(toPresence(status)),
      );
      return () => subscription.remove();
    },
  };
}
