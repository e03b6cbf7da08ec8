import { isJsonObject } from '@/domain/json';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { isValidSetting, pickValidSettings } from '@/domain/settings-schema';
import { parseStoredValue } from '@/domain/stored-value';

import { AppError } from './errors';
import type { Events } from './events';
import type { KeyValue } from './ports/key-value';
import { createQueue } from './queue';

const KEY = 'settings';
/** Replace damaged values. The lock may have been on, and damage must not open the Archive. */
const FAIL_SAFE_SETTINGS: Partial<Settings> = { onboarded: true, archiveLock: true };

export interface SettingsKeeper {
  load(): Promise<void>;
  current(): Settings;
  /** False when the setting has its default because no value is stored. */
  isStored(name: keyof Settings): boolean;
  update(changes: Partial<Settings>): Promise<void>;
}

export function createSettings(keyValue: KeyValue, events: Events): SettingsKeeper {
  const enqueue = createQueue();
  let storedSettings: Partial<Settings> = {};
  let current = DEFAULT_SETTINGS;

  function parseSettings(json: string): Partial<Settings> {
    const stored = parseStoredValue(json, isJsonObject);
    if (!stored) {
      const error = new AppError('errors.settingsReset');
      events.emit('problem', { title: 'errors.settingsDamaged', error });
      return FAIL_SAFE_SETTINGS;
    }
    const fallbacks = Object.entries(FAIL_SAFE_SETTINGS).filter(([name]) => name in stored);
    return { ...Object.fromEntries(fallbacks), ...pickValidSettings(stored) };
  }

  return {
    current: () => current,
    isStored: (name) => name in storedSettings,
    async load() {
      storedSettings = parseSettings((await keyValue.get(KEY)) ?? '{}');
      current = { ...DEFAULT_SETTINGS, ...storedSettings };
      events.emit('settings', current);
    },
    update: (changes) =>
      enqueue(async () => {
        if (!Object.entries(changes).every(isValidSetting)) throw new AppError('invalid.format');
        const next = { ...current, ...changes };
        await keyValue.set(KEY, JSON.stringify(next));
        storedSettings = next;
        current = next;
        events.emit('settings', changes);
      }),
  };
}
