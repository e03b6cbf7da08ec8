// Settings are stored outside SQLite. To make an import atomic, they are journalled in its
// transaction and applied after the commit, or at the next launch if the app is killed first.
import { LOCK_REQUEST_ID } from '@/domain/records/ids';
import { isJsonObject } from '@/domain/json';
import type { Settings } from '@/domain/settings';
import { pickValidSettings } from '@/domain/settings-schema';
import { parseStoredValue } from '@/domain/stored-value';
import type { Core } from '@/services/core';
import type { Transaction } from '@/services/library/transaction';

const META_KEY = 'backup.pendingSettings';
const EXCLUDED_SETTINGS = { archiveLock: undefined, onboarded: undefined };

export async function journalSettings(
  tx: Transaction,
  imported: Partial<Settings>,
  current: Settings,
): Promise<void> {
  // An import can enable Archive Lock but never disable it, and never reopens Welcome.
  if (imported.archiveLock && !current.archiveLock) {
    await tx.save('lockRequest', { id: LOCK_REQUEST_ID });
  }
  await tx.setMeta(META_KEY, JSON.stringify({ ...imported, ...EXCLUDED_SETTINGS }));
}

/** Never rejects: a failure is reported, and the journal is kept for the next launch. */
export async function applyPendingSettings({ library, settings, events }: Core): Promise<void> {
  try {
    const pendingSettings = await library.meta(META_KEY);
    if (pendingSettings === null) return;
    const stored = parseStoredValue(pendingSettings, isJsonObject);
    await settings.update(pickValidSettings({ ...stored, ...EXCLUDED_SETTINGS }));
    await library.write((tx) => tx.setMeta(META_KEY, null), 'upkeep');
  } catch (error) {
    events.emit('problem', { title: 'backup.import.settingsFailed', error });
  }
}
