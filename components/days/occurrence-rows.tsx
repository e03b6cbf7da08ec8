import Row from '@/components/ui/list/row';
import { daysBetween } from '@/domain/calendar/iso-date';
import { anniversaryAt, type DatedDay } from '@/domain/days/anniversary';
import type { DayCount } from '@/domain/days/count';
import { lunarAnchor } from '@/domain/days/occurrences';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import { formatOrdinal } from '@/services/days/occasion-wording';
import { formatLunarDate } from '@/services/days/wording';

interface Props {
  readonly day: DatedDay;
  readonly count: DayCount;
}

/** The target date, the lunar date, the repeat and the anniversary, where each applies. */
export default function OccurrenceRows({ day, count }: Props) {
  const language = useLanguage();
  const { t, format } = language;
  const today = useToday();
  const anchor = lunarAnchor(day);
  const anniversary = anniversaryAt(day, count.target);
  const isRepeating = day.repeat !== 'none';
  return (
    <>
      <Row
        label={t(count.direction === 'since' ? 'editor.date' : 'days.detail.nextOccurrence')}
        value={format.date(count.target, 'full')}
      />
      {anchor && <Row label={t('days.fields.lunar')} value={formatLunarDate(language, anchor)} />}
      {isRepeating && (
        <Row label={t('days.fields.repeat')} value={t(`days.repeat.${day.repeat}`)} />
      )}
      {anniversary !== null && (
        <Row label={t('days.detail.anniversary')} value={formatOrdinal(language, anniversary)} />
      )}
      {isRepeating && day.yearKnown && day.date < today && (
        <Row
          label={t('days.detail.since', { date: format.date(day.date, 'medium') })}
          value={t('count.days', { count: daysBetween(day.date, today) })}
        />
      )}
    </>
  );
}
