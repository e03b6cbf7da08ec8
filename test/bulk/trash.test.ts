import { DAY_MS } from '@/constants/time';
import { addDays } from '@/domain/calendar/iso-date';
import { isoInstant } from '@/domain/calendar/local-time';
import { RECORD_VERSION } from '@/domain/records/upgrade';
import { removeExpiredData } from '@/services/cleanup';
import { STEP_SIZE } from '@/services/items/bulk-write';
import { moveItem } from '@/services/items/move';
import {
  countTrash,
  deleteForever,
  listTrash,
  listTrashRefs,
  purgeTrash,
} from '@/services/items/trash';
import { expireTrash, PERIODS_PER_STEP } from '@/services/items/trash-periods';
import { CancellationError } from '@/services/task';
import { createSeededPhone } from '@/test/support/phone';
import { updateItem } from '@/test/support/records';
import { DAYS_UNTIL_PURGE, launchWeekly, shiftClock } from '@/test/support/retention';
import { createTaskCancelledAt } from '@/test/support/tasks';
import { PHOTO_BYTES, TRASHED } from '@/test/trash/support';

import { buildItems, createInterruptedTask, FIRST_ID, ITEM_COUNT, LAST_ID } from './support';

const LAST_ENTRY = { kind: 'entry', id: LAST_ID };

let phone;

const listEntryIds = async () => (await phone.library.select('entry')).map(({ id }) => id);
const emptyTrash = async (task?) => deleteForever(phone, await listTrashRefs(phone), task);

describe('a Trash that takes several steps', () => {
  beforeEach(async () => {
    phone = await createSeededPhone({ entries: buildItems(TRASHED) });
  });

  test('Empty keeps an item that is restored between steps', async () => {
    await emptyTrash(createInterruptedTask(() => moveItem(phone, LAST_ENTRY, 'restore')));
    expect(await listEntryIds()).toEqual([LAST_ID]);
  });

  test('Empty keeps an item that reaches the Trash between steps', async () => {
    const entries = [{ ...TRASHED, id: 'late', date: '2027-01-01' }];
    await emptyTrash(createInterruptedTask(() => phone.seed({ entries })));
    expect(await listEntryIds()).toEqual(['late']);
  });

  test('a cancelled Empty keeps the remaining items and only their photos', async () => {
    await phone.seed({ photos: [{ id: FIRST_ID }, { id: LAST_ID }] }, [PHOTO_BYTES]);
    for (const id of [FIRST_ID, LAST_ID]) {
      await updateItem(phone, { kind: 'entry', id }, { photoIds: [id] });
    }
    await expect(emptyTrash(createTaskCancelledAt(1))).rejects.toThrow(CancellationError);
    expect(await countTrash(phone)).toBe(ITEM_COUNT - STEP_SIZE);
    expect(await phone.ports.files.list('photos')).toEqual([`${LAST_ID}.jpg`]);
  });

  test('the purge keeps an item that is restored between steps', async () => {
    await launchWeekly(phone, DAYS_UNTIL_PURGE - 1);
    shiftClock(phone, 1);
    const periods = await expireTrash(phone);
    let restoration;
    phone.ports.database.beforeStatement = (sql) => {
      if (sql === 'COMMIT') restoration ??= moveItem(phone, LAST_ENTRY, 'restore');
    };
    await purgeTrash(phone, periods);
    expect(await listEntryIds()).toEqual([LAST_ID]);
  });

  test('the purge skips an item that a newer app version has changed', async () => {
    const query = `INSERT INTO unreadable_changes (kind, id, updatedAt, format)
      VALUES ('entry', ?, ?, ${RECORD_VERSION + 1})`;
    await phone.library.write((tx) => tx.run(query, [FIRST_ID, TRASHED.trashedAt]));
    await launchWeekly(phone, DAYS_UNTIL_PURGE);
    expect(await listEntryIds()).toEqual([FIRST_ID]);
  });

  describe('with unlocked items from the Archive', () => {
    beforeEach(async () => {
      const secret = { ...TRASHED, trashedFrom: 'archived', title: 'Secret' };
      await phone.seed({ goals: [secret, secret] });
      await phone.lock.enable();
      await phone.lock.unlock();
    });

    test('Empty erases nothing after a relock during its question', async () => {
      const refs = await listTrashRefs(phone);
      phone.lock.relock();
      await expect(deleteForever(phone, refs)).rejects.toThrow('lock.editRefused');
      expect(await countTrash(phone)).toBe(refs.length);
    });

    test('Empty finishes after a relock between steps', async () => {
      await emptyTrash(createInterruptedTask(phone.lock.relock));
      expect(await countTrash(phone)).toBe(0);
    });
  });
});

describe('a Goal with more check-ins than one step holds', () => {
  beforeEach(async () => {
    phone = await createSeededPhone({
      goals: [{ ...TRASHED, id: 'read', title: 'Read' }],
      checkIns: Array.from({ length: 2001 }, (_, index) => ({
        goalId: 'read',
        day: addDays('2027-01-06', -index),
      })),
    });
  });

  test('Empty removes all of them', async () => {
    await emptyTrash();
    expect(await phone.library.count('checkIn')).toBe(0);
  });

  test('a launch removes those that an interrupted Empty left, even if its pull fails', async () => {
    let commitCount = 0;
    phone.ports.database.beforeStatement = (sql) => {
      if (sql === 'COMMIT' && ++commitCount === 3) throw new Error('disk I/O error');
    };
    await expect(emptyTrash()).rejects.toThrow('disk I/O error');
    await removeExpiredData({ ...phone, sync: { pullNow: async () => 'failed' } });
    expect(await phone.library.count('checkIn')).toBe(0);
  });
});

describe('a Trash with more periods than one step holds', () => {
  const trashedTime = Date.parse(TRASHED.trashedAt);
  // Every two entries share an instant, and the newest is a day newer than the others.
  const entries = buildItems(TRASHED, 2 * PERIODS_PER_STEP + 3).map((entry, index, { length }) => ({
    ...entry,
    trashedAt: isoInstant(
      index === length - 1 ? trashedTime : trashedTime - DAY_MS - length + Math.floor(index / 2),
    ),
  }));
  const newestFirstIds = entries.map(({ id }) => id).reverse();

  beforeEach(async () => {
    phone = await createSeededPhone({ entries });
  });

  test.each([
    [20, true],
    [999, true],
    [entries.length, false],
  ])('lists its first %i items in order', async (limit, expectedHasMore) => {
    const { items, hasMore } = await listTrash(phone, limit);
    expect(items.map(({ id }) => id)).toEqual(newestFirstIds.slice(0, limit));
    expect(hasMore).toBe(expectedHasMore);
  });

  test('expires each period on its own day', async () => {
    await launchWeekly(phone, 29);
    expect((await listTrash(phone)).items).toMatchObject([{ id: newestFirstIds[0] }]);
  });

  test('purges every period', async () => {
    await launchWeekly(phone, DAYS_UNTIL_PURGE);
    expect(await listEntryIds()).toEqual([]);
  });
});
