import {
  dateOfOrdinal,
  dateParts,
  dayOrdinal,
  monthEnd,
  type IsoDate,
} from '@/domain/calendar/iso-date';
import { instantAt, isoInstant, localTime } from '@/domain/calendar/local-time';
import { DAY_MS } from '@/constants/time';
import { countDay } from '@/domain/days/count';
import { isCompletedOn } from '@/domain/goals/requirement';
import type { KindedItem, Moment } from '@/domain/records/kinds';

import type { Core } from './core';
import { readOccurrences, readSortedDays } from './days/list';
import { readHistories } from './goals/history';
import { readActiveGoals } from './goals/summaries';

const ACTIVE = "WHERE state = 'active'";
const OF_ACTIVE_GOALS = `FROM check_ins WHERE goalId IN (SELECT id FROM goals ${ACTIVE})`;

export type ItemsByDate = Readonly<Partial<Record<IsoDate, readonly KindedItem[]>>>;

function dateOfMoment({ time }: Core, { targetAt }: Pick<Moment, 'targetAt'>): IsoDate {
  return localTime(Date.parse(targetAt), time.zone).date;
}

/** The active items on each date of the month that starts on `first`. A Goal stands on its checked days. */
export function readMonthItems(core: Core, first: IsoDate): Promise<ItemsByDate> {
  const last = monthEnd(first);
  const dayBefore = isoInstant(instantAt(first, '00:00', core.time.zone) - DAY_MS);
  const byDate: Partial<Record<IsoDate, KindedItem[]>> = {};
  const place = (date: IsoDate, item: KindedItem) => (byDate[date] ??= []).push(item);

  return core.library.read(async (reader) => {
    const occurrences = await readOccurrences(reader, first, last);
    const days = await reader.getMany(
      'day',
      occurrences.map(({ day }) => day.id),
    );
    for (const { day, dates } of occurrences) {
      for (const date of dates) place(date, { kind: 'day', item: days.get(day.id)! });
    }
    for (const item of await reader.select(
      'moment',
      `${ACTIVE} AND targetAt > ? AND date(targetAt, '-1 day') <= ? ORDER BY targetAt`,
      [dayBefore, last],
    )) {
      const date = dateOfMoment(core, item);
      if (date >= first && date <= last) place(date, { kind: 'moment', item });
    }
    for (const item of await reader.select('entry', `${ACTIVE} AND date BETWEEN ? AND ?`, [
      first,
      last,
    ])) {
      place(item.date, { kind: 'entry', item });
    }
    const histories = await readHistories(reader, await readActiveGoals(reader), first, last);
    for (let ordinal = dayOrdinal(first); ordinal <= dayOrdinal(last); ordinal++) {
      const date = dateOfOrdinal(ordinal);
      for (const history of histories) {
        if (isCompletedOn(history, ordinal)) place(date, { kind: 'goal', item: history.goal });
      }
    }
    return byDate;
  });
}

/** This year, the next, and every year in which an active item starts, falls or next repeats. */
export function readYearsWithItems(core: Core): Promise<number[]> {
  const today = core.time.today();
  return core.library.read(async (reader) => {
    const { entries } = await readSortedDays(reader, { sort: 'own', today });
    const days = entries.map(({ day }) => day);
    const moments = await reader.all<{ targetAt: string }>(
      `SELECT targetAt FROM moments ${ACTIVE}`,
    );
    const written = await reader.all<{ year: string }>(
      `SELECT substr(date, 1, 4) AS year FROM entries ${ACTIVE}
       UNION SELECT substr(day, 1, 4) ${OF_ACTIVE_GOALS}`,
    );
    const dates = [
      today,
      ...days.filter(({ yearKnown }) => yearKnown).map(({ date }) => date),
      ...days.map((day) => countDay(day, today).target),
      ...moments.map((moment) => dateOfMoment(core, moment)),
    ];
    const years = [
      dateParts(today).year + 1,
      ...dates.map((date) => dateParts(date).year),
      ...written.map(({ year }) => +year),
    ];
    return [...new Set(years)].sort((one, other) => one - other);
  });
}
