import { useBulkAction } from '@/hooks/use-bulk-action';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { playCue } from '@/services/feedback';
import type { Undo } from '@/services/items/update';

/** Returns a function that shows `message` as a notice with an Undo button. */
export function useUndoNotice() {
  const { t } = useLanguage();
  const runBulkAction = useBulkAction();
  const showNotice = useNotice();
  return (message: string, undo: Undo, subject?: string) => {
    const onPress = () =>
      runBulkAction(
        async (services, task) => {
          if (await undo(task)) playCue(services, 'undo');
        },
        // The notice is gone, so the rest of a cancelled Undo could not be run.
        { title: t('common.undoing'), isCancellable: false },
      );
    showNotice({ subject, message, action: { label: t('common.undo'), onPress } });
  };
}
