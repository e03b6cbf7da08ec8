import { moveItems } from '@/services/items/move';
import { pruneArchiveJournal, replayArchiveJournal } from '@/services/recovery/archive-journal';
import { buildItems, countInState } from '@/test/bulk/support';
import { createSeededPhone } from '@/test/support/phone';

// More than one segment holds.
const ENTRIES = buildItems({}, 1200);
const IDS = ENTRIES.map(({ id }) => id);

let phone;

beforeEach(async () => {
  phone = await createSeededPhone({ entries: ENTRIES });
  await moveItems(phone, 'entry', IDS, 'archive');
});

const pruneJournal = () => pruneArchiveJournal(phone.ports.keyValue, phone.library);

/** Replays the journal on a database in which nothing is archived, like an older snapshot. */
async function countReplayedEntries() {
  await phone.library.write(async (tx) => {
    await tx.run(`UPDATE entries SET state = 'active'`);
    await replayArchiveJournal(phone.ports.keyValue, tx);
  });
  return countInState(phone, 'entry', 'archived');
}

test('pruning keeps the archived items of every segment, and no others', async () => {
  await moveItems(phone, 'entry', IDS.slice(900, 1100), 'unarchive');
  await pruneJournal();
  expect(await countReplayedEntries()).toBe(1000);
});

test('pruning keeps an item that is in two segments', async () => {
  for (const move of ['unarchive', 'archive']) await moveItems(phone, 'entry', IDS, move);
  await pruneJournal();
  expect(await countReplayedEntries()).toBe(IDS.length);
});
