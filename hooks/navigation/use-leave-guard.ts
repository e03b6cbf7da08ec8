import { StackActions, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useConfirmDiscard } from '@/hooks/use-discard-guard';
import { useRetainedState } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import { questionStore } from '@/stores/question-store';

import { useNavigator } from './use-navigator';

/** Asks before unsaved edits are discarded. Returns a function that closes the screen without asking. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => unknown): () => void {
  const services = useServices();
  const confirmDiscard = useConfirmDiscard();
  const navigator = useNavigator();
  const isAskingRef = useRef(false);
  // Retained, because a save can outlast the Android activity that started it.
  const [isLeaving, setLeaving] = useRetainedState('isLeaving', false);

  usePreventRemove(unsaved && !isLeaving, async ({ data }) => {
    isAskingRef.current = true;
    const isConfirmed = await confirmDiscard();
    isAskingRef.current = false;
    if (!isConfirmed) return;
    await onDiscard?.();
    navigator.dispatch(data.action);
  });

  // In the commit that releases the guard, so that the navigator renders once for both changes.
  useEffect(() => {
    if (!isLeaving) return;
    if (isAskingRef.current) questionStore(services).getState().cancelQuestion();
    // Without `target`, this would pop a screen that a link or reminder opened during the save.
    navigator.dispatch({ ...StackActions.pop(), target: navigator.getState().key });
  }, [isLeaving, navigator, services]);

  return () => setLeaving(true);
}
