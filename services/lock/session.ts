import type { Core } from '@/services/core';
import type { Stop } from '@/services/ports/clock';
import type { Presence } from '@/services/ports/lifecycle';

import { SYSTEM_PROMPT_TIMEOUT_MS, type DeviceSecurity } from './device-security';

/** Lets a pending action, such as an Undo, finish without a prompt until the next relock. */
export interface AccessGrant {
  isValid(): boolean;
}

/** The period between an authentication and the next relock. */
interface LockSession {
  isOpen(): boolean;
  open(): Promise<void>;
  close(): void;
  retain(): Stop;
  createGrant(): AccessGrant;
  revokeGrants(): void;
  watchLifecycle(): Stop;
}

export function createLockSession(
  { ports, events, library }: Omit<Core, 'lock'>,
  security: DeviceSecurity,
): LockSession {
  const { clock, lifecycle } = ports;
  let isOpen = false;
  let isScreenProtected = false;
  let retainCount = 0;
  let grantGeneration = 0;
  let exemptionDeadline: number | undefined;

  // Waits for the active state: the system may take its snapshot before the relock is rendered.
  function removeUnusedProtection() {
    if (!isScreenProtected || isOpen || lifecycle.presence() !== 'active') return;
    isScreenProtected = false;
    security
      .requireScreenProtection('archive', false)
      .catch((error: unknown) => events.emit('problem', { title: 'lock.refreshFailed', error }));
  }

  function closeSession() {
    if (!isOpen) return;
    isOpen = false;
    events.emit('lock');
    removeUnusedProtection();
  }

  function revokeGrants() {
    grantGeneration++;
  }

  function revokeAccess() {
    revokeGrants();
    closeSession();
  }

  function handlePresence(presence: Presence) {
    if (presence === 'active') {
      if (exemptionDeadline !== undefined && clock.now() > exemptionDeadline) revokeAccess();
      exemptionDeadline = undefined;
      removeUnusedProtection();
    } else if (security.isSystemPromptOpen()) {
      exemptionDeadline ??= clock.now() + SYSTEM_PROMPT_TIMEOUT_MS;
    } else {
      revokeAccess();
    }
  }

  return {
    close: closeSession,
    isOpen: () => isOpen,
    watchLifecycle: () => lifecycle.onChange(handlePresence),
    revokeGrants,
    createGrant() {
      const generation = grantGeneration;
      return { isValid: () => generation === grantGeneration };
    },
    async open() {
      await security.requireScreenProtection('archive', true);
      isScreenProtected = true;
      // The prompt can resolve before the app is active again; its duration does not count.
      exemptionDeadline =
        lifecycle.presence() === 'active' ? undefined : clock.now() + SYSTEM_PROMPT_TIMEOUT_MS;
      isOpen = true;
      events.emit('lock');
    },
    retain() {
      retainCount++;
      return () => {
        retainCount--;
        // Queued, so the next screen can retain the session and pending writes pass the guard.
        void library
          .read(async () => {
            if (retainCount === 0) closeSession();
          })
          .catch(closeSession);
      };
    },
  };
}
