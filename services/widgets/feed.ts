import { localTime } from '@/domain/calendar/local-time';
import { chunks } from '@/domain/chunks';
import type {
  FeedRequest,
  WidgetEntry,
  WidgetName,
  WidgetSnapshot,
  WidgetTimeline,
} from '@/domain/widgets/feed';
import { buildSchedule } from '@/domain/widgets/schedule';
import type { Core } from '@/services/core';
import { yieldToScreen } from '@/services/time';

import { LIST_BUILDERS, type ListContext } from './lists';
import { memoizeLanguage } from './memoized-language';
import { readFeedRecords } from './records';
import { buildResources } from './resources';

const ITEM_LIMIT = 20;
const ENTRIES_PER_TASK = 3;

/** Builds the entries of `name` from now until `lookahead` is exhausted. */
export async function buildTimeline(
  core: Core,
  name: WidgetName,
  { lookahead, selectedIds }: FeedRequest,
): Promise<WidgetTimeline> {
  const records = await readFeedRecords(core, name);
  const resources = buildResources(core, name);
  const language = memoizeLanguage(core.language());
  const { zone } = core.time;
  const now = core.time.now();
  const targets = records.moments.map(({ targetAt }) => Date.parse(targetAt));
  const { changeTimes, expiresAt } = buildSchedule({ now, zone, targets, lookahead });

  function buildEntry(startsAt: number): WidgetEntry {
    const list = LIST_BUILDERS[name](records, {
      language,
      zone,
      now: startsAt,
      today: localTime(startsAt, zone).date,
      isFallback: startsAt === expiresAt,
      isIncluded: (id, index) => index < ITEM_LIMIT || selectedIds.includes(id),
    });
    return { startsAt, content: { ...resources, ...list } };
  }

  const entries: [WidgetEntry, ...WidgetEntry[]] = [buildEntry(now)];
  let previousJson = JSON.stringify(entries[0].content);
  for (const batch of chunks(changeTimes, ENTRIES_PER_TASK)) {
    // In the background nothing paints.
    if (core.ports.lifecycle.presence() === 'active') await yieldToScreen();
    for (const entry of batch.map(buildEntry)) {
      // WidgetKit renders every entry in advance, so an unchanged one only costs memory.
      const json = JSON.stringify(entry.content);
      if (json !== previousJson) entries.push(entry);
      previousJson = json;
    }
  }
  return { entries, fallback: buildEntry(expiresAt) };
}

/** Builds the current snapshot of `name` without the item limit. */
export async function buildFullSnapshot(core: Core, name: WidgetName): Promise<WidgetSnapshot> {
  const records = await readFeedRecords(core, name);
  const context: ListContext = {
    language: memoizeLanguage(core.language()),
    zone: core.time.zone,
    now: core.time.now(),
    today: core.time.today(),
    isFallback: false,
    isIncluded: () => true,
  };
  return LIST_BUILDERS[name](records, context).items;
}
