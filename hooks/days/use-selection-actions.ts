import { useRef } from 'react';

import { useMoveItem } from '@/hooks/items/use-move-item';
import { useUndoNotice } from '@/hooks/items/use-undo-notice';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useSplitPane } from '@/hooks/navigation/use-split-pane';
import { useBulkAction } from '@/hooks/use-bulk-action';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import type { Services } from '@/services';
import { moveItems } from '@/services/items/move';
import { updateItems, type Undo } from '@/services/items/update';
import type { Patch } from '@/services/library/patch';
import type { Task } from '@/services/task';
import { daySelectionStore } from '@/stores/day-selection-store';

/** Actions on the Days in `ids`. Each ends selection mode when it succeeds, and offers one Undo. */
export function useSelectionActions(ids: readonly string[]) {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const runBulkAction = useBulkAction();
  const moveItem = useMoveItem();
  const showUndoNotice = useUndoNotice();
  const openDayId = useSplitPane()?.selectedId;
  const endSelection = useAppStore(daySelectionStore, (state) => state.endSelection);
  const isWritingRef = useRef(false);
  const count = ids.length;

  async function runWrite(
    action: 'edit' | 'archive' | 'trash',
    write: (services: Services, task: Task) => Promise<Undo>,
  ) {
    // A repeated write changes nothing, and its Undo would replace that of the first.
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    await runBulkAction(
      async (services, task) => {
        const undo = await write(services, task);
        endSelection();
        showUndoNotice(t(`selection.done.${action}`, { count }), undo);
      },
      { title: t(`selection.progress.${action}`), cue: action === 'edit' ? 'save' : 'remove' },
    );
    isWritingRef.current = false;
  }

  function editDays(patch: Patch) {
    return runWrite('edit', (services, task) =>
      updateItems(services, { kind: 'day', ids, getPatch: () => patch }, task),
    );
  }

  async function moveDays(move: 'archive' | 'trash') {
    // In the split layout, the list's route is unfocused while a detail route is open beside it.
    if (openDayId && ids.includes(openDayId) && !navigator.isFocused()) navigator.goBack();
    if (count === 1) {
      // Its notice names the Day.
      if (await moveItem({ kind: 'day', id: ids[0]! }, move)) endSelection();
      return;
    }
    return runWrite(move, (services, task) => moveItems(services, 'day', ids, move, task));
  }

  return { editDays, moveDays };
}
