import ReminderDelayNotice from '@/components/ui/form/reminder-delay-notice';
import TimeRow from '@/components/ui/form/time-row';
import { useLanguage } from '@/hooks/use-language';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';

export default function DayReminderTimeControl() {
  const { t } = useLanguage();
  const dayReminderTime = useSetting('dayReminderTime');
  const changeSettings = useChangeSettings();
  return (
    <>
      <TimeRow
        icon="calendar-clock-outline"
        label={t('reminders.dayReminderTime')}
        value={dayReminderTime}
        onChange={(time) => changeSettings({ dayReminderTime: time })}
      />
      <ReminderDelayNotice time={dayReminderTime} />
    </>
  );
}
