import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { dateParts, type IsoDate } from '@/domain/calendar/iso-date';
import { toLunar } from '@/domain/lunar/lunar-date';
import { lunarCellName } from '@/domain/lunar/names';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';

// Seven cells share a phone's width however large the text is.
const MOST_GROWTH = 1.15;

interface Props {
  readonly date: IsoDate;
  readonly filled: boolean;
  /** A checkbox, as in a heatmap, is outlined when it is not filled. */
  readonly role?: 'radio' | 'checkbox';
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
  role = 'radio',
  showLunar,
  description,
  disabled,
  onPress,
  children,
}: Props) {
  const { format } = useLanguage();
  const { colors } = useTheme();
  const isToday = useToday() === date;
  const lunar = showLunar ? toLunar(date) : null;
  const edge = role === 'checkbox' ? colors.rule : colors.clear;
  return (
    <Touch
      role={role}
      aria-checked={filled}
      aria-label={[format.date(date, 'spoken'), description].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onPress(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          {
            backgroundColor: filled ? colors.accent : colors.clear,
            borderColor: filled || isToday ? colors.accent : edge,
          },
        ]}
      >
        <Text
          variant="label"
          tone={filled ? 'onAccent' : 'ink'}
          maxFontSizeMultiplier={MOST_GROWTH}
        >
          {dateParts(date).day}
        </Text>
        {lunar && (
          <Text
            variant="tiny"
            tone={filled ? 'onAccent' : 'muted'}
            centered
            maxFontSizeMultiplier={MOST_GROWTH}
          >
            {lunarCellName(lunar)}
          </Text>
        )}
        {children}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'stretch', flexGrow: 1, minHeight: SIZE.row, padding: SPACE.xxs },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.page,
    borderWidth: SIZE.line,
  },
});
