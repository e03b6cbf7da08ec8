import ReminderNotice from '@/components/ui/form/reminder-notice';
import SwitchRow from '@/components/ui/form/switch-row';
import { useLanguage } from '@/hooks/use-language';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';

export default function NotificationsControl() {
  const { t } = useLanguage();
  const notificationsOn = useSetting('notificationsOn');
  const changeSettings = useChangeSettings();
  return (
    <>
      <SwitchRow
        icon="bell-outline"
        label={t('reminders.notifications')}
        value={notificationsOn}
        onChange={(isOn) => changeSettings({ notificationsOn: isOn })}
      />
      {notificationsOn && <ReminderNotice />}
    </>
  );
}
