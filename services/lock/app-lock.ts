import { MINUTE_MS } from '@/constants/time';
import type { Events } from '@/services/events';
import type { Ports } from '@/services/ports';
import type { Presence } from '@/services/ports/lifecycle';

import { SYSTEM_PROMPT_TIMEOUT_MS, type DeviceSecurity } from './device-security';

export const APP_LOCK_DELAYS_MINUTES: readonly number[] = [0, 1, 5, 15, 60];

// Separate from the settings, so that no backup carries it and no reset of them clears it.
const DELAY_KEY = 'appLock.delayMinutes';

/** Methods that prompt resolve without a change on cancel, and reject if authentication fails. */
export interface AppLock {
  /** Reads the stored state, and watches the app state for the rest of the process. */
  load(): Promise<void>;
  isLocked(): boolean;
  /** How long the app may be in the background without locking. Null while App Lock is off. */
  getDelayMinutes(): number | null;
  isAuthenticating(): boolean;
  unlock(): Promise<void>;
  waitUntilUnlocked(): Promise<void>;
  /** Authenticates, then stores `delayMinutes`. Null turns App Lock off. */
  setDelayMinutes(delayMinutes: number | null): Promise<void>;
  /** Call for each new window while App Lock is on: Android protects one activity at a time. */
  protectWindow(): Promise<void>;
}

/** A period in the background that began while the app was unlocked. */
interface GracePeriod {
  readonly startedAt: number;
  readonly durationMs: number;
}

/** Only an absent value means off, so a corrupt value locks immediately. */
function parseDelayMinutes(stored: string | null): number | null {
  if (stored === null) return null;
  return APP_LOCK_DELAYS_MINUTES.find((minutes) => String(minutes) === stored) ?? 0;
}

export function createAppLock(
  { clock, keyValue, lifecycle }: Ports,
  events: Events,
  security: DeviceSecurity,
): AppLock {
  let delayMinutes: number | null = null;
  let isLocked = false;
  let gracePeriod: GracePeriod | undefined;
  let previousPresence: Presence | undefined;
  let isBehindSystemActivity = false;
  let pendingUnlock: Promise<void> | undefined;

  function setLocked(value: boolean) {
    isLocked = value;
    events.emit('appLock');
  }

  function startGracePeriod() {
    if (delayMinutes === null) return;
    const minDurationMs = isBehindSystemActivity ? SYSTEM_PROMPT_TIMEOUT_MS : 0;
    gracePeriod = {
      startedAt: clock.now(),
      durationMs: Math.max(delayMinutes * MINUTE_MS, minDurationMs),
    };
    // Locks in advance, or a late return would show the content until the next render.
    setLocked(!isBehindSystemActivity);
  }

  function isGracePeriodExpired(): boolean {
    if (!gracePeriod) return false;
    const elapsedMs = clock.now() - gracePeriod.startedAt;
    return elapsedMs < 0 || elapsedMs >= gracePeriod.durationMs;
  }

  function endGracePeriod() {
    if (!gracePeriod) return;
    const isExpired = isGracePeriodExpired();
    gracePeriod = undefined;
    setLocked(isExpired && delayMinutes !== null);
  }

  /** Otherwise, setting the clock back into the grace period would unlock the app. */
  function expireGracePeriod() {
    if (gracePeriod) gracePeriod = { ...gracePeriod, durationMs: 0 };
  }

  function handlePresence(presence: Presence) {
    if (presence === 'background') {
      // An Android picker or passcode prompt puts the app in the background. iOS gets there only
      // when the user leaves, and always through `inactive`.
      isBehindSystemActivity = security.isSystemPromptOpen() && previousPresence !== 'inactive';
      if (!isLocked) startGracePeriod();
    }
    if (presence === 'active') endGracePeriod();
    previousPresence = presence;
  }

  async function authenticateAndUnlock() {
    if (!(await security.authenticate('lock.app.prompt'))) return;
    // The prompt can resolve after the user has left, when no later event would lock the app.
    if (lifecycle.presence() === 'background') startGracePeriod();
    else setLocked(false);
  }

  return {
    isLocked: () => isLocked,
    getDelayMinutes: () => delayMinutes,
    isAuthenticating: () => pendingUnlock !== undefined,
    protectWindow: () => security.requireScreenProtection('app', true),
    async load() {
      delayMinutes = parseDelayMinutes(await keyValue.get(DELAY_KEY));
      lifecycle.onChange(handlePresence);
      clock.onChange(expireGracePeriod);
      setLocked(delayMinutes !== null);
    },
    async unlock() {
      if (!isLocked) return;
      pendingUnlock ??= authenticateAndUnlock().finally(() => (pendingUnlock = undefined));
      await pendingUnlock;
    },
    waitUntilUnlocked: () =>
      new Promise((resolve) => {
        // Android delivers a picker's result before the `active` event that locks the app.
        if (!isLocked && !isGracePeriodExpired()) return resolve();
        const unsubscribe = events.on('appLock', () => {
          if (isLocked) return;
          unsubscribe();
          resolve();
        });
      }),
    async setDelayMinutes(minutes) {
      if (!(await security.authenticate('lock.app.changePrompt'))) return;
      if (minutes === null) await keyValue.remove(DELAY_KEY);
      else await keyValue.set(DELAY_KEY, String(minutes));
      delayMinutes = minutes;
      if (lifecycle.presence() === 'background') startGracePeriod();
      events.emit('appLock');
      if (minutes === null) await security.requireScreenProtection('app', false);
    },
  };
}
