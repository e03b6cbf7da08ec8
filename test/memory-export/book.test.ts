import { addDays } from '@/domain/calendar/iso-date';
import { splitIntoVolumes } from '@/domain/memory-export/volumes';
import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import { listTimelineYears } from '@/services/memory-export/entries';
import { photoPath } from '@/services/photos/paths';

import { createSeededPhone, exportBook, LIBRARY_WITH_SECRETS } from './support';

const ENTRY = { date: '2026-06-01', text: 'Picnic' };

async function exportHtml(seed, year?) {
  const { volumes } = await exportBook(
    await createSeededPhone({ entries: [ENTRY], ...seed }),
    year,
  );
  return volumes[0];
}

const readRows = (html) =>
  [...html.matchAll(/<b>(.*?)<\/b><span>(.*?)<\/span>/g)].map((match) => match.slice(1));

test('holds only the chosen year of the chosen timeline', async () => {
  const html = await exportHtml({
    timelines: [{ id: 'travel', name: 'Travel' }],
    entries: [
      ...['2025-12-31', '2026-01-01', '2026-12-31', '2027-01-01'].map((date) => ({
        date,
        text: `On ${date}`,
      })),
      { date: '2026-06-01', text: 'On 2026-06-01', timelineId: 'travel' },
    ],
  });
  expect(html.match(/On [\d-]+/g)).toEqual(['On 2026-01-01', 'On 2026-12-31']);
});

describe('an entry of a deleted timeline', () => {
  const entries = [ENTRY, { ...ENTRY, text: 'Kyoto', timelineId: 'deleted' }];

  test("is in the Default Timeline's book", async () => {
    expect(await exportHtml({ entries })).toContain('Kyoto');
  });

  test("counts towards the Default Timeline's years", async () => {
    const { library } = await createSeededPhone({ entries });
    expect(await listTimelineYears(library)).toEqual([
      { timelineId: DEFAULT_TIMELINE_ID, year: '2026' },
    ]);
  });
});

test('omits everything that is archived or trashed', async () => {
  expect((await exportHtml(LIBRARY_WITH_SECRETS)).match(/Secret|Visible/g)).toEqual([
    'Visible',
    'Visible',
  ]);
});

test('escapes markup in every text', async () => {
  const markup = '<i>"&';
  const html = await exportHtml({
    days: [{ id: 'day', title: markup, date: '2026-06-01' }],
    goals: [{ id: 'goal', title: markup }],
    checkIns: [{ goalId: 'goal', day: '2026-06-01' }],
    entries: [{ ...ENTRY, text: markup, dayId: 'day' }],
  });
  expect(html.match(/<i>|&lt;i&gt;&quot;&amp;/g)).toEqual(Array(5).fill('&lt;i&gt;&quot;&amp;'));
});

test('lists the Days reached in date order', async () => {
  const html = await exportHtml({
    days: [
      { title: 'Rent', date: '2020-01-01', repeat: 'monthly' },
      { title: 'Mum', date: '1961-09-03', repeat: 'yearly', occasion: 'birthday' },
      { title: 'Moved in', date: '2025-12-01' },
    ],
  });
  expect(readRows(html)).toEqual([
    ['Moved in · 100 days', '11 March'],
    ['Mum turned 65', '3 September'],
    ['Moved in · 1 year', '1 December'],
    ['Rent', '12 times'],
  ]);
});

test('omits a Day that is still ahead', async () => {
  const days = ['2027-01-07', '2027-01-08'].map((date) => ({ title: date, date }));
  const html = await exportHtml({ days, entries: [{ ...ENTRY, date: '2027-01-01' }] }, '2027');
  expect(readRows(html)).toEqual([['2027-01-07', '7 January']]);
});

test('a future year lists no Day or Goal', async () => {
  const seed = {
    days: [{ title: 'Rent', date: '2020-01-01', repeat: 'monthly' }],
    goals: [{ id: 'read', title: 'Read', startDate: '2027-01-01' }],
    checkIns: [{ goalId: 'read', day: '2027-01-07' }],
    entries: [{ ...ENTRY, date: '2030-01-01' }],
  };
  expect(readRows(await exportHtml(seed, '2030'))).toEqual([]);
});

test("counts only the year's check-ins for a Goal", async () => {
  const dates = [
    '2025-12-30',
    '2025-12-31',
    '2026-01-01',
    '2026-01-02',
    '2026-12-31',
    '2027-01-01',
  ];
  const html = await exportHtml({
    goals: [{ id: 'read', title: 'Read', startDate: dates[0] }],
    checkIns: dates.map((day) => ({ goalId: 'read', day })),
  });
  expect(readRows(html)).toEqual([['Read', '3 check-ins · best streak 2']]);
});

test('counts a missing photo and keeps the others', async () => {
  const phone = await createSeededPhone({
    photos: [{ id: 'lake' }, { id: 'hill' }],
    entries: [{ ...ENTRY, photoIds: ['lake', 'hill'] }],
  });
  await phone.ports.files.remove(photoPath('lake'));
  const { missingPhotoCount, volumes } = await exportBook(phone);
  expect(missingPhotoCount).toBe(1);
  expect(volumes[0]).toContain(btoa('hill'));
});

test('a heavy year becomes volumes of whole months', async () => {
  const entries = Array.from({ length: 120 }, (_, index) => ({
    date: addDays('2026-01-01', index),
    photoIds: ['lake'],
  }));
  const { volumes } = await exportBook(
    await createSeededPhone({ photos: [{ id: 'lake' }], entries }),
  );
  expect(volumes.map((html) => html.match(/(?<=<h2>)\w+/g))).toEqual([
    ['January', 'February', 'March'],
    ['April'],
  ]);
});

test('a month that exceeds one volume is split without losing an entry', () => {
  const entries = Array.from({ length: 80 }, (_, index) => ({
    ...ENTRY,
    text: `${index}`,
    photoIds: Array(9).fill('lake'),
  }));
  const volumes = splitIntoVolumes(entries);
  expect(volumes.map(({ length }) => length)).toEqual([36, 36, 8]);
  expect(volumes.flat()).toEqual(entries);
});
