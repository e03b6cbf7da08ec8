import type { MomentSummary } from '@/domain/moments/list-order';
import type { Reader } from '@/services/library/reader';

interface SummaryRow extends Omit<MomentSummary, 'alertMinutes' | 'ignoresDnd'> {
  readonly alertMinutes: string;
  readonly ignoresDnd: number;
}

/** Active Moments sorted by `targetAt`, with only the columns that the list shows. */
export async function readMomentSummaries(reader: Reader): Promise<MomentSummary[]> {
  const rows = await reader.all<SummaryRow>(
    `SELECT id, title, targetAt, startedAt, timeZone, timerSeconds, ignoresDnd,
       coalesce(alertMinutes, '[]') AS alertMinutes
     FROM moments WHERE state = 'active' ORDER BY targetAt, id`,
  );
  return rows.map((row) => ({
    ...row,
    alertMinutes: JSON.parse(row.alertMinutes),
    ignoresDnd: Boolean(row.ignoresDnd),
  }));
}
