import { belongsToArchive, type Placement } from '@/domain/records/items';
import type { Core } from '@/services/core';
import type { Stop } from '@/services/ports/clock';

import type { DeviceSecurity } from './device-security';
import { ArchiveLockedError, isArchiveEdit } from './guard';
import { createLockRequirement } from './requirement';
import { createLockSession, type AccessGrant } from './session';

type JobRunner = <Result>(
  job: () => Promise<Result>,
  grant?: AccessGrant,
) => Promise<Result | 'cancelled'>;

/** Methods that prompt do so only while locked, and reject when the device cannot authenticate. */
export interface ArchiveLock {
  isLocked(): boolean;
  /** Whether `item` is inaccessible until the user authenticates. */
  hides(item: Placement): boolean;
  /** Authenticates and unlocks the screens. False on cancel. */
  unlock(): Promise<boolean>;
  relock(): void;
  /** Runs `job` past the write guard, given a valid `grant` or authentication. Screens stay locked. */
  runAuthenticated: JobRunner;
  /** Runs `job`, part of one transaction, past the write guard. The user must have had access. */
  bypassGuard<Result>(job: () => Promise<Result>): Promise<Result>;
  /** Runs `job`, which must be one write. If the guard refuses it, retries with `runAuthenticated`. */
  authenticateOnRefusal: JobRunner;
  /** Call only while the user has access to what the grant will be used for. */
  createGrant(): AccessGrant;
  /** Held by a focused screen that can show archived items. Releasing the last hold relocks. */
  retainSession(): Stop;
  /** Suspends relocking while `prompt` shows a system prompt, picker or share sheet. */
  duringSystemPrompt<Result>(prompt: () => Promise<Result>): Promise<Result>;
  /** Turns the lock on here and, through sync, on other devices. False without a passcode. */
  enable(): Promise<boolean>;
  /** Authenticates, then turns the lock off on this device. False on cancel. */
  disable(): Promise<boolean>;
  /** Rereads `sync.firstPullPending` and applies a new `lockRequest`. Never rejects. */
  refresh(): Promise<void>;
  /** Relocks whenever the app stops being active. */
  start(): Stop;
}

export function createArchiveLock(core: Omit<Core, 'lock'>, security: DeviceSecurity): ArchiveLock {
  const { deviceLock } = core.ports;
  const requirement = createLockRequirement(core);
  const session = createLockSession(core, security);
  let authenticatedJobCount = 0;
  let pendingPrompt: Promise<boolean> | undefined;

  const isLocked = () => requirement.isRequired() && !session.isOpen();

  async function promptUser(): Promise<boolean> {
    await core.appLock.waitUntilUnlocked();
    return security.authenticate('lock.prompt');
  }

  async function authenticateIfLocked(): Promise<boolean> {
    if (!isLocked()) return true;
    pendingPrompt ??= promptUser().finally(() => (pendingPrompt = undefined));
    return pendingPrompt;
  }

  async function bypassGuard<Result>(job: () => Promise<Result>): Promise<Result> {
    authenticatedJobCount++;
    try {
      return await job();
    } finally {
      authenticatedJobCount--;
    }
  }

  const runAuthenticated: JobRunner = async (job, grant) => {
    if (!grant?.isValid() && !(await authenticateIfLocked())) return 'cancelled';
    return bypassGuard(job);
  };

  core.events.on('lock', () => {
    if (isLocked()) session.revokeGrants();
  });

  core.library.addGuard(async (edit, reader, origin) => {
    if (!isLocked() || authenticatedJobCount > 0) return;
    // An import from another app can add an archived Goal together with its check-ins.
    if (origin === 'import' && !edit.before) return;
    if (await isArchiveEdit(edit, reader)) throw new ArchiveLockedError();
  });

  return {
    isLocked,
    hides: (item) => isLocked() && belongsToArchive(item),
    runAuthenticated,
    bypassGuard,
    createGrant: session.createGrant,
    relock: session.close,
    retainSession: session.retain,
    start: session.watchLifecycle,
    refresh: requirement.refresh,
    async duringSystemPrompt(prompt) {
      // A share sheet would appear above the lock screen, and expose its file.
      if (core.appLock.isLocked()) await core.appLock.waitUntilUnlocked();
      return security.duringSystemPrompt(prompt);
    },
    async unlock() {
      if (!(await authenticateIfLocked())) return false;
      if (isLocked()) await session.open();
      return true;
    },
    async authenticateOnRefusal(job, grant) {
      try {
        return await job();
      } catch (error) {
        if (error instanceof ArchiveLockedError) return runAuthenticated(job, grant);
        throw error;
      }
    },
    async enable() {
      if (!(await deviceLock.hasPasscode())) return false;
      await requirement.enable();
      return true;
    },
    async disable() {
      if (!(await authenticateIfLocked())) return false;
      await core.settings.update({ archiveLock: false });
      session.close();
      return true;
    },
  };
}
