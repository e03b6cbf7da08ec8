import { useLeaveGuard } from '@/hooks/navigation/use-leave-guard';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { useRetainedState } from '@/hooks/use-retained-state';
import { addPhotoEntries, undoPhotoEntries, type PhotoDay } from '@/services/timeline/photo-import';

/**
 * Returns a function that adds the entries, closes the screen and offers Undo. Until then, leaving
 * asks first if `hasPhotos`.
 */
export function useAddPhotoEntries(hasPhotos: boolean) {
  const { t } = useLanguage();
  const runAction = useAction();
  const showNotice = useNotice();
  const leaveScreen = useLeaveGuard(hasPhotos);
  // Retained, because a save can outlast the Android activity that started it.
  const [isSaving, setSaving] = useRetainedState('isSaving', false);

  return async (timelineId: string, days: readonly PhotoDay[]) => {
    if (isSaving) return;
    setSaving(true);
    const isSaved = await runAction(async (services) => {
      const entryIds = await addPhotoEntries(services, timelineId, days);
      const undo = () => runAction(() => undoPhotoEntries(services, entryIds), 'undo');
      showNotice({
        message: t('fromPhotos.added', { count: entryIds.length }),
        action: { label: t('common.undo'), onPress: undo },
      });
    }, 'save');
    if (isSaved) leaveScreen();
    else setSaving(false);
  };
}
