import ReminderNotice from '@/components/ui/form/reminder-notice';
import SwitchRow from '@/components/ui/form/switch-row';
import Row from '@/components/ui/list/row';
import { MINUTE_MS } from '@/constants/time';
import { applyDoNotDisturb } from '@/domain/reminders/do-not-disturb';
import { useTick } from '@/hooks/moments/use-tick';
import { usePlanContext } from '@/hooks/reminders/use-reminder-status';
import { useLanguage } from '@/hooks/use-language';

interface Props {
  /** Null while a field of the target is invalid. */
  readonly target: number | null;
  readonly alertMinutes: readonly number[];
  readonly ignoresDnd: boolean;
  readonly onChange: (ignoresDnd: boolean) => void;
}

/** Says what delays or blocks the reminders, and offers to ignore Do Not Disturb if that does. */
export default function RingAnywayField({ target, alertMinutes, ignoresDnd, onChange }: Props) {
  const { t } = useLanguage();
  const { settings, zone } = usePlanContext();

  function isInWindow(minutesBefore: number, now: number): boolean {
    if (target === null || !settings.notificationsOn) return false;
    const dueAt = target - minutesBefore * MINUTE_MS;
    return dueAt > now && applyDoNotDisturb(dueAt, settings, zone) !== dueAt;
  }

  const isTargetInWindow = useTick((now) => isInWindow(0, now));
  const isAlertInWindow = useTick((now) =>
    alertMinutes.some((minutes) => isInWindow(minutes, now)),
  );

  return (
    <>
      <ReminderNotice
        at={target !== null && isTargetInWindow && !ignoresDnd ? target : undefined}
      />
      {isAlertInWindow && !isTargetInWindow && !ignoresDnd && (
        <Row icon="moon-waning-crescent" tone="muted" label={t('moments.alerts.held')} />
      )}
      {(isTargetInWindow || isAlertInWindow) && (
        <SwitchRow
          label={t('moments.ringAnyway')}
          hint={t('moments.ringAnywayHint')}
          value={ignoresDnd}
          onChange={onChange}
        />
      )}
    </>
  );
}
