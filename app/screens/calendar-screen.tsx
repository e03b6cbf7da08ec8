import CalendarPage from '@/components/calendar/calendar-page';

export default function CalendarScreen() {
  return <CalendarPage />;
}
