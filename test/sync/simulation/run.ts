import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { createMemoryCloud } from '@/dev/cloud/memory-cloud';
import { isoInstant } from '@/domain/calendar/local-time';
import { ITEM_KINDS } from '@/domain/records/kinds';
import { removeScratchFolders } from '@/test/support/scratch';

import { createItem, skewClock, toggleCheckIn, WEIGHTED_ACTIONS } from './actions';
import { createSimulatedDevice } from './device';
import { createHistory } from './history';
import { findUnpurgedRecords, findViolations } from './invariants';
import { createRandom } from './random';
import { readSnapshot } from './snapshot';

const DEVICE_NAMES = ['phone', 'tablet', 'computer'];
const STEP_COUNT = 50;
const MAX_FINAL_ROUNDS = 8;
/** A copy can refer to a photo that its owner removed before the upload. `lostPhotoFiles` checks the rest. */
const FINAL_STATES = ['upToDate', 'photosMissing'];

/** Syncs without faults until a whole round leaves the cloud unchanged. Returns whether one did. */
async function syncUntilStable(devices, cloud) {
  const listBlobs = () => [...cloud.blobs.keys()].join();
  for (let round = 0; round < MAX_FINAL_ROUNDS; round++) {
    const blobsBefore = listBlobs();
    for (const { phone } of devices) await phone.sync.syncNow();
    const isFinished = devices.every(({ phone }) =>
      FINAL_STATES.includes(phone.sync.getStatus().state),
    );
    if (isFinished && listBlobs() === blobsBefore) return true;
  }
  return false;
}

/** Runs one random scenario on three devices, and returns the invariants that it violated. */
export async function runSimulation(seed) {
  const random = createRandom(seed);
  const cloud = createMemoryCloud({ pageSize: random.pickOne([3, 10, 200]) });
  const clock = {
    now: Date.parse('2027-01-07T12:00:00Z'),
    isCorrect: random.nextBoolean(0.4),
    skewsMs: {},
  };
  const history = createHistory(clock);
  const devices = [];
  async function addDevice(name) {
    const onChange = history.createListener();
    const device = await createSimulatedDevice({ name, cloud, random, onChange });
    devices.push(device);
    skewClock({ device, random, clock });
    return device;
  }
  for (const name of DEVICE_NAMES) await addDevice(name);
  let textCount = 0;
  const sharedContext = {
    random,
    cloud,
    devices,
    clock,
    backups: [],
    generateText: () => `text ${textCount++}`,
  };

  async function runAction(action, device, ...args) {
    // A step of 0 ms produces equal timestamps on different devices.
    clock.now += random.pickOne([0, 1, MINUTE_MS]);
    for (const { name, phone } of devices)
      phone.ports.clock.set(isoInstant(clock.now + clock.skewsMs[name]));
    // An incomplete first pull locks the Archive.
    await device.phone.lock.unlock();
    await action({ ...sharedContext, device, phone: device.phone }, ...args);
  }

  async function syncAndFindViolations() {
    if (!(await syncUntilStable(devices, cloud))) {
      return { unstableDevices: devices.map(({ phone }) => phone.sync.getStatus()) };
    }
    const snapshots = await Promise.all(devices.map(({ phone }) => readSnapshot(phone)));
    return findViolations(snapshots, history, clock.isCorrect);
  }

  try {
    for (const kind of ITEM_KINDS) await runAction(createItem, devices[0], kind);
    await runAction(({ phone }) => phone.seed({ timelines: [{ name: 'Travel' }] }), devices[0]);
    await runAction(toggleCheckIn, devices[0]);
    // In half of the scenarios the third device joins later.
    for (const { phone } of devices.slice(0, random.pickOne([2, 3]))) await phone.sync.syncNow();
    for (let step = 0; step < STEP_COUNT; step++) {
      await runAction(random.pickOne(WEIGHTED_ACTIONS), random.pickOne(devices));
    }

    const violations = await syncAndFindViolations();
    if (Object.keys(violations).length > 0) return violations;

    // 30 days in three steps, because the retention clock gains at most 7 days per run.
    for (let step = 0; step < 3; step++) {
      clock.now += 10 * DAY_MS;
      await runAction(() => syncUntilStable(devices, cloud), devices[0]);
    }
    const unpurgedRecords = await findUnpurgedRecords(devices[0].phone, cloud);
    if (unpurgedRecords.length > 0) return { unpurgedRecords };

    // Only a new device shows whether compaction has left the whole library in the cloud.
    await runAction(({ phone }) => phone.sync.syncNow(), await addDevice('new phone'));
    return await syncAndFindViolations();
  } finally {
    for (const { phone } of devices) phone.ports.database.kill();
    removeScratchFolders();
  }
}
