import { createContext, use, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { PALETTES, SIZE, SPACE } from '@/constants/tokens';
import { addMonths, monthStart, type IsoDate } from '@/domain/calendar/iso-date';
import { useLanguage } from '@/hooks/use-language';
import { useWeekdayInitials } from '@/hooks/use-weekday-initials';

import CellText from './cell-text';
import MonthJump, { type MonthJumpProps } from './month-jump';
import PeriodBar from './period-bar';

// The calendar library writes a year with as many digits as it has.
const [FIRST_MONTH, LAST_MONTH] = ['1000-01-01', '9999-12-01'];

const clampMonth = (date: IsoDate) => (date < FIRST_MONTH ? FIRST_MONTH : monthStart(date));

type DrawDay = (date: IsoDate) => ReactNode;

interface Props {
  /** Any date in the month to show. */
  readonly month: IsoDate;
  /** The month that will replace `month` once it is read. The arrows step from it. */
  readonly pendingMonth?: IsoDate;
  /** Gets the month's first day. */
  readonly onMonthChange: (month: IsoDate) => void;
  /** The years to offer in the jump; 1900 to 2100 without it. */
  readonly years?: readonly number[];
  /** Replaces `MonthJump`, to read the years only when it opens. */
  readonly Jump?: ComponentType<MonthJumpProps>;
  /** Usually draws a `DayCell`. */
  readonly drawDay: DrawDay;
}

// The library memoises its cells, so they get their content from here and not through it.
const DrawDayContext = createContext<DrawDay>(() => null);

function DaySlot({ date }: { readonly date?: DateData }) {
  return date && use(DrawDayContext)(date.dateString);
}

function Weekdays() {
  const initials = useWeekdayInitials();
  return (
    <View aria-hidden style={styles.weekdays}>
      {initials.map((initial, index) => (
        <View key={index} style={styles.grow}>
          <CellText variant="tiny" tone="muted">
            {initial}
          </CellText>
        </View>
      ))}
    </View>
  );
}

/** A separate component, so that a new `drawDay` does not make the library recompute every date. */
function MonthGrid({ firstDate }: { readonly firstDate: IsoDate }) {
  const { format } = useLanguage();
  return (
    <Calendar
      current={firstDate}
      firstDay={format.firstWeekday}
      hideExtraDays
      customHeader={Weekdays}
      dayComponent={DaySlot}
      theme={{ calendarBackground: PALETTES.light.clear, weekVerticalMargin: 0 }}
      style={styles.grid}
    />
  );
}

/** A month's grid, with arrows and a jump to any year. */
export default function MonthView({
  month,
  pendingMonth = month,
  onMonthChange,
  years,
  Jump = MonthJump,
  drawDay,
}: Props) {
  const { t, format } = useLanguage();
  const [jumping, setJumping] = useState(false);
  const shown = clampMonth(month);
  const stepOrigin = clampMonth(pendingMonth);
  const title = format.date(shown, 'monthAndYear');

  const jumpTo = (next: IsoDate) => {
    setJumping(false);
    onMonthChange(next);
  };

  return (
    <View>
      <PeriodBar
        title={title}
        titleLabel={t('picker.jump', { month: title })}
        isExpanded={jumping}
        onTitlePress={() => setJumping(!jumping)}
        previous={{
          label: t('picker.previousMonth'),
          disabled: stepOrigin === FIRST_MONTH,
          onPress: () => jumpTo(addMonths(stepOrigin, -1)),
        }}
        next={{
          label: t('picker.nextMonth'),
          disabled: stepOrigin === LAST_MONTH,
          onPress: () => jumpTo(addMonths(stepOrigin, 1)),
        }}
      />
      {jumping ? (
        <Jump month={shown} years={years} onPick={jumpTo} />
      ) : (
        <DrawDayContext value={drawDay}>
          <MonthGrid key={shown} firstDate={shown} />
        </DrawDayContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  weekdays: { flexDirection: 'row', paddingBottom: SPACE.xs },
  // On a narrow phone the grid extends into the page's padding.
  grid: {
    alignSelf: 'center',
    width: '100%',
    minWidth: SIZE.week,
    paddingLeft: 0,
    paddingRight: 0,
  },
});
