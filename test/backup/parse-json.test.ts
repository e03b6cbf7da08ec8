import fc from 'fast-check';

import { MAX_FIELD_SIZE, MAX_RECORD_COUNT } from '@/domain/backup/format';
import { parseJson } from '@/services/backup/parse-json';
import { createTask } from '@/services/task';

const parseText = (text) => parseJson(Buffer.from(text), createTask());

test('agrees with JSON.parse', () =>
  fc.assert(
    fc.asyncProperty(fc.json({ stringUnit: 'binary' }), async (text) => {
      expect(JSON.stringify(await parseText(text))).toBe(JSON.stringify(JSON.parse(text)));
    }),
  ));

test('keeps characters that cross a chunk boundary', async () => {
  const texts = Array(40).fill('生日👨‍👩‍👧\n"a\ufeff'.repeat(500));
  expect(await parseText(JSON.stringify(texts))).toEqual(texts);
});

test('keeps a U+FEFF at the start of a string, whatever precedes the string', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', '\ufeff'),
      fc.json({ stringUnit: 'binary' }),
      fc.constantFrom('\ufeff', '\ufeff\ufeff', '\\ufeff', '\\uFEFF'),
      async (fileBom, precedingValue, start) => {
        const text = `[${precedingValue}, "\\ud83d\\ude00\\ud83d\\u00e9",\n"${start}a"]`;
        expect((await parseText(fileBom + text))[2]).toBe(JSON.parse(text)[2]);
      },
    ),
  ));

test('keeps every U+FEFF of a string that spans several chunks', async () => {
  const texts = Array(2).fill('\ufeff'.repeat(100_000));
  expect(await parseText(JSON.stringify(texts))).toEqual(texts);
});

// Each text that exceeds a limit is unterminated, so the limit must precede the syntax error.
test.each([
  ['tooManyRecords', `{"checkIns":[${'{},'.repeat(MAX_RECORD_COUNT + 1)}`],
  ['fieldTooLong', `{"note":"${'a'.repeat(2 * MAX_FIELD_SIZE)}`],
  ['nesting', '['.repeat(2000)],
  ['encoding', Buffer.from('{"title":"caf\xe9 au lait"}', 'latin1')],
  ['syntax', '{} {}'],
  ['syntax', ''],
])('rejects with the reason %s', async (reason, text) => {
  await expect(parseText(text)).rejects.toMatchObject({ reason });
});
