import type { EditSource } from '@/domain/records/history';
import { loadDeviceId } from '@/services/device-id';
import type { Events } from '@/services/events';
import type { Ports } from '@/services/ports';
import { once } from '@/services/queue';
import { journalArchivedItems } from '@/services/recovery/archive-journal';
import { incrementPhotoRevision, savePhotoRevision } from '@/services/recovery/retained-photos';

import { createChangePublisher, type CommitHandler } from './change-publisher';
import type { ChangeSet, Origin } from './changes';
import { createConnectionQueue } from './connection-queue';
import { protectConflictCopies } from './copy-privacy';
import { DatabaseDamageError, isIntact, type Damage } from './damage';
import { inTransaction } from './open';
import { createReader, type Reader } from './reader';
import { createTransaction, type Guard, type Transaction } from './transaction';

export type WriteStep = <Result>(step: (tx: Transaction) => Promise<Result>) => Promise<Result>;

/**
 * The owner's records. All access takes its turn in one queue, so inside `read` and `write` use
 * only what the callback is handed: a call to the library itself would wait for ever.
 */
export interface Library extends Reader {
  open(): Promise<unknown>;
  deviceId(): Promise<string>;
  /** Several reads with no write between them. */
  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  /**
   * The one write path: all of `work` commits or none of it, and then `changed` is emitted.
   * `source` sets the priority of its edits in a merge, and by default follows from `origin`.
   */
  write<Result>(
    work: (tx: Transaction) => Promise<Result>,
    origin?: Origin,
    source?: EditSource,
  ): Promise<Result>;
  /**
   * Bulk work as a series of short transactions, between which other access runs. Each step
   * commits by itself, so it must leave valid data. One `changed` event follows, also on failure.
   */
  writeInSteps<Result>(
    work: (writeStep: WriteStep) => Promise<Result>,
    origin?: Origin,
    source?: EditSource,
  ): Promise<Result>;
  addGuard(guard: Guard): void;
  /** While this is not null, all access rejects with a `DatabaseDamageError`. */
  getDamage(): Damage | null;
  /** Checks the whole database, and rejects if it is damaged. */
  verify(): Promise<void>;
  /** Closes the database, lets `replaceFile` replace it, and opens it again. */
  reopen(replaceFile?: () => Promise<void>): Promise<void>;
}

function getDefaultSource(origin: Origin): EditSource {
  return origin === 'sync' || origin === 'upkeep' ? 'automatic' : 'owner';
}

export function createLibrary(ports: Ports, events: Events): Library {
  const queue = createConnectionQueue(ports, events);
  let deviceId = once(() => loadDeviceId(ports));
  const guards: Guard[] = [];
  const read: Library['read'] = (work) => queue.run((sql) => work(createReader(sql.all)));
  const publisher = createChangePublisher(events);

  function commit<Result>(
    work: (tx: Transaction) => Promise<Result>,
    origin: Origin,
    source: EditSource,
    onCommit: CommitHandler,
  ): Promise<Result> {
    return queue.run(async (sql) => {
      const author = { deviceId: await deviceId(), now: ports.clock.now(), source };
      const changes: ChangeSet = { origin, records: {} };
      const tx = createTransaction(sql, author, changes, guards);
      let photoRevision: number | undefined;
      const result = await inTransaction(sql, async () => {
        const value = await work(tx);
        await protectConflictCopies(tx, changes);
        await journalArchivedItems(ports.keyValue, changes);
        if (changes.records.photo) photoRevision = await incrementPhotoRevision(ports, tx);
        return value;
      });
      if (photoRevision) await savePhotoRevision(ports, photoRevision);
      onCommit(changes);
      return result;
    });
  }

  return {
    ...createReader((query, params) => queue.run((sql) => sql.all(query, params))),
    // These decode their rows inside the queue, which detects a row that is not valid JSON.
    get: (kind, id) => read((reader) => reader.get(kind, id)),
    getMany: (kind, ids) => read((reader) => reader.getMany(kind, ids)),
    select: (kind, clause, params) => read((reader) => reader.select(kind, clause, params)),
    open: () => queue.run(async () => undefined),
    deviceId: () => deviceId(),
    getDamage: queue.getDamage,
    verify: () =>
      queue.run(async (sql) => {
        if (!(await isIntact(sql))) throw new DatabaseDamageError('corrupt');
      }),
    reopen: (replaceFile) =>
      queue.reopen(async () => {
        try {
          await replaceFile?.();
        } finally {
          deviceId = once(() => loadDeviceId(ports));
        }
      }),
    addGuard: (guard) => guards.push(guard),
    read,
    write: (work, origin = 'owner', source = getDefaultSource(origin)) =>
      commit(work, origin, source, publisher.publish),
    writeInSteps: (work, origin = 'owner', source = getDefaultSource(origin)) =>
      publisher.publishMerged(origin, (onCommit) =>
        work((step) => commit(step, origin, source, onCommit)),
      ),
  };
}
