import { HOUR_MS, SECOND_MS } from '@/constants/time';
import { ACCENTS } from '@/constants/tokens';
import { addDays, type IsoDate } from '@/domain/calendar/iso-date';
import { isoInstant } from '@/domain/calendar/local-time';
import { toLunar } from '@/domain/lunar/lunar-date';
import { KINDS, type Kind } from '@/domain/records/kinds';

import type { Seed } from './seed';
import { SAMPLE_SIZES, type SampleSize } from './sizes';
import {
  CATEGORY_NAMES,
  DAY_OCCASIONS,
  DAY_TITLES,
  GOALS,
  MOMENT_TITLES,
  SENTENCES,
} from './words';

const TEN_YEARS = 3650;
/** The oldest entries are linked to the birthday, so that it has memories at every size. */
const LINKED_ENTRY_COUNT = 5;
const FIRST_MOMENTS_HOURS = [0.4, 15.3, 228.7, -2.7];

function sampleId(kind: Kind, index: number): string {
  return `5a3b1e00-0000-4000-800${KINDS.indexOf(kind)}-${String(index).padStart(12, '0')}`;
}

/** A Lehmer generator with a fixed seed: whole numbers below `bound`. */
function createDice() {
  let state = 20_270_107;
  return (bound: number) => (state = (state * 48_271) % 2_147_483_647) % bound;
}

const times = <Value>(length: number, make: (index: number) => Value) =>
  Array.from({ length }, (_, index) => make(index));
const cycle = <Value>(values: readonly Value[], index: number) => values[index % values.length]!;

function numbered(titles: readonly string[], index: number): string {
  const round = Math.floor(index / titles.length);
  return round === 0 ? cycle(titles, index) : `${cycle(titles, index)} ${round + 1}`;
}

function lunarBirthday(date: IsoDate) {
  const { month, day, leap } = toLunar(date)!;
  return {
    date,
    repeat: 'yearly',
    isLunar: true,
    lunarMonth: month,
    lunarDay: day,
    lunarLeap: leap,
  } as const;
}

/** The same library for the same size and time. No Goal is checked today. */
export function generateSample(size: SampleSize, today: IsoDate, now: number): Seed {
  const count = SAMPLE_SIZES[size];
  const roll = createDice();
  const photos = times(count.photos, (index) => ({ id: sampleId('photo', index) }));
  const unusedPhotos = photos.map(({ id }) => id);

  const days = times(count.days, (index) => ({
    id: sampleId('day', index),
    title: numbered(DAY_TITLES, index),
    occasion: DAY_OCCASIONS[cycle(DAY_TITLES, index)] ?? 'event',
    ...(index % 3 === 1
      ? lunarBirthday(addDays(today, -roll(8 * TEN_YEARS)))
      : {
          date: addDays(
            today,
            index % 3 === 0 ? 10 + (roll(1 + index * 40) % 900) : -roll(TEN_YEARS),
          ),
        }),
    categoryId: index % 5 === 4 ? null : sampleId('category', (index * 3) % CATEGORY_NAMES.length),
    coverImageId:
      index % 3 !== 1 && (index < 6 || index % 10 === 0) ? (unusedPhotos.shift() ?? null) : null,
    note: index % 4 === 0 ? 'The tickets are in the blue folder.' : null,
    reminderOffsets: index % 2 === 0 ? [0, 3] : [0],
    pinned: index === 0,
  }));

  const moments = times(count.moments, (index) => {
    const hours = FIRST_MOMENTS_HOURS[index] ?? roll(20_000) - 15_000;
    const target = Math.round((now + hours * HOUR_MS) / SECOND_MS) * SECOND_MS;
    return {
      id: sampleId('moment', index),
      title: numbered(MOMENT_TITLES, index),
      targetAt: isoInstant(target),
      startedAt: isoInstant(Math.min(now, target) - (1 + index * 30) * HOUR_MS),
    };
  });

  const histories = times(count.goals, (index) => {
    let back = 0;
    return times(count.checkIns / count.goals, (nth) => {
      // The first Goal never misses a day, which is the worst case for a streak.
      back += nth > 0 && index > 0 && roll(6) === 0 ? 2 + roll(2) : 1;
      return { goalId: sampleId('goal', index), day: addDays(today, -back) };
    });
  });

  const goals = histories.map((history, index) => ({
    ...cycle(GOALS, index),
    id: sampleId('goal', index),
    title: numbered(
      GOALS.map(({ title }) => title),
      index,
    ),
    startDate: history.at(-1)?.day ?? today,
  }));

  const entries = times(count.entries, (index) => ({
    id: sampleId('entry', index),
    date: addDays(today, -Math.floor(index * Math.min(73, TEN_YEARS / count.entries))),
    text: times(1 + roll(6), (nth) => cycle(SENTENCES, index + nth * 4)).join(' '),
    photoIds: unusedPhotos.splice(0, cycle([4, 2, 0, 1, 0, 0, 1, 0], index)),
    dayId: index >= count.entries - LINKED_ENTRY_COUNT ? sampleId('day', 1) : null,
  }));

  const categories = CATEGORY_NAMES.map((name, index) => ({
    id: sampleId('category', index),
    name,
    color: cycle(ACCENTS, index).light,
  }));

  return { categories, photos, days, moments, goals, entries, checkIns: histories.flat() };
}
