import { StyleSheet, View } from 'react-native';

import CellText from '@/components/ui/calendar/cell-text';
import Touch from '@/components/ui/touch';
import { getTint, type Theme } from '@/constants/theme';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { dateParts, type IsoDate } from '@/domain/calendar/iso-date';
import type { DayStatus } from '@/domain/goals/summary';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

const NOTE_MARK_SIZE = SPACE.xs + SPACE.xxs;

interface Props {
  readonly day: IsoDate;
  readonly status: DayStatus;
  readonly amountText: string | null;
  readonly hasNote: boolean;
  readonly isToday: boolean;
  readonly isFuture: boolean;
  /** A tap chooses the day to open instead of toggling it. */
  readonly isChoosing: boolean;
  readonly onPress: (day: IsoDate) => void;
  readonly onOpen: (day: IsoDate) => void;
}

function getFillColor({ status }: Props, colors: Theme['colors']): string {
  if (status === 'completed') return colors.accent;
  return status === 'partial' ? getTint(colors.accent) : colors.clear;
}

function getBorderColor({ status, isToday, isFuture, isChoosing }: Props, colors: Theme['colors']) {
  if (isChoosing && !isFuture) return colors.ink;
  if (isToday) return colors.accent;
  return status === 'open' ? colors.rule : colors.clear;
}

export default function HeatmapCell(props: Props) {
  const { day, status, amountText, hasNote, isFuture, onPress, onOpen } = props;
  const { t, format } = useLanguage();
  const { colors } = useTheme();
  const isCompleted = status === 'completed';
  const isExcused = status === 'skipped' || status === 'paused';
  const openTone = status === 'rest' || isExcused ? 'muted' : 'ink';
  const markColor = { backgroundColor: isCompleted ? colors.onAccent : colors.accent };
  const labelParts = [
    format.date(day, 'spoken'),
    amountText,
    status === 'skipped' && t('goals.day.states.skipped'),
    status === 'paused' && t('goals.paused'),
    hasNote && t('goals.day.hasNote'),
  ];
  return (
    <Touch
      role="checkbox"
      aria-checked={isCompleted}
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={isFuture}
      onPress={() => onPress(day)}
      onLongPress={() => onOpen(day)}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          {
            backgroundColor: getFillColor(props, colors),
            borderColor: getBorderColor(props, colors),
          },
        ]}
      >
        <CellText variant="label" tone={isCompleted ? 'onAccent' : openTone}>
          {dateParts(day).day}
        </CellText>
        {isExcused && <View style={[styles.skipMark, markColor]} />}
        {hasNote && <View style={[styles.noteMark, markColor]} />}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'stretch', minHeight: SIZE.touch, padding: SPACE.xxs },
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.page,
    borderWidth: SIZE.headingRule,
  },
  skipMark: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: SPACE.xxs,
    width: SIZE.checkInDot,
    height: SIZE.ringStroke,
    borderRadius: RADIUS.round,
  },
  noteMark: {
    position: 'absolute',
    top: SPACE.xxs,
    right: SPACE.xxs,
    width: NOTE_MARK_SIZE,
    height: NOTE_MARK_SIZE,
    borderRadius: RADIUS.round,
  },
});
