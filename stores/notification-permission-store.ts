import { defineQueryStore } from './query';

export const notificationPermissionStore = defineQueryStore({
  kinds: [],
  events: ['reminders'],
  read: ({ ports }) => ports.notifier.getPermission(),
});
