import { applyClockReading, type RetentionClock } from '@/domain/retention-clock';

import type { Transaction } from './transaction';

type ClockName = 'trash' | 'cloud';

/** Applies the current time to the retention clock `name`. Returns its values before and after. */
export async function advanceRetentionClock(
  tx: Transaction,
  name: ClockName,
): Promise<{ previousMs: number; elapsedMs: number }> {
  const { now } = tx.author;
  const [stored] = await tx.all<RetentionClock>(
    'SELECT elapsedMs, lastReading, highestReading FROM retention_clocks WHERE name = ?',
    [name],
  );
  const previous = stored ?? { elapsedMs: 0, lastReading: now, highestReading: now };
  const { elapsedMs, lastReading, highestReading } = applyClockReading(previous, now);
  await tx.run(
    'REPLACE INTO retention_clocks (name, elapsedMs, lastReading, highestReading) VALUES (?, ?, ?, ?)',
    [name, elapsedMs, lastReading, highestReading],
  );
  return { previousMs: previous.elapsedMs, elapsedMs };
}
