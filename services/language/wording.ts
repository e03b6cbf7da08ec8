import type { DayCount } from '@/domain/days/count';
import type { Countdown } from '@/domain/moments/countdown';
import type { KindedItem } from '@/domain/records/kinds';
import { getFirstLine } from '@/domain/text';

import type { Language } from './index';

/** "10 days left", "1 day since" or "Today". */
export function countText({ t }: Language, { days, direction }: DayCount): string {
  return t(`count.${direction}`, { count: days });
}

/** The same count as a large number over its caption. */
export function countParts({ t, format }: Language, { days, direction }: DayCount) {
  if (direction === 'today') return { value: t('count.today'), caption: '' };
  return { value: format.number(days), caption: t(`count.${direction}Caption`, { count: days }) };
}

/** "00:01:27", or from 24 hours "9d 12:43:57". */
export function countdownText({ t }: Language, { days, clock }: Countdown): string {
  return days > 0 ? t('count.daysAndClock', { days, clock }) : clock;
}

/** An entry has no title, so it goes by its first line, or by its date. */
export function itemTitle({ format }: Language, { kind, item }: KindedItem): string {
  if (kind !== 'entry') return item.title;
  return getFirstLine(item.text) || format.date(item.date, 'full');
}
