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

export function followLanguage(
  device: Device,
  settings: SettingsKeeper,
  events: Events,
): () => Language {
  const inputs = () => [settings.current().language, device.locale()] as const;
  let current: { language: Language; madeFrom: string } | undefined;

  function check() {
    if (!current || current.madeFrom === JSON.stringify(inputs())) return;
    current = undefined;
    events.emit('language');
  }
  events.on('settings', check);
  events.on('foreground', check);

  return () => {
    current ??= { language: languageFor(...inputs()), madeFrom: JSON.stringify(inputs()) };
    return current.language;
  };
}
