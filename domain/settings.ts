import { number, object, type InferType } from 'yup';

import { SOUND_PACKS } from '@/constants/sounds';
import { ACCENTS } from '@/constants/tokens';
import * as field from '@/domain/records/fields';

export const APPEARANCES = ['light', 'dark', 'system'] as const;
export const BACKGROUNDS = ['dawn', 'particles', 'grid', 'circles', 'starry', 'sundial'] as const;
export const LANGUAGE_CHOICES = ['system', 'en', 'zh'] as const;
export const TEXT_SCALES = [0.9, 1, 1.15, 1.3] as const;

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

export type Settings = Readonly<InferType<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  accent: ACCENTS[0].light,
  background: 'dawn',
  batterySaver: false,
  textScale: 1,
  language: 'system',
  soundsOn: true,
  hapticsOn: true,
  soundPack: 'paper',
  notificationsOn: true,
  dayReminderTime: '09:00',
  dndStart: null,
  dndEnd: null,
  archiveLock: false,
  minimalDisplay: false,
  daySort: 'own',
  onThisDay: true,
  onboarded: false,
};

/** The settings in `source` that this version understands. */
export function usableSettings(source: object): Partial<Settings> {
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
