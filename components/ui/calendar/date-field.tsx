import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import FieldError from '@/components/ui/field-error';
import Icon from '@/components/ui/icon';
import Row from '@/components/ui/row';
import { SIZE, SPACE } from '@/constants/tokens';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';

import DayCell from './day-cell';
import MonthView from './month-view';
import TypedDate from './typed-date';

interface Props {
  readonly label: string;
  /** Empty while there is no date, or while the typed text is not one. */
  readonly value: IsoDate;
  /** In place of the plain date at the right of the row. */
  readonly valueText?: string;
  readonly placeholder?: string;
  readonly showLunar?: boolean;
  readonly startsOpen?: boolean;
  /** The failed schema rule, if any. */
  readonly error?: string;
  readonly onChange: (date: IsoDate) => void;
  /** Further ways to choose, shown under the calendar. */
  readonly children?: ReactNode;
}

/** A row that opens into a calendar and a field for typing the date. */
export default function DateField(props: Props) {
  const {
    label,
    value,
    valueText,
    placeholder,
    showLunar,
    startsOpen = false,
    error,
    onChange,
    children,
  } = props;
  const { t, format } = useLanguage();
  const today = useToday();
  const [open, setOpen] = useState(startsOpen);
  const [shown, setShown] = useState({ value, month: value || today });
  if (value !== shown.value) setShown({ value, month: value || shown.month });

  return (
    <>
      <Row
        label={label}
        value={
          value ? (valueText ?? format.date(value, 'full')) : (placeholder ?? t('picker.noDate'))
        }
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        end={
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={SIZE.smallIcon} tone="muted" />
        }
      />
      {open && (
        <View style={styles.picker}>
          <MonthView
            month={shown.month}
            onMonthChange={(month) => setShown({ value, month })}
            drawDay={(date) => (
              <DayCell
                date={date}
                filled={date === value}
                showLunar={showLunar}
                onPress={onChange}
              />
            )}
          />
          <TypedDate value={value} onChange={onChange} />
        </View>
      )}
      <FieldError rule={error} />
      {open && children}
    </>
  );
}

const styles = StyleSheet.create({ picker: { paddingBottom: SPACE.md } });
