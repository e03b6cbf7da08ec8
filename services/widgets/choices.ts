import { addDays, daysBetween, type IsoDate } from '@/domain/calendar/iso-date';
import { localTime } from '@/domain/calendar/local-time';
import { countDay } from '@/domain/days/count';
import type { DaySummary } from '@/domain/days/list';
import type { MomentSummary } from '@/domain/moments/list-order';
import type { WidgetChoice } from '@/domain/widgets/feed';

import { buildDayItem, buildMomentItem, type EntryContext } from './items';
import type { FeedRecords } from './records';

/** From this distance to a target, the wording differs only in its number. */
const STABLE_WORDING_DAYS = 2;

/** `contexts` has one element for each entry of the timeline, and ends with the fallback. */
function buildDayStates(day: DaySummary, contexts: readonly EntryContext[]) {
  const states = [];
  let nextChange: IsoDate | null = '';
  for (const context of contexts) {
    const { today, isFallback } = context;
    if (!isFallback && (nextChange === null || today < nextChange)) continue;
    const { target } = countDay(day, today);
    const item = buildDayItem({ day, target }, context);
    // The headline of a count-up has an age, which would go out of date.
    const title = target < today ? day.title : item.title;
    states.push({ startsAt: context.now, item: { ...item, title } });
    nextChange = daysBetween(target, today) >= STABLE_WORDING_DAYS ? null : addDays(target, -1);
  }
  return states;
}

function buildMomentStates(
  moment: MomentSummary,
  date: IsoDate,
  contexts: readonly EntryContext[],
) {
  const firstChange = addDays(date, -1);
  const lastChange = addDays(date, STABLE_WORDING_DAYS);
  return contexts
    .filter(
      ({ today, isFallback }, index) =>
        index === 0 || isFallback || (today >= firstChange && today <= lastChange),
    )
    .map((context) => ({ startsAt: context.now, item: buildMomentItem(moment, context) }))
    .filter(
      ({ item }, index, states) => JSON.stringify(item) !== JSON.stringify(states[index - 1]?.item),
    );
}

/** Returns a function for each item in `records` that builds its choice, so that callers can batch. */
export function listChoiceBuilders(
  { days, moments, goalHistories }: FeedRecords,
  contexts: readonly [EntryContext, ...EntryContext[]],
): (() => WidgetChoice)[] {
  const [{ language, zone }] = contexts;
  const sources = [
    ...days.map((day) => ({
      record: day,
      date: day.date,
      buildStates: () => buildDayStates(day, contexts),
    })),
    ...moments
      .map((moment) => {
        const { date } = localTime(Date.parse(moment.targetAt), zone);
        return {
          record: moment,
          date,
          buildStates: () => buildMomentStates(moment, date, contexts),
        };
      })
      .reverse(),
    // A Goal changes daily, so the entries hold it.
    ...goalHistories.map(({ goal }) => ({
      record: goal,
      date: goal.startDate,
      buildStates: () => [],
    })),
  ];
  const automatic = { label: language.t('widgets.picker.automatic'), states: [] };
  const usedLabels = new Set([automatic.label]);
  const builders = sources.map(({ record: { id, title }, date, buildStates }) => {
    let label = usedLabels.has(title)
      ? `${title} · ${language.format.date(date, 'medium')}`
      : title;
    for (let suffix = 2; usedLabels.has(label); suffix++) label = `${title} (${suffix})`;
    usedLabels.add(label);
    return () => ({ id, label, states: buildStates() });
  });
  return [() => automatic, ...builders];
}
