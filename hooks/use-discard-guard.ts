import { useState } from 'react';

import { useConfirm } from './use-confirm';
import { useLanguage } from './use-language';

/** Returns a function that asks whether to discard unsaved edits. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useLanguage();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage'),
      confirmLabel: t('editor.discard'),
      cancelLabel: t('editor.keepEditing'),
      destructive: true,
    });
}

/** For a dialog with a form: `requestDismiss` asks first while the form has unsaved edits. */
export function useDiscardGuard(onDismiss: () => void) {
  const confirmDiscard = useConfirmDiscard();
  const [isDirty, setDirty] = useState(false);

  async function requestDismiss() {
    if (!isDirty || (await confirmDiscard())) onDismiss();
  }

  return { setDirty, requestDismiss };
}
