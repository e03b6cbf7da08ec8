import type { Workbench } from '@/dev/workbench';

// TODO: not built yet.
export default function NotificationsSection(_: Workbench) {
  return null;
}
