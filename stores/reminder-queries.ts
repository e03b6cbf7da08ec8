import type { LocalNotification } from '@/services/ports/notifier';

import type { Query } from './query';

export const UPCOMING_QUERY: Query<LocalNotification[]> = {
  kinds: [],
  events: ['reminders'],
  read: ({ reminders }) => reminders.listUpcoming(),
};
