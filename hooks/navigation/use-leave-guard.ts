import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from '@/hooks/use-discard-guard';

import { useNavigator } from './use-navigator';

/** Asks before unsaved edits are left behind. Returns the way out that does not ask. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => unknown): () => void {
  const confirmDiscard = useConfirmDiscard();
  const navigator = useNavigator();
  const excused = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (!excused.current) {
      if (!(await confirmDiscard())) return;
      await onDiscard?.();
    }
    navigator.dispatch(data.action);
  });

  return () => {
    if (excused.current) return;
    excused.current = true;
    navigator.goBack();
  };
}
