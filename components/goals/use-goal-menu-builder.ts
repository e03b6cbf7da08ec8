import type { MenuAction } from '@/components/ui/dialog/action-sheet';
import { addDays, dayOrdinal } from '@/domain/calendar/iso-date';
import type { GoalHistory } from '@/domain/goals/history';
import { isCompletedOn } from '@/domain/goals/requirement';
import type { GoalSummary } from '@/domain/goals/summary';
import { useReplaceValue, useToggleDay } from '@/hooks/goals/use-check-ins';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';
import { getEditLabelKey } from '@/services/goals/wording';

export type GoalMenuBuilder = (history: GoalHistory, summary: GoalSummary) => MenuAction[];

/** Builds the actions that a Goal's row adds to its menu. One per list translates each label once. */
export function useGoalMenuBuilder(): GoalMenuBuilder {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const replaceValue = useReplaceValue();
  const toggleDay = useToggleDay();
  const labels = {
    edit: t('common.edit'),
    undoSkip: t('goals.undoSkip'),
    skip: t('goals.skipToday'),
    yesterday: t('goals.checkInYesterday'),
  };
  const dayLabelByKey = {
    'goals.day.edit': t('goals.day.edit'),
    'goals.day.editAmount': t('goals.day.editAmount'),
  };

  return function buildMenu(history, summary) {
    const { goal, day } = summary;
    const { id } = goal;
    const actions: MenuAction[] = [
      {
        label: labels.edit,
        icon: 'pencil-outline',
        onPress: () => navigator.navigate('EditGoal', { id }),
      },
    ];
    if (!summary.isStarted) return actions;

    if (summary.value === 'skipped') {
      actions.push({
        label: labels.undoSkip,
        icon: 'undo',
        onPress: () => replaceValue(history, day, undefined),
      });
    } else if (summary.isDue && !summary.isCompleted) {
      actions.push({
        label: labels.skip,
        icon: 'debug-step-over',
        onPress: () => replaceValue(history, day, 'skipped'),
      });
    }
    if (!isCompletedOn(history, dayOrdinal(day) - 1)) {
      actions.push({
        label: labels.yesterday,
        icon: 'calendar-check-outline',
        onPress: () => toggleDay(history, addDays(day, -1)),
      });
    }
    actions.push({
      label: dayLabelByKey[getEditLabelKey(goal)],
      icon: 'note-edit-outline',
      onPress: () => navigator.navigate('EditCheckIn', { id, day }),
    });
    return actions;
  };
}
