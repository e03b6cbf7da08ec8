import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import PeriodBar from '@/components/ui/calendar/period-bar';
import YearGrid from '@/components/ui/calendar/year-grid';
import Page from '@/components/ui/page/page';
import { MONTHS_PER_YEAR } from '@/constants/time';
import { SIZE, SPACE } from '@/constants/tokens';
import {
  clampedDate,
  dateParts,
  FIRST_DATE,
  LAST_DATE,
  type IsoDate,
} from '@/domain/calendar/iso-date';
import { chunks } from '@/domain/chunks';
import type { DateMark } from '@/domain/days/year-overview';
import { useIsWideWindow } from '@/hooks/navigation/use-split-pane';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';
import { useYearsWithItems } from '@/hooks/use-month-items';
import { useWeekdayInitials } from '@/hooks/use-weekday-initials';

import SmallMonth from './small-month';

const MONTHS = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => index + 1);
/** Pane widths from which three months fit side by side, for each type size. */
const MIN_WIDTH_FOR_THREE = { compact: 350, regular: 480 };

interface Props {
  readonly year: number;
  readonly marks: ReadonlyMap<IsoDate, DateMark>;
  readonly selectedMonth: number | null;
  readonly onYearChange: (year: number) => void;
  readonly onYearStep: (step: 1 | -1) => void;
  readonly onMonthPress: (month: number) => void;
}

function YearJump(props: { readonly year: number; readonly onPick: (year: number) => void }) {
  const years = useYearsWithItems();
  return years && <YearGrid {...props} years={years} />;
}

export default function YearPage({
  year,
  marks,
  selectedMonth,
  onYearChange,
  onYearStep,
  onMonthPress,
}: Props) {
  const { t } = useLanguage();
  const weekdayInitials = useWeekdayInitials();
  const isWideWindow = useIsWideWindow();
  const paneWidth = Math.min(useWindowDimensions().width / (isWideWindow ? 2 : 1), SIZE.column);
  const columnCount = useIsNarrowLayout() || paneWidth < MIN_WIDTH_FOR_THREE.compact ? 2 : 3;
  const variant =
    columnCount === 2 || paneWidth >= MIN_WIDTH_FOR_THREE.regular ? 'regular' : 'compact';
  const [isJumping, setJumping] = useState(false);

  // With the list below, only the selected month's row stays, so that its Days are on screen.
  const monthRows = chunks(MONTHS, columnCount).filter(
    (months) => isWideWindow || selectedMonth === null || months.includes(selectedMonth),
  );

  function selectYear(nextYear: number) {
    setJumping(false);
    onYearChange(nextYear);
  }

  function stepYear(step: 1 | -1) {
    setJumping(false);
    onYearStep(step);
  }

  return (
    <Page style={styles.page}>
      <PeriodBar
        title={t('calendar.year', { year })}
        titleLabel={t('calendar.chooseYear', { year })}
        isExpanded={isJumping}
        onTitlePress={() => setJumping(!isJumping)}
        previous={{
          label: t('calendar.previousYear'),
          disabled: year === dateParts(FIRST_DATE).year,
          onPress: () => stepYear(-1),
        }}
        next={{
          label: t('calendar.nextYear'),
          disabled: year === dateParts(LAST_DATE).year,
          onPress: () => stepYear(1),
        }}
      />
      {isJumping ? (
        <YearJump year={year} onPick={selectYear} />
      ) : (
        monthRows.map((months) => (
          <View key={months[0]} style={styles.monthRow}>
            {months.map((month) => (
              <SmallMonth
                key={month}
                firstDate={clampedDate(year, month, 1)}
                weekdayInitials={weekdayInitials}
                marks={marks}
                variant={variant}
                isSelected={month === selectedMonth}
                onPress={() => onMonthPress(month)}
              />
            ))}
          </View>
        ))
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  monthRow: { flexDirection: 'row', marginHorizontal: -SPACE.md },
});
