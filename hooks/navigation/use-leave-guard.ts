import { StackActions, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { createStore } from 'zustand';

import { useConfirmDiscard } from '@/hooks/use-discard-guard';
import { useRetainedValue } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import { questionStore } from '@/stores/question-store';

import { useNavigator } from './use-navigator';

/** Asks before unsaved edits are discarded. Returns a function that closes the screen without asking. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => unknown): () => void {
  const confirmDiscard = useConfirmDiscard();
  const navigator = useNavigator();
  const services = useServices();
  const isAskingRef = useRef(false);
  // Retained, because a save can outlast the Android activity that started it. React state would
  // cost a commit before the screen closes.
  const leavingStore = useRetainedValue('isLeaving', () => createStore<boolean>(() => false));

  usePreventRemove(unsaved, async ({ data }) => {
    if (!leavingStore.getState()) {
      isAskingRef.current = true;
      const isConfirmed = await confirmDiscard();
      isAskingRef.current = false;
      if (!isConfirmed) return;
      await onDiscard?.();
    }
    navigator.dispatch(data.action);
  });

  useEffect(() => {
    function closeScreen() {
      if (isAskingRef.current) questionStore(services).getState().cancelQuestion();
      // Without `target`, this would pop a screen that a link or reminder opened during the save.
      navigator.dispatch({ ...StackActions.pop(), target: navigator.getState().key });
    }
    if (leavingStore.getState()) closeScreen();
    return leavingStore.subscribe(closeScreen);
  }, [leavingStore, navigator, services]);

  return () => leavingStore.setState(true);
}
