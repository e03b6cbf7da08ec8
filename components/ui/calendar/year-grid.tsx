import { useState } from 'react';

import Ruled from '@/components/ui/page/ruled';
import { FIRST_LUNAR_YEAR, LAST_LUNAR_YEAR } from '@/domain/lunar/lunar-date';
import { useLanguage } from '@/hooks/use-language';

import OptionGrid from './option-grid';

const ALL_YEARS = Array.from(
  { length: LAST_LUNAR_YEAR - FIRST_LUNAR_YEAR + 1 },
  (_, index) => FIRST_LUNAR_YEAR + index,
);
const MOST_YEARS_AT_ONCE = 25;

const decadeOf = (year: number) => year - (year % 10);

interface Props {
  readonly year: number;
  /** False when `year` only chooses the first decade to show. */
  readonly isSelected?: boolean;
  readonly years?: readonly number[];
  readonly onPick: (year: number) => void;
}

/** Any year in two taps: its decade, then itself. */
export default function YearGrid({ year, isSelected = true, years = ALL_YEARS, onPick }: Props) {
  const { t } = useLanguage();
  const [decade, setDecade] = useState(decadeOf(year));
  const byDecade = years.length > MOST_YEARS_AT_ONCE;
  return (
    <>
      <OptionGrid
        label={t('picker.year')}
        columns={5}
        options={byDecade ? years.filter((option) => decadeOf(option) === decade) : years}
        selected={isSelected ? year : undefined}
        labelOf={String}
        onPick={onPick}
      />
      {byDecade && (
        <Ruled>
          <OptionGrid
            label={t('picker.decade')}
            columns={5}
            options={[...new Set(years.map(decadeOf))]}
            selected={decade}
            labelOf={(start) => t('picker.decadeFrom', { year: start })}
            onPick={setDecade}
          />
        </Ruled>
      )}
    </>
  );
}
