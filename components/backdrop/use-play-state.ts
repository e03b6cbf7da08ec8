import { NavigationContext } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/use-services';
import { useStillness } from '@/hooks/use-stillness';
import { stopAll } from '@/services/events';

import type { PlayState } from './scene-props';

/** `running` only on the focused screen of the active app, and only if motion is allowed. */
export function usePlayState({ isAnimated = true } = {}): PlayState {
  const { lifecycle } = useServices().ports;
  // Undefined on the database error screen, which renders outside the navigator.
  const navigation = use(NavigationContext);
  const isMotionReduced = useStillness();

  function subscribe(listener: () => void) {
    const removeFocusListeners = navigation
      ? [navigation.addListener('focus', listener), navigation.addListener('blur', listener)]
      : [];
    return stopAll(lifecycle.onChange(listener), ...removeFocusListeners);
  }

  function getPlayState(): PlayState {
    if (!isAnimated || isMotionReduced || !navigation) return 'static';
    return navigation.isFocused() && lifecycle.presence() === 'active' ? 'running' : 'paused';
  }

  return useSyncExternalStore(subscribe, getPlayState);
}
