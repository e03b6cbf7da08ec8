import type { Kind, RecordOf } from '@/domain/records/kinds';
import type { Tombstone } from '@/domain/records/stamps';
import type { Connection, SqlValue } from '@/services/ports/database';

import { decodeRows, readColumns, TABLES, type Row } from './tables';

type Params = readonly SqlValue[];
export type TombstoneRow = Pick<Tombstone, 'id' | 'updatedAt' | 'updatedBy'> & { details: string };

/** Follows a column; its parameter is a JSON array. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** A `clause` is what follows `FROM table`. People's text goes only in its parameters. */
export interface Reader {
  get<K extends Kind>(kind: K, id: string): Promise<RecordOf<K> | undefined>;
  getMany<K extends Kind>(kind: K, ids: readonly string[]): Promise<Map<string, RecordOf<K>>>;
  select<K extends Kind>(kind: K, clause?: string, params?: Params): Promise<RecordOf<K>[]>;
  count(kind: Kind, clause?: string, params?: Params): Promise<number>;
  tombstones(kind: Kind, ids: readonly string[]): Promise<Map<string, Tombstone>>;
  meta(key: string): Promise<string | null>;
  all: Connection['all'];
}

function byId<Value extends { id: string }>(values: readonly Value[]): Map<string, Value> {
  return new Map(values.map((value) => [value.id, value]));
}

export function decodeTombstone({ details, ...columns }: TombstoneRow): Tombstone {
  return { ...columns, ...JSON.parse(details) };
}

/** Selects `expression` from `source` as one JSON array, which is several times faster than rows. */
export async function selectValues<Value = string>(
  reader: Pick<Reader, 'all'>,
  expression: string,
  source: string,
  params?: Params,
): Promise<Value[]> {
  const query = `SELECT json_group_array(${expression}) AS json FROM ${source}`;
  const [row] = await reader.all<{ json: string }>(query, params);
  return JSON.parse(row!.json);
}

export function createReader(all: Connection['all']): Reader {
  const select: Reader['select'] = async (kind, clause = '', params) =>
    decodeRows(
      kind,
      await all<Row>(`SELECT ${readColumns(kind).join()} FROM ${TABLES[kind]} ${clause}`, params),
    );

  return {
    all,
    select,
    get: async (kind, id) => (await select(kind, 'WHERE id = ?', [id]))[0],
    getMany: async (kind, ids) =>
      byId(await select(kind, `WHERE id ${IN_LIST}`, [JSON.stringify(ids)])),
    async count(kind, clause = '', params) {
      const query = `SELECT count(*) AS total FROM ${TABLES[kind]} ${clause}`;
      return (await all<{ total: number }>(query, params))[0]?.total ?? 0;
    },
    async tombstones(kind, ids) {
      const query = `SELECT id, updatedAt, updatedBy, details FROM tombstones WHERE kind = ? AND id ${IN_LIST}`;
      const rows = ids.length ? await all<TombstoneRow>(query, [kind, JSON.stringify(ids)]) : [];
      return byId(rows.map(decodeTombstone));
    },
    async meta(key) {
      const [row] = await all<{ value: string }>('SELECT value FROM meta WHERE key = ?', [key]);
      return row?.value ?? null;
    },
  };
}
