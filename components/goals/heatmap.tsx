import DayCell from '@/components/ui/calendar/day-cell';
import MonthView from '@/components/ui/calendar/month-view';
import { dateParts, type IsoDate } from '@/domain/calendar/iso-date';
import type { Goal } from '@/domain/records/kinds';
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
      onPress={() => submitCheckIn({ goalId, day, isChecked: !isChecked })}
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
  readonly goal: Goal;
  readonly month: IsoDate;
  readonly checkedDays: readonly IsoDate[];
  readonly onMonthChange: (month: IsoDate) => void;
}

/** One month of check-ins. Any day up to today can be toggled. */
export default function Heatmap({ goal, month, checkedDays, onMonthChange }: Props) {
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
          isChecked={checkedDays.includes(day)}
          isFuture={day > today}
        />
      )}
    />
  );
}
