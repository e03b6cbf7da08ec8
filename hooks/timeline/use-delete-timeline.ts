import { useUndoNotice } from '@/hooks/items/use-undo-notice';
import { useBulkAction } from '@/hooks/use-bulk-action';
import { useLanguage } from '@/hooks/use-language';
import { playCue } from '@/services/feedback';
import { deleteTimeline, type EntryDisposition } from '@/services/timeline/delete-timeline';
import type { TimelineInfo } from '@/stores/timelines-store';

/** Returns a function that deletes the timeline and offers Undo. */
export function useDeleteTimeline({ id, name }: TimelineInfo, onDeleted?: () => void) {
  const { t } = useLanguage();
  const runBulkAction = useBulkAction();
  const showUndoNotice = useUndoNotice();
  return (disposition: EntryDisposition) =>
    runBulkAction(
      async (services, task) => {
        const undo = await deleteTimeline(services, id, disposition, task);
        if (!undo) return;
        playCue(services, 'remove');
        showUndoNotice(t(`timeline.deleted.${disposition}`, { name }), undo);
        onDeleted?.();
      },
      { title: t('common.deleting') },
    );
}
