import { useRef } from 'react';

import type { Cue } from '@/constants/sounds';
import type { Day } from '@/domain/records/kinds';
import { useMoveItem } from '@/hooks/items/use-move-item';
import { useUndoNotice } from '@/hooks/items/use-undo-notice';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useSplitPane } from '@/hooks/navigation/use-split-pane';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import type { Services } from '@/services';
import { moveItems } from '@/services/items/move';
import { updateItems, type Undo } from '@/services/items/update';
import { daySelectionStore } from '@/stores/day-selection-store';

/** Actions on the Days in `ids`. Each ends selection mode when it succeeds, and offers one Undo. */
export function useSelectionActions(ids: readonly string[]) {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const runAction = useAction();
  const moveItem = useMoveItem();
  const showUndoNotice = useUndoNotice();
  const openDayId = useSplitPane()?.selectedId;
  const endSelection = useAppStore(daySelectionStore, (state) => state.endSelection);
  const isWritingRef = useRef(false);
  const count = ids.length;

  async function runWrite(write: (services: Services) => Promise<Undo>, message: string, cue: Cue) {
    // A repeated write changes nothing, and its Undo would replace that of the first.
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    await runAction(async (services) => {
      const undo = await write(services);
      endSelection();
      showUndoNotice(message, undo);
    }, cue);
    isWritingRef.current = false;
  }

  function editDays(changes: Partial<Day>) {
    return runWrite(
      (services) => updateItems(services, { kind: 'day', ids, getChanges: () => changes }),
      t('selection.done.edit', { count }),
      'save',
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
    return runWrite(
      (services) => moveItems(services, 'day', ids, move),
      t(`selection.done.${move}`, { count }),
      'remove',
    );
  }

  return { editDays, moveDays };
}
