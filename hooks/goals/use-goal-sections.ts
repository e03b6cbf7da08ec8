import { useState } from 'react';

import { dayOrdinal } from '@/domain/calendar/iso-date';
import type { GoalHistory } from '@/domain/goals/history';
import { isDueOn } from '@/domain/goals/requirement';
import { useIsScreenVisible } from '@/hooks/navigation/use-split-pane';
import { useToday } from '@/hooks/use-today';

/**
 * Splits the list into Goals that are due today and the rest. A tap on a skipped Goal makes it
 * due, so `holdInPlace` keeps its row where it is until the screen is left or the day ends.
 */
export function useGoalSections(histories: readonly GoalHistory[]) {
  const today = useToday();
  const isVisible = useIsScreenVisible();
  const [held, setHeld] = useState<{ day: string; ids: readonly string[] } | null>(null);
  if (held && (!isVisible || held.day !== today)) setHeld(null);

  const isListedAsDue = (history: GoalHistory) =>
    isDueOn(history, dayOrdinal(today)) && !held?.ids.includes(history.goal.id);
  return {
    due: histories.filter(isListedAsDue),
    notDue: histories.filter((history) => !isListedAsDue(history)),
    holdInPlace: (id: string) =>
      setHeld((previous) => ({ day: today, ids: [...(previous?.ids ?? []), id] })),
  };
}
