import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import GoalRingButton from '@/components/ui/goal/goal-ring-button';
import BigNumber from '@/components/ui/page/big-number';
import Figures from '@/components/ui/page/figures';
import Page from '@/components/ui/page/page';
import PageHeading from '@/components/ui/page/page-heading';
import Ruled from '@/components/ui/page/ruled';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { dayOrdinal, monthStart, type IsoDate } from '@/domain/calendar/iso-date';
import type { GoalHistory } from '@/domain/goals/history';
import { computeStreak } from '@/domain/goals/streak';
import { summarizeGoal } from '@/domain/goals/summary';
import { useOptimisticHistory } from '@/hooks/goals/use-check-ins';
import { useIsCompactLayout } from '@/hooks/goals/use-is-compact-layout';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';

import Heatmap from './heatmap';

function StreakHeading({ title, streak }: { readonly title: string; readonly streak: number }) {
  const { t, format } = useLanguage();
  const isCompact = useIsCompactLayout(title);
  const streakNumber = (
    <BigNumber
      centered={isCompact}
      value={format.number(streak)}
      caption={t('count.streakCaption')}
    />
  );
  if (!isCompact) return <PageHeading title={title}>{streakNumber}</PageHeading>;
  return (
    <>
      <PageHeading title={title} />
      <View style={styles.compactStreak}>{streakNumber}</View>
    </>
  );
}

/** The body of a Goal's detail: streak, totals, today's check button and the heatmap. */
export default function GoalPage({ storedHistory }: { readonly storedHistory: GoalHistory }) {
  const { t, format } = useLanguage();
  const today = useToday();
  const [selectedMonth, setSelectedMonth] = useState<IsoDate>();
  const month = selectedMonth ?? monthStart(today);
  const history = useOptimisticHistory(storedHistory);
  const summary = summarizeGoal(history, today);
  const { goal, streak, isCompleted: isCheckedToday } = summary;
  const { bestStreak, completedCount: checkInCount } = computeStreak(history, dayOrdinal(today));
  const reminderText = goal.reminderTime ? format.time(goal.reminderTime) : t('goals.reminderOff');

  return (
    <Page>
      <StreakHeading title={goal.title} streak={streak} />
      <Figures
        figures={[
          { value: format.number(bestStreak), caption: t('goals.bestStreak') },
          {
            value: format.number(checkInCount),
            caption: t('goals.checkInCaption', { count: checkInCount }),
          },
          { value: reminderText, caption: t('goals.reminder') },
        ]}
      />
      <Ruled>
        <GoalRingButton summary={summary} style={styles.checkButton}>
          <View style={styles.checkLabel}>
            <Text variant="label">
              {t(isCheckedToday ? 'goals.checkedToday' : 'goals.checkInToday')}
            </Text>
            <Text variant="small" tone="muted">
              {t(isCheckedToday ? 'goals.undoHint' : 'goals.pastDayHint')}
            </Text>
          </View>
        </GoalRingButton>
      </Ruled>
      <Ruled>
        <Heatmap history={history} month={month} onMonthChange={setSelectedMonth} />
      </Ruled>
    </Page>
  );
}

const styles = StyleSheet.create({
  compactStreak: { paddingTop: SPACE.md },
  checkButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  checkLabel: { flex: 1 },
});
