import { createDevice } from '@/lib/device';
import { readLocale } from '@/lib/locale';
import type { Device, DeviceLocale } from '@/services/ports/device';

export const OPEN_SETTINGS_EVENT = 'dev:open-settings';

type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** In a browser, expo-localization reports neither the first weekday nor the hour cycle. */
function readBrowserLocale(): DeviceLocale {
  const options = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const locale: LocaleWithWeekInfo = new Intl.Locale(options.locale);
  return {
    ...readLocale(),
    // `firstDay` is 1 for Monday and 7 for Sunday.
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
    uses24Hours: !options.hour12,
  };
}

/** Permissions live in the developer panel, so that is what "system Settings" opens. */
export function createDevDevice(): Device {
  return {
    ...createDevice(),
    locale: readBrowserLocale,
    setAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    openSettings: async () => void window.dispatchEvent(new Event(OPEN_SETTINGS_EVENT)),
  };
}
