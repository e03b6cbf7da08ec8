import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/services/ports/device';

export function readLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languages: locales.map(({ languageTag }) => languageTag),
    region: locales[0].regionCode,
    // The library counts from 1 for Sunday.
    firstWeekday: (calendar.firstWeekday ?? 2) - 1,
    uses24Hours: calendar.uses24hourClock ?? true,
  };
}
