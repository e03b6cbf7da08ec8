import type { Move } from '@/domain/records/items';
import type { ItemRef } from '@/domain/records/kinds';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { playCue } from '@/services/feedback';
import { moveItem } from '@/services/items/move';

/** Archives, unarchives, trashes or restores an item, and offers Undo. */
export function useMoveItem() {
  const { t } = useLanguage();
  const run = useAction();
  const notify = useNotice();
  return (ref: ItemRef, move: Move) =>
    run(
      async (services) => {
        const undo = await moveItem(services, ref, move);
        const restoredItem =
          move === 'restore' ? await services.library.get(ref.kind, ref.id) : undefined;
        const isRestoredToArchive = restoredItem?.state === 'archived';
        async function undoMove() {
          if (await undo()) playCue(services, 'undo');
        }
        notify({
          message: t(isRestoredToArchive ? 'trash.restoredToArchive' : `item.moved.${move}`),
          action: { label: t('common.undo'), onPress: () => run(undoMove) },
        });
      },
      move === 'trash' || move === 'archive' ? 'remove' : 'undo',
    );
}
