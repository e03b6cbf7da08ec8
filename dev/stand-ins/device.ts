import { createDevice } from '@/lib/device';
import type { Device } from '@/services/ports/device';

export const OPEN_SETTINGS_EVENT = 'dev:open-settings';

/** Permissions live in the developer panel, so that is what "system Settings" opens. */
export function createDevDevice(): Device {
  return {
    ...createDevice(),
    setAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    openSettings: async () => void window.dispatchEvent(new Event(OPEN_SETTINGS_EVENT)),
  };
}
