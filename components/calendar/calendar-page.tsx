import { useRetainedState } from '@/hooks/use-retained-state';
import { useToday } from '@/hooks/use-today';

import type { CalendarMode } from './calendar-props';
import MonthCalendar from './month-calendar';
import YearCalendar from './year-calendar';

export default function CalendarPage() {
  const today = useToday();
  const [mode, setMode] = useRetainedState<CalendarMode>('mode', 'month');
  const [date, setDate] = useRetainedState('date', today);
  const ModeCalendar = mode === 'month' ? MonthCalendar : YearCalendar;
  return <ModeCalendar selectedDate={date} onDateChange={setDate} onModeChange={setMode} />;
}
