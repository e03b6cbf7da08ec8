import Row from '@/components/ui/list/row';
import { DAYS_PER_WEEK } from '@/constants/time';
import { daysBetween, type IsoDate } from '@/domain/calendar/iso-date';
import { countWorkingDays } from '@/domain/calendar/working-days';
import { useLanguage } from '@/hooks/use-language';

interface Props {
  readonly from: IsoDate;
  readonly to: IsoDate;
}

/** The span between two dates in weeks and in working days. */
export default function WeekRows({ from, to }: Props) {
  const { t, format } = useLanguage();
  const dayCount = Math.abs(daysBetween(from, to));
  const weeks = t('calculator.weeks', { count: Math.floor(dayCount / DAYS_PER_WEEK) });
  const remainingDays = dayCount % DAYS_PER_WEEK;
  return (
    <>
      {dayCount >= DAYS_PER_WEEK && (
        <Row
          label={t('calculator.inWeeks')}
          value={
            remainingDays > 0 ? `${weeks} ${t('count.days', { count: remainingDays })}` : weeks
          }
        />
      )}
      <Row
        label={t('calculator.workingDays')}
        hint={t('calculator.workingDaysHint')}
        value={format.number(countWorkingDays(from, to))}
      />
    </>
  );
}
