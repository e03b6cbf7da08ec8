import { createLiveActivity } from 'expo-widgets';

import type { MomentActivity } from '@/domain/widgets/live-activity';
import type { KeyValue } from '@/services/ports/key-value';
import { renderMomentActivity } from '@/widgets/ios/live-activity';

import { getErrorCode } from './error-code';

/** Identifies the countdown that was last started, so that a dismissed one is not restarted. */
const STARTED_KEY = 'widget.startedActivity';

/** Thrown when the user has turned Live Activities off. */
const DISABLED_ERROR_CODE = 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';

function getCountdownId({ url, targetAt }: MomentActivity): string {
  return `${url} ${targetAt}`;
}

export async function setLiveActivity(
  keyValue: KeyValue,
  activity: MomentActivity | null,
  { canStart }: { canStart: boolean },
): Promise<void> {
  const factory = createLiveActivity('MomentActivity', renderMomentActivity);
  const instances = factory.getInstances();
  if (activity && (await keyValue.get(STARTED_KEY)) === getCountdownId(activity)) {
    await instances[0]?.update(activity, new Date(activity.targetAt));
    return;
  }
  if (instances.length > 0) {
    await Promise.all(instances.map((instance) => instance.end('immediate')));
    await keyValue.remove(STARTED_KEY);
  }
  if (!activity || !canStart) return;
  try {
    factory.start(activity, activity.url, new Date(activity.targetAt));
    await keyValue.set(STARTED_KEY, getCountdownId(activity));
  } catch (error) {
    if (getErrorCode(error) !== DISABLED_ERROR_CODE) throw error;
  }
}
