import { SORT_GAP } from '@/domain/ordering';

import type { Reader } from './reader';
import { TABLES } from './tables';

export type SortedKind = 'category' | 'timeline' | 'day' | 'goal';

/** Returns the `sortIndex` that appends a record after every stored record of `kind`. */
export async function readNextSortIndex(reader: Reader, kind: SortedKind): Promise<number> {
  const query = `SELECT max(sortIndex) AS maxIndex FROM ${TABLES[kind]}`;
  const [row] = await reader.all<{ maxIndex: number | null }>(query);
  return (row?.maxIndex ?? 0) + SORT_GAP;
}
