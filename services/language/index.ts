import type { Settings } from '@/domain/settings';
import type { Events } from '@/services/events';
import type { Device, DeviceLocale } from '@/services/ports/device';
import type { SettingsKeeper } from '@/services/settings';

import { createFormat, type Format } from './format';
import { createTranslate, type LanguageCode, type Translate } from './translate';

/** Replaced as a whole when the language or the device's formats change. */
export interface Language {
  readonly code: LanguageCode;
  readonly t: Translate;
  readonly format: Format;
}

function languageFor(choice: Settings['language'], locale: DeviceLocale): Language {
  const understood = locale.languages
    .map((tag) => tag.split('-')[0])
    .find((code) => code === 'en' || code === 'zh');
  const code = choice === 'system' ? (understood ?? 'en') : choice;
  const tag = locale.region ? `${code}-${locale.region}` : code;
  return { code, t: createTranslate(code), format: createFormat(tag, locale) };
}

export interface LanguageSource {
  language(): Language;
  /** Rereads the device's locale. Call it where work starts without a `foreground` event. */
  refreshLanguage(): void;
}

export function followLanguage(
  device: Device,
  settings: SettingsKeeper,
  events: Events,
): LanguageSource {
  const inputs = () => [settings.current().language, device.locale()] as const;
  let current: { language: Language; madeFrom: string } | undefined;

  function refreshLanguage() {
    if (!current || current.madeFrom === JSON.stringify(inputs())) return;
    current = undefined;
    events.emit('language');
  }
  events.on('settings', refreshLanguage);
  events.on('foreground', refreshLanguage);

  return {
    refreshLanguage,
    language() {
      current ??= { language: languageFor(...inputs()), madeFrom: JSON.stringify(inputs()) };
      return current.language;
    },
  };
}
