import MonthCalendar from '@/components/calendar/month-calendar';

export default function CalendarScreen() {
  return <MonthCalendar />;
}
