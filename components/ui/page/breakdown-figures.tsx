import { breakdown } from '@/domain/calendar/breakdown';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { useLanguage } from '@/hooks/use-language';

import Figures from './figures';

const UNITS = ['years', 'months', 'days'] as const;

interface Props {
  readonly from: IsoDate;
  readonly to: IsoDate;
}

/** The interval between two dates, in either order, as years, months and days. */
export default function BreakdownFigures({ from, to }: Props) {
  const { t, format } = useLanguage();
  const interval = breakdown(from, to);
  return (
    <Figures
      figures={UNITS.map((unit) => ({
        value: format.number(interval[unit]),
        caption: t(`days.units.${unit}`, { count: interval[unit] }),
      }))}
    />
  );
}
