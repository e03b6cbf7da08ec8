import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { playCue } from '@/services/feedback';
import { deleteTimeline, type EntryDisposition } from '@/services/timeline/delete-timeline';
import type { TimelineInfo } from '@/stores/timelines-store';

/** Returns a function that deletes the timeline and offers Undo. */
export function useDeleteTimeline({ id, name }: TimelineInfo, onDeleted?: () => void) {
  const { t } = useLanguage();
  const runAction = useAction();
  const showNotice = useNotice();
  return (disposition: EntryDisposition) =>
    runAction(async (services) => {
      const undo = await deleteTimeline(services, id, disposition);
      if (!undo) return;
      const undoDeletion = async () => {
        if (await undo()) playCue(services, 'undo');
      };
      playCue(services, 'remove');
      showNotice({
        message: t(`timeline.deleted.${disposition}`, { name }),
        action: { label: t('common.undo'), onPress: () => runAction(undoDeletion) },
      });
      onDeleted?.();
    });
}
