import { StyleSheet } from 'react-native';

import Icon from '@/components/ui/icon';
import Row from '@/components/ui/list/row';
import BreakdownFigures from '@/components/ui/page/breakdown-figures';
import Lines from '@/components/ui/page/lines';
import NoteText from '@/components/ui/page/note-text';
import Page from '@/components/ui/page/page';
import PageHeading from '@/components/ui/page/page-heading';
import Ruled from '@/components/ui/page/ruled';
import WeekRows from '@/components/ui/page/week-rows';
import { OCCASION_ICONS } from '@/constants/occasions';
import { SPACE } from '@/constants/tokens';
import { findDayArrival, isCelebratedOn } from '@/domain/days/arrival';
import { countDay } from '@/domain/days/count';
import type { Day } from '@/domain/records/kinds';
import { useCategory } from '@/hooks/days/use-categories';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import { describeCount, formatMilestone } from '@/services/days/occasion-wording';

import DayBanner from './day-banner';
import DayReminderRow from './day-reminder-row';
import HeroCount from './hero-count';
import MemoryOffer from './memory-offer';
import MilestoneRows from './milestone-rows';
import OccurrenceRows from './occurrence-rows';
import RestartRows from './restart-rows';

export default function DayPage({ day }: { readonly day: Day }) {
  const language = useLanguage();
  const { t } = language;
  const today = useToday();
  const { name: categoryName, color } = useCategory(day.categoryId);
  const count = countDay(day, today);
  const isEvent = day.occasion === 'event';
  const occasionName = isEvent ? null : t(`days.occasions.${day.occasion}`);
  const occasionText = describeCount(language, day, count, today).label ?? occasionName;
  const arrival = findDayArrival(day, today);
  const celebratedArrival = arrival && isCelebratedOn(arrival, today) ? arrival : null;
  // A repeat counts to its next occurrence, so only the caption can name today's milestone.
  const milestone = day.repeat === 'none' ? null : celebratedArrival?.milestone;
  const milestoneText =
    milestone &&
    t('days.card.milestoneToday', { milestone: formatMilestone(language, day, milestone) });
  const caption = [categoryName, milestoneText ?? occasionText].filter(Boolean).join(' · ');
  const hasBanner = day.coverImageId !== null || celebratedArrival !== null;
  const hasWeekRows = count.direction === 'left' && day.occasion !== 'memorial';
  return (
    <Page spine={color} style={[styles.page, hasBanner && styles.withoutSpine]}>
      {hasBanner ? (
        <DayBanner
          day={day}
          count={count}
          caption={caption}
          color={color}
          celebratedArrival={celebratedArrival}
        />
      ) : (
        <>
          <PageHeading title={day.title} caption={caption} color={color}>
            {!isEvent && <Icon name={OCCASION_ICONS[day.occasion]} color={color} />}
          </PageHeading>
          <HeroCount count={count} color={color} />
        </>
      )}
      {arrival && <MemoryOffer arrival={arrival} />}
      {count.direction !== 'today' && <BreakdownFigures from={today} to={count.target} />}
      <OccurrenceRows day={day} count={count} />
      {hasWeekRows && <WeekRows from={today} to={count.target} />}
      <DayReminderRow day={day} />
      <RestartRows day={day} />
      {day.date <= today && <MilestoneRows day={day} />}
      <Ruled>
        {day.note ? <NoteText>{day.note}</NoteText> : null}
        <Lines>
          <Row
            label={t('days.detail.total')}
            value={t(count.direction === 'today' ? 'count.today' : 'count.days', {
              count: count.days,
            })}
          />
        </Lines>
      </Ruled>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: SPACE.xs },
  withoutSpine: { borderLeftWidth: 0 },
});
