import type { PlanContext } from '@/domain/reminders/reminder';
import { useAppStore } from '@/hooks/use-services';
import { reminderStatusStore } from '@/stores/reminder-status-store';

/** The scheduler's own context, so that a label agrees with what is scheduled. */
export function usePlanContext(): PlanContext {
  return useAppStore(reminderStatusStore, ({ planContext }) => planContext);
}

export function useCanScheduleExactly(): boolean {
  return useAppStore(reminderStatusStore, ({ canScheduleExactly }) => canScheduleExactly);
}
