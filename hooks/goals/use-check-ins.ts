import { useShallow } from 'zustand/react/shallow';

import { useAction } from '@/hooks/use-action';
import { useAppStore } from '@/hooks/use-services';
import { pendingCheckInStore, type PendingCheckIn } from '@/stores/pending-check-in-store';

/** The uncommitted changes of one Goal. Changes to other Goals cause no render. */
export function usePendingCheckIns(goalId: string): readonly PendingCheckIn[] {
  return useAppStore(
    pendingCheckInStore,
    useShallow(({ changes }) => changes.filter((change) => change.goalId === goalId)),
  );
}

/** Checks or unchecks a day optimistically, and reports a failed write. */
export function useSubmitCheckIn() {
  const runAction = useAction();
  const submitChange = useAppStore(pendingCheckInStore, (state) => state.submitChange);
  return (change: PendingCheckIn) =>
    runAction(() => submitChange(change), change.isChecked ? 'check' : 'undo');
}
