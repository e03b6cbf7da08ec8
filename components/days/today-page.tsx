import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Lines from '@/components/ui/page/lines';
import Page from '@/components/ui/page/page';
import { SIZE, SPACE } from '@/constants/tokens';
import { dateParts } from '@/domain/calendar/iso-date';
import { isCelebratedOn } from '@/domain/days/arrival';
import { selectFittingRows } from '@/domain/days/today-rows';
import type { TodayContent } from '@/hooks/days/use-today-content';
import { useTodayMetrics } from '@/hooks/days/use-today-metrics';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';

import MemoryRow from './memory-row';
import TodayBanner from './today-banner';
import TodayGoals, { useGoalsHeight } from './today-goals';
import { ArrivalLine, MomentLine, OfferLine, TodayLine } from './today-lines';

const MAX_WINDOW_FRACTION = 0.5;
const ROWS_PER_EXPANSION = 20;
const RANK = { essential: 0, firstOffer: 1, memory: 2, other: 3 };
/** More Days than this would displace the Goals. */
const ESSENTIAL_DAY_COUNT = 3;

interface TodayRow {
  readonly key: string;
  readonly rank: number;
  readonly height: number;
  readonly element: ReactNode;
}

/** Every row below the banner. */
function useTodayRows(content: TodayContent, hasBanner: boolean): TodayRow[] {
  const { arrivals, offers, moments, dueGoals, entry } = content;
  const { t } = useLanguage();
  const today = useToday();
  const goalsHeight = useGoalsHeight();
  const { rowHeight, memoryHeight } = useTodayMetrics();
  const rows: TodayRow[] = [];

  for (const [index, arrival] of arrivals.entries()) {
    const { id } = arrival.day;
    if (arrival.date === today && !(hasBanner && index === 0)) {
      const element = <ArrivalLine arrival={arrival} />;
      const rank = index < ESSENTIAL_DAY_COUNT ? RANK.essential : RANK.other;
      rows.push({ key: `day/${id}`, rank, height: rowHeight, element });
    }
    if (offers.includes(arrival)) {
      const element = <OfferLine arrival={arrival} />;
      const rank =
        arrival === offers[0] && index < ESSENTIAL_DAY_COUNT ? RANK.firstOffer : RANK.other;
      rows.push({ key: `offer/${id}`, rank, height: rowHeight, element });
    }
  }
  for (const moment of moments) {
    const element = <MomentLine moment={moment} />;
    const rank = moment === moments[0] ? RANK.essential : RANK.other;
    rows.push({ key: `moment/${moment.id}`, rank, height: rowHeight, element });
  }
  if (dueGoals.length > 0) {
    const element = <TodayGoals histories={dueGoals} />;
    rows.push({ key: 'goals', rank: RANK.essential, height: goalsHeight, element });
  }
  if (entry) {
    const count = dateParts(today).year - dateParts(entry.date).year;
    rows.push({
      key: `entry/${entry.id}`,
      rank: RANK.memory,
      height: memoryHeight,
      element: <MemoryRow isCompact entry={entry} caption={t('timeline.yearsAgo', { count })} />,
    });
  }
  return rows;
}

/** Takes at most half the window until it is expanded. Renders nothing when `content` is empty. */
export default function TodayPage({ content }: { readonly content: TodayContent }) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const today = useToday();
  const windowHeight = useWindowDimensions().height;
  const [extraRowCount, setExtraRowCount] = useState(0);
  const { bannerHeight, rowHeight } = useTodayMetrics();
  const [firstArrival] = content.arrivals;
  const hasBanner = firstArrival !== undefined && isCelebratedOn(firstArrival, today);
  const rows = useTodayRows(content, hasBanner);
  if (!hasBanner && rows.length === 0) return null;

  const collapsedHeight = windowHeight * MAX_WINDOW_FRACTION - (hasBanner ? bannerHeight : 0);
  const maxHeight = collapsedHeight + extraRowCount * rowHeight;
  const visibleRows = selectFittingRows(rows, maxHeight, rowHeight);
  const hiddenCount = rows.length - visibleRows.length;
  const rowStyle = [styles.row, { borderTopColor: colors.rule }];
  return (
    <Page testID="today" style={[styles.page, hasBanner && styles.withoutSpine]}>
      {hasBanner && (
        <TodayBanner arrival={firstArrival} height={bannerHeight} hasRowsBelow={rows.length > 0} />
      )}
      <Lines>
        {visibleRows.map(({ key, height, element }) => (
          <View key={key} style={[rowStyle, { height }]}>
            {element}
          </View>
        ))}
        {hiddenCount > 0 && (
          <View style={[rowStyle, { height: rowHeight }]}>
            <TodayLine
              icon="chevron-down"
              tone="accent"
              text={t('today.showMore')}
              onPress={() => setExtraRowCount(extraRowCount + ROWS_PER_EXPANSION)}
            />
          </View>
        )}
        {extraRowCount > 0 && (
          <View style={[rowStyle, { height: rowHeight }]}>
            <TodayLine
              icon="chevron-up"
              tone="accent"
              text={t('today.showLess')}
              onPress={() => setExtraRowCount(0)}
            />
          </View>
        )}
      </Lines>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { paddingVertical: 0, marginBottom: SPACE.md },
  withoutSpine: { borderLeftWidth: 0 },
  row: { borderTopWidth: SIZE.line, justifyContent: 'center' },
});
