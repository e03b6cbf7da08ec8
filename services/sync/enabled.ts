import type { KeyValue } from '@/services/ports/key-value';

// Stored outside the database, so that replacing a damaged database does not turn sync on.
const DISABLED_KEY = 'sync.isDisabled';

export async function isSyncEnabled(keyValue: KeyValue): Promise<boolean> {
  return (await keyValue.get(DISABLED_KEY)) === null;
}

export function saveSyncEnabled(keyValue: KeyValue, isEnabled: boolean): Promise<void> {
  return isEnabled ? keyValue.remove(DISABLED_KEY) : keyValue.set(DISABLED_KEY, 'true');
}

/** Ends a run during which the user turned sync off. */
export class SyncDisabledError extends Error {}

export async function throwIfSyncDisabled(keyValue: KeyValue): Promise<void> {
  if (!(await isSyncEnabled(keyValue))) throw new SyncDisabledError();
}
