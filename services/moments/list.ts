import type { MomentSummary } from '@/domain/moments/list-order';
import type { Reader } from '@/services/library/reader';

/** Active Moments sorted by `targetAt`, with only the columns that the list shows. */
export function readMomentSummaries(reader: Reader): Promise<MomentSummary[]> {
  return reader.all(
    `SELECT id, title, targetAt, startedAt FROM moments
     WHERE state = 'active' ORDER BY targetAt, id`,
  );
}
