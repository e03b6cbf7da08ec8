import type { PlanContext } from '@/domain/reminders/reminder';

import { defineStore } from './define-store';

interface ReminderStatus {
  readonly planContext: PlanContext;
  readonly canScheduleExactly: boolean;
}

export const reminderStatusStore = defineStore<ReminderStatus>(
  ({ events, ports, reminders }, set) => {
    const readStatus = () => ({
      planContext: reminders.getPlanContext(),
      canScheduleExactly: ports.notifier.canScheduleExactly(),
    });
    events.on('reminders', () => set(readStatus()));
    return readStatus();
  },
);
