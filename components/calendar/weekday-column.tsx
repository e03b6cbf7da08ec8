import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import Text from '@/components/ui/text';
import { SMALL_MONTH_TYPE } from '@/constants/tokens';
import { dateParts, type IsoDate } from '@/domain/calendar/iso-date';
import type { DateMark } from '@/domain/days/year-overview';
import { useTheme } from '@/hooks/use-theme';

export interface WeekdayColumnProps {
  readonly initial: string;
  readonly dates: readonly (IsoDate | null)[];
  readonly marks: ReadonlyMap<IsoDate, DateMark>;
  readonly variant: keyof typeof SMALL_MONTH_TYPE;
}

/** One multiline text, so that a year mounts 84 text views instead of 449. */
export default function WeekdayColumn({ initial, dates, marks, variant }: WeekdayColumnProps) {
  const { colors } = useTheme();

  // Each string becomes a native node, so adjacent plain lines are joined.
  const spans: ReactNode[] = [];
  let plainLines = '';
  for (const date of dates) {
    const line = date ? `\n${dateParts(date).day}` : '\n';
    const mark = date && marks.get(date);
    if (!mark || mark.isFrequent) {
      plainLines += line;
      continue;
    }
    spans.push(
      plainLines,
      <NativeText key={spans.length} style={{ color: colors.onAccent }}>
        {line}
      </NativeText>,
    );
    plainLines = '';
  }

  return (
    <Text centered style={[styles.column, SMALL_MONTH_TYPE[variant]]}>
      <NativeText style={{ color: colors.muted }}>{initial}</NativeText>
      {spans}
      {plainLines}
    </Text>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
