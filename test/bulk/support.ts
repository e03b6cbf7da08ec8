import { isoInstant } from '@/domain/calendar/local-time';
import { STEP_SIZE } from '@/services/items/bulk-write';
import { createTask } from '@/services/task';

/** Takes three steps. */
export const ITEM_COUNT = 2 * STEP_SIZE + 1;

const getId = (index) => `item-${String(index).padStart(4, '0')}`;
export const FIRST_ID = getId(0);
export const LAST_ID = getId(ITEM_COUNT - 1);

/** Items whose ids sort in the order of the steps. */
export function buildItems(fields, count = ITEM_COUNT) {
  return Array.from({ length: count }, (_, index) => ({
    id: getId(index),
    date: '2026-04-01',
    ...fields,
  }));
}

/** A task that runs `action` once, between the first two steps. */
export function createInterruptedTask(action) {
  let hasRun = false;
  return {
    ...createTask(),
    async reportProgress(fraction) {
      if (fraction === 0 || hasRun) return;
      hasRun = true;
      await action();
    },
  };
}

export function failNextCommit({ ports: { database } }) {
  database.beforeStatement = (sql) => {
    if (sql !== 'COMMIT') return;
    database.beforeStatement = () => {};
    throw new Error('database or disk is full');
  };
}

/** Gives each step its own instant, as on a phone. */
export function advanceClockOnCommit({ ports: { clock, database } }) {
  database.beforeStatement = (sql) => {
    if (sql === 'COMMIT') clock.set(isoInstant(clock.now() + 1));
  };
}

/** Starts `work`, and relaunches the app after its first step. */
export function killAfterFirstStep(phone, work) {
  return new Promise((resolve) =>
    work(createInterruptedTask(() => new Promise(() => resolve(phone.relaunch())))),
  );
}

export const countInState = ({ library }, kind, state) =>
  library.count(kind, 'WHERE state = ?', [state]);
