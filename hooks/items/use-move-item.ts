import { belongsToArchive, wordsOf, type Move } from '@/domain/records/items';
import type { Item, ItemRef } from '@/domain/records/kinds';
import { getFirstLine, truncateText } from '@/domain/text';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { moveItem, requireItem } from '@/services/items/move';

import { useUndoNotice } from './use-undo-notice';

const MAX_TITLE_LENGTH = 60;

/** Archives, unarchives, trashes or restores an item, and offers Undo. */
export function useMoveItem() {
  const { t, format } = useLanguage();
  const run = useAction();
  const showUndoNotice = useUndoNotice();

  /** A notice outlasts an unlocked session, so it never names an item that the lock protects. */
  function getNoticeSubject(item: Item, isArchiveLockOn: boolean) {
    if (isArchiveLockOn && belongsToArchive(item)) return undefined;
    const title = truncateText(getFirstLine(wordsOf(item)), MAX_TITLE_LENGTH);
    if (title) return t('item.quotedTitle', { title });
    return 'date' in item ? format.date(item.date, 'full') : undefined;
  }

  return (ref: ItemRef, move: Move) =>
    run(
      async (services) => {
        // Enqueued together, so that no other move runs between the read and the write.
        const [previousItem, undo] = await Promise.all([
          requireItem(services.library, ref),
          moveItem(services, ref, move),
        ]);
        const item = await requireItem(services.library, ref);
        // A repeated move changes nothing, and must not replace the Undo of the first.
        if (item.state === previousItem.state) return;

        const isRestoredToArchive = move === 'restore' && item.state === 'archived';
        showUndoNotice(
          t(isRestoredToArchive ? 'trash.restoredToArchive' : `item.moved.${move}`),
          undo,
          getNoticeSubject(item, services.settings.current().archiveLock),
        );
      },
      move === 'trash' || move === 'archive' ? 'remove' : 'undo',
    );
}
