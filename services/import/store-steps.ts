// Divides an import into short transactions. After any of them the data is valid, and a repeated
// import of the same file adds the rest.
import { chunks } from '@/domain/chunks';
import type { Candidate, GoalCandidate } from '@/domain/import/types';
import type { Entry, Unstamped } from '@/domain/records/kinds';
import type { Tombstone } from '@/domain/records/stamps';
import type { Core } from '@/services/core';
import type { Transaction } from '@/services/library/transaction';

import { buildPhotoAdditions, listAddableCheckIns } from './additions';
import type { PreviewItem } from './duplicates';
import {
  buildCheckIns,
  createEmptyRecords,
  createRecordBuilder,
  type ImportedKind,
  type ImportRecords,
  type RecordContext,
} from './records';
import type { Step } from './steps';

/** In Days without a note. */
const MAX_STEP_COST = 40;
const TEXT_LENGTH_PER_COST = 2000;
const CHECK_INS_PER_STEP = 150;

/** What an import has written. It includes the records of a step that failed. */
export interface ImportLog {
  /** Every new record, including `addedCheckIns`. */
  readonly records: ImportRecords;
  /** The new check-ins of Goals that were stored before. */
  readonly addedCheckIns: Unstamped<'checkIn'>[];
  /** Entries that were stored before, each with the photos that it gained. */
  readonly extendedEntries: Entry[];
  /** The earlier versions of `extendedEntries`. */
  readonly replacedEntries: Entry[];
  /** By the id of the new record. */
  readonly replacedTombstones: Map<string, Tombstone>;
}

export function createImportLog(): ImportLog {
  return {
    records: createEmptyRecords(),
    addedCheckIns: [],
    extendedEntries: [],
    replacedEntries: [],
    replacedTombstones: new Map(),
  };
}

function estimateCost(candidate: Exclude<Candidate, GoalCandidate>): number {
  if (candidate.kind !== 'entry') return 1 + candidate.note.length / TEXT_LENGTH_PER_COST;
  return 1 + candidate.photoPaths.length + candidate.text.length / TEXT_LENGTH_PER_COST;
}

/** Omits Goals, which have steps of their own. */
function splitByCost(items: readonly PreviewItem[]): PreviewItem[][] {
  const batches: PreviewItem[][] = [];
  let batchCost = Infinity;
  for (const item of items) {
    if (item.candidate.kind === 'goal') continue;
    if (batchCost >= MAX_STEP_COST) {
      batches.push([]);
      batchCost = 0;
    }
    batches.at(-1)!.push(item);
    batchCost += estimateCost(item.candidate);
  }
  return batches;
}

function combineSteps(steps: readonly Step[]): Step {
  return async (tx) => {
    for (const step of steps) await step(tx);
  };
}

/** Returns the steps that store `items`, in order. Each adds what it writes to `log`. */
export async function planStoreSteps(
  { library, lock }: Core,
  items: readonly PreviewItem[],
  context: RecordContext,
  log: ImportLog,
): Promise<Step[]> {
  const buildRecords = await createRecordBuilder(library, context);
  const photoById = new Map([...context.photoByPath.values()].map((photo) => [photo.id, photo]));

  /** Never overwrites: the later parts of a split entry can outlive the first. Returns the saved. */
  async function saveNewRecords<K extends ImportedKind>(
    tx: Transaction,
    kind: K,
    records: Unstamped<K>[],
  ) {
    if (records.length === 0) return [];
    const ids = records.map(({ id }) => id);
    const storedRecords = await tx.getMany(kind, ids);
    const newRecords = records.filter(({ id }) => !storedRecords.has(id));
    for (const [id, tombstone] of await tx.tombstones(kind, ids)) {
      log.replacedTombstones.set(id, tombstone);
    }
    log.records[kind].push(...newRecords);
    await tx.saveAll(kind, newRecords);
    return newRecords;
  }

  async function savePhotos(tx: Transaction, entries: readonly Unstamped<'entry'>[]) {
    const photoIds = new Set(entries.flatMap((entry) => entry.photoIds));
    const photos = [...photoIds].map((id) => photoById.get(id)!);
    await saveNewRecords(tx, 'photo', photos);
  }

  async function createItems(tx: Transaction, batch: readonly PreviewItem[]) {
    const records = buildRecords(batch);
    for (const kind of ['category', 'timeline', 'day', 'moment', 'goal'] as const) {
      await saveNewRecords(tx, kind, records[kind]);
    }
    await savePhotos(tx, await saveNewRecords(tx, 'entry', records.entry));
  }

  async function extendEntries(tx: Transaction, batch: readonly PreviewItem[]) {
    const additions = await buildPhotoAdditions(tx, lock, batch, context);
    const { extendedEntries, replacedEntries, overflowEntries } = additions;
    log.extendedEntries.push(...extendedEntries);
    log.replacedEntries.push(...replacedEntries);
    await savePhotos(tx, [...extendedEntries, ...overflowEntries]);
    await saveNewRecords(tx, 'entry', overflowEntries);
    await tx.saveAll('entry', extendedEntries);
  }

  async function createCheckIns(tx: Transaction, goalId: string, { checkIns }: GoalCandidate) {
    if (!(await tx.get('goal', goalId))) return;
    await saveNewRecords(tx, 'checkIn', buildCheckIns(goalId, checkIns, context));
  }

  async function extendGoal(tx: Transaction, goalId: string, candidate: GoalCandidate) {
    const checkIns = await listAddableCheckIns(tx, lock, goalId, candidate);
    const records = buildCheckIns(goalId, checkIns, context);
    log.addedCheckIns.push(...(await saveNewRecords(tx, 'checkIn', records)));
  }

  function planGoalSteps(item: PreviewItem): Step[] {
    const { id, candidate, status } = item;
    if (candidate.kind !== 'goal') return [];
    const parts = chunks(candidate.checkIns, CHECK_INS_PER_STEP).map((checkIns) => ({
      ...candidate,
      checkIns,
    }));
    if (status === 'incomplete') return parts.map((part) => (tx) => extendGoal(tx, id, part));

    const steps: Step[] = [(tx) => createItems(tx, [item])];
    for (const part of parts) steps.push((tx) => createCheckIns(tx, id, part));
    // A repeated import adds nothing to a locked Goal, so such a Goal is stored whole.
    return candidate.isArchived && lock.isLocked() ? [combineSteps(steps)] : steps;
  }

  const newItems = items.filter(({ status }) => status !== 'incomplete');
  const incompleteItems = items.filter(({ status }) => status === 'incomplete');
  return [
    ...splitByCost(newItems).map(
      (batch): Step =>
        (tx) =>
          createItems(tx, batch),
    ),
    ...splitByCost(incompleteItems).map(
      (batch): Step =>
        (tx) =>
          extendEntries(tx, batch),
    ),
    ...items.flatMap(planGoalSteps),
  ];
}
