import { belongsToArchive, type Placement } from '@/domain/records/items';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import type { Stop } from '@/services/ports/clock';

import { isArchiveEdit } from './guard';
import { createLockRequirement } from './requirement';
import { createLockSession } from './session';

/** Methods that prompt do so only while locked, and reject when the device cannot authenticate. */
export interface ArchiveLock {
  isLocked(): boolean;
  /** Whether `item` is inaccessible until the user authenticates. */
  hides(item: Placement): boolean;
  /** Authenticates and unlocks the screens. False on cancel. */
  unlock(): Promise<boolean>;
  relock(): void;
  /** Authenticates, then runs `job` past the write guard. The screens stay locked. */
  runAuthenticated<Result>(job: () => Promise<Result>): Promise<Result | 'cancelled'>;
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

export function createArchiveLock(core: Omit<Core, 'lock'>): ArchiveLock {
  const { deviceLock } = core.ports;
  const requirement = createLockRequirement(core);
  const session = createLockSession(core);
  let authenticatedJobCount = 0;
  let pendingPrompt: Promise<boolean> | undefined;

  const isLocked = () => requirement.isRequired() && !session.isOpen();

  async function promptUser(): Promise<boolean> {
    // Authentication is impossible without a passcode, so the Archive would stay inaccessible.
    if (!(await deviceLock.hasPasscode())) return true;
    const { t } = core.language();
    const result = await session.duringSystemPrompt(() =>
      deviceLock.authenticate({ message: t('lock.prompt'), cancelLabel: t('common.cancel') }),
    );
    if (result === 'failed') throw new AppError('lock.authenticationFailed');
    return result === 'authenticated';
  }

  async function authenticateIfLocked(): Promise<boolean> {
    if (!isLocked()) return true;
    pendingPrompt ??= promptUser().finally(() => (pendingPrompt = undefined));
    return pendingPrompt;
  }

  core.library.addGuard(async (edit, reader) => {
    if (!isLocked() || authenticatedJobCount > 0) return;
    if (await isArchiveEdit(edit, reader)) throw new AppError('lock.editRefused');
  });

  return {
    isLocked,
    hides: (item) => isLocked() && belongsToArchive(item),
    relock: session.close,
    retainSession: session.retain,
    duringSystemPrompt: session.duringSystemPrompt,
    start: session.watchLifecycle,
    refresh: requirement.refresh,
    async unlock() {
      if (!(await authenticateIfLocked())) return false;
      if (isLocked()) await session.open();
      return true;
    },
    async runAuthenticated(job) {
      if (!(await authenticateIfLocked())) return 'cancelled';
      authenticatedJobCount++;
      try {
        return await job();
      } finally {
        authenticatedJobCount--;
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
