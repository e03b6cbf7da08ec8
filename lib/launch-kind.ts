import { activityLaunch } from '@/modules/activity-launch';
import type { LaunchKind } from '@/services/ports/device';

export function getLaunchKind(): LaunchKind {
  return activityLaunch?.getLaunchKind() ?? 'new';
}
