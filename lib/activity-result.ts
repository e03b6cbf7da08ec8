import { AppState } from 'react-native';

import { activityLaunch } from '@/modules/activity-launch';
import { PickerResultLostError } from '@/services/ports/device';

/**
 * Rejects if Android destroys the activity while the picker is open. Expo's
 * `AppContextActivityResultRegistry` drops the picker's callback then, so `result` never settles.
 */
export function awaitActivityResult<Result>(result: Promise<Result>): Promise<Result> {
  if (!activityLaunch) return result;
  const activityId = activityLaunch.getActivityId();
  return new Promise((resolve, reject) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      subscription.remove();
      if (activityLaunch?.getActivityId() !== activityId) reject(new PickerResultLostError());
    });
    void result.then(resolve, reject).finally(() => subscription.remove());
  });
}
