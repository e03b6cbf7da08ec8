import { defineStore } from './define-store';

export const lockStore = defineStore<{ readonly isLocked: boolean }>(({ events, lock }, set) => {
  events.on('lock', () => set({ isLocked: lock.isLocked() }));
  return { isLocked: lock.isLocked() };
});

interface AppLockState {
  readonly isLocked: boolean;
  /** Null while App Lock is off. */
  readonly delayMinutes: number | null;
}

export const appLockStore = defineStore<AppLockState>(({ events, appLock }, set) => {
  const readState = () => ({
    isLocked: appLock.isLocked(),
    delayMinutes: appLock.getDelayMinutes(),
  });
  events.on('appLock', () => set(readState()));
  return readState();
});
