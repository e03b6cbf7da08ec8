import { defineStore } from './define-store';

export const lockStore = defineStore<{ readonly isLocked: boolean }>(({ events, lock }, set) => {
  events.on('lock', () => set({ isLocked: lock.isLocked() }));
  return { isLocked: lock.isLocked() };
});
