import Row from '@/components/ui/list/row';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useUpcomingReminders } from '@/hooks/reminders/use-upcoming-reminders';
import { useLanguage } from '@/hooks/use-language';

export default function UpcomingRemindersControl() {
  const { t, format } = useLanguage();
  const navigator = useNavigator();
  const notifications = useUpcomingReminders().data;
  return (
    <Row
      icon="bell-badge-outline"
      label={t('reminders.upcoming.title')}
      value={notifications && format.number(notifications.length)}
      onPress={() => navigator.navigate('Reminders')}
    />
  );
}
