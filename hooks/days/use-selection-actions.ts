import type { Day } from '@/domain/records/kinds';
import { useUndoNotice } from '@/hooks/items/use-undo-notice';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useSplitPane } from '@/hooks/navigation/use-split-pane';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import { moveItems } from '@/services/items/move';
import { updateItems } from '@/services/items/update';
import { daySelectionStore } from '@/stores/day-selection-store';

/** Actions on the Days in `ids`. Each ends selection mode when it succeeds, and offers one Undo. */
export function useSelectionActions(ids: readonly string[]) {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const runAction = useAction();
  const showUndoNotice = useUndoNotice();
  const openDayId = useSplitPane()?.selectedId;
  const endSelection = useAppStore(daySelectionStore, (state) => state.endSelection);
  const count = ids.length;

  function editDays(changes: Partial<Day>) {
    return runAction(async (services) => {
      const undo = await updateItems(services, { kind: 'day', ids, getChanges: () => changes });
      endSelection();
      showUndoNotice(t('selection.done.edit', { count }), undo);
    }, 'save');
  }

  function moveDays(move: 'archive' | 'trash') {
    // In the split layout, the list's route is unfocused while a detail route is open beside it.
    if (openDayId && ids.includes(openDayId) && !navigator.isFocused()) navigator.goBack();
    return runAction(async (services) => {
      const undo = await moveItems(services, 'day', ids, move);
      endSelection();
      showUndoNotice(t(`selection.done.${move}`, { count }), undo);
    }, 'remove');
  }

  return { editDays, moveDays };
}
