// Separate from the defaults, so that launch does not evaluate yup.
import { number, object } from 'yup';

import { SOUND_PACKS } from '@/constants/sounds';
import * as field from '@/domain/records/fields';

import {
  APPEARANCES,
  BACKGROUNDS,
  DEFAULT_SETTINGS,
  LANGUAGE_CHOICES,
  TEXT_SCALES,
  type Settings,
} from './settings';

export const settingsSchema = object({
  appearance: field.choice(APPEARANCES),
  accent: field.hexColor(),
  background: field.choice(BACKGROUNDS),
  batterySaver: field.flag(),
  textScale: number().defined().oneOf(TEXT_SCALES),
  language: field.choice(LANGUAGE_CHOICES),
  soundsOn: field.flag(),
  hapticsOn: field.flag(),
  soundPack: field.choice(SOUND_PACKS),
  notificationsOn: field.flag(),
  dayReminderTime: field.timeOfDay(),
  dndStart: field.timeOfDay().nullable(),
  dndEnd: field.timeOfDay().nullable(),
  archiveLock: field.flag(),
  minimalDisplay: field.flag(),
  daySort: field.choice(['own', 'soonest'] as const),
  onThisDay: field.flag(),
  onboarded: field.flag(),
});

/** Omits the settings in `source` whose name is unknown or whose value fails the schema. */
export function pickValidSettings(source: object): Partial<Settings> {
  return Object.fromEntries(
    Object.entries(source).filter(
      ([name, value]) =>
        Object.hasOwn(DEFAULT_SETTINGS, name) &&
        settingsSchema
          .pick([name as keyof Settings])
          .isValidSync({ [name]: value }, { strict: true }),
    ),
  );
}
