// How long each item has been in the Trash. None of it syncs, so a wrong clock affects one device.
import { ITEM_KINDS, type ItemKind, type ItemRef } from '@/domain/records/kinds';
import { parseStoredTime } from '@/domain/stored-value';
import { countRemainingDays, isBackdated, type TrashPeriod } from '@/domain/trash-retention';
import type { Reader } from '@/services/library/reader';
import { advanceRetentionClock } from '@/services/library/retention-clock';
import { TABLES } from '@/services/library/tables';
import type { Transaction } from '@/services/library/transaction';

import { MOVED_AT } from './summaries';

/** The latest time at which this device knew of every item in the Trash. */
const CHECKED_AT_KEY = 'trash.checkedAt';

/** The SQL condition for a trashed item that has not expired. */
export const IS_IN_TRASH = `(state = 'trashed' AND NOT EXISTS (
  SELECT 1 FROM trash_periods WHERE itemId = id AND movedAt = ${MOVED_AT} AND isExpired))`;

export interface ItemTrashPeriod extends TrashPeriod, ItemRef {
  readonly isExpired: boolean;
}

interface PeriodRow extends Pick<ItemTrashPeriod, 'id' | 'trashedAt' | 'countedMs'> {
  readonly isBackdated: number | null;
  readonly isExpired: number | null;
}

async function readCheckedAt(reader: Reader): Promise<number> {
  return parseStoredTime(await reader.meta(CHECKED_AT_KEY)) ?? 0;
}

/** The period of every trashed item of `kind`, expired ones included. */
export async function readTrashPeriods(reader: Reader, kind: ItemKind): Promise<ItemTrashPeriod[]> {
  const rows = await reader.all<PeriodRow>(
    `SELECT id, ${MOVED_AT} AS trashedAt, isBackdated, isExpired,
       coalesce(max(0, elapsedMs - startedAtMs), 0) AS countedMs
     FROM ${TABLES[kind]}
     LEFT JOIN trash_periods ON itemKind = ? AND itemId = id AND movedAt = ${MOVED_AT}
     LEFT JOIN retention_clocks ON name = 'trash'
     WHERE state = 'trashed'`,
    [kind],
  );
  if (rows.length === 0) return [];
  const checkedAt = await readCheckedAt(reader);
  return rows.map((row) => ({
    ...row,
    kind,
    isBackdated: Boolean(row.isBackdated ?? isBackdated(row.trashedAt, checkedAt)),
    isExpired: Boolean(row.isExpired),
  }));
}

export async function recordTrashCheck(tx: Transaction): Promise<void> {
  const checkedAt = await readCheckedAt(tx);
  await tx.setMeta(CHECKED_AT_KEY, String(Math.max(checkedAt, tx.author.now)));
}

/** Call when items that were trashed long ago are expected, so that they do not look backdated. */
export function clearTrashCheck(tx: Transaction): Promise<void> {
  return tx.setMeta(CHECKED_AT_KEY, null);
}

/** Hides expired items without erasing them, and shows them again if the date is corrected. */
export async function updateTrashPeriods(tx: Transaction): Promise<void> {
  const { elapsedMs } = await advanceRetentionClock(tx, 'trash');
  const hasExpired = (period: TrashPeriod) => countRemainingDays(period, tx.author.now) === 0;
  const periods: ItemTrashPeriod[] = [];
  for (const kind of ITEM_KINDS) {
    const stored = await readTrashPeriods(tx, kind);
    for (const period of stored) periods.push({ ...period, isExpired: hasExpired(period) });
    const changedIds = stored
      .filter((period) => period.isExpired !== hasExpired(period))
      .map(({ id }) => id);
    if (changedIds.length === 0) continue;
    // Rewritten unchanged, so that the `changed` event refreshes the queries that show them.
    const items = await tx.getMany(kind, changedIds);
    await tx.writeRecords(kind, [...items.values()], { enqueueUpload: false });
  }
  await tx.run('DELETE FROM trash_periods');
  await tx.run(
    `INSERT INTO trash_periods (itemKind, itemId, movedAt, startedAtMs, isBackdated, isExpired)
     SELECT value ->> 'kind', value ->> 'id', value ->> 'trashedAt', ? - (value ->> 'countedMs'),
       value ->> 'isBackdated', value ->> 'isExpired' FROM json_each(?)`,
    [elapsedMs, JSON.stringify(periods)],
  );
}
