import type { MenuAction } from '@/components/ui/dialog/action-sheet';
import { addDays, dayOrdinal } from '@/domain/calendar/iso-date';
import type { GoalHistory } from '@/domain/goals/history';
import { isCompletedOn } from '@/domain/goals/requirement';
import type { GoalSummary } from '@/domain/goals/summary';
import { useReplaceValue, useToggleDay } from '@/hooks/goals/use-check-ins';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';
import { getEditLabelKey } from '@/services/goals/wording';

/** The actions that a Goal's row adds to its menu. */
export function useGoalMenu(history: GoalHistory, summary: GoalSummary): MenuAction[] {
  const { goal, day } = summary;
  const { id } = goal;
  const { t } = useLanguage();
  const navigator = useNavigator();
  const replaceValue = useReplaceValue();
  const toggleDay = useToggleDay();

  const actions: MenuAction[] = [
    {
      label: t('common.edit'),
      icon: 'pencil-outline',
      onPress: () => navigator.navigate('EditGoal', { id }),
    },
  ];
  if (!summary.isStarted) return actions;

  if (summary.value === 'skipped') {
    actions.push({
      label: t('goals.undoSkip'),
      icon: 'undo',
      onPress: () => replaceValue(history, day, undefined),
    });
  } else if (summary.isDue && !summary.isCompleted) {
    actions.push({
      label: t('goals.skipToday'),
      icon: 'debug-step-over',
      onPress: () => replaceValue(history, day, 'skipped'),
    });
  }
  if (!isCompletedOn(history, dayOrdinal(day) - 1)) {
    actions.push({
      label: t('goals.checkInYesterday'),
      icon: 'calendar-check-outline',
      onPress: () => toggleDay(history, addDays(day, -1)),
    });
  }
  actions.push({
    label: t(getEditLabelKey(goal)),
    icon: 'note-edit-outline',
    onPress: () => navigator.navigate('EditCheckIn', { id, day }),
  });
  return actions;
}
