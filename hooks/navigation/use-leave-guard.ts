import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useConfirmDiscard } from '@/hooks/use-discard-guard';
import { useRetainedState } from '@/hooks/use-retained-state';

import { useNavigator } from './use-navigator';

/** Asks before unsaved edits are discarded. Returns a function that navigates back without asking. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => unknown): () => void {
  const confirmDiscard = useConfirmDiscard();
  const navigator = useNavigator();
  // Retained, because a save can outlast the Android activity that started it.
  const [isLeaving, setLeaving] = useRetainedState('isLeaving', false);

  usePreventRemove(unsaved && !isLeaving, async ({ data }) => {
    if (!(await confirmDiscard())) return;
    await onDiscard?.();
    navigator.dispatch(data.action);
  });

  // In the commit that releases the guard, so that the navigator renders once for both changes.
  useEffect(() => {
    if (isLeaving) navigator.goBack();
  }, [isLeaving, navigator]);

  return () => setLeaving(true);
}
