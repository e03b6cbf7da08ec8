import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { settingsSchema } from '@/domain/settings-schema';

import type { Events } from './events';
import type { KeyValue } from './ports/key-value';
import { createQueue } from './queue';

const KEY = 'settings';

export interface SettingsKeeper {
  load(): Promise<void>;
  current(): Settings;
  update(changes: Partial<Settings>): Promise<void>;
}

export function createSettings(keyValue: KeyValue, events: Events): SettingsKeeper {
  const enqueue = createQueue();
  let current = DEFAULT_SETTINGS;

  function parse(stored: string): Partial<Settings> {
    try {
      return JSON.parse(stored) as Partial<Settings>;
    } catch (error) {
      events.emit('problem', { title: 'errors.settingsDamaged', error });
      // The lock may have been on, and damage must not open the Archive.
      return { onboarded: true, archiveLock: true };
    }
  }

  return {
    current: () => current,
    async load() {
      current = { ...DEFAULT_SETTINGS, ...parse((await keyValue.get(KEY)) ?? '{}') };
      events.emit('settings', current);
    },
    update: (changes) =>
      enqueue(async () => {
        const names = Object.keys(changes) as (keyof Settings)[];
        settingsSchema.pick(names).validateSync(changes, { strict: true });
        const next = { ...current, ...changes };
        await keyValue.set(KEY, JSON.stringify(next));
        current = next;
        events.emit('settings', changes);
      }),
  };
}
