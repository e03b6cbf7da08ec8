import { IMPORT_LIMITS } from '@/domain/import/size-limits';
import { readImportFile } from '@/services/import/read-file';
import { createTask } from '@/services/task';
import { createMemorySource } from '@/test/support/bytes';
import { createPhone } from '@/test/support/phone';

import { buildCalendar, buildEvent, buildVCard, buildZip } from './fixtures';
import { previewContent } from './run-import';

const LONG_FIELD = 'a'.repeat(IMPORT_LIMITS.fieldLength + 1);
const EXCESS_RECORD_COUNT = IMPORT_LIMITS.recordCount + 1;

let services;
beforeAll(async () => (services = await createPhone()));

test.each([
  ['Latin-1 text', Buffer.from('title,date\nCafé,2027-01-17', 'latin1'), 'notUtf8'],
  ['UTF-16 text', Buffer.from('\ufefftitle,date', 'utf16le'), 'notUtf8'],
  ['Chinese UTF-16 text', Buffer.from('\ufeff姓名,生日\n小明,5月9日', 'utf16le'), 'notUtf8'],
  [
    'a Latin-1 calendar',
    Buffer.from(buildCalendar('X-WR-CALNAME:Café'), 'latin1'),
    'calendarNotUtf8',
  ],
  ['a UTF-16 vCard', Buffer.from(`\ufeff${buildVCard('FN:Ann')}`, 'utf16le'), 'contactsNotUtf8'],
  ['a JPEG', Buffer.from('ffd8ffe000104a46494600010100', 'hex'), 'notText'],
  [
    'a CSV with too many rows',
    `title,date\n${'A,2027-01-17\n'.repeat(EXCESS_RECORD_COUNT)}`,
    'tooManyRecords',
  ],
  [
    'a vCard with too many contacts',
    buildVCard('FN:Ann').repeat(EXCESS_RECORD_COUNT),
    'tooManyRecords',
  ],
  [
    'a CSV with too many cells',
    `title,date\n${','.repeat(IMPORT_LIMITS.valueCount)}A`,
    'tooManyValues',
  ],
  ['a CSV with a huge field', `title,date\n${LONG_FIELD},2027-01-17`, 'fieldTooLong'],
  [
    'a calendar with a huge field',
    buildCalendar(buildEvent(`SUMMARY:${LONG_FIELD}`)),
    'fieldTooLong',
  ],
  ["Loop's Habits.csv", 'Position,Name,Question,Description,NumRepetitions', 'loopExportPart'],
  ['an empty file', '', 'emptyFile'],
  ['prose', 'Dear diary, hello.', 'unknownFormat'],
  ['unrelated JSON', '{"items":[]}', 'unknownFormat'],
  ['truncated JSON', '{"entries":[{', 'invalidJson'],
  ['an unrelated zip', buildZip({ 'sheet.xml': '<a/>' }), 'unknownZip'],
  ['a backup', buildZip({ 'data.json': '{"format": "daymark"}' }), 'isBackup'],
])('%s is rejected with its cause', async (_description, content, code) => {
  await expect(previewContent(services, await content)).rejects.toMatchObject({ reason: { code } });
});

test('unrelated and empty files in a zip are listed and do not stop the others', async () => {
  const zip = await buildZip({
    'settings.json': '{"meetings":[]}',
    'Starred.vcf': '',
    'All.vcf': buildVCard('FN:Ann', 'BDAY:1980-03-22'),
  });

  expect(await previewContent(services, zip)).toMatchObject({
    candidates: [{ title: "Ann's birthday" }],
    skipCodes: ['unknownFile', 'emptyFile'],
  });
});

test('a text file over the limit is rejected before it is read', async () => {
  const read = jest.fn(async (_offset, length) => new Uint8Array(length));
  const source = { size: IMPORT_LIMITS.fileBytes + 1, read, close: async () => {} };

  await expect(readImportFile('large.csv', source, createTask())).rejects.toMatchObject({
    reason: { code: 'fileTooLarge' },
  });
  expect(read.mock.calls.every(([, length]) => length < 100)).toBe(true);
});

test('a picture over the text limit is rejected as a picture', async () => {
  const read = async () => Buffer.from('ffd8ffe000104a46494600010100', 'hex');
  const source = { size: IMPORT_LIMITS.textBytes + 1, read, close: async () => {} };

  await expect(readImportFile('large.jpg', source, createTask())).rejects.toMatchObject({
    reason: { code: 'notText' },
  });
});

test('50,000 contacts, which version 1 documented, are within the limits', async () => {
  const source = createMemorySource(
    Buffer.from(buildVCard('FN:Ann', 'BDAY:--0509').repeat(50_000)),
  );

  await expect(readImportFile('all.vcf', source, createTask())).resolves.toMatchObject({
    name: 'all.vcf',
  });
});

test("a contact's photo does not count towards the field limit", async () => {
  const vCard = buildVCard(
    'FN:Ann',
    `PHOTO;ENCODING=b:${LONG_FIELD}`,
    ` ${LONG_FIELD}`,
    'BDAY:--0509',
  );

  expect((await previewContent(services, vCard)).candidates).toMatchObject([
    { title: "Ann's birthday" },
  ]);
});

test('the empty rows that end a spreadsheet do not count towards a limit', async () => {
  const csv = `title,date,note,\nTrip,2027-01-17,,\n${',,,\n'.repeat(1_000_000)}`;

  expect((await previewContent(services, csv)).candidates).toMatchObject([{ title: 'Trip' }]);
});
