import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { playCue } from '@/services/feedback';
import type { Undo } from '@/services/items/update';

/** Returns a function that shows `message` as a notice with an Undo button. */
export function useUndoNotice() {
  const { t } = useLanguage();
  const runAction = useAction();
  const showNotice = useNotice();
  return (message: string, undo: Undo, subject?: string) => {
    const onPress = () =>
      runAction(async (services) => {
        if (await undo()) playCue(services, 'undo');
      });
    showNotice({ subject, message, action: { label: t('common.undo'), onPress } });
  };
}
