import { MAX_TEXT_BYTES, readImportFile } from '@/services/import/read-file';
import { createTask } from '@/services/task';
import { createPhone } from '@/test/support/phone';

import { buildVCard, buildZip } from './fixtures';
import { previewContent } from './run-import';

let services;
beforeAll(async () => (services = await createPhone()));

test.each([
  ['Latin-1 text', Buffer.from('title,date\nCafé,2027-01-17', 'latin1'), 'notUtf8'],
  ['UTF-16 text', Buffer.from('\ufefftitle,date', 'utf16le'), 'notUtf8'],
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
  const source = { size: MAX_TEXT_BYTES + 1, read, close: async () => {} };

  await expect(readImportFile('large.csv', source, createTask())).rejects.toMatchObject({
    reason: { code: 'fileTooLarge' },
  });
  expect(read.mock.calls.every(([, length]) => length < 100)).toBe(true);
});
