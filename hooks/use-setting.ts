import type { Settings } from '@/domain/settings';
import { settingsStore } from '@/stores/settings-store';

import { useAction } from './use-action';
import { useAppStore } from './use-services';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAppStore(settingsStore, (settings) => settings[name]);
}

/** Archive Lock is not among these: only the lock itself changes it. */
export function useChangeSettings() {
  const run = useAction();
  return (changes: Partial<Omit<Settings, 'archiveLock'>>) =>
    run(({ settings }) => settings.update(changes), 'tap');
}
