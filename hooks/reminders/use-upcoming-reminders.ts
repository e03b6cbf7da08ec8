import { useQuery } from '@/hooks/use-query';
import type { LocalNotification } from '@/services/ports/notifier';
import type { Loadable, Query } from '@/stores/query';

const UPCOMING_QUERY: Query<LocalNotification[]> = {
  kinds: [],
  events: ['reminders'],
  read: ({ reminders }) => reminders.listUpcoming(),
};

export function useUpcomingReminders(): Loadable<LocalNotification[]> {
  return useQuery(UPCOMING_QUERY);
}
