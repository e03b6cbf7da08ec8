import { resolveStartDate } from '@/domain/days/edit-date';
import { SORT_GAP } from '@/domain/ordering';
import type { Core } from '@/services/core';
import { requireItem } from '@/services/items/move';
import { saveItem, type ItemEdit } from '@/services/items/save';
import type { Reader } from '@/services/library/reader';

export async function readFirstSortIndex(reader: Reader): Promise<number> {
  const [row] = await reader.all<{ sortIndex: number | null }>(
    "SELECT min(sortIndex) AS sortIndex FROM days WHERE state = 'active' AND pinned = 0",
  );
  return row?.sortIndex ?? 0;
}

/** Saves the editor's changes. A new Day sorts first among the unpinned Days. */
export function saveDay(
  core: Core,
  edit: Pick<ItemEdit<'day'>, 'opened' | 'edited' | 'photos'>,
): Promise<void> {
  return saveItem(core, {
    ...edit,
    kind: 'day',
    async finish(day, tx, isNew) {
      const isDateEdited = day.date !== edit.opened.date || day.yearKnown !== edit.opened.yearKnown;
      return {
        ...day,
        date: isNew || isDateEdited ? resolveStartDate(day) : day.date,
        sortIndex: isNew ? (await readFirstSortIndex(tx)) - SORT_GAP : day.sortIndex,
      };
    },
  });
}

/** Leaves `sortIndex` unchanged, so that unpinning returns the Day to its position. */
export function setDayPinned({ library }: Core, id: string, pinned: boolean): Promise<void> {
  return library.write(async (tx) => {
    const day = await requireItem(tx, { kind: 'day', id });
    await tx.save('day', { ...day, pinned });
  });
}
