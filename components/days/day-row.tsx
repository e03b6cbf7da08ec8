import DragHandle from '@/components/ui/list/drag-handle';
import ItemSwipeRow from '@/components/ui/list/item-swipe-row';
import { countDay } from '@/domain/days/count';
import type { DaySummary } from '@/domain/days/list';
import { useCategory } from '@/hooks/days/use-categories';
import { useMoveActions, type Neighbours } from '@/hooks/days/use-move-actions';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { describeDay } from '@/services/days/card-text';
import { setDayPinned } from '@/services/days/save';
import { daySelectionStore } from '@/stores/day-selection-store';

import DayCard from './day-card';
import SelectableRow from './selectable-row';

interface Props extends Neighbours {
  readonly day: DaySummary;
  /** Given inside a `DraggableList`, where it also adds the drag handle. */
  readonly onMove?: (id: string, targetId: string) => unknown;
}

export default function DayRow({ day, previousId, nextId, onMove }: Props) {
  const { id, pinned } = day;
  const language = useLanguage();
  const { t } = language;
  const navigator = useNavigator();
  const runAction = useAction();
  const today = useToday();
  const category = useCategory(day.categoryId);
  const isSelecting = useAppStore(daySelectionStore, (state) => state.selectedIds !== null);
  const setSelection = useAppStore(daySelectionStore, (state) => state.setSelection);
  const moveActions = useMoveActions({ previousId, nextId }, (targetId) => onMove?.(id, targetId));
  const count = countDay(day, today);
  const { subtitle, sentence } = describeDay(language, day, count, today, category.name);
  const card = (
    <DayCard
      day={day}
      count={count}
      subtitle={subtitle}
      color={category.color}
      hasDragHandle={Boolean(onMove)}
    />
  );

  if (isSelecting) {
    return (
      <SelectableRow id={id} label={sentence}>
        {card}
      </SelectableRow>
    );
  }
  return (
    <ItemSwipeRow
      kind="day"
      id={id}
      label={sentence}
      title={day.title}
      leadingActions={[
        {
          label: t(pinned ? 'days.actions.unpin' : 'days.actions.pin'),
          icon: pinned ? 'pin-off-outline' : 'pin-outline',
          tone: 'accent',
          onPress: () => runAction((services) => setDayPinned(services, id, !pinned), 'tap'),
        },
      ]}
      moreActions={[
        {
          label: t('common.edit'),
          icon: 'pencil-outline',
          onPress: () => navigator.navigate('EditDay', { id }),
        },
        {
          label: t('selection.select'),
          icon: 'checkbox-multiple-marked-outline',
          onPress: () => setSelection([id]),
        },
        ...moveActions,
      ]}
      controls={onMove && <DragHandle />}
    >
      {card}
    </ItemSwipeRow>
  );
}
