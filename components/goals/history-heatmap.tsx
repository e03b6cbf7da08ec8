import { FlatList, StyleSheet, View } from 'react-native';

import Page from '@/components/ui/page/page';
import { DAYS_PER_WEEK } from '@/constants/time';
import { dayOrdinal } from '@/domain/calendar/iso-date';
import type { GoalHistory } from '@/domain/goals/history';
import { getWeekFirstOrdinal, getWeekStart } from '@/domain/goals/schedule';
import { useColumnWidth } from '@/hooks/navigation/use-split-pane';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';

import HistoryBlock, { BLOCK_DAY_COUNT, BLOCK_HEIGHT, BLOCK_WIDTH } from './history-block';

function getBlockLayout(_: unknown, index: number) {
  return { index, length: BLOCK_WIDTH, offset: BLOCK_WIDTH * index };
}

function BlockList({ history }: { readonly history: GoalHistory }) {
  const { t, format } = useLanguage();
  const todayOrdinal = dayOrdinal(useToday());
  const visibleCount = Math.ceil(useColumnWidth() / BLOCK_WIDTH);
  const endOrdinal =
    getWeekFirstOrdinal(todayOrdinal, getWeekStart(format.firstWeekday)) + DAYS_PER_WEEK;
  const blockCount = Math.ceil((endOrdinal - history.firstOrdinal) / BLOCK_DAY_COUNT);
  const firstOrdinals = Array.from(
    { length: Math.max(blockCount, visibleCount) },
    (_, index) => endOrdinal - (index + 1) * BLOCK_DAY_COUNT,
  );
  return (
    <FlatList
      horizontal
      inverted
      tabIndex={0}
      role="img"
      accessible
      aria-label={t('goals.history')}
      showsHorizontalScrollIndicator={false}
      data={firstOrdinals}
      keyExtractor={String}
      getItemLayout={getBlockLayout}
      initialNumToRender={visibleCount}
      windowSize={5}
      renderItem={({ item }) => (
        <HistoryBlock history={history} firstOrdinal={item} todayOrdinal={todayOrdinal} />
      )}
    />
  );
}

/** The whole history as a column per week, scrolled to the present. Null reserves its space. */
export default function HistoryHeatmap({ history }: { readonly history: GoalHistory | null }) {
  return (
    <Page>
      <View style={styles.blocks}>{history && <BlockList history={history} />}</View>
    </Page>
  );
}

const styles = StyleSheet.create({ blocks: { height: BLOCK_HEIGHT } });
