import type { Kind, RecordOf } from '@/domain/records/kinds';
import type { SqlValue } from '@/services/ports/database';
import { createTask, processInBatches } from '@/services/task';

import { IN_LIST, selectValues, type Reader } from './reader';
import { TABLES } from './tables';

const BATCH_SIZE = 500;

interface Selection {
  readonly where: string;
  readonly orderBy: string;
  readonly params?: readonly SqlValue[];
}

/** `select` as several short reads. It omits a record that stops matching between them. */
export async function selectInBatches<K extends Kind>(
  reader: Reader,
  kind: K,
  { where, orderBy, params = [] }: Selection,
): Promise<RecordOf<K>[]> {
  const source = `${TABLES[kind]} WHERE ${where}`;
  const ids = await selectValues(reader, `id ORDER BY ${orderBy}`, source, params);
  // The unary plus makes SQLite look up each id, instead of using an index for `where`.
  const clause = `WHERE +(${where}) AND id ${IN_LIST}`;
  const records: RecordOf<K>[] = [];
  await processInBatches(ids, BATCH_SIZE, createTask(), async (batch) => {
    const batchParams = [...params, JSON.stringify(batch)];
    records.push(...(await reader.select(kind, `${clause} ORDER BY ${orderBy}`, batchParams)));
  });
  return records;
}
