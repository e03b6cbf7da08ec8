import { StyleSheet, View } from 'react-native';

import ItemSwipeRow from '@/components/ui/list/item-swipe-row';
import BigNumber from '@/components/ui/page/big-number';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import { updateRecentCheckIns } from '@/domain/goals/check-in-changes';
import { streakOn } from '@/domain/goals/streak';
import { usePendingCheckIns } from '@/hooks/goals/use-check-ins';
import { useIsCompactLayout } from '@/hooks/goals/use-is-compact-layout';
import type { RecentDay } from '@/hooks/goals/use-recent-days';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import type { GoalSummary } from '@/services/goals/summaries';
import { streakText } from '@/services/language/wording';

import CheckButton, { CHECK_BUTTON_SIZE } from './check-button';
import RecentDots from './recent-dots';

const CHECK_COLUMN_WIDTH = CHECK_BUTTON_SIZE + SPACE.md;

interface Props {
  readonly goalSummary: GoalSummary;
  readonly recentDays: readonly RecentDay[];
}

export default function GoalRow({ goalSummary, recentDays }: Props) {
  const { goal } = goalSummary;
  const language = useLanguage();
  const { t, format } = language;
  const today = useToday();
  const isCompact = useIsCompactLayout(goal.title);
  const isTitleAbove = useIsNarrowLayout();
  const recent = updateRecentCheckIns(goalSummary.recent, usePendingCheckIns(goal.id));

  const streak = streakOn(recent, today);
  const isChecked = recent.days.includes(today);
  const checkedCount = recentDays.filter(({ date }) => recent.days.includes(date)).length;
  const futureStartText =
    goal.startDate > today
      ? t('goals.startsOn', { date: format.date(goal.startDate, 'medium') })
      : null;
  const label = [
    goal.title,
    streakText(language, streak),
    t(isChecked ? 'goals.checkedToday' : 'goals.notCheckedToday'),
    futureStartText ?? t('goals.recentSummary', { checkedCount }),
  ].join(', ');

  return (
    <ItemSwipeRow
      kind="goal"
      id={goal.id}
      title={goal.title}
      label={label}
      controls={
        <CheckButton
          goal={goal}
          isChecked={isChecked}
          style={[styles.checkButton, isTitleAbove ? styles.belowTitle : styles.fullHeight]}
        />
      }
    >
      <Page style={styles.page}>
        <View style={styles.summary}>
          <Text variant="heading" style={isTitleAbove && styles.titleAbove}>
            {goal.title}
          </Text>
          {isCompact && (
            <Text variant="label" tone="accent">
              {streakText(language, streak)}
            </Text>
          )}
          {futureStartText ? (
            <Text variant="small" tone="muted">
              {futureStartText}
            </Text>
          ) : (
            <RecentDots recentDays={recentDays} checkedDays={recent.days} />
          )}
        </View>
        {!isCompact && (
          <BigNumber value={format.number(streak)} caption={t('count.streakCaption')} />
        )}
      </Page>
    </ItemSwipeRow>
  );
}

const styles = StyleSheet.create({
  page: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.lg + CHECK_COLUMN_WIDTH,
  },
  summary: { flex: 1, gap: SPACE.xs },
  titleAbove: { marginLeft: -CHECK_COLUMN_WIDTH },
  checkButton: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    paddingLeft: SIZE.spine + SPACE.lg,
    paddingRight: SPACE.sm,
  },
  // The target covers the row's full height, so a near miss does not open the detail.
  fullHeight: { top: 0 },
  belowTitle: { paddingVertical: SPACE.lg },
});
