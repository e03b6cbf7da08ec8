import { LOCK_REQUEST_ID } from '@/domain/records/ids';
import type { Core } from '@/services/core';
import type { Reader } from '@/services/library/reader';

const FIRST_PULL_KEY = 'sync.firstPullPending';
const APPLIED_REQUEST_KEY = 'lock.appliedRequest';

interface StoredState {
  readonly isFirstPullPending: number;
  /** The stamp of the `lockRequest` record, unless this device has applied that version. */
  readonly unappliedRequest: string | null;
}

/** Decides whether archived items require authentication on this device. */
export interface LockRequirement {
  isRequired(): boolean;
  refresh(): Promise<void>;
  enable(): Promise<void>;
}

// A single query, because it runs before the first paint.
async function readStoredState(reader: Reader): Promise<StoredState | undefined> {
  const [state] = await reader.all<StoredState>(
    `SELECT EXISTS (SELECT 1 FROM meta WHERE key = ?) AS isFirstPullPending,
       (SELECT updatedAt || updatedBy FROM lock_requests WHERE id = ?
        EXCEPT SELECT value FROM meta WHERE key = ?) AS unappliedRequest`,
    [FIRST_PULL_KEY, LOCK_REQUEST_ID, APPLIED_REQUEST_KEY],
  );
  return state;
}

export function createLockRequirement(core: Omit<Core, 'lock'>): LockRequirement {
  const { events, library, settings } = core;
  // Requires authentication even though the `archiveLock` setting is false.
  let isForced = false;

  function setForced(value: boolean) {
    if (isForced === value) return;
    isForced = value;
    events.emit('lock');
  }

  // Runs inside the library's queue, so every later read sees the new value of `isForced`.
  async function loadState(reader: Reader) {
    const state = await readStoredState(reader);
    setForced(Boolean(state?.isFirstPullPending || state?.unappliedRequest));
    return state;
  }

  async function applyRequest(stamp: string) {
    await settings.update({ archiveLock: true });
    await library.write(async (tx) => {
      await tx.setMeta(APPLIED_REQUEST_KEY, stamp);
      await loadState(tx);
    }, 'upkeep');
  }

  async function refresh() {
    try {
      const state = await library.read(loadState);
      if (state?.unappliedRequest) await applyRequest(state.unappliedRequest);
    } catch (error) {
      setForced(true);
      events.emit('problem', { title: 'lock.refreshFailed', error });
    }
  }

  events.on('changed', ({ origin }) => origin === 'sync' && refresh());
  events.on('settings', (changes) => 'archiveLock' in changes && events.emit('lock'));

  return {
    refresh,
    isRequired: () => isForced || settings.current().archiveLock,
    async enable() {
      await library.write((tx) => tx.save('lockRequest', { id: LOCK_REQUEST_ID }));
      await refresh();
    },
  };
}
