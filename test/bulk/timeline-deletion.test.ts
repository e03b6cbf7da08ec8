import { moveItem } from '@/services/items/move';
import { CancellationError } from '@/services/task';
import { deleteTimeline } from '@/services/timeline/delete-timeline';
import { createPhone } from '@/test/support/phone';
import { updateItem } from '@/test/support/records';
import { runLaunch } from '@/test/support/retention';
import { createTaskCancelledAt } from '@/test/support/tasks';

import {
  advanceClockOnCommit,
  buildItems,
  countInState,
  createInterruptedTask,
  failNextCommit,
  ITEM_COUNT,
  killAfterFirstStep,
  LAST_ID,
} from './support';

const LAST_ENTRY = { kind: 'entry', id: LAST_ID };

let phone;

// The pack is not owned, so the timeline is read-only, as it is after a refund.
beforeEach(async () => {
  phone = await createPhone();
  await phone.seed({
    timelines: [{ id: 'travel', name: 'Travel' }],
    entries: buildItems({ timelineId: 'travel' }),
  });
});

const deleteTravel = (task?) => deleteTimeline(phone, 'travel', 'trash', task);

async function readState(device = phone) {
  return {
    hasTimeline: (await device.library.get('timeline', 'travel')) !== undefined,
    trashedCount: await countInState(device, 'entry', 'trashed'),
  };
}

const UNCHANGED = { hasTimeline: true, trashedCount: 0 };
const DELETED = { hasTimeline: false, trashedCount: ITEM_COUNT };

test('moves every entry of a read-only timeline to the Trash', async () => {
  await deleteTravel();
  expect(await readState()).toEqual(DELETED);
});

test('Undo restores the timeline and every entry', async () => {
  const undo = await deleteTravel();
  await undo();
  expect(await readState()).toEqual(UNCHANGED);
});

test('a cancellation reverts the finished steps', async () => {
  await expect(deleteTravel(createTaskCancelledAt(60))).rejects.toThrow(CancellationError);
  expect(await readState()).toEqual(UNCHANGED);
});

test('a failed step reverts the finished steps', async () => {
  const task = createInterruptedTask(() => failNextCommit(phone));
  await expect(deleteTravel(task)).rejects.toThrow('disk is full');
  expect(await readState()).toEqual(UNCHANGED);
});

describe('the next launch', () => {
  beforeEach(() => advanceClockOnCommit(phone));

  test('reverts a deletion that a kill interrupted', async () => {
    phone = await killAfterFirstStep(phone, deleteTravel);
    await runLaunch(phone);
    expect(await readState()).toEqual(UNCHANGED);
  });

  test('finishes an Undo that a kill interrupted', async () => {
    phone = await killAfterFirstStep(phone, await deleteTravel());
    await runLaunch(phone);
    expect(await readState()).toEqual(UNCHANGED);
  });

  test('keeps a deletion that was repeated after a kill', async () => {
    phone = await killAfterFirstStep(phone, deleteTravel);
    await deleteTravel();
    await runLaunch(phone);
    expect(await readState()).toEqual(DELETED);
  });

  test('keeps in the Trash an entry that was deleted after an Undo', async () => {
    await phone.pack.buy();
    const undo = await deleteTravel();
    await undo();
    await moveItem(phone, LAST_ENTRY, 'trash');
    await runLaunch(phone);
    expect(await readState()).toEqual({ hasTimeline: true, trashedCount: 1 });
  });
});

test('keeps an edit that is made between steps', async () => {
  await phone.pack.buy();
  await deleteTravel(createInterruptedTask(() => updateItem(phone, LAST_ENTRY, { text: 'Kyoto' })));
  expect(await phone.library.get('entry', LAST_ID)).toMatchObject({
    state: 'trashed',
    text: 'Kyoto',
  });
});

test('a sync between steps brings a new entry, which reaches the Trash of both devices', async () => {
  const tablet = await createPhone();
  phone.ports.syncStore.signIn();
  tablet.ports.syncStore.signIn(phone.ports.syncStore.cloud);
  await tablet.seed({ entries: [{ timelineId: 'travel', date: '2020-01-01' }] });
  await tablet.sync.syncNow();

  await deleteTravel(createInterruptedTask(() => phone.sync.syncNow()));
  for (const { sync } of [phone, tablet]) await sync.syncNow();

  expect(await readState(tablet)).toEqual({ ...DELETED, trashedCount: ITEM_COUNT + 1 });
});

describe('with an entry behind Archive Lock', () => {
  beforeEach(async () => {
    await phone.pack.buy();
    await moveItem(phone, LAST_ENTRY, 'archive');
    await phone.lock.enable();
  });

  test('a cancelled prompt writes nothing', async () => {
    const onChanged = jest.fn();
    phone.events.on('changed', onChanged);
    phone.ports.deviceLock.nextResult = 'cancelled';
    await deleteTravel();
    expect(onChanged).not.toHaveBeenCalled();
  });

  test('a relock between steps does not stop the deletion', async () => {
    await phone.lock.unlock();
    await deleteTravel(createInterruptedTask(phone.lock.relock));
    expect(await readState()).toEqual(DELETED);
  });

  test('another write between steps does not share its authentication', async () => {
    const unarchiveEntry = () => moveItem(phone, LAST_ENTRY, 'unarchive').catch(() => {});
    await deleteTravel(createInterruptedTask(unarchiveEntry));
    expect(await phone.library.get('entry', LAST_ID)).toMatchObject({ trashedFrom: 'archived' });
  });

  test('the launch after an interrupted Undo returns it to the Archive', async () => {
    phone = await killAfterFirstStep(phone, await deleteTravel());
    await runLaunch(phone);
    expect(await phone.library.get('entry', LAST_ID)).toMatchObject({ state: 'archived' });
  });

  test('Undo restores nothing after a cancelled prompt', async () => {
    const undo = await deleteTravel();
    phone.ports.deviceLock.nextResult = 'cancelled';
    await undo();
    expect(await readState()).toEqual(DELETED);
  });
});

test('a locked entry that arrives between steps stops an unauthenticated deletion', async () => {
  await phone.lock.enable();
  const entries = [{ timelineId: 'travel', date: '2020-01-01', state: 'archived' }];
  const task = createInterruptedTask(() => phone.seed({ entries }));
  await expect(deleteTravel(task)).rejects.toThrow('lock.editRefused');
  expect(await readState()).toEqual(UNCHANGED);
});
