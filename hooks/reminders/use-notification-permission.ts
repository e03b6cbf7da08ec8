import { useAppStore } from '@/hooks/use-services';
import type { NotificationPermission } from '@/services/ports/notifier';
import { notificationPermissionStore } from '@/stores/notification-permission-store';

/** Returns undefined until the system has answered. */
export function useNotificationPermission(): NotificationPermission | undefined {
  return useAppStore(notificationPermissionStore, ({ data }) => data);
}
