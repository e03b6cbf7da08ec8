import { addDays, daysBetween, type IsoDate } from '@/domain/calendar/iso-date';
import { localTime } from '@/domain/calendar/local-time';
import { countDay } from '@/domain/days/count';
import type { DaySummary } from '@/domain/days/list';
import { computeOccasionAge } from '@/domain/days/occasion-age';
import { nextOccurrence } from '@/domain/days/occurrences';
import { toYearlySchedule } from '@/domain/days/anniversary';
import type { GoalHistory } from '@/domain/goals/history';
import { summarizeGoal } from '@/domain/goals/summary';
import type { MomentSummary } from '@/domain/moments/list-order';
import type { WidgetChoice, WidgetEntry, WidgetItem } from '@/domain/widgets/feed';

import { buildDayItem, buildGoalItem, buildMomentItem, type EntryContext } from './items';
import type { FeedRecords } from './records';

/** From this distance to a target, the wording differs only in its number. */
const STABLE_WORDING_DAYS = 2;

const AUTOMATIC_CHOICE_ID = 'automatic';

interface ItemState {
  readonly startsAt: number;
  readonly item: WidgetItem;
}

/** Returns the first date on which more than the number may differ from `today`. */
function findNextWordingChange(day: DaySummary, target: IsoDate, today: IsoDate) {
  if (daysBetween(target, today) < STABLE_WORDING_DAYS) return addDays(target, -1);
  const tomorrow = addDays(today, 1);
  const age = computeOccasionAge(day, today);
  // An anniversary and an infant's age are both valid for one day.
  if (age && age.type !== 'years') return tomorrow;
  return nextOccurrence(toYearlySchedule(day), tomorrow);
}

/** `contexts` has one element for each entry of the timeline, and ends with the fallback. */
function buildDayStates(day: DaySummary, contexts: readonly EntryContext[]) {
  const states: ItemState[] = [];
  let nextChange: IsoDate | null = '';
  for (const context of contexts) {
    const { today, isFallback } = context;
    if (!isFallback && (nextChange === null || today < nextChange)) continue;
    const { target } = countDay(day, today);
    states.push({ startsAt: context.now, item: buildDayItem({ day, target }, context) });
    nextChange = findNextWordingChange(day, target, today);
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

function buildGoalStates(history: GoalHistory, contexts: readonly EntryContext[]) {
  const states: ItemState[] = [];
  let previousJson = '';
  for (const context of contexts) {
    const item = buildGoalItem(summarizeGoal(history, context.today), context);
    const json = JSON.stringify({ ...item, targetISO: undefined });
    if (context.isFallback || json !== previousJson) states.push({ startsAt: context.now, item });
    previousJson = json;
  }
  return states;
}

function isInEveryEntry(id: string, entries: readonly WidgetEntry[]): boolean {
  return entries.every(({ content }) => content.items.some((item) => item.id === id));
}

function splitItem({ id, kind, icon, symbol, color, cover, ...wording }: WidgetItem) {
  return { identity: { id, kind, icon, symbol, color, cover }, wording };
}

/** Stores the fields that all states share only once. */
function buildChoice(id: string, label: string, states: readonly ItemState[]): WidgetChoice {
  return {
    id,
    label,
    identity: states[0] && splitItem(states[0].item).identity,
    states: states.map(({ startsAt, item }) => ({ startsAt, wording: splitItem(item).wording })),
  };
}

/** Returns a function for each item in `records` that builds its choice, so that callers can batch. */
export function listChoiceBuilders(
  { days, moments, goalHistories }: FeedRecords,
  contexts: readonly [EntryContext, ...EntryContext[]],
  entries: readonly WidgetEntry[],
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
    ...goalHistories.map((history) => ({
      record: history.goal,
      date: history.goal.startDate,
      buildStates: () =>
        isInEveryEntry(history.goal.id, entries) ? [] : buildGoalStates(history, contexts),
    })),
  ];
  const automatic = {
    id: AUTOMATIC_CHOICE_ID,
    label: language.t('widgets.picker.automatic'),
    isAutomatic: true,
    states: [],
  };
  const usedLabels = new Set([automatic.label]);
  const builders = sources.map(({ record: { id, title }, date, buildStates }) => {
    let label = usedLabels.has(title)
      ? `${title} · ${language.format.date(date, 'medium')}`
      : title;
    for (let suffix = 2; usedLabels.has(label); suffix++) label = `${title} (${suffix})`;
    usedLabels.add(label);
    return () => buildChoice(id, label, buildStates());
  });
  return [() => automatic, ...builders];
}
