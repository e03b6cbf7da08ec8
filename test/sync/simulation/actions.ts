import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { DEFAULT_CARD_STYLE } from '@/domain/records/defaults';
import { ITEM_KINDS } from '@/domain/records/kinds';
import { RECORD_VERSION } from '@/domain/records/upgrade';
import { mergeRecords } from '@/services/backup/merge-records';
import { removeExpiredData } from '@/services/cleanup';
import { setCheckIn } from '@/services/goals/check-ins';
import { moveItem } from '@/services/items/move';
import { deleteForever } from '@/services/items/trash';
import { expireTrash } from '@/services/items/trash-periods';
import { photoPath } from '@/services/photos/paths';
import { createTask } from '@/services/task';
import { compactNow } from '@/test/sync/support/devices';

import { listFieldEdits } from './field-edits';
import { readSnapshot } from './snapshot';

const DATES = ['2020-03-01', '2020-03-02', '2020-03-03'];
const CLOCK_SKEWS_MS = [0, 0, 0, MINUTE_MS, -HOUR_MS, 3 * DAY_MS, -45 * DAY_MS, 400 * DAY_MS];

async function pickItem({ phone, random }, { kinds = ITEM_KINDS } = {}) {
  const candidates = [];
  for (const kind of kinds) {
    const items = await phone.library.select(kind, 'ORDER BY id');
    candidates.push(...items.map((item) => ({ kind, id: item.id, item })));
  }
  return random.pickOne(candidates);
}

async function addPhoto({ phone }) {
  const id = phone.ports.device.randomId();
  await phone.seed({ photos: [{ id }] }, [Buffer.from(`photo ${id}`)]);
  return id;
}

const saveRecord = ({ phone }, kind, record) => phone.library.write((tx) => tx.save(kind, record));

export async function createItem(context, kind = context.random.pickOne(ITEM_KINDS)) {
  const { phone } = context;
  const title = context.generateText();
  if (kind === 'day') await phone.seed({ days: [{ title, date: DATES[0] }] });
  if (kind === 'goal') await phone.seed({ goals: [{ title }] });
  if (kind === 'moment')
    await phone.seed({ moments: [{ title, targetAt: '2030-01-01T00:00:00.000Z' }] });
  if (kind === 'entry') {
    await phone.seed({
      entries: [{ text: title, date: DATES[0], photoIds: [await addPhoto(context)] }],
    });
  }
}

async function editContent(context) {
  const target = await pickItem(context);
  if (!target) return;
  const text = context.generateText();
  const fields =
    target.kind === 'entry' ? { text, photoIds: [await addPhoto(context)] } : { title: text };
  await saveRecord(context, target.kind, { ...target.item, ...fields });
}

async function editField(context) {
  const { random } = context;
  const editsByKind = listFieldEdits(context, () => addPhoto(context));
  const target = await pickItem(context, { kinds: Object.keys(editsByKind) });
  if (!target || target.item.isDefault) return;
  // The check-ins of an erased Goal stay stored until the next sync, but no screen reaches them.
  if (target.item.goalId && !(await context.phone.library.get('goal', target.item.goalId))) return;
  const fields = await random.pickOne(editsByKind[target.kind])();
  await saveRecord(context, target.kind, { ...target.item, ...fields });
}

async function changeItemState(context) {
  const target = await pickItem(context);
  if (!target) return;
  const moves = {
    active: ['archive', 'trash'],
    archived: ['unarchive', 'trash'],
    trashed: ['restore'],
  };
  await moveItem(context.phone, target, context.random.pickOne(moves[target.item.state]));
}

async function eraseItem(context) {
  const target = await pickItem(context);
  if (!target) return;
  await moveItem(context.phone, target, 'trash');
  await deleteForever(context.phone, [target]);
}

export async function toggleCheckIn(context) {
  const { phone, random } = context;
  const target = await pickItem(context, { kinds: ['goal'] });
  if (target) await setCheckIn(phone, target.id, random.pickOne(DATES), random.nextBoolean(0.7));
}

async function saveCardStyle(context) {
  const target = await pickItem(context);
  const layout = context.random.pickOne(['centered', 'left', 'split']);
  const style = { ...DEFAULT_CARD_STYLE, layout, textColor: '#FFFFFF' };
  if (target) await saveRecord(context, 'cardStyle', { ...style, id: target.id });
}

async function changeCategory(context) {
  const { phone, random } = context;
  const category = random.pickOne(await phone.library.select('category', 'ORDER BY id'));
  const name = context.generateText();
  if (!category) await phone.seed({ categories: [{ name }] });
  else if (random.nextBoolean(0.6)) await saveRecord(context, 'category', { ...category, name });
  else await phone.library.write((tx) => tx.erase('category', [category.id]));
}

async function exportBackup({ phone, backups }) {
  backups.push(await readSnapshot(phone));
}

async function importBackup({ device, random, backups }) {
  const backup = random.pickOne(backups);
  if (!backup) return;
  await device.runWithFaults(({ sync }) => sync.pullNow());
  const { library, lock, ports } = device.phone;
  // An interrupted first pull locks the Archive, and the import then asks to unlock it.
  await lock.unlock();
  for (const [id, content] of Object.entries(backup.photoFiles)) {
    await ports.files.write(photoPath(id), Buffer.from(content));
  }
  const data = { version: RECORD_VERSION, records: backup.records };
  await library.write((tx) => mergeRecords(tx, data, createTask()), 'import');
}

/** Stands for the weeks of launches that confirm an expiry. */
async function runLaunchCleanup({ phone }) {
  await expireTrash(phone);
  const query = "UPDATE retention_clocks SET elapsedMs = elapsedMs + ? WHERE name = 'trash'";
  await phone.library.write((tx) => tx.run(query, [40 * DAY_MS]), 'upkeep');
  await removeExpiredData(phone);
}

const syncDevice = (device) => device.runWithFaults(({ sync }) => sync.syncNow());

/** Compacts some batches regardless of the engine's thresholds. A failure leaves it half done. */
function forceCompaction(device, random, afterPull = async () => {}) {
  return device.runWithFaults(async (phone) => {
    if ((await phone.sync.pullNow()) !== 'pulled') return;
    await afterPull();
    await compactNow(phone, {
      isIncluded: () => random.nextBoolean(0.8),
      expiredSyncTime: random.pickOne([-Infinity, Infinity]),
    }).catch(() => {});
  });
}

async function syncOneDevice({ device }) {
  await syncDevice(device);
}

async function syncAndCompactConcurrently({ devices, random }) {
  const operations = [syncDevice, syncDevice, forceCompaction, () => {}];
  await Promise.all(devices.map((device) => random.pickOne(operations)(device, random)));
}

/** Between the pull and the compaction of `device`, the others sync and all compact at once. */
async function compactWithStaleListing({ device, devices, random }) {
  const others = devices.filter((other) => other !== device);
  await forceCompaction(device, random, async () => {
    await Promise.all(others.map(syncDevice));
    await Promise.all(others.map((other) => forceCompaction(other, random)));
  });
}

function expireCursors({ cloud }) {
  cloud.expireCursors();
}

/** Takes effect at the next relaunch, as when the system empties the cache directory. */
async function discardDeviceId({ phone }) {
  await phone.ports.files.remove('cache/device-id');
}

export function skewClock({ device, random, clock }) {
  clock.skewsMs[device.name] = clock.isCorrect ? 0 : random.pickOne(CLOCK_SKEWS_MS);
}

function advanceWeeks({ random, clock }) {
  clock.now += random.pickOne([7, 31, 45]) * DAY_MS;
}

const ACTION_WEIGHTS = [
  [createItem, 3],
  [editContent, 6],
  [editField, 14],
  [changeItemState, 8],
  [eraseItem, 3],
  [toggleCheckIn, 5],
  [saveCardStyle, 1],
  [changeCategory, 2],
  [exportBackup, 1],
  [importBackup, 2],
  [runLaunchCleanup, 2],
  [syncOneDevice, 9],
  [syncAndCompactConcurrently, 4],
  [compactWithStaleListing, 1],
  [expireCursors, 1],
  [discardDeviceId, 1],
  [skewClock, 1],
  [advanceWeeks, 3],
];

export const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array(weight).fill(action),
);
