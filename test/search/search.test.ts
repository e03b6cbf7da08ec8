import { copyFileSync } from 'node:fs';

import { markExcerpt, markMatches } from '@/domain/search/marks';
import { searchTerms } from '@/domain/search/terms';
import { foldForSearch } from '@/domain/text';
import { searchItems } from '@/services/search';
import { createPhone } from '@/test/support/phone';
import { createTestDatabase } from '@/test/support/ports/database';
import { makeScratchFolder } from '@/test/support/scratch';
import { shelvedItems } from '@/test/support/shelved-items';

const LIMITS = { day: 2, moment: 2, entry: 2, goal: 2 };
const search = async (phone, query) =>
  (await searchItems(phone, searchTerms(query), LIMITS)).groups;
const bracketed = (runs) => runs.map(({ text, marked }) => (marked ? `[${text}]` : text)).join('');

const TEXTS = [
  'Lunch at the CAFÉ',
  '一起看月亮',
  '100% done',
  'snake_case',
  `She said "it's fine"`,
  'back\\slash',
  'ΟΔΟΣ',
  'Grandma’s soup',
  'Łódź',
  'Tromsø',
  'Đà Nẵng',
  'Straße',
  'Işık',
  'مَدْرَسَة',
  'Home ❤',
  '春\u200B节',
  'שָׁלוֹם',
];

test.each([
  ['cafe', 0],
  ['Cafe\u0301 lunch', 0],
  ['月', 1],
  ['%', 2],
  ['_', 3],
  ['"', 4],
  ['it’s', 4],
  ['\\', 5],
  ['οδοσ', 6],
  ["grandma's", 7],
  ['lodz', 8],
  ['tromso', 9],
  ['da nang', 10],
  ['STRASSE', 11],
  ['ışık', 12],
  ['مدرسة', 13],
  ['❤\uFE0F', 14],
  ['春节', 15],
  ['שלום', 16],
])('%s finds its one entry, and is marked in it', async (query, index) => {
  const phone = await createPhone();
  await phone.seed({ entries: TEXTS.map((text) => ({ date: '2027-01-01', text })) });
  expect(await search(phone, query)).toMatchObject([{ items: [{ item: { text: TEXTS[index] } }] }]);
  expect(bracketed(markExcerpt(TEXTS[index], searchTerms(query)))).toContain('[');
});

test('titles and notes of every kind are found, in groups that say when there is more', async () => {
  const phone = await createPhone();
  await phone.seed({
    days: [{ title: 'Trip', date: '2027-02-01', note: 'Kyoto in spring' }],
    moments: [{ title: 'Train to Kyoto', targetAt: '2027-02-01T09:00:00.000Z' }],
    entries: ['2025', '2027', '2026'].map((year) => ({ date: `${year}-01-01`, text: 'Kyoto' })),
    goals: [{ title: 'Save for Kyoto' }],
  });
  expect(await search(phone, 'kyo')).toMatchObject([
    { kind: 'day', hasMore: false },
    { kind: 'moment' },
    {
      kind: 'entry',
      hasMore: true,
      items: [{ item: { date: '2027-01-01' } }, { item: { date: '2026-01-01' } }],
    },
    { kind: 'goal' },
  ]);
  expect(await search(phone, 'kyoto winter')).toEqual([]);
});

test('a version 1 database gets its search text rebuilt', async () => {
  const database = createTestDatabase(makeScratchFolder());
  copyFileSync('test/fixtures/version-1/library.db', database.path);
  const sql = await database.open('library');
  for (const table of ['days', 'moments', 'goals']) {
    await sql.exec(`UPDATE ${table} SET title = 'Łódź', searchText = 'łodz', state = 'active'`);
  }
  await sql.exec(`UPDATE entries SET text = 'Łódź', searchText = 'łodz'`);
  await sql.close();

  const groups = await search(await createPhone({ ports: { database } }), 'lodz');
  expect(groups.map(({ kind }) => kind)).toEqual(['day', 'moment', 'entry', 'goal']);
});

test('folding normalizes a long run of combining marks in bounded chunks', () => {
  const normalize = jest.spyOn(String.prototype, 'normalize');
  const folded = foldForSearch(`a${'\u0301\u0316'.repeat(50_000)}`);
  const chunkLengths = normalize.mock.contexts.map((chunk) => chunk.length);
  normalize.mockRestore();

  expect(folded).toBe('a');
  expect(Math.max(...chunkLengths)).toBeLessThan(1000);
});

test('folding keeps a surrogate pair whole at a chunk boundary', () => {
  expect(foldForSearch(`a${'𝐀'.repeat(600)}`)).toBe('a'.repeat(601));
});

describe('dates', () => {
  const AUGUST = ['party', 'train', 'last', 'beach', 'first', 'plan'];

  test.each([
    ['August 2024', AUGUST],
    ['aug 2024', AUGUST],
    ['2024-08', AUGUST.slice(0, -1)],
    ['8/2024', AUGUST.slice(0, -1)],
    ['2024年8月', AUGUST.slice(0, -1)],
    ['8 August 2024', ['party', 'beach']],
    ['8 8 2024', ['party', 'beach']],
    ['2024年8月8日', ['party', 'beach']],
    ['01/08/2024', ['train', 'first']],
    ['beach August 2024', ['beach']],
    ['2024年8月 海边', ['beach']],
    ['August 2023', []],
  ])('%s finds %j', async (query, expectedIds) => {
    const phone = await createPhone({ zone: 'Europe/London' });
    await phone.seed(shelvedItems('Secret', '2024-08-08'));
    await phone.seed({
      days: [{ id: 'party', title: 'Party', date: '2024-08-08' }],
      moments: [{ id: 'train', title: 'Train', targetAt: '2024-07-31T23:30:00.000Z' }],
      entries: [
        { id: 'plan', date: '2024-07-31', text: 'Plans for August 2024' },
        { id: 'first', date: '2024-08-01', text: 'Rain' },
        { id: 'beach', date: '2024-08-08', text: 'Beach 海边' },
        { id: 'last', date: '2024-08-31', text: 'Home' },
        { id: 'later', date: '2024-09-01', text: 'Beach' },
      ],
    });
    const { groups } = await searchItems(phone, searchTerms(query), { ...LIMITS, entry: 9 });
    expect(groups.flatMap(({ items }) => items.map(({ item }) => item.id))).toEqual(expectedIds);
  });
});

test('archived and trashed items are never found', async () => {
  const phone = await createPhone();
  await phone.seed(shelvedItems('Secret', '2027-01-05'));
  expect(await search(phone, 'secret')).toEqual([]);
});

test('marks fall on whole characters of the text as it was written', () => {
  expect(bracketed(markMatches('👩‍👩‍👧 ﬁne Cafe\u0301, café', ['fi', 'cafe']))).toBe(
    '👩‍👩‍👧 [ﬁ]ne [Cafe\u0301], [café]',
  );
});

test('an excerpt starts just before a match deep in the text', () => {
  const text = `${'a'.repeat(3000)}\nneedle ${'b'.repeat(1000)}`;
  expect(bracketed(markExcerpt(text, ['needle']))).toMatch(/^…a{23} \[needle\] b+…$/);
});

test('an excerpt starts at a word boundary', () => {
  const text = 'Rail passes are in the blue folder';
  expect(bracketed(markExcerpt(text, ['er']))).toBe('…are in the blue fold[er]');
});
