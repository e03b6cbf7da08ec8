import { isoInstant } from '@/domain/calendar/local-time';
import { chunks } from '@/domain/chunks';
import { METADATA_FIELDS } from '@/domain/records/field-groups';
import { isItemKind, type Kind, type RecordOf, type Unstamped } from '@/domain/records/kinds';
import { SCHEMAS } from '@/domain/records/schemas';
import {
  createTombstone,
  stampEditedRecord,
  stampNewRecord,
  type Author,
  type Tombstone,
} from '@/domain/records/stamps';
import { repairStrings } from '@/domain/records/upgrade';
import { AppError } from '@/services/errors';
import type { Connection } from '@/services/ports/database';

import type { ChangeSet, Origin } from './changes';
import { readCheckInsSeen } from './check-ins-seen';
import { validatePatches, type GetPatch, type Patch } from './patch';
import { hasReadOnlyRecord } from './read-only';
import { createReader, type Reader } from './reader';
import { createRowWriter, type RowWriter } from './rows';

// Small enough that the screen draws between two batches.
const CHECKED_AT_ONCE = 250;

/** One record about to change. A new one has no `before`, an erased one no `after`. */
export type Edit = {
  [K in Kind]: { kind: K; before?: RecordOf<K>; after?: RecordOf<K> };
}[Kind];

/** Throws to refuse an edit, which rolls its whole write back. */
export type Guard = (edit: Edit, reader: Reader, origin: Origin) => void | Promise<void>;

export interface Transaction extends Reader, RowWriter {
  readonly author: Author;
  /** Stamps, checks, stores and queues for sync. */
  save<K extends Kind>(kind: K, record: Unstamped<K>): Promise<void>;
  saveAll<K extends Kind>(kind: K, records: readonly Unstamped<K>[]): Promise<void>;
  /** Like `saveAll`, but validates and writes only the patched fields. Ignores absent ids. */
  patchAll<K extends Kind>(kind: K, ids: readonly string[], getPatch: GetPatch<K>): Promise<void>;
  /** Replaces records with tombstones, and returns those records. Ignores absent ids. */
  erase<K extends Kind>(kind: K, ids: readonly string[]): Promise<RecordOf<K>[]>;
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
    const { origin } = changes;
    if (origin === 'sync' || origin === 'upkeep') return;
    for (const guard of guards) await guard({ kind, before, after } as Edit, reader, origin);
  }

  async function assertWritable(kind: Kind, ids: readonly string[]) {
    if (changes.origin === 'sync' || !(await hasReadOnlyRecord(reader, kind, ids))) return;
    throw new AppError('errors.updateToEdit');
  }

  async function saveAll<K extends Kind>(kind: K, records: readonly Unstamped<K>[]) {
    for (const batch of chunks(records, CHECKED_AT_ONCE)) {
      const ids = batch.map(({ id }) => id);
      await assertWritable(kind, ids);
      const current = await reader.getMany(kind, ids);
      const tombstones = await reader.tombstones(
        kind,
        ids.filter((id) => !current.has(id)),
      );
      const stamped: RecordOf<K>[] = [];
      for (const record of batch.map(repairStrings)) {
        const before = current.get(record.id);
        const after = before
          ? stampEditedRecord(record, before, author)
          : stampNewRecord(record, author, tombstones.get(record.id));
        SCHEMAS[kind].validateSync(after, { strict: true });
        await permit(kind, before, after);
        stamped.push(after);
      }
      await rows.writeRecords(kind, stamped, { enqueueUpload: true });
    }
  }

  async function patchAll<K extends Kind>(kind: K, ids: readonly string[], getPatch: GetPatch<K>) {
    if (ids.length === 0) return;
    await assertWritable(kind, ids);
    const now = isoInstant(author.now);
    const patches: Patch[] = [];
    const stamped: RecordOf<K>[] = [];
    for (const before of (await reader.getMany(kind, ids)).values()) {
      const patch = getPatch(before, now);
      const after = stampEditedRecord(patch, before, author);
      await permit(kind, before, after);
      patches.push(patch);
      stamped.push(after);
    }
    validatePatches(kind, patches);
    const columns = new Set([...METADATA_FIELDS, ...patches.flatMap(Object.keys)]);
    if (isItemKind(kind)) columns.add('stateAt');
    await rows.writeFields(kind, stamped, [...columns]);
  }

  return {
    ...reader,
    ...rows,
    author,
    saveAll,
    run: sql.run,
    save: (kind, record) => saveAll(kind, [record]),
    patchAll,
    async drop(kind, ids) {
      // Other kinds are dropped only once nothing refers to them.
      if (isItemKind(kind)) {
        for (const item of (await reader.getMany(kind, ids)).values()) await permit(kind, item);
      }
      await rows.drop(kind, ids);
    },
    async erase(kind, ids) {
      const records = [...(await reader.getMany(kind, ids)).values()];
      for (const record of records) await permit(kind, record);
      const storedIds = records.map(({ id }) => id);
      await assertWritable(kind, storedIds);
      const tombstones: Tombstone[] = [];
      for (const record of records) {
        const checkInsSeen = kind === 'goal' ? await readCheckInsSeen(reader, record.id) : null;
        tombstones.push(createTombstone(record, author, checkInsSeen));
      }
      await rows.writeTombstones(kind, tombstones, { enqueueUpload: true });
      return records;
    },
    setMeta: (key, value) =>
      value === null
        ? sql.run('DELETE FROM meta WHERE key = ?', [key])
        : sql.run('REPLACE INTO meta (key, value) VALUES (?, ?)', [key, value]),
  };
}
