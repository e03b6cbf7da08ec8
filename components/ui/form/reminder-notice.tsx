import Row from '@/components/ui/list/row';
import { useNotificationPermission } from '@/hooks/reminders/use-notification-permission';
import { useCanScheduleExactly } from '@/hooks/reminders/use-reminder-status';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';

import ReminderDelayNotice, { type DueTime } from './reminder-delay-notice';

/** A row that explains why a reminder will not arrive, or will arrive later than it is due. */
export default function ReminderNotice(dueTime: DueTime) {
  const { t } = useLanguage();
  const runAction = useAction();
  const changeSettings = useChangeSettings();
  const permission = useNotificationPermission();
  const canScheduleExactly = useCanScheduleExactly();
  const notificationsOn = useSetting('notificationsOn');

  if (permission === 'denied') {
    return (
      <Row
        icon="bell-off-outline"
        tone="danger"
        label={t('reminders.notice.denied')}
        onPress={() => runAction(({ ports }) => ports.device.openSettings('notifications'))}
      />
    );
  }
  // iOS lists no notification settings for an app until it has prompted.
  if (permission === 'undetermined') {
    return (
      <Row
        icon="bell-ring-outline"
        tone="accent"
        label={t('reminders.notice.undetermined')}
        onPress={() => runAction(({ reminders }) => reminders.requestPermission())}
      />
    );
  }
  if (!notificationsOn) {
    return (
      <Row
        icon="bell-off-outline"
        tone="accent"
        label={t('reminders.notice.switchedOff')}
        onPress={() => changeSettings({ notificationsOn: true })}
      />
    );
  }
  return (
    <>
      {!canScheduleExactly && (
        <Row
          icon="alarm-off"
          tone="danger"
          label={t('reminders.notice.inexact')}
          hint={t('reminders.notice.inexactHint')}
          onPress={() => runAction(({ ports }) => ports.device.openSettings('exactAlarms'))}
        />
      )}
      <ReminderDelayNotice {...dueTime} />
    </>
  );
}
