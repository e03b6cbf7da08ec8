import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import BigNumber from '@/components/ui/page/big-number';
import Figures from '@/components/ui/page/figures';
import Page from '@/components/ui/page/page';
import PageHeading from '@/components/ui/page/page-heading';
import Ruled from '@/components/ui/page/ruled';
import Loaded from '@/components/ui/screen/loaded';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { monthStart, type IsoDate } from '@/domain/calendar/iso-date';
import type { Goal } from '@/domain/records/kinds';
import { useGoalHistory } from '@/hooks/goals/use-goal-history';
import { useIsCompactLayout } from '@/hooks/goals/use-is-compact-layout';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';

import CheckButton from './check-button';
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
export default function GoalPage({ goal }: { readonly goal: Goal }) {
  const { t, format } = useLanguage();
  const today = useToday();
  const [selectedMonth, setSelectedMonth] = useState<IsoDate>();
  const month = selectedMonth ?? monthStart(today);
  const history = useGoalHistory(goal.id, month);
  const reminderText = goal.reminderTime ? format.time(goal.reminderTime) : t('goals.reminderOff');

  return (
    <Loaded from={history}>
      {({ streak, bestStreak, checkInCount, isCheckedToday, checkedDaysInMonth }) => (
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
            <CheckButton goal={goal} isChecked={isCheckedToday} style={styles.checkButton}>
              <View style={styles.checkLabel}>
                <Text variant="label">
                  {t(isCheckedToday ? 'goals.checkedToday' : 'goals.checkInToday')}
                </Text>
                <Text variant="small" tone="muted">
                  {t(isCheckedToday ? 'goals.undoHint' : 'goals.pastDayHint')}
                </Text>
              </View>
            </CheckButton>
          </Ruled>
          <Ruled>
            <Heatmap
              goal={goal}
              month={month}
              checkedDays={checkedDaysInMonth}
              onMonthChange={setSelectedMonth}
            />
          </Ruled>
        </Page>
      )}
    </Loaded>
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
