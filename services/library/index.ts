import type { EditSource } from '@/domain/records/history';
import { discardDeviceId, loadDeviceId } from '@/services/device-id';
import type { Events } from '@/services/events';
import type { Ports } from '@/services/ports';
import { createQueue, once } from '@/services/queue';

import type { ChangeSet, Origin } from './changes';
import { protectConflictCopies } from './copy-privacy';
import { inTransaction, openDatabase } from './open';
import { createReader, type Reader } from './reader';
import { createTransaction, type Guard, type Transaction } from './transaction';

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
  addGuard(guard: Guard): void;
}

function getDefaultSource(origin: Origin): EditSource {
  return origin === 'sync' || origin === 'upkeep' ? 'automatic' : 'owner';
}

export function createLibrary(ports: Ports, events: Events): Library {
  const enqueue = createQueue();
  const open = once(() => openDatabase(ports.database, () => discardDeviceId(ports)));
  const deviceId = once(() => loadDeviceId(ports));
  const guards: Guard[] = [];

  return {
    ...createReader((query, params) => enqueue(async () => (await open()).all(query, params))),
    open,
    deviceId,
    addGuard: (guard) => guards.push(guard),
    read: (work) => enqueue(async () => work(createReader((await open()).all))),
    write: (work, origin = 'owner', source = getDefaultSource(origin)) =>
      enqueue(async () => {
        const sql = await open();
        const author = { deviceId: await deviceId(), now: ports.clock.now(), source };
        const changes: ChangeSet = { origin, records: {} };
        const tx = createTransaction(sql, author, changes, guards);
        const result = await inTransaction(sql, async () => {
          const value = await work(tx);
          await protectConflictCopies(tx, changes);
          return value;
        });
        if (Object.keys(changes.records).length > 0) events.emit('changed', changes);
        return result;
      }),
  };
}
