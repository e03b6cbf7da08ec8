import { useState } from 'react';

import { clampedDate, dateParts, type IsoDate } from '@/domain/calendar/iso-date';
import { useLanguage } from '@/hooks/use-language';

import OptionGrid from './option-grid';
import YearGrid from './year-grid';

export interface MonthJumpProps {
  readonly month: IsoDate;
  readonly years?: readonly number[];
  readonly onPick: (month: IsoDate) => void;
}

export default function MonthJump({ month, years, onPick }: MonthJumpProps) {
  const { t, format } = useLanguage();
  const [year, setYear] = useState<number>();
  if (year === undefined)
    return <YearGrid year={dateParts(month).year} years={years} onPick={setYear} />;
  return (
    <OptionGrid
      label={t('picker.month')}
      columns={4}
      options={Array.from({ length: 12 }, (_, index) => clampedDate(year, index + 1, 1))}
      selected={month}
      labelOf={(first) => format.date(first, 'shortMonth')}
      noteOf={() => String(year)}
      onPick={onPick}
    />
  );
}
