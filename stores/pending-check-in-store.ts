import type { CheckInChange } from '@/domain/goals/history';
import { saveCheckIn } from '@/services/goals/check-ins';

import { defineStore } from './define-store';

export interface PendingCheckIn extends CheckInChange {
  readonly goalId: string;
}

interface PendingCheckIns {
  /** Uncommitted changes in submission order. Screens apply them over the stored check-ins. */
  readonly changes: readonly PendingCheckIn[];
  /** Writes `change`. A failed write rejects and removes it, which reverts the screen. */
  submitChange(change: PendingCheckIn): Promise<void>;
}

export const pendingCheckInStore = defineStore<PendingCheckIns>((services, set, get) => ({
  changes: [],
  async submitChange(change) {
    set({ changes: [...get().changes, change] });
    try {
      await saveCheckIn(services, change.goalId, change.day, { value: change.value });
    } finally {
      set({ changes: get().changes.filter((pending) => pending !== change) });
    }
  },
}));
