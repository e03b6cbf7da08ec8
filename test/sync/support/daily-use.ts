// Simulates daily use of several devices on one account. Photo files have one byte, so the
// traffic is that of the batches.
import assert from 'node:assert/strict';

import { DAY_MS, HOUR_MS } from '@/constants/time';
import { createMemoryCloud } from '@/dev/cloud/memory-cloud';
import { createMemoryFiles } from '@/dev/cloud/memory-storage';
import { isoInstant } from '@/domain/calendar/local-time';
import { createBlobSyncStore } from '@/lib/sync/blob-sync-store';
import { setCheckIn } from '@/services/goals/check-ins';
import { createPhone } from '@/test/support/phone';
import { updateItem } from '@/test/support/records';
import { createRandom } from '@/test/sync/simulation/random';

import { eraseItem } from './devices';
import { meterTraffic } from './traffic';

const START_TIME = Date.parse('2027-01-07T00:00:00Z');
const GOAL_COUNT = 4;
const GOAL_REPLACEMENT_INTERVAL_DAYS = 180;
const RECENT_ITEM_COUNT = 14;
const SENTENCE = 'A walk along the river, then lunch. ';

/** `sessions` lists, for each session of a day, its device, hour and probability. */
export const USAGE_PATTERNS = {
  ordinary: {
    sessions: [
      ['phone', 8, 1],
      ['phone', 13, 1],
      ['phone', 18, 1],
      ['tablet', 20, 0.5],
      ['phone', 22, 1],
    ],
    dailyCounts: { memories: 1, days: 0.1, edits: 0.5, erasures: 1 / 7 },
  },
  heavy: {
    sessions: [
      ['phone', 7, 1],
      ['work phone', 10, 0.7],
      ['phone', 12, 1],
      ['work phone', 16, 0.7],
      ['tablet', 19, 0.3],
      ['phone', 21, 1],
    ],
    dailyCounts: { memories: 2, days: 0.2, edits: 1, erasures: 1 },
  },
};

async function addMemory({ device, random, generateText }) {
  const photoIds = random.nextBoolean(0.6) ? [device.ports.device.randomId()] : [];
  const text = `${generateText()} ${SENTENCE.repeat(1 + random.nextInteger(14))}`;
  const entries = [{ date: device.time.today(), text, photoIds }];
  await device.seed({ photos: photoIds.map((id) => ({ id })), entries }, [new Uint8Array(1)]);
}

function addDay({ device, generateText }) {
  return device.seed({ days: [{ title: generateText(), date: device.time.today() }] });
}

function addGoal({ device, generateText }) {
  return device.seed({ goals: [{ title: generateText(), startDate: device.time.today() }] });
}

/** Half of the picks are recent items, and half are of any age. */
async function pickItem({ device: { library }, random }) {
  const kind = random.nextBoolean(0.9) ? 'entry' : 'day';
  const count = await library.count(kind);
  const range = random.nextBoolean(0.5) ? Math.min(count, RECENT_ITEM_COUNT) : count;
  const clause = 'ORDER BY date DESC, id LIMIT 1 OFFSET ?';
  const [item] = await library.select(kind, clause, [random.nextInteger(range || 1)]);
  return item && { ...item, kind };
}

async function editItem(context) {
  const item = await pickItem(context);
  if (!item) return;
  const fields = item.kind === 'entry' ? { text: item.text + SENTENCE } : { pinned: !item.pinned };
  await updateItem(context.device, item, fields);
}

async function eraseAndRecord({ device, erasures }, item) {
  await eraseItem(device, item);
  const [text] = /^<\d+>/.exec(item.text ?? item.title);
  erasures.push({ text, erasedAt: device.time.now() });
}

async function eraseRandomItem(context) {
  const item = await pickItem(context);
  if (item) await eraseAndRecord(context, item);
}

async function replaceGoal(context) {
  const goal = context.random.pickOne(await context.device.library.select('goal', 'ORDER BY id'));
  await eraseAndRecord(context, { ...goal, kind: 'goal' });
  await addGoal(context);
}

async function checkInNextGoal({ device }) {
  const today = device.time.today();
  const clause = 'WHERE NOT EXISTS (SELECT 1 FROM check_ins WHERE goalId = goals.id AND day = ?)';
  const [goal] = await device.library.select('goal', clause, [today]);
  if (goal) await setCheckIn(device, goal.id, today, true);
}

async function syncDevice({ sync }) {
  await sync.syncNow();
  assert.ifError(sync.getStatus().error);
}

export async function createDailyUse({ sessions, dailyCounts }, seed = 1) {
  const random = createRandom(seed);
  const cloud = createMemoryCloud();
  const devices = {};
  const traffic = {};
  for (const name of new Set(sessions.map(([name]) => name))) {
    const ports = { files: createMemoryFiles() };
    devices[name] = await createPhone({ name, now: isoInstant(START_TIME), ports });
    devices[name].ports.syncStore.signIn(cloud);
    await devices[name].pack.buy();
    traffic[name] = meterTraffic(devices[name]);
  }
  const erasures = [];
  let textCount = 0;
  let dayIndex = 0;
  const shared = { random, erasures, generateText: () => `<${textCount++}>` };
  const dailyActions = [
    [checkInNextGoal, GOAL_COUNT],
    [addMemory, dailyCounts.memories],
    [addDay, dailyCounts.days],
    [editItem, dailyCounts.edits],
    [eraseRandomItem, dailyCounts.erasures],
    [replaceGoal, 1 / GOAL_REPLACEMENT_INTERVAL_DAYS],
  ];
  const dailySessionCount = sessions.reduce((sum, [, , probability]) => sum + probability, 0);

  async function runSession(device) {
    // The system may have ended the process, so the store keeps nothing in memory.
    const { syncStore } = device.ports;
    Object.assign(syncStore, createBlobSyncStore(syncStore.driver, device.ports.device.randomId));
    await syncDevice(device);
    for (const [runAction, dailyCount] of dailyActions) {
      if (!random.nextBoolean(dailyCount / dailySessionCount)) continue;
      await runAction({ ...shared, device });
      await syncDevice(device);
    }
  }

  async function runDay() {
    for (const [name, hour, probability] of sessions) {
      const now = isoInstant(START_TIME + dayIndex * DAY_MS + hour * HOUR_MS);
      for (const { ports } of Object.values(devices)) ports.clock.set(now);
      if (random.nextBoolean(probability)) await runSession(devices[name]);
    }
    dayIndex++;
  }

  for (let count = 0; count < GOAL_COUNT; count++) {
    await addGoal({ ...shared, device: devices.phone });
  }
  return { cloud, devices, traffic, erasures, runDay };
}
