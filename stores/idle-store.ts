import { SECOND_MS } from '@/constants/time';

import { defineStore } from './define-store';

const IDLE_DELAY_MS = 30 * SECOND_MS;

interface IdleState {
  /** True once `IDLE_DELAY_MS` has passed since the last touch or return to the foreground. */
  readonly isIdle: boolean;
  reportInteraction(): void;
}

export const idleStore = defineStore<IdleState>(({ events, ports }, set, get) => {
  const startTimer = () => ports.clock.after(IDLE_DELAY_MS, () => set({ isIdle: true }));
  let cancelTimer = startTimer();

  function reportInteraction() {
    cancelTimer();
    cancelTimer = startTimer();
    if (get().isIdle) set({ isIdle: false });
  }

  events.on('foreground', reportInteraction);
  return { isIdle: false, reportInteraction };
});
