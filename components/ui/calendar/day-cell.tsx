import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Touch from '@/components/ui/touch';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { dateParts, type IsoDate } from '@/domain/calendar/iso-date';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { describeLunarDate } from '@/services/holidays/wording';

import CellText from './cell-text';

interface Props {
  readonly date: IsoDate;
  readonly filled: boolean;
  readonly showLunar?: boolean;
  /** Read out after the date. */
  readonly description?: string;
  readonly disabled?: boolean;
  readonly onPress: (date: IsoDate) => void;
  /** Stands under the number, as dots do. */
  readonly children?: ReactNode;
}

export default function DayCell({
  date,
  filled,
  showLunar,
  description,
  disabled,
  onPress,
  children,
}: Props) {
  const language = useLanguage();
  const { colors } = useTheme();
  const isToday = useToday() === date;
  const lunar = showLunar ? describeLunarDate(language, date) : null;
  const lunarTone = lunar?.isFestival ? 'accent' : 'muted';
  const labelParts = [
    language.format.date(date, 'spoken'),
    description,
    ...(lunar?.descriptions ?? []),
  ];
  return (
    <Touch
      role="radio"
      aria-checked={filled}
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onPress(date)}
      style={styles.target}
    >
      {(filled || isToday) && (
        <View
          style={[
            styles.frame,
            { backgroundColor: filled ? colors.accent : colors.clear, borderColor: colors.accent },
          ]}
        />
      )}
      <CellText variant="label" tone={filled ? 'onAccent' : 'ink'}>
        {dateParts(date).day}
      </CellText>
      {lunar && (
        <CellText variant="tiny" tone={filled ? 'onAccent' : lunarTone}>
          {lunar.cellLabel}
        </CellText>
      )}
      {children}
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'stretch',
    flexGrow: 1,
    minHeight: SIZE.row,
    padding: SPACE.xxs + SIZE.line,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: {
    position: 'absolute',
    inset: SPACE.xxs,
    borderRadius: RADIUS.page,
    borderWidth: SIZE.line,
  },
});
