import { chunks } from '@/domain/chunks';
import { isItemKind, type Kind, type RecordOf } from '@/domain/records/kinds';
import type { Tombstone } from '@/domain/records/stamps';
import type { Connection } from '@/services/ports/database';

import type { ChangeSet } from './changes';
import { IN_LIST } from './reader';
import { encodeRecords, TABLES, writeColumns } from './tables';

const BATCH = 1000;

const ITEM_HISTORY_SQL = `json_object('contentSeen', json(contentSeen),
  'wasArchived', json(iif('archived' IN (state, trashedFrom), 'true', 'false')))`;

/** `local` keeps a change out of the outbox, because the cloud has it already. */
type Reach = 'local' | 'synced';

/** Writes what is already checked and stamped. */
export interface RowWriter {
  put<K extends Kind>(kind: K, records: readonly RecordOf<K>[], reach: Reach): Promise<void>;
  bury(kind: Kind, tombstones: readonly Tombstone[], reach: Reach): Promise<void>;
  /** Removes rows here alone, leaving no tombstone. */
  drop(kind: Kind, ids: readonly string[]): Promise<void>;
}

export function createRowWriter(sql: Connection, { records: changed }: ChangeSet): RowWriter {
  function note<K extends Kind>(kind: K, id: string, record: RecordOf<K> | null) {
    const ofKind: Partial<Record<Kind, Map<string, unknown>>> = changed;
    (ofKind[kind] ??= new Map()).set(id, record);
  }

  const listOf = (batch: readonly { id: string }[]) => JSON.stringify(batch.map(({ id }) => id));

  const queue = (kind: Kind, ids: string) =>
    sql.run('REPLACE INTO outbox (kind, id) SELECT ?, value FROM json_each(?)', [kind, ids]);

  async function removeRows(kind: Kind, ids: readonly string[]) {
    await sql.run(`DELETE FROM ${TABLES[kind]} WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
    for (const id of ids) note(kind, id, null);
  }

  return {
    async put(kind, records, reach) {
      const columns = writeColumns(kind);
      const values = columns.map((_, index) => `value ->> ${index}`);
      const insert = `REPLACE INTO ${TABLES[kind]} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`;
      for (const batch of chunks(records, BATCH)) {
        const ids = listOf(batch);
        await sql.run(insert, [encodeRecords(kind, batch)]);
        await sql.run(`DELETE FROM tombstones WHERE kind = ? AND id ${IN_LIST}`, [kind, ids]);
        if (reach === 'synced') await queue(kind, ids);
        for (const record of batch) note(kind, record.id, record);
      }
    },

    async bury(kind, tombstones, reach) {
      const storedHistory = isItemKind(kind)
        ? `(SELECT ${ITEM_HISTORY_SQL} FROM ${TABLES[kind]} AS item WHERE item.id = value ->> 'id')`
        : 'NULL';
      for (const batch of chunks(tombstones, BATCH)) {
        await sql.run(
          `REPLACE INTO tombstones (kind, id, updatedAt, updatedBy, itemHistory)
           SELECT ?, value ->> 'id', value ->> 'updatedAt', value ->> 'updatedBy',
             coalesce(value ->> 'itemHistory', ${storedHistory}) FROM json_each(?)`,
          [kind, JSON.stringify(batch)],
        );
        await removeRows(
          kind,
          batch.map(({ id }) => id),
        );
        if (reach === 'synced') await queue(kind, listOf(batch));
      }
    },

    async drop(kind, ids) {
      for (const batch of chunks(ids, BATCH)) {
        await removeRows(kind, batch);
        await sql.run(`DELETE FROM outbox WHERE kind = ? AND id ${IN_LIST}`, [
          kind,
          JSON.stringify(batch),
        ]);
      }
    },
  };
}
