import { useState } from 'react';

import Button from '@/components/ui/button';
import MonthView from '@/components/ui/calendar/month-view';
import Ruled from '@/components/ui/page/ruled';
import {
  dateOfOrdinal,
  dateParts,
  dayOrdinal,
  monthStart,
  type IsoDate,
} from '@/domain/calendar/iso-date';
import { getAmount } from '@/domain/goals/check-in-value';
import { getSpan, type GoalHistory } from '@/domain/goals/history';
import { getDayStatus } from '@/domain/goals/summary';
import { useToggleDay } from '@/hooks/goals/use-check-ins';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';
import { useQuery } from '@/hooks/use-query';
import { useToday } from '@/hooks/use-today';
import { formatAmount, getEditLabelKey } from '@/services/goals/wording';
import { MONTH_NOTES_QUERY } from '@/stores/goal-queries';

import DayNoteRow from './day-note-row';
import HeatmapCell from './heatmap-cell';

/** Includes the year before the history begins, since earlier days can be checked too. */
function listSelectableYears(firstDate: IsoDate, today: IsoDate): number[] {
  const lastYear = dateParts(today).year;
  const firstYear = Math.min(dateParts(firstDate).year, lastYear) - 1;
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
}

/** One month of check-ins and its notes. A tap toggles a day, and a long press opens it. */
export default function MonthHeatmap({ history }: { readonly history: GoalHistory }) {
  const { goal } = history;
  const language = useLanguage();
  const navigator = useNavigator();
  const today = useToday();
  const toggleDay = useToggleDay();
  const [selectedMonth, setSelectedMonth] = useState<IsoDate>();
  const [isChoosingDay, setChoosingDay] = useState(false);
  const month = selectedMonth ?? monthStart(today);
  const notes = useQuery(MONTH_NOTES_QUERY, goal.id, month).data ?? [];

  function openDay(day: IsoDate) {
    setChoosingDay(false);
    navigator.navigate('EditCheckIn', { id: goal.id, day });
  }

  const pressDay = (day: IsoDate) => (isChoosingDay ? openDay(day) : void toggleDay(history, day));

  function renderDay(day: IsoDate) {
    const ordinal = dayOrdinal(day);
    const { schedule } = getSpan(history, ordinal);
    const amount = getAmount(history.values.get(ordinal), schedule);
    return (
      <HeatmapCell
        day={day}
        status={getDayStatus(history, ordinal, dayOrdinal(today))}
        amountText={amount > 0 ? formatAmount(language, { goal, schedule, amount }) : null}
        hasNote={notes.some((note) => note.day === day)}
        isToday={day === today}
        isFuture={day > today}
        isChoosing={isChoosingDay}
        onPress={pressDay}
        onOpen={openDay}
      />
    );
  }

  return (
    <>
      <Ruled>
        <MonthView
          month={month}
          years={listSelectableYears(dateOfOrdinal(history.firstOrdinal), today)}
          onMonthChange={setSelectedMonth}
          drawDay={renderDay}
        />
        <Button
          look={isChoosingDay ? 'secondary' : 'quiet'}
          icon={isChoosingDay ? 'close' : 'note-edit-outline'}
          label={language.t(isChoosingDay ? 'goals.day.choose' : getEditLabelKey(goal))}
          onPress={() => setChoosingDay(!isChoosingDay)}
        />
      </Ruled>
      {notes.map((dayNote) => (
        <DayNoteRow key={dayNote.day} dayNote={dayNote} onOpen={openDay} />
      ))}
    </>
  );
}
