import { SOUND_PACKS } from '@/constants/sounds';
import * as field from '@/domain/stored-value';

import { APPEARANCES, BACKGROUNDS, LANGUAGE_CHOICES, TEXT_SCALES, type Settings } from './settings';

export const settingsSchema = {
  appearance: field.choice(APPEARANCES),
  accent: field.hexColor(),
  background: field.choice(BACKGROUNDS),
  batterySaver: field.flag(),
  textScale: field.choice(TEXT_SCALES),
  language: field.choice(LANGUAGE_CHOICES),
  soundsOn: field.flag(),
  hapticsOn: field.flag(),
  soundPack: field.choice(SOUND_PACKS),
  notificationsOn: field.flag(),
  dayReminderTime: field.timeOfDay(),
  dndStart: field.nullable(field.timeOfDay()),
  dndEnd: field.nullable(field.timeOfDay()),
  /** The window that switching Do Not Disturb on restores. */
  previousDndStart: field.timeOfDay(),
  previousDndEnd: field.timeOfDay(),
  archiveLock: field.flag(),
  minimalDisplay: field.flag(),
  daySort: field.choice(['own', 'soonest'] as const),
  /** Null follows the language, the region and the Days. */
  calendarLunar: field.nullable(field.flag()),
  onThisDay: field.flag(),
  showToday: field.flag(),
  onboarded: field.flag(),
};

export function isValidSetting([name, value]: [string, unknown]): boolean {
  return Object.hasOwn(settingsSchema, name) && settingsSchema[name as keyof Settings](value);
}

/** Omits the settings in `source` whose name is unknown or whose value fails the schema. */
export function pickValidSettings(source: object): Partial<Settings> {
  return Object.fromEntries(Object.entries(source).filter(isValidSetting));
}
