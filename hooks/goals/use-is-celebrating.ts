import { useState } from 'react';

import { useStillness } from '@/hooks/use-stillness';

interface DueProgress {
  readonly checkedCount: number;
  readonly goalCount: number;
  /** True while a change made on this device is uncommitted, which tells a tap from a sync. */
  readonly hasPendingChange: boolean;
}

/** True from the tap that completes the last due Goal until `checkedCount` changes again. */
export function useIsCelebrating({
  checkedCount,
  goalCount,
  hasPendingChange,
}: DueProgress): boolean {
  const isMotionReduced = useStillness();
  const [state, setState] = useState({ checkedCount, isCelebrating: false });
  if (checkedCount !== state.checkedCount) {
    const isLastGoal = checkedCount > state.checkedCount && checkedCount === goalCount;
    setState({ checkedCount, isCelebrating: isLastGoal && hasPendingChange && !isMotionReduced });
  }
  return state.isCelebrating;
}
