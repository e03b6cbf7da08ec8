import { useState } from 'react';
import { Keyboard } from 'react-native';

import OptionGrid from '@/components/ui/calendar/option-grid';
import YearGrid from '@/components/ui/calendar/year-grid';
import Ruled from '@/components/ui/page/ruled';
import Wrap from '@/components/ui/wrap';
import type { DatedDay } from '@/domain/days/anniversary';
import { buildLunarDateFields } from '@/domain/days/edit-date';
import { lunarAnchor } from '@/domain/days/occurrences';
import { findLunarMonth, lunarMonthsOf, toLunar, type LunarDate } from '@/domain/lunar/lunar-date';
import { lunarDayName } from '@/domain/lunar/names';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import { formatLunarDay, formatLunarMonth } from '@/services/days/wording';

import SelectButton from './select-button';

const PARTS = ['year', 'month', 'day'] as const;
type Part = (typeof PARTS)[number];

interface Props {
  /** When its date is empty or outside the lunar table, the picker starts at today. */
  readonly day: DatedDay;
  readonly onChange: (changes: Partial<DatedDay>) => void;
}

/** Picks a date by its lunar year, month and day. Each pick opens the next part. */
export default function LunarPicker({ day, onChange }: Props) {
  const language = useLanguage();
  const { t } = language;
  const today = useToday();
  const [openPart, setOpenPart] = useState<Part>();
  const converted = toLunar(day.date);
  // The anchor keeps a day 30 or a leap month that the year of `day.date` lacks.
  const lunarDate = converted && { ...converted, ...lunarAnchor(day) };
  const selected = lunarDate ?? toLunar(today);
  if (!selected) return null;

  const selectedMonth = findLunarMonth(selected.year, selected.month, selected.leap);
  const partTexts = lunarDate && {
    year: day.yearKnown ? String(lunarDate.year) : undefined,
    month: formatLunarMonth(language, lunarDate),
    day: formatLunarDay(language, lunarDate.day),
  };

  const togglePart = (part: Part) => {
    Keyboard.dismiss();
    setOpenPart(part === openPart ? undefined : part);
  };

  const pickPart = (changes: Partial<LunarDate>, nextPart?: Part) => {
    const fields = buildLunarDateFields({ ...selected, ...changes });
    onChange(changes.year ? { ...fields, yearKnown: true } : fields);
    setOpenPart(nextPart);
  };

  return (
    <Ruled padded>
      <Wrap>
        {PARTS.map((part) => (
          <SelectButton
            key={part}
            label={t(`days.lunar.${part}`)}
            value={partTexts?.[part]}
            isExpanded={part === openPart}
            onPress={() => togglePart(part)}
          />
        ))}
      </Wrap>
      {openPart === 'year' && (
        <YearGrid
          year={selected.year}
          isSelected={day.yearKnown}
          onPick={(year) => pickPart({ year }, 'month')}
        />
      )}
      {openPart === 'month' && (
        <OptionGrid
          label={t('days.lunar.month')}
          columns={3}
          options={lunarMonthsOf(selected.year)}
          selected={selectedMonth}
          labelOf={(month) => formatLunarMonth(language, month)}
          onPick={({ month, leap }) => pickPart({ month, leap }, 'day')}
        />
      )}
      {openPart === 'day' && (
        <OptionGrid
          label={t('days.lunar.day')}
          columns={5}
          options={Array.from({ length: selectedMonth?.length ?? 0 }, (_, index) => index + 1)}
          selected={selected.day}
          labelOf={String}
          noteOf={lunarDayName}
          onPick={(lunarDay) => pickPart({ day: lunarDay })}
        />
      )}
    </Ruled>
  );
}
