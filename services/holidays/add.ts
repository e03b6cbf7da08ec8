import { v5 as uuidV5 } from 'uuid';

import { HOLIDAYS, type Holiday } from '@/domain/holidays/catalogue';
import { listUpcomingHolidays } from '@/domain/holidays/schedule';
import { SORT_GAP } from '@/domain/ordering';
import { DEFAULT_DAY } from '@/domain/records/defaults';
import { ACTIVE } from '@/domain/records/items';
import type { Unstamped } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { readFirstSortIndex } from '@/services/days/save';
import type { Reader } from '@/services/library/reader';

const HOLIDAY_ID_NAMESPACE = '3c8a51f6-7d24-4e9b-b0c3-95e1a7d2f648';

/** The same on every device, so that sync never duplicates a holiday. */
export function deriveHolidayId(holiday: Holiday): string {
  return uuidV5(holiday, HOLIDAY_ID_NAMESPACE);
}

/** The holidays that exist as active Days. */
export async function readAddedHolidays(reader: Reader): Promise<Holiday[]> {
  const idEntries = HOLIDAYS.map((holiday) => ({ holiday, id: deriveHolidayId(holiday) }));
  const days = await reader.getMany(
    'day',
    idEntries.map(({ id }) => id),
  );
  return idEntries
    .filter(({ id }) => days.get(id)?.state === 'active')
    .map(({ holiday }) => holiday);
}

/**
 * Adds `holidays` as Days at the top of the list, soonest first. One that is in the Archive or the
 * Trash becomes active with its edits. Returns the ids, or none if Archive Lock's prompt is cancelled.
 */
export async function addHolidays(
  core: Core,
  holidays: readonly Holiday[],
  categoryId: string | null = null,
): Promise<string[]> {
  const { t } = core.language();
  const newDays = listUpcomingHolidays(holidays, core.time.today()).map(
    ({ holiday, schedule }): Unstamped<'day'> => ({
      ...DEFAULT_DAY,
      ...schedule,
      id: deriveHolidayId(holiday),
      title: t(`holidays.names.${holiday}`),
      occasion: 'holiday',
      yearKnown: false,
    }),
  );
  const ids = newDays.map(({ id }) => id);

  const saveDays = () =>
    core.library.write(async (tx) => {
      const storedDays = await tx.getMany('day', ids);
      const days = newDays.map((day) => storedDays.get(day.id) ?? day);
      const firstSortIndex = await readFirstSortIndex(tx);
      await tx.saveAll(
        'day',
        days.map((day, index) => ({
          ...day,
          ...ACTIVE,
          categoryId: categoryId ?? day.categoryId,
          sortIndex: firstSortIndex - (days.length - index) * SORT_GAP,
        })),
      );
    });
  return (await core.lock.authenticateOnRefusal(saveDays)) === 'cancelled' ? [] : ids;
}
