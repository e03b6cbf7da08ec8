import { useQuery } from '@/hooks/use-query';
import type { LocalNotification } from '@/services/ports/notifier';
import { UPCOMING_QUERY } from '@/stores/reminder-queries';
import type { Loadable } from '@/stores/query';

export function useUpcomingReminders(): Loadable<LocalNotification[]> {
  return useQuery(UPCOMING_QUERY);
}
