import { addDays } from '@/domain/calendar/iso-date';
import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import { moveItem } from '@/services/items/move';
import { listEntryMonths } from '@/services/timeline/entry-pages';
import { createEntryPager } from '@/stores/entry-pager';
import { createPhone } from '@/test/support/phone';

const FILTER = { timelineId: DEFAULT_TIMELINE_ID, requiresPhotos: false };
// Newest first, three a day, so that page boundaries fall inside days.
const ENTRIES = Array.from({ length: 70 }, (_, index) => ({
  id: `entry-${999 - index}`,
  date: addDays('2027-01-06', -Math.floor(index / 3)),
}));
const IDS = ENTRIES.map(({ id }) => id);

let device;
beforeEach(async () => {
  device = await createPhone();
  await device.seed({ entries: ENTRIES });
});

function startPager(startDate = undefined) {
  const pager = createEntryPager(device, FILTER, startDate);
  pager.followChanges();
  return pager;
}

const readIds = (pager) => pager.store.getState().data.map(({ id }) => id);
const repeatLoad = (loadPage) => Promise.all(Array.from({ length: 5 }, loadPage));

test('each request adds one page', async () => {
  const pager = startPager();
  await pager.loadOlderPage();
  expect(readIds(pager)).toEqual(IDS.slice(0, 40));
});

test('overlapping requests in both directions list each entry once, in order', async () => {
  const pager = startPager('2026-12-22');
  await Promise.all([repeatLoad(pager.loadNewerPage), repeatLoad(pager.loadOlderPage)]);
  expect(readIds(pager)).toEqual(IDS);
});

test('a change between two pages neither repeats nor skips an entry', async () => {
  const pager = startPager();
  await pager.loadOlderPage();
  await moveItem(device, { kind: 'entry', id: IDS[0] }, 'archive');
  await repeatLoad(pager.loadOlderPage);
  expect(readIds(pager)).toEqual(IDS.slice(1));
});

test('a start date before every entry falls back to the newest', async () => {
  const pager = startPager('2020-01-01');
  await pager.loadNewerPage();
  expect(readIds(pager)).toEqual(IDS.slice(0, 20));
});

test('the months of the photo grid are those with photos', async () => {
  await device.seed({ entries: [{ date: '0202-05-04', photoIds: ['photo'] }] });
  expect(await listEntryMonths(device, { ...FILTER, requiresPhotos: true })).toEqual([
    '0202-05-01',
  ]);
});
