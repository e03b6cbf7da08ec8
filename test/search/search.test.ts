import { markExcerpt, markMatches } from '@/domain/search/marks';
import { searchTerms } from '@/domain/search/terms';
import { searchItems } from '@/services/search';
import { createPhone } from '@/test/support/phone';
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
