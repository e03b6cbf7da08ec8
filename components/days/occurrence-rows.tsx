import Row from '@/components/ui/list/row';
import { daysBetween } from '@/domain/calendar/iso-date';
import type { DayCount } from '@/domain/days/count';
import { countsFromStart, type OccasionDay } from '@/domain/days/occasion-age';
import { getLunarDateAt } from '@/domain/days/occurrences';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import { formatInfantAge } from '@/services/days/occasion-wording';
import { formatRepeat } from '@/services/days/repeat-wording';
import { formatLunarDate } from '@/services/days/wording';

interface Props {
  readonly day: OccasionDay;
  readonly count: DayCount;
}

/** The target date, the lunar date, the repeat rule and the time since the first date. */
export default function OccurrenceRows({ day, count }: Props) {
  const language = useLanguage();
  const { t, format } = language;
  const today = useToday();
  const lunarDate = getLunarDateAt(day, count.target);
  const infantAge = formatInfantAge(language, day, today);
  return (
    <>
      <Row
        label={t(count.direction === 'since' ? 'editor.date' : 'days.detail.nextOccurrence')}
        value={format.date(count.target, 'full')}
      />
      {lunarDate && (
        <Row label={t('days.fields.lunar')} value={formatLunarDate(language, lunarDate)} />
      )}
      {day.repeat !== 'none' && (
        <>
          <Row label={t('days.fields.repeat')} value={formatRepeat(language, day)} />
          {day.weekendShift && (
            <Row
              label={t('days.custom.weekend')}
              value={t(`days.weekendShift.${day.weekendShift}`)}
            />
          )}
          {day.repeatUntil && (
            <Row label={t('days.custom.ends')} value={format.date(day.repeatUntil, 'full')} />
          )}
          {infantAge && <Row label={t('days.detail.age')} value={infantAge} />}
          {countsFromStart(day) && day.date < today && (
            <Row
              label={t('days.detail.since', { date: format.date(day.date, 'medium') })}
              value={t('count.days', { count: daysBetween(day.date, today) })}
            />
          )}
        </>
      )}
    </>
  );
}
