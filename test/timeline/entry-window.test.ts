import { addDays } from '@/domain/calendar/iso-date';
import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import {
  getNewerRange,
  getOlderRange,
  getRangeAround,
  getYearCursor,
  listEntryYears,
  NEWEST_CURSOR,
  PAGE_SIZE,
  readEntryWindow,
  WINDOW_CAPACITY,
} from '@/services/timeline/entry-window';
import { createPhone } from '@/test/support/phone';
import { shelvedItems } from '@/test/support/shelved-items';

// Newest first, with three entries per date so that page boundaries split a date.
const ENTRIES = Array.from({ length: 335 }, (_, index) => ({
  id: `entry-${999 - index}`,
  date: addDays('2027-01-05', -5 * Math.floor(index / 3)),
  timelineId: index % 7 === 0 ? 'missing' : DEFAULT_TIMELINE_ID,
}));

const getIds = (entries) => entries.map(({ id }) => id);

let device;
beforeAll(async () => {
  device = await createPhone();
  await device.seed({
    timelines: [{ id: 'travel', name: 'Travel' }],
    entries: [
      ...ENTRIES,
      ...shelvedItems('Hidden', '2020-05-05').entries,
      { timelineId: 'travel', date: '2015-06-01' },
      { timelineId: 'travel', date: '0987-12-31' },
    ],
  });
});

async function collectWindows(startCursor, getNextRange) {
  const windows = [];
  for (let range = getRangeAround(startCursor); range; range = getNextRange(windows.at(-1))) {
    windows.push(await readEntryWindow(device, DEFAULT_TIMELINE_ID, range));
  }
  return windows;
}

test('paging down visits every entry of the timeline in order', async () => {
  const windows = await collectWindows(NEWEST_CURSOR, getOlderRange);
  const visitedIds = new Set(windows.flatMap(({ entries }) => getIds(entries)));
  expect([...visitedIds]).toEqual(getIds(ENTRIES));
});

test('paging up visits every entry of the timeline in order', async () => {
  const windows = await collectWindows(ENTRIES.at(-1), getNewerRange);
  const visitedIds = new Set(windows.reverse().flatMap(({ entries }) => getIds(entries)));
  expect([...visitedIds]).toEqual(getIds(ENTRIES));
});

describe.each([
  ['down', NEWEST_CURSOR, getOlderRange],
  ['up', ENTRIES.at(-1), getNewerRange],
])('while paging %s', (_direction, startCursor, getNextRange) => {
  const collectLengths = async () =>
    (await collectWindows(startCursor, getNextRange)).map(({ entries }) => entries.length);

  test('the window length is bounded', async () => {
    expect(Math.max(...(await collectLengths()))).toBeLessThan(WINDOW_CAPACITY + PAGE_SIZE);
  });

  test('consecutive windows differ in length', async () => {
    const lengths = await collectLengths();
    expect(lengths.filter((length, index) => length === lengths[index - 1])).toEqual([]);
  });
});

test('a year cursor anchors the window at the last entry of that year', async () => {
  const range = getRangeAround(getYearCursor(2026));
  const { entries, anchorIndex } = await readEntryWindow(device, DEFAULT_TIMELINE_ID, range);
  expect(entries[anchorIndex]).toMatchObject({ id: 'entry-996', date: '2026-12-31' });
});

test.each([
  [DEFAULT_TIMELINE_ID, [2027, 2026, 2025]],
  ['travel', [2015, 987]],
])('timeline %s lists only the years of its active entries', async (timelineId, expectedYears) => {
  expect(await listEntryYears(device, timelineId)).toEqual(expectedYears);
});

test.each([DEFAULT_TIMELINE_ID, 'travel'])(
  'a window of %s is an index seek',
  async (timelineId) => {
    const statements = [];
    device.ports.database.beforeStatement = (sql) => statements.push(sql);
    await readEntryWindow(device, timelineId, getRangeAround(NEWEST_CURSOR));
    const plan = JSON.stringify(
      await device.library.all(`EXPLAIN QUERY PLAN ${statements.at(-1)}`),
    );
    expect(plan).toMatch(/SEARCH entries USING INDEX .*\(date,id\)</);
    expect(plan).not.toContain('TEMP B-TREE');
  },
);
