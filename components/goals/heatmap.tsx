import DayCell from '@/components/ui/calendar/day-cell';
import MonthView from '@/components/ui/calendar/month-view';
import { dateParts, dayOrdinal, type IsoDate } from '@/domain/calendar/iso-date';
import type { GoalHistory } from '@/domain/goals/history';
import { isCompletedOn } from '@/domain/goals/requirement';
import { useSubmitCheckIn } from '@/hooks/goals/use-check-ins';
import { useToday } from '@/hooks/use-today';

interface CellProps {
  readonly goalId: string;
  readonly day: IsoDate;
  readonly isChecked: boolean;
  readonly isFuture: boolean;
}

function HeatmapCell({ goalId, day, isChecked, isFuture }: CellProps) {
  const submitCheckIn = useSubmitCheckIn();
  return (
    <DayCell
      role="checkbox"
      date={day}
      filled={isChecked}
      disabled={isFuture}
      onPress={() => submitCheckIn({ goalId, day, value: isChecked ? undefined : 'done' })}
    />
  );
}

/** Includes the year before `startDate`, since earlier days can be checked too. */
function listSelectableYears(startDate: IsoDate, today: IsoDate): number[] {
  const lastYear = dateParts(today).year;
  const firstYear = Math.min(dateParts(startDate).year, lastYear) - 1;
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
}

interface Props {
  readonly history: GoalHistory;
  readonly month: IsoDate;
  readonly onMonthChange: (month: IsoDate) => void;
}

/** One month of check-ins. Any day up to today can be toggled. */
export default function Heatmap({ history, month, onMonthChange }: Props) {
  const { goal } = history;
  const today = useToday();
  return (
    <MonthView
      month={month}
      years={listSelectableYears(goal.startDate, today)}
      onMonthChange={onMonthChange}
      drawDay={(day) => (
        <HeatmapCell
          goalId={goal.id}
          day={day}
          isChecked={isCompletedOn(history, dayOrdinal(day))}
          isFuture={day > today}
        />
      )}
    />
  );
}
