import { chunks } from '@/domain/chunks';
import type { Fields } from '@/domain/records/field-groups';
import type { ItemKind, Kind, RecordOf } from '@/domain/records/kinds';
import type { Tombstone } from '@/domain/records/stamps';
import type { Connection } from '@/services/ports/database';

import { recordChange, type ChangeSet } from './changes';
import { IN_LIST, selectValues } from './reader';
import { encodeRecords, TABLES, writeColumns } from './tables';

const BATCH_SIZE = 1000;

interface WriteOptions {
  /** False when the cloud has these versions already. */
  readonly enqueueUpload: boolean;
}

/** Writes what is already validated and stamped. */
export interface RowWriter {
  writeRecords<K extends Kind>(
    kind: K,
    records: readonly RecordOf<K>[],
    options: WriteOptions,
  ): Promise<void>;
  /** Stores only `columns` of `records`, which must exist, and queues them for upload. */
  writeFields<K extends Kind>(
    kind: K,
    records: readonly RecordOf<K>[],
    columns: readonly string[],
  ): Promise<void>;
  writeTombstones(
    kind: Kind,
    tombstones: readonly Tombstone[],
    options: WriteOptions,
  ): Promise<void>;
  /** Removes rows from this device only, without tombstones. */
  drop(kind: Kind, ids: readonly string[]): Promise<void>;
  /** Like `drop`, for the rows that match the SQL `condition`. Returns their number. */
  dropWhere(
    kind: Exclude<Kind, ItemKind>,
    condition: string,
    params?: readonly string[],
  ): Promise<number>;
}

export function replaceRows<K extends Kind>(
  sql: Connection,
  kind: K,
  records: readonly RecordOf<K>[],
): Promise<void> {
  const columns = writeColumns(kind);
  const values = columns.map((_, index) => `value ->> ${index}`);
  return sql.run(
    `REPLACE INTO ${TABLES[kind]} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
    [encodeRecords(kind, records)],
  );
}

export function replaceTombstones(
  sql: Connection,
  kind: Kind,
  tombstones: readonly Tombstone[],
): Promise<void> {
  return sql.run(
    `REPLACE INTO tombstones (kind, id, updatedAt, updatedBy, details)
     SELECT ?, value ->> 'id', value ->> 'updatedAt', value ->> 'updatedBy',
       json_remove(value, '$.id', '$.updatedAt', '$.updatedBy') FROM json_each(?)`,
    [kind, JSON.stringify(tombstones)],
  );
}

export function createRowWriter(sql: Connection, changes: ChangeSet): RowWriter {
  const enqueue = (kind: Kind, ids: readonly string[]) =>
    sql.run('REPLACE INTO outbox (kind, id) SELECT ?, value FROM json_each(?)', [
      kind,
      JSON.stringify(ids),
    ]);

  const deleteByKind = (table: 'outbox' | 'tombstones', kind: Kind, ids: readonly string[]) =>
    sql.run(`DELETE FROM ${table} WHERE kind = ? AND id ${IN_LIST}`, [kind, JSON.stringify(ids)]);

  async function removeRows(kind: Kind, ids: readonly string[]) {
    await sql.run(`DELETE FROM ${TABLES[kind]} WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
    for (const id of ids) recordChange(changes, kind, id, null);
  }

  return {
    async writeRecords(kind, records, { enqueueUpload }) {
      for (const batch of chunks(records, BATCH_SIZE)) {
        const ids = batch.map(({ id }) => id);
        await replaceRows(sql, kind, batch);
        await deleteByKind('tombstones', kind, ids);
        if (enqueueUpload) await enqueue(kind, ids);
        for (const record of batch) recordChange(changes, kind, record.id, record);
      }
    },

    async writeFields(kind, records, columns) {
      const table = TABLES[kind];
      const assignments = columns.map((name, index) => `${name} = value ->> ${index + 1}`);
      const toRow = (record: Fields) => [record.id, ...columns.map((name) => record[name])];
      for (const batch of chunks(records, BATCH_SIZE)) {
        const ids = batch.map(({ id }) => id);
        await sql.run(
          `UPDATE ${table} SET ${assignments.join()} FROM json_each(?) WHERE ${table}.id = value ->> 0`,
          [JSON.stringify(batch.map(toRow))],
        );
        await enqueue(kind, ids);
        for (const record of batch) recordChange(changes, kind, record.id, record);
      }
    },

    async writeTombstones(kind, tombstones, { enqueueUpload }) {
      for (const batch of chunks(tombstones, BATCH_SIZE)) {
        const ids = batch.map(({ id }) => id);
        await replaceTombstones(sql, kind, batch);
        await removeRows(kind, ids);
        if (enqueueUpload) await enqueue(kind, ids);
      }
    },

    async dropWhere(kind, condition, params) {
      const source = `${TABLES[kind]} WHERE ${condition}`;
      const ids = await selectValues(sql, 'id', source, params);
      if (ids.length === 0) return 0;
      await sql.run(
        `DELETE FROM outbox WHERE kind = '${kind}' AND id IN (SELECT id FROM ${source})`,
        params,
      );
      await sql.run(`DELETE FROM ${source}`, params);
      for (const id of ids) recordChange(changes, kind, id, null);
      return ids.length;
    },

    async drop(kind, ids) {
      for (const batch of chunks(ids, BATCH_SIZE)) {
        await removeRows(kind, batch);
        await deleteByKind('outbox', kind, batch);
      }
    },
  };
}
