import type { Move } from '@/domain/records/items';
import type { ItemRef } from '@/domain/records/kinds';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { moveItem } from '@/services/items/move';

import { useUndoNotice } from './use-undo-notice';

/** Archives, unarchives, trashes or restores an item, and offers Undo. */
export function useMoveItem() {
  const { t } = useLanguage();
  const run = useAction();
  const showUndoNotice = useUndoNotice();
  return (ref: ItemRef, move: Move) =>
    run(
      async (services) => {
        const undo = await moveItem(services, ref, move);
        const restoredItem =
          move === 'restore' ? await services.library.get(ref.kind, ref.id) : undefined;
        const isRestoredToArchive = restoredItem?.state === 'archived';
        showUndoNotice(
          t(isRestoredToArchive ? 'trash.restoredToArchive' : `item.moved.${move}`),
          undo,
        );
      },
      move === 'trash' || move === 'archive' ? 'remove' : 'undo',
    );
}
