import { useState } from 'react';

import type { ItemRef } from '@/domain/records/kinds';
import { useAction } from '@/hooks/use-action';
import { useBulkAction } from '@/hooks/use-bulk-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useLanguage } from '@/hooks/use-language';
import { deleteForever, listTrashRefs, type TrashContents } from '@/services/items/trash';
import type { Question } from '@/stores/question-store';

/** Both actions ask first. The dialogs name no item, because they stay open after a relock. */
export function useDeleteForever() {
  const { t } = useLanguage();
  const confirm = useConfirm();
  const runAction = useAction();
  const runBulkAction = useBulkAction();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmAndDelete(refs: readonly ItemRef[], question: Question) {
    if (!(await confirm({ ...question, destructive: true }))) return;
    setIsDeleting(true);
    await runBulkAction((services, task) => deleteForever(services, refs, task), {
      title: t('common.deleting'),
      cue: 'remove',
    });
    setIsDeleting(false);
  }

  function deleteItem(ref: ItemRef) {
    void confirmAndDelete([ref], {
      title: t('trash.deleteTitle'),
      message: t('trash.deleteMessage'),
      confirmLabel: t('trash.deleteForever'),
    });
  }

  function emptyTrash({ lockedCount }: TrashContents) {
    void runAction(async (services) => {
      // Listed before the question, so an item that reaches the Trash afterwards is kept.
      const refs = await listTrashRefs(services);
      const warning = t('trash.emptyConfirmMessage', { count: refs.length });
      await confirmAndDelete(refs, {
        title: t('trash.emptyConfirmTitle'),
        message: lockedCount > 0 ? `${warning}\n${t('trash.lockedItemsKept')}` : warning,
        confirmLabel: t('trash.emptyConfirmLabel'),
      });
    });
  }

  return { deleteItem, emptyTrash, isDeleting };
}
