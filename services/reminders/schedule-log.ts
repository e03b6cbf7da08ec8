import { DAY_MS } from '@/constants/time';
import { arrayOf, finiteNumber, objectOf, parseStoredValue, text } from '@/domain/stored-value';
import type { KeyValue } from '@/services/ports/key-value';

const STORAGE_KEY = 'reminders.scheduleLog';
// Longer than the furthest that Do Not Disturb can move a reminder.
const RETENTION_MS = 2 * DAY_MS;

/** The system does not report background deliveries, so they are inferred from these entries. */
export interface LogEntry {
  readonly id: string;
  readonly fireAt: number;
}

const isScheduleLog = arrayOf(objectOf({ id: text(), fireAt: finiteNumber() }));

export async function readFiredEntries(
  keyValue: KeyValue,
  pendingTimes: ReadonlyMap<string, number>,
  now: number,
): Promise<LogEntry[]> {
  const entries = parseStoredValue(await keyValue.get(STORAGE_KEY), isScheduleLog) ?? [];
  // A past entry is still pending if the system dropped its alarm, or if a later log write failed.
  return entries.filter(
    ({ id, fireAt }) => fireAt <= now && fireAt > now - RETENTION_MS && !pendingTimes.has(id),
  );
}

export function writeScheduleLog(keyValue: KeyValue, entries: readonly LogEntry[]): Promise<void> {
  return keyValue.set(
    STORAGE_KEY,
    JSON.stringify(entries.map(({ id, fireAt }) => ({ id, fireAt }))),
  );
}
