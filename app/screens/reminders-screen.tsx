import UpcomingReminders from '@/components/reminders/upcoming-reminders';

export default function RemindersScreen() {
  return <UpcomingReminders />;
}
