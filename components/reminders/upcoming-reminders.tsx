import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import TopBar from '@/components/ui/screen/top-bar';
import { useUpcomingReminders } from '@/hooks/reminders/use-upcoming-reminders';
import { useLanguage } from '@/hooks/use-language';

import DeliveryHelpButton from './delivery-help-button';
import ReminderList from './reminder-list';
import RemindersEmptyState from './reminders-empty-state';

export default function UpcomingReminders() {
  const { t } = useLanguage();
  const upcoming = useUpcomingReminders();
  return (
    <Screen>
      <TopBar title={t('reminders.upcoming.title')} actions={<DeliveryHelpButton />} />
      <Loaded from={upcoming}>
        {(notifications) =>
          notifications.length > 0 ? (
            <ReminderList notifications={notifications} />
          ) : (
            <RemindersEmptyState />
          )
        }
      </Loaded>
    </Screen>
  );
}
