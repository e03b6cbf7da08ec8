import { discardDeviceId } from '@/services/device-id';
import type { Events } from '@/services/events';
import type { Ports } from '@/services/ports';
import type { Connection } from '@/services/ports/database';
import { createQueue } from '@/services/queue';

import { DatabaseDamageError, diagnoseError, type Damage } from './damage';
import { openDatabase } from './open';

interface ConnectionQueue {
  /** Runs jobs one at a time. Once damage is detected, every job is rejected until `reopen`. */
  run<Result>(job: (sql: Connection) => Promise<Result>): Promise<Result>;
  getDamage(): Damage | null;
  /** Closes the database, runs `whileClosed` and opens the database again. */
  reopen(whileClosed: () => Promise<void>): Promise<void>;
}

async function prepareFreshInstall(ports: Ports): Promise<void> {
  const { database, files } = ports;
  const traces = await Promise.all([
    files.list('photos').then((fileNames) => fileNames.length > 0),
    database.exists('snapshot'),
    database.exists('damaged'),
  ]);
  if (traces.includes(true)) throw new DatabaseDamageError('missing');
  await discardDeviceId(ports);
}

export function createConnectionQueue(ports: Ports, events: Events): ConnectionQueue {
  const enqueue = createQueue();
  let connection: Connection | undefined;
  let damage: Damage | null = null;

  const connect = () => openDatabase(ports.database, 'library', () => prepareFreshInstall(ports));

  return {
    getDamage: () => damage,
    run: (job) =>
      enqueue(async () => {
        if (damage) throw new DatabaseDamageError(damage);
        try {
          connection ??= await connect();
          return await job(connection);
        } catch (error) {
          damage = await diagnoseError(error, connection);
          if (!damage) throw error;
          events.emit('damaged');
          throw new DatabaseDamageError(damage, { cause: error });
        }
      }),
    reopen: (whileClosed) =>
      enqueue(async () => {
        const previous = connection;
        connection = undefined;
        await previous?.close();
        await whileClosed();
        try {
          connection = await connect();
          damage = null;
        } catch (error) {
          damage = (await diagnoseError(error)) ?? damage;
          throw error;
        }
      }),
  };
}
