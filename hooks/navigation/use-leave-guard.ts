import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '@/hooks/use-confirm';
import { useLanguage } from '@/hooks/use-language';

import { useNavigator } from './use-navigator';

/** Asks before unsaved edits are left behind. Returns the way out that does not ask. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => unknown): () => void {
  const { t } = useLanguage();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const excused = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (!excused.current) {
      const discard = await confirm({
        title: t('editor.discardTitle'),
        message: t('editor.discardMessage'),
        confirmLabel: t('editor.discard'),
        cancelLabel: t('editor.keepEditing'),
        destructive: true,
      });
      if (!discard) return;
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
