import { instantAt, localTime, type TimeOfDay } from '@/domain/calendar/local-time';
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

/** Returns a sentence with the delivery time if Do Not Disturb moves the reminder. */
export function useDelayMessage({ at, time }: DueTime): string | undefined {
  const { t, format } = useLanguage();
  const dndStart = useSetting('dndStart');
  const dndEnd = useSetting('dndEnd');
  const today = useToday();
  const zone = useZone();

  const dueAt = time ? instantAt(today, time, zone) : at;
  if (dueAt === undefined) return undefined;
  const fireAt = applyDoNotDisturb(dueAt, { dndStart, dndEnd }, zone);
  if (fireAt === dueAt) return undefined;
  const deliveryTime = localTime(fireAt, zone).time.slice(0, 5);
  return t('reminders.notice.moved', { time: format.time(deliveryTime) });
}
