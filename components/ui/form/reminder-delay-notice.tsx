import Row from '@/components/ui/list/row';
import { instantAt, localTime, omitSeconds, type TimeOfDay } from '@/domain/calendar/local-time';
import { applyDoNotDisturb } from '@/domain/reminders/do-not-disturb';
import { useLanguage } from '@/hooks/use-language';
import { useSetting } from '@/hooks/use-setting';
import { useToday, useZone } from '@/hooks/use-today';

export interface DueTime {
  /** The instant at which a one-off reminder is due. */
  readonly at?: number;
  /** The time at which a recurring reminder is due. */
  readonly time?: TimeOfDay;
}

/** A row with the delivery time, shown only if Do Not Disturb moves the reminder. */
export default function ReminderDelayNotice({ at, time }: DueTime) {
  const { t, format } = useLanguage();
  const dndStart = useSetting('dndStart');
  const dndEnd = useSetting('dndEnd');
  const today = useToday();
  const zone = useZone();

  const dueAt = time ? instantAt(today, time, zone) : at;
  if (dueAt === undefined) return null;
  const fireAt = applyDoNotDisturb(dueAt, { dndStart, dndEnd }, zone);
  if (fireAt === dueAt) return null;
  const deliveryTime = omitSeconds(localTime(fireAt, zone).time);
  return (
    <Row
      icon="moon-waning-crescent"
      tone="muted"
      label={t('reminders.notice.moved', { time: format.time(deliveryTime) })}
    />
  );
}
