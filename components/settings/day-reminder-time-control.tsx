import TimeRow from '@/components/ui/time-row';
import { useDelayMessage } from '@/hooks/reminders/use-delay-message';
import { useLanguage } from '@/hooks/use-language';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';

export default function DayReminderTimeControl() {
  const { t } = useLanguage();
  const dayReminderTime = useSetting('dayReminderTime');
  const delayMessage = useDelayMessage({ time: dayReminderTime });
  const changeSettings = useChangeSettings();
  return (
    <TimeRow
      icon="calendar-clock-outline"
      label={t('reminders.dayReminderTime')}
      hint={delayMessage}
      value={dayReminderTime}
      onChange={(time) => changeSettings({ dayReminderTime: time })}
    />
  );
}
