// How long each item has been in the Trash. None of it syncs, so a wrong clock affects one device.
import { ITEM_KINDS } from '@/domain/records/kinds';
import { parseStoredTime } from '@/domain/stored-value';
import { countRemainingDays, isBackdated, type TrashPeriod } from '@/domain/trash-retention';
import type { Core } from '@/services/core';
import type { Reader } from '@/services/library/reader';
import { advanceRetentionClock } from '@/services/library/retention-clock';
import { TABLES } from '@/services/library/tables';
import type { Transaction } from '@/services/library/transaction';

import { MOVED_AT } from './summaries';

/** The latest time at which this device knew of every item in the Trash. */
const CHECKED_AT_KEY = 'trash.checkedAt';

export const PERIODS_PER_STEP = 500;
const AFTER_ALL_INSTANTS = '~';

/** The SQL condition for a trashed item that has not expired. */
export const IS_IN_TRASH = `(state = 'trashed'
  AND ${MOVED_AT} NOT IN (SELECT movedAt FROM trash_periods WHERE isExpired))`;

/** Shared by the items that were trashed at the same instant. */
interface StoredTrashPeriod extends TrashPeriod {
  readonly isExpired: boolean;
}

interface PeriodRow extends Pick<TrashPeriod, 'trashedAt' | 'countedMs'> {
  readonly isBackdated: number | null;
  readonly isExpired: number | null;
}

async function readCheckedAt(reader: Reader): Promise<number> {
  return parseStoredTime(await reader.meta(CHECKED_AT_KEY)) ?? 0;
}

/** The period of each of `instants`. One that is not stored yet starts now. */
export async function readTrashPeriods(
  reader: Reader,
  instants: readonly string[],
): Promise<StoredTrashPeriod[]> {
  if (instants.length === 0) return [];
  const rows = await reader.all<PeriodRow>(
    `SELECT value AS trashedAt, isBackdated, isExpired,
       coalesce(max(0, elapsedMs - startedAtMs), 0) AS countedMs
     FROM json_each(?)
     LEFT JOIN trash_periods ON movedAt = value
     LEFT JOIN retention_clocks ON name = 'trash'`,
    [JSON.stringify(instants)],
  );
  const checkedAt = await readCheckedAt(reader);
  return rows.map((row) => ({
    ...row,
    isBackdated: Boolean(row.isBackdated ?? isBackdated(row.trashedAt, checkedAt)),
    isExpired: Boolean(row.isExpired),
  }));
}

/** The next periods of trashed items, expired ones included, in order of `trashedAt`. */
async function readNextPeriods(reader: Reader, afterInstant: string) {
  const selects = ITEM_KINDS.map(
    (kind) => `SELECT DISTINCT ${MOVED_AT} AS movedAt FROM ${TABLES[kind]}
      WHERE state = 'trashed' AND movedAt > ?1`,
  );
  const rows = await reader.all<{ movedAt: string }>(
    `${selects.join(' UNION ')} ORDER BY movedAt LIMIT ${PERIODS_PER_STEP}`,
    [afterInstant],
  );
  const instants = rows.map(({ movedAt }) => movedAt);
  return readTrashPeriods(reader, instants);
}

export async function recordTrashCheck(tx: Transaction): Promise<void> {
  const checkedAt = await readCheckedAt(tx);
  await tx.setMeta(CHECKED_AT_KEY, String(Math.max(checkedAt, tx.author.now)));
}

/** Call when items that were trashed long ago are expected, so that they do not look backdated. */
export function clearTrashCheck(tx: Transaction): Promise<void> {
  return tx.setMeta(CHECKED_AT_KEY, null);
}

/** Stores the periods that follow `afterInstant`, and removes those among them that have no item. */
async function updateNextPeriods(tx: Transaction, afterInstant: string) {
  const { elapsedMs } = await advanceRetentionClock(tx, 'trash');
  const stored = await readNextPeriods(tx, afterInstant);
  const periods = stored.map((period) => ({
    ...period,
    isExpired: countRemainingDays(period, tx.author.now) === 0,
  }));
  // Null in the last step.
  const lastInstant = periods[PERIODS_PER_STEP - 1]?.trashedAt ?? null;
  await tx.run('DELETE FROM trash_periods WHERE movedAt > ? AND movedAt <= ?', [
    afterInstant,
    lastInstant ?? AFTER_ALL_INSTANTS,
  ]);
  await tx.run(
    `INSERT INTO trash_periods (movedAt, startedAtMs, isBackdated, isExpired)
     SELECT value ->> 'trashedAt', ? - (value ->> 'countedMs'),
       value ->> 'isBackdated', value ->> 'isExpired' FROM json_each(?)`,
    [elapsedMs, JSON.stringify(periods)],
  );
  const hasChanged = periods.some(({ isExpired }, index) => isExpired !== stored[index]!.isExpired);
  return { periods, lastInstant, hasChanged };
}

/**
 * Hides expired items without erasing them, and shows them again if the date is corrected. Returns
 * the period of every trashed item.
 */
export async function expireTrash({ library, events }: Core): Promise<TrashPeriod[]> {
  const allPeriods: TrashPeriod[] = [];
  let hasAnyChanged = false;
  let cursor: string | null = '';
  while (cursor !== null) {
    const afterInstant: string = cursor;
    const step = await library.write((tx) => updateNextPeriods(tx, afterInstant), 'upkeep');
    allPeriods.push(...step.periods);
    hasAnyChanged ||= step.hasChanged;
    cursor = step.lastInstant;
  }
  if (hasAnyChanged) events.emit('trashExpiry');
  return allPeriods;
}
