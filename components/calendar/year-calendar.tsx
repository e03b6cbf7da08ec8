import { ScrollView, StyleSheet, View } from 'react-native';

import RingBinding from '@/components/ui/screen/ring-binding';
import Screen from '@/components/ui/screen/screen';
import TopBar from '@/components/ui/screen/top-bar';
import { SPACE } from '@/constants/tokens';
import {
  clampedDate,
  dateParts,
  FIRST_DATE,
  LAST_DATE,
  monthStart,
} from '@/domain/calendar/iso-date';
import { buildDateMarks } from '@/domain/days/year-overview';
import { useIsWideWindow } from '@/hooks/navigation/use-split-pane';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useLanguage } from '@/hooks/use-language';
import { useLastLoaded, useLoadedSelection } from '@/hooks/use-last-loaded';
import { usePageMargin } from '@/hooks/use-page-margin';
import { useQuery } from '@/hooks/use-query';
import { useRetainedState } from '@/hooks/use-retained-state';
import { useToday } from '@/hooks/use-today';
import { YEAR_OCCURRENCES_QUERY } from '@/stores/calendar-queries';

import type { CalendarProps } from './calendar-props';
import ModeChips from './mode-chips';
import TodayButton from './today-button';
import YearDayList from './year-day-list';
import YearPage from './year-page';

export default function YearCalendar({ selectedDate, onDateChange, onModeChange }: CalendarProps) {
  const { t } = useLanguage();
  const today = useToday();
  const isWideWindow = useIsWideWindow();
  const panePadding = {
    paddingTop: SPACE.xs,
    paddingHorizontal: usePageMargin(),
    paddingBottom: useBottomInset() + SPACE.xl,
  };
  const result = useQuery(YEAR_OCCURRENCES_QUERY, dateParts(selectedDate).year);
  // A year stays until the next one is read, so that each is rendered once, with its marks.
  const occurrences = useLastLoaded(result);
  const { year, month } = dateParts(useLoadedSelection(selectedDate, result));
  const [isMonthSelected, setMonthSelected] = useRetainedState('isMonthSelected', false);
  const selectedMonth = isMonthSelected ? month : null;

  function getDefaultDate(nextYear: number, nextMonth: number) {
    const firstDate = clampedDate(nextYear, nextMonth, 1);
    return firstDate === monthStart(today) ? today : firstDate;
  }

  function moveToMonth(nextYear: number, nextMonth: number) {
    onDateChange(getDefaultDate(nextYear, nextMonth));
  }

  /** Steps from the selected date, which is ahead of `year` while it is being read. */
  function stepYear(step: number) {
    onDateChange((date) => {
      const selected = dateParts(date);
      const boundary = dateParts(step < 0 ? FIRST_DATE : LAST_DATE);
      if (selected.year === boundary.year) return date;
      return getDefaultDate(selected.year + step, selected.month);
    });
  }

  function toggleMonth(nextMonth: number) {
    setMonthSelected(nextMonth !== selectedMonth);
    moveToMonth(year, nextMonth);
  }

  const overview = (
    <View style={styles.overview}>
      <ModeChips mode="year" onChange={onModeChange} />
      {occurrences.data && (
        <YearPage
          year={year}
          marks={buildDateMarks(occurrences.data)}
          selectedMonth={selectedMonth}
          onYearChange={(nextYear) => moveToMonth(nextYear, month)}
          onYearStep={stepYear}
          onMonthPress={toggleMonth}
        />
      )}
    </View>
  );

  return (
    <Screen columnCount={isWideWindow ? 2 : 1}>
      <TopBar
        title={t('screens.calendar')}
        actions={<TodayButton onPress={() => onDateChange(today)} />}
      />
      <View style={styles.panes}>
        {isWideWindow && (
          <>
            <ScrollView style={styles.pane} contentContainerStyle={panePadding}>
              {overview}
            </ScrollView>
            <RingBinding />
          </>
        )}
        <View style={styles.pane}>
          <YearDayList
            year={year}
            month={selectedMonth}
            occurrences={occurrences}
            header={!isWideWindow && overview}
            contentStyle={panePadding}
            onShowWholeYear={() => setMonthSelected(false)}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  overview: { gap: SPACE.md, marginBottom: SPACE.sm },
});
