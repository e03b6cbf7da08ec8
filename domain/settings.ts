import { ACCENTS } from '@/constants/tokens';

import type { settingsSchema } from './settings-schema';
import type { Validated } from './stored-value';

export const APPEARANCES = ['light', 'dark', 'system'] as const;
export const BACKGROUNDS = ['dawn', 'particles', 'grid', 'circles', 'starry', 'sundial'] as const;
export const LANGUAGE_CHOICES = ['system', 'en', 'zh'] as const;
export const TEXT_SCALES = [0.9, 1, 1.15, 1.3] as const;

export type Settings = Readonly<Validated<typeof settingsSchema>>;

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
  previousDndStart: '22:00',
  previousDndEnd: '07:00',
  archiveLock: false,
  minimalDisplay: false,
  daySort: 'own',
  calendarLunar: null,
  onThisDay: true,
  showToday: true,
  onboarded: false,
};
