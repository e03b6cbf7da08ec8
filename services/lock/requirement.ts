import { LOCK_REQUEST_ID } from '@/domain/records/ids';
import type { Core } from '@/services/core';
import type { Reader } from '@/services/library/reader';

const FIRST_PULL_KEY = 'sync.firstPullPending';
const APPLIED_REQUEST_KEY = 'lock.appliedRequest';

interface StoredState {
  readonly isFirstPullPending: number;
  /** The stamp of the `lockRequest` record, if there is one. */
  readonly requestStamp: string | null;
}

/** Decides whether archived items require authentication on this device. */
interface LockRequirement {
  isRequired(): boolean;
  refresh(): Promise<void>;
  enable(): Promise<void>;
}

// A single query, because it runs before the first paint.
async function readStoredState(reader: Reader): Promise<StoredState | undefined> {
  const [state] = await reader.all<StoredState>(
    `SELECT EXISTS (SELECT 1 FROM meta WHERE key = ?) AS isFirstPullPending,
       (SELECT updatedAt || updatedBy FROM lock_requests WHERE id = ?) AS requestStamp`,
    [FIRST_PULL_KEY, LOCK_REQUEST_ID],
  );
  return state;
}

export function createLockRequirement(core: Omit<Core, 'lock'>): LockRequirement {
  const { events, library, settings } = core;
  const { keyValue } = core.ports;
  // Requires authentication even though the `archiveLock` setting is false.
  let isForced = false;

  function setForced(value: boolean) {
    if (isForced === value) return;
    isForced = value;
    events.emit('lock');
  }

  /** Losing the settings applies the request again, or the loss would open the Archive. */
  async function isRequestApplied(stamp: string): Promise<boolean> {
    return settings.isStored('archiveLock') && stamp === (await keyValue.get(APPLIED_REQUEST_KEY));
  }

  // Runs inside the library's queue, so every later read sees the new value of `isForced`.
  async function loadState(reader: Reader) {
    const state = await readStoredState(reader);
    const stamp = state?.requestStamp;
    const unappliedStamp = stamp && !(await isRequestApplied(stamp)) ? stamp : null;
    setForced(Boolean(state?.isFirstPullPending || unappliedStamp));
    return { unappliedStamp };
  }

  async function applyRequest(stamp: string) {
    await settings.update({ archiveLock: true });
    await keyValue.set(APPLIED_REQUEST_KEY, stamp);
    await library.read(loadState);
  }

  async function refreshState() {
    try {
      const { unappliedStamp } = await library.read(loadState);
      if (unappliedStamp) await applyRequest(unappliedStamp);
    } catch (error) {
      setForced(true);
      events.emit('problem', { title: 'lock.refreshFailed', error });
    }
  }

  events.on('changed', ({ origin }) => {
    if (origin === 'sync') void refreshState();
  });
  events.on('settings', (changes) => {
    if ('archiveLock' in changes) events.emit('lock');
  });

  return {
    refresh: refreshState,
    isRequired: () => isForced || settings.current().archiveLock,
    async enable() {
      await library.write((tx) => tx.save('lockRequest', { id: LOCK_REQUEST_ID }));
      await refreshState();
    },
  };
}
