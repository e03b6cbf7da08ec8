import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { AllRoutes } from '@/hooks/navigation/routes';
import { useStillness } from '@/hooks/use-stillness';

/** Give screens through `getComponent`, so that their code is evaluated when they first open. */
export const Stack = createNativeStackNavigator<AllRoutes>();

export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, animation: useStillness() ? 'none' : 'default' };
}

/** From iOS 26 any rightward swipe goes back, which would take a screen's own paging gesture. */
export const PAGED_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };
