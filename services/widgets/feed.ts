import type { IsoDate } from '@/domain/calendar/iso-date';
import { localTime } from '@/domain/calendar/local-time';
import { chunks } from '@/domain/chunks';
import type {
  FeedRequest,
  WidgetChoice,
  WidgetEntry,
  WidgetName,
  WidgetSnapshot,
  WidgetTimeline,
} from '@/domain/widgets/feed';
import { buildSchedule } from '@/domain/widgets/schedule';
import type { Core } from '@/services/core';
import { yieldToScreen } from '@/services/time';

import { listChoiceBuilders } from './choices';
import { prepareCovers } from './covers';
import { LIST_BUILDERS, type ListContext } from './lists';
import { memoizeLanguage } from './memoized-language';
import { readFeedRecords, type FeedRecords } from './records';
import { buildResources } from './resources';

const ENTRIES_PER_TASK = 3;
const CHOICES_PER_TASK = 15;
/** A Goal's choice computes a summary for every entry. */
const GOAL_CHOICES_PER_TASK = 1;

async function yieldIfActive({ ports }: Core) {
  // In the background nothing paints.
  if (ports.lifecycle.presence() === 'active') await yieldToScreen();
}

/** Without lookahead only the leading Days can be drawn, which bounds a headless task's decoding. */
function listCoverIds(
  records: FeedRecords,
  today: IsoDate,
  { lookahead, rowLimit, selectedIds }: FeedRequest,
) {
  const pinnedCount = records.days.filter(({ pinned }) => pinned).length;
  const limit = lookahead > 0 ? Infinity : pinnedCount + rowLimit;
  const shownDays = records
    .rankDays(today)
    .filter(({ day }, index) => index < limit || selectedIds.includes(day.id));
  return new Set(shownDays.flatMap(({ day }) => day.coverImageId ?? []));
}

/** Builds the entries of `name` from now until `lookahead` is exhausted. */
export async function buildTimeline(
  core: Core,
  name: WidgetName,
  request: FeedRequest,
): Promise<WidgetTimeline> {
  const { lookahead, rowLimit, goalLimit, selectedIds, needsChoices } = request;
  const { zone } = core.time;
  const now = core.time.now();
  const records = await readFeedRecords(core, name);
  const covers = await prepareCovers(
    core,
    listCoverIds(records, localTime(now, zone).date, request),
  );
  const resources = buildResources(core, name);
  const language = memoizeLanguage(core.language());
  const targets = records.moments.map(({ targetAt }) => Date.parse(targetAt));
  const { changeTimes, expiresAt } = buildSchedule({ now, zone, targets, lookahead });
  const itemLimit = name === 'GoalsWidget' ? goalLimit : rowLimit;

  function createContext(startsAt: number): ListContext {
    return {
      language,
      zone,
      covers,
      categoryColors: records.categoryColors,
      now: startsAt,
      today: localTime(startsAt, zone).date,
      isFallback: startsAt === expiresAt,
      rowLimit,
      isIncluded: (id, index) => index < itemLimit || selectedIds.includes(id),
    };
  }

  function buildEntry(context: ListContext): WidgetEntry {
    const { today, isFallback } = context;
    const list = LIST_BUILDERS[name](records, context);
    return {
      startsAt: context.now,
      content: { ...resources, ...list, ...(!isFallback && { today }) },
    };
  }

  const currentContext = createContext(now);
  const laterContexts = changeTimes.map(createContext);
  const fallbackContext = createContext(expiresAt);

  const entries: [WidgetEntry, ...WidgetEntry[]] = [buildEntry(currentContext)];
  let previousJson = JSON.stringify(entries[0].content);
  for (const batch of chunks(laterContexts, ENTRIES_PER_TASK)) {
    await yieldIfActive(core);
    for (const entry of batch.map(buildEntry)) {
      // WidgetKit renders every entry in advance, so an unchanged one only costs memory.
      const json = JSON.stringify(entry.content);
      if (json !== previousJson) entries.push(entry);
      previousJson = json;
    }
  }

  const fallback = buildEntry(fallbackContext);

  const choices: WidgetChoice[] = [];
  if (needsChoices && name !== 'OverviewWidget') {
    const builders = listChoiceBuilders(
      records,
      [currentContext, ...laterContexts, fallbackContext],
      [...entries, fallback],
    );
    const batchSize = name === 'GoalsWidget' ? GOAL_CHOICES_PER_TASK : CHOICES_PER_TASK;
    for (const batch of chunks(builders, batchSize)) {
      await yieldIfActive(core);
      choices.push(...batch.map((buildChoice) => buildChoice()));
    }
  }
  return { entries, fallback, choices };
}

/** Builds the current snapshot of `name` without the item limit. */
export async function buildFullSnapshot(core: Core, name: WidgetName): Promise<WidgetSnapshot> {
  const records = await readFeedRecords(core, name);
  const context: ListContext = {
    language: memoizeLanguage(core.language()),
    zone: core.time.zone,
    covers: new Map(),
    categoryColors: records.categoryColors,
    now: core.time.now(),
    today: core.time.today(),
    isFallback: false,
    rowLimit: Infinity,
    isIncluded: () => true,
  };
  return LIST_BUILDERS[name](records, context).items;
}
