import { readFileSync, writeFileSync } from 'node:fs';

import { createMemoryFiles } from '@/dev/cloud/memory-storage';
import { SyncError } from '@/services/ports/sync-store';
import { createPhone } from '@/test/support/phone';
import { createTestDatabase } from '@/test/support/ports/database';
import { makeScratchFolder } from '@/test/support/scratch';

const DRIVER_METHODS = ['getAccount', 'listChanges', 'putBlob', 'getBlob', 'removeBlob'];

/** The libraries here are too small to fill a batch of the real size. */
const BATCH_SIZES = [1, 2000, Infinity];

let emptyDatabaseBytes;

/** Copies an empty database, because running the migrations would take a third of each run. */
async function createEmptyDatabase() {
  if (!emptyDatabaseBytes) {
    const { ports } = await createPhone();
    ports.database.kill();
    emptyDatabaseBytes = readFileSync(ports.database.path);
  }
  const database = createTestDatabase(makeScratchFolder());
  writeFileSync(database.path, emptyDatabaseBytes);
  return database;
}

/** A device on real SQLite whose requests can fail and whose process can be killed. */
export async function createSimulatedDevice({ name, cloud, random, onChange }) {
  let phone = await createPhone({
    name,
    ports: { files: createMemoryFiles(), database: await createEmptyDatabase() },
  });
  const { ports } = phone;
  let failureRate = 0;
  let operationsUntilKill = Infinity;

  function throwIfKilled() {
    if (--operationsUntilKill < 0) throw new Error('The process was killed.');
  }

  async function simulateNetwork() {
    // A random number of microtasks interleaves concurrent devices deterministically.
    for (let tick = random.nextInteger(200); tick > 0; tick--) await null;
    throwIfKilled();
    if (random.nextBoolean(failureRate)) throw new SyncError('offline');
  }

  for (const method of DRIVER_METHODS) {
    const sendRequest = ports.syncStore.driver[method];
    ports.syncStore.driver[method] = async (...args) => {
      await simulateNetwork();
      const response = await sendRequest(...args);
      // A failure here is a lost reply: the request has taken effect.
      await simulateNetwork();
      return response;
    };
  }
  const { push } = ports.syncStore;
  ports.syncStore.push = (changes) => push(changes, random.pickOne(BATCH_SIZES));
  await phone.pack.buy();
  ports.database.beforeStatement = throwIfKilled;
  ports.syncStore.signIn(cloud);
  phone.events.on('changed', onChange);

  return {
    name,
    get phone() {
      return phone;
    },
    /** Runs `operation` under a random fault, and relaunches the app if it was killed. */
    async runWithFaults(operation) {
      failureRate = random.pickOne([0, 0, 0, 0, 0, 0.05, 0.2, 1]);
      operationsUntilKill = random.nextBoolean(0.15) ? random.nextInteger(120) : Infinity;
      await operation(phone);
      const wasKilled = operationsUntilKill < 0;
      failureRate = 0;
      operationsUntilKill = Infinity;
      if (!wasKilled) return;
      phone = await phone.relaunch();
      phone.events.on('changed', onChange);
    },
  };
}
