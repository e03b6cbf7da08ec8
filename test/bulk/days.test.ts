import { deleteCategory } from '@/services/days/categories';
import { reorderDay } from '@/services/days/reorder';
import { moveItems } from '@/services/items/move';
import { updateItems } from '@/services/items/update';
import { CancellationError } from '@/services/task';
import { followQuery } from '@/stores/query';
import { createSeededPhone } from '@/test/support/phone';
import { updateItem } from '@/test/support/records';
import { runLaunch } from '@/test/support/retention';
import { createTaskCancelledAt } from '@/test/support/tasks';

import {
  advanceClockOnCommit,
  buildItems,
  countInState,
  createInterruptedTask,
  failNextCommit,
  FIRST_ID,
  ITEM_COUNT,
  killAfterFirstStep,
  LAST_ID,
} from './support';

// Consecutive sort indexes leave no room for a dragged Day.
const DAYS = buildItems({ title: 'Trip', categoryId: 'family' }).map((day, sortIndex) => ({
  ...day,
  sortIndex,
}));
const IDS = DAYS.map(({ id }) => id);

let phone;

beforeEach(async () => {
  phone = await createSeededPhone({ categories: [{ id: 'family', name: 'Family' }], days: DAYS });
});

const archiveAll = (task?) => moveItems(phone, 'day', IDS, 'archive', task);
const countActiveDays = () => countInState(phone, 'day', 'active');
const countFamilyDays = () => phone.library.count('day', `WHERE categoryId = 'family'`);

describe('an action on many Days', () => {
  test('is reverted by a cancellation', async () => {
    await expect(archiveAll(createTaskCancelledAt(60))).rejects.toThrow(CancellationError);
    expect(await countActiveDays()).toBe(ITEM_COUNT);
  });

  test('is reverted by a failed step, also behind Archive Lock', async () => {
    await phone.lock.enable();
    phone.ports.deviceLock.nextResult = 'cancelled';
    const task = createInterruptedTask(() => failNextCommit(phone));
    await expect(archiveAll(task)).rejects.toThrow('disk is full');
    expect(await countActiveDays()).toBe(ITEM_COUNT);
  });

  test('has an Undo that keeps an edit made between steps', async () => {
    const renameDay = () => updateItem(phone, { kind: 'day', id: FIRST_ID }, { title: 'Kyoto' });
    const undo = await archiveAll(createInterruptedTask(renameDay));
    await undo();
    expect(await phone.library.get('day', FIRST_ID)).toMatchObject({
      state: 'active',
      title: 'Kyoto',
    });
  });

  test('rejects an invalid value', async () => {
    const getPatch = () => ({ reminderOffsets: [-1] });
    await expect(updateItems(phone, { kind: 'day', ids: IDS, getPatch })).rejects.toThrow('format');
  });

  test('makes a query read again instead of patching', async () => {
    const query = { kinds: ['day'], read: jest.fn(async () => []), patch: (data) => data };
    followQuery(phone, query, [], jest.fn());
    await archiveAll();
    expect(query.read).toHaveBeenCalledTimes(2);
  });
});

describe('after a move of many Days to the Trash, the next launch', () => {
  const trashAll = (task?) => moveItems(phone, 'day', IDS, 'trash', task);

  beforeEach(() => advanceClockOnCommit(phone));

  test('keeps a finished move', async () => {
    await trashAll();
    await runLaunch(phone);
    expect(await countActiveDays()).toBe(0);
  });

  test('reverts a move that a kill interrupted', async () => {
    phone = await killAfterFirstStep(phone, trashAll);
    await runLaunch(phone);
    expect(await countActiveDays()).toBe(ITEM_COUNT);
  });

  test('finishes an Undo that a kill interrupted', async () => {
    phone = await killAfterFirstStep(phone, await trashAll());
    await runLaunch(phone);
    expect(await countActiveDays()).toBe(ITEM_COUNT);
  });
});

describe('deleting a category', () => {
  test('includes a Day that joins it between steps', async () => {
    const days = [{ title: 'Late', date: '2027-01-17', categoryId: 'family' }];
    await deleteCategory(
      phone,
      'family',
      createInterruptedTask(() => phone.seed({ days })),
    );
    expect(await countFamilyDays()).toBe(0);
  });

  test('is reverted by a cancellation', async () => {
    const deletion = deleteCategory(phone, 'family', createTaskCancelledAt(60));
    await expect(deletion).rejects.toThrow(CancellationError);
    expect([await phone.library.count('category'), await countFamilyDays()]).toEqual([
      1,
      ITEM_COUNT,
    ]);
  });
});

test('a drag that renumbers in several steps gives the requested order', async () => {
  await reorderDay(phone, LAST_ID, IDS.at(-2));
  const days = await phone.library.select('day', 'ORDER BY sortIndex, id');
  expect(days.map(({ id }) => id)).toEqual([...IDS.slice(0, -2), LAST_ID, IDS.at(-2)]);
});
