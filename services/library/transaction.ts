import { chunks } from '@/domain/chunks';
import type { Kind, RecordOf, Unstamped } from '@/domain/records/kinds';
import { SCHEMAS } from '@/domain/records/schemas';
import { getLatestStamp, nextStamp, stampRecord, type Author } from '@/domain/records/stamps';
import type { Connection } from '@/services/ports/database';

import type { ChangeSet } from './changes';
import { createReader, type Reader } from './reader';
import { createRowWriter, type RowWriter } from './rows';

// Small enough that the screen draws between two batches.
const CHECKED_AT_ONCE = 250;

/** One record about to change. A new one has no `before`, an erased one no `after`. */
export type Edit = {
  [K in Kind]: { kind: K; before?: RecordOf<K>; after?: RecordOf<K> };
}[Kind];

/** Throws to refuse an edit, which rolls its whole write back. */
export type Guard = (edit: Edit, reader: Reader) => void | Promise<void>;

export interface Transaction extends Reader, RowWriter {
  readonly author: Author;
  /** Stamps, checks, stores and queues for sync. */
  save<K extends Kind>(kind: K, record: Unstamped<K>): Promise<void>;
  saveAll<K extends Kind>(kind: K, records: readonly Unstamped<K>[]): Promise<void>;
  /** Deletes for good, leaving tombstones. Ids that are not here are passed over. */
  erase(kind: Kind, ids: readonly string[]): Promise<void>;
  setMeta(key: string, value: string | null): Promise<void>;
  /** For the tables that hold no records. */
  run: Connection['run'];
}

export function createTransaction(
  sql: Connection,
  author: Author,
  changes: ChangeSet,
  guards: readonly Guard[],
): Transaction {
  const reader = createReader(sql.all);
  const rows = createRowWriter(sql, changes);

  async function permit<K extends Kind>(kind: K, before?: RecordOf<K>, after?: RecordOf<K>) {
    for (const guard of guards) await guard({ kind, before, after } as Edit, reader);
  }

  async function saveAll<K extends Kind>(kind: K, records: readonly Unstamped<K>[]) {
    for (const batch of chunks(records, CHECKED_AT_ONCE)) {
      const ids = batch.map(({ id }) => id);
      const current = await reader.getMany(kind, ids);
      const tombstones = await reader.tombstones(
        kind,
        ids.filter((id) => !current.has(id)),
      );
      const stamped: RecordOf<K>[] = [];
      for (const record of batch) {
        const before = current.get(record.id);
        const tombstone = tombstones.get(record.id);
        const stamp = nextStamp(tombstone ? getLatestStamp(tombstone) : before, author);
        const after = stampRecord(record, before, stamp, tombstone);
        SCHEMAS[kind].validateSync(after, { strict: true });
        await permit(kind, before, after);
        stamped.push(after);
      }
      await rows.put(kind, stamped, 'synced');
    }
  }

  return {
    ...reader,
    ...rows,
    author,
    saveAll,
    run: sql.run,
    save: (kind, record) => saveAll(kind, [record]),
    async erase(kind, ids) {
      const records = [...(await reader.getMany(kind, ids)).values()];
      for (const record of records) await permit(kind, record);
      const tombstones = records.map((record) => ({ id: record.id, ...nextStamp(record, author) }));
      await rows.bury(kind, tombstones, 'synced');
    },
    setMeta: (key, value) =>
      value === null
        ? sql.run('DELETE FROM meta WHERE key = ?', [key])
        : sql.run('REPLACE INTO meta (key, value) VALUES (?, ?)', [key, value]),
  };
}
