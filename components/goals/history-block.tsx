import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import Text from '@/components/ui/text';
import { DAYS_PER_WEEK } from '@/constants/time';
import { SPACE, TYPE } from '@/constants/tokens';
import { dateOfOrdinal, dateParts } from '@/domain/calendar/iso-date';
import type { GoalHistory } from '@/domain/goals/history';
import { getDayStatus, type DayStatus } from '@/domain/goals/summary';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

const WEEK_COUNT = 16;
const CELL_PITCH = SPACE.md;
const CELL_GAP = SPACE.xxs;
/** A stroke of this width with round joins gives each square its rounded corners. */
const CORNER_STROKE = SPACE.xs;
const SQUARE_SIDE = CELL_PITCH - CELL_GAP - CORNER_STROKE;
const GRID_HEIGHT = DAYS_PER_WEEK * CELL_PITCH;

export const BLOCK_DAY_COUNT = WEEK_COUNT * DAYS_PER_WEEK;
export const BLOCK_WIDTH = WEEK_COUNT * CELL_PITCH;
export const BLOCK_HEIGHT = TYPE.caption.lineHeight + SPACE.xs + GRID_HEIGHT;

const LABEL_WEEK_COUNT = 3;

/** The opacity of the accent. Days without one are drawn in the rule colour. */
const ACCENT_OPACITIES: Partial<Record<DayStatus, number>> = {
  completed: 1,
  partial: 0.55,
  skipped: 0.3,
  paused: 0.3,
};

interface Props {
  readonly history: GoalHistory;
  readonly firstOrdinal: number;
  readonly todayOrdinal: number;
}

/** One path per status, so that a block mounts a few views instead of one per day. */
function buildPaths({ history, firstOrdinal, todayOrdinal }: Props): [DayStatus, string][] {
  const pathByStatus = new Map<DayStatus, string>();
  const dayCount = Math.min(BLOCK_DAY_COUNT, todayOrdinal - firstOrdinal + 1);
  const inset = (CELL_GAP + CORNER_STROKE) / 2;
  for (let index = 0; index < dayCount; index++) {
    const status = getDayStatus(history, firstOrdinal + index, todayOrdinal);
    const x = Math.floor(index / DAYS_PER_WEEK) * CELL_PITCH + inset;
    const y = (index % DAYS_PER_WEEK) * CELL_PITCH + inset;
    const square = `M${x} ${y}h${SQUARE_SIDE}v${SQUARE_SIDE}h-${SQUARE_SIDE}z`;
    pathByStatus.set(status, (pathByStatus.get(status) ?? '') + square);
  }
  return [...pathByStatus];
}

/** The weeks in which a month begins, each with a date in that month. */
function listMonthStarts({ firstOrdinal, todayOrdinal }: Props) {
  const isLatestBlock = firstOrdinal + BLOCK_DAY_COUNT > todayOrdinal;
  // In the latest block, a label has no following block to extend into.
  const lastColumn = isLatestBlock ? WEEK_COUNT - LABEL_WEEK_COUNT : WEEK_COUNT;
  return Array.from({ length: WEEK_COUNT }, (_, column) => ({
    column,
    date: dateOfOrdinal(firstOrdinal + (column + 1) * DAYS_PER_WEEK - 1),
  }))
    .filter(({ column, date }) => dateParts(date).day <= DAYS_PER_WEEK && column <= lastColumn + 1)
    .map(({ column, date }) => ({ date, left: Math.min(column, lastColumn) * CELL_PITCH }));
}

/** Sixteen weeks of a Goal's history. January is labelled with its year. */
export default function HistoryBlock(props: Props) {
  const { format } = useLanguage();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.block}>
      {listMonthStarts(props).map(({ date, left }) => (
        <Text
          key={date}
          variant="caption"
          maxFontSizeMultiplier={1}
          style={[styles.month, { left }]}
        >
          {dateParts(date).month === 1 ? dateParts(date).year : format.date(date, 'shortMonth')}
        </Text>
      ))}
      <Svg width={BLOCK_WIDTH} height={GRID_HEIGHT}>
        {buildPaths(props).map(([status, path]) => {
          const opacity = ACCENT_OPACITIES[status];
          const color = opacity ? colors.accent : colors.rule;
          return (
            <Path
              key={status}
              d={path}
              fill={color}
              stroke={color}
              strokeWidth={CORNER_STROKE}
              strokeLinejoin="round"
              opacity={opacity}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { width: BLOCK_WIDTH, height: BLOCK_HEIGHT, justifyContent: 'flex-end' },
  month: { position: 'absolute', top: 0, width: (LABEL_WEEK_COUNT + 1) * CELL_PITCH },
});
