import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import DisclosureRow from '@/components/ui/form/disclosure-row';
import FieldError from '@/components/ui/form/field-error';
import { SPACE } from '@/constants/tokens';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';

import DayCell from './day-cell';
import MonthView from './month-view';
import TypedDate, { type YearlessProps } from './typed-date';

interface Props extends YearlessProps {
  readonly label: string;
  /** Empty while there is no date, or while the typed text does not parse. */
  readonly value: IsoDate;
  /** Replaces the formatted date at the right of the row. */
  readonly valueText?: string;
  /** The date that stands for `value` in the calendar, when `value` has a placeholder year. */
  readonly calendarDate?: IsoDate;
  readonly placeholder?: string;
  readonly showLunar?: boolean;
  readonly startsOpen?: boolean;
  /** Collapses the picker when a day is tapped or a typed date is submitted. */
  readonly closesOnPick?: boolean;
  /** The failed schema rule, if any. */
  readonly error?: string;
  readonly onChange: (date: IsoDate) => void;
}

/** A row that expands into a calendar and a text field for the date. */
export default function DateField({
  label,
  value,
  valueText,
  calendarDate = value,
  placeholder,
  showLunar,
  startsOpen = false,
  closesOnPick,
  error,
  onChange,
  ...yearless
}: Props) {
  const { t, format } = useLanguage();
  const today = useToday();
  const [isExpanded, setExpanded] = useState(startsOpen);
  const [visibleMonth, setVisibleMonth] = useState(calendarDate || today);
  const [previousDate, setPreviousDate] = useState(calendarDate);
  if (calendarDate !== previousDate) {
    setPreviousDate(calendarDate);
    if (calendarDate) setVisibleMonth(calendarDate);
  }

  function pickDate(date: IsoDate) {
    Keyboard.dismiss();
    onChange(date === calendarDate ? value : date);
    if (closesOnPick) setExpanded(false);
  }

  return (
    <>
      <DisclosureRow
        label={label}
        value={
          value ? (valueText ?? format.date(value, 'full')) : (placeholder ?? t('picker.noDate'))
        }
        isExpanded={isExpanded}
        onChange={setExpanded}
      />
      {isExpanded ? (
        <View style={styles.picker}>
          <MonthView
            month={visibleMonth}
            onMonthChange={setVisibleMonth}
            drawDay={(date) => (
              <DayCell
                date={date}
                filled={date === calendarDate}
                showLunar={showLunar}
                onPress={pickDate}
              />
            )}
          />
          <TypedDate
            {...yearless}
            label={t(showLunar ? 'days.lunar.typeGregorian' : 'picker.typeDate')}
            value={value}
            error={error}
            onChange={onChange}
            onSubmit={pickDate}
          />
        </View>
      ) : (
        <FieldError rule={error} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { paddingBottom: SPACE.md } });
