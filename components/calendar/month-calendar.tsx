import { StyleSheet } from 'react-native';

import Chip from '@/components/ui/form/chip';
import Loaded from '@/components/ui/screen/loaded';
import ScrollScreen from '@/components/ui/screen/scroll-screen';
import Wrap from '@/components/ui/wrap';
import { monthStart } from '@/domain/calendar/iso-date';
import { useLanguage } from '@/hooks/use-language';
import { useLastLoaded, useLoadedSelection } from '@/hooks/use-last-loaded';
import { useMonthItems } from '@/hooks/use-month-items';
import { useChangeSettings } from '@/hooks/use-setting';
import { useShowsLunarDates } from '@/hooks/use-shows-lunar-dates';
import { useToday } from '@/hooks/use-today';

import type { CalendarProps } from './calendar-props';
import ModeChips from './mode-chips';
import MonthPage from './month-page';
import SelectedDatePage from './selected-date-page';
import TodayButton from './today-button';

export default function MonthCalendar({ selectedDate, onDateChange, onModeChange }: CalendarProps) {
  const { t } = useLanguage();
  const today = useToday();
  const changeSettings = useChangeSettings();
  const showLunar = useShowsLunarDates();
  const result = useMonthItems(monthStart(selectedDate));
  // A month stays until the next one is read, so that each is rendered once, with its markers.
  const month = useLastLoaded(result);
  const date = useLoadedSelection(selectedDate, result);

  return (
    <ScrollScreen
      title={t('screens.calendar')}
      actions={<TodayButton onPress={() => onDateChange(today)} />}
    >
      <Wrap style={styles.options}>
        <ModeChips mode="month" onChange={onModeChange} />
        <Chip
          role="checkbox"
          label={t('calendar.lunarDates')}
          selected={showLunar}
          onPress={() => changeSettings({ calendarLunar: !showLunar })}
        />
      </Wrap>
      {showLunar !== undefined && (
        <Loaded from={month}>
          {(itemsByDate) => (
            <>
              <MonthPage
                selectedDate={date}
                pendingMonth={monthStart(selectedDate)}
                itemsByDate={itemsByDate}
                showLunar={showLunar}
                onDateChange={onDateChange}
              />
              <SelectedDatePage date={date} showLunar={showLunar} items={itemsByDate[date]} />
            </>
          )}
        </Loaded>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ options: { justifyContent: 'space-between', rowGap: 0 } });
