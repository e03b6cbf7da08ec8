import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import Figures from '@/components/ui/page/figures';
import Page from '@/components/ui/page/page';
import { SIZE, SPACE } from '@/constants/tokens';
import { dayOrdinal } from '@/domain/calendar/iso-date';
import type { GoalHistory } from '@/domain/goals/history';
import { computeCompletionRate, computeStreak } from '@/domain/goals/streak';
import { summarizeGoal } from '@/domain/goals/summary';
import { useOptimisticHistory } from '@/hooks/goals/use-check-ins';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';

import GoalHeading from './goal-heading';
import HistoryHeatmap from './history-heatmap';
import MonthHeatmap from './month-heatmap';
import TodayControls from './today-controls';

/** The body of a Goal's detail. */
export default function GoalPage({ storedHistory }: { readonly storedHistory: GoalHistory }) {
  const { t, format } = useLanguage();
  const today = useToday();
  const history = useOptimisticHistory(storedHistory);
  // The heatmaps mount in a second pass, so that the screen's transition starts without them.
  const deferredHistory = useDeferredValue<GoalHistory | null>(history, null);

  const ordinal = dayOrdinal(today);
  const { streak, bestStreak, completedCount } = computeStreak(history, ordinal);
  // The checkpoint saves a second pass over the history.
  const summary = summarizeGoal({ ...history, checkpoint: { ordinal, streak } }, today);
  const rate = computeCompletionRate(history, ordinal);

  return (
    <>
      <Page style={styles.page}>
        <GoalHeading history={history} summary={summary} />
        <Figures
          figures={[
            { value: format.number(bestStreak), caption: t('goals.bestStreak') },
            {
              value: format.number(completedCount),
              caption: t('goals.checkInCaption', { count: completedCount }),
            },
            {
              value: rate === null ? '–' : `${Math.round(rate * 100)}%`,
              caption: t('goals.completionRate'),
            },
          ]}
        />
        <TodayControls history={history} summary={summary} />
        <View style={styles.month}>{deferredHistory && <MonthHeatmap history={history} />}</View>
      </Page>
      <HistoryHeatmap history={deferredHistory} />
    </>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: SPACE.xs },
  month: { minHeight: SIZE.week },
});
