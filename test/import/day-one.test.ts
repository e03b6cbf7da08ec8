import { createPhone } from '@/test/support/phone';

import { buildJournal, buildZip } from './fixtures';
import { importContent, previewContent } from './run-import';

let services;
beforeAll(async () => (services = await createPhone()));

const previewEntries = (...entries) => previewContent(services, buildJournal(...entries));

test.each([
  [{ creationDate: '2021-06-10T23:30:00Z', timeZone: 'Europe/Rome' }, '2021-06-11'],
  [{ creationDate: '2021-06-10T02:00:00Z', timeZone: 'America/Denver' }, '2021-06-09'],
  [{ creationDate: '2021-06-10T23:30:00+00:00', timeZone: 'Europe/Rome' }, '2021-06-11'],
  [{ creationDate: '2021-06-10T19:30:00-04:00', timeZone: 'Europe/Rome' }, '2021-06-11'],
  [{ creationDate: '2021-06-10T22:00:00-08:00' }, '2021-06-10'],
])('%j is dated %s', async (fields, date) => {
  expect((await previewEntries({ text: 'A', ...fields })).candidates).toMatchObject([{ date }]);
});

test.each([
  ['Rain\\, then sun\\. 2\\*3\\*4', 'Rain, then sun. 2*3*4'],
  ['# Lake\n\n**Cold** and *clear*, file_name_here', 'Lake\n\nCold and clear, file_name_here'],
  ['Look\n\n![](dayone-moment://AB12)\n\nthere', 'Look\n\nthere'],
  ['One\nTwo <3 & <b>\n\n- [x] Hat\n- Boots', 'One\nTwo <3 & <b>\n\n• [x] Hat\n• Boots'],
  ['[https://a\\.org/é](https://a.org/é)', 'https://a.org/é'],
  ['![](dayone-moment:/video/AB12)', '[Video]'],
])('the Markdown %j becomes %j', async (markdown, text) => {
  expect((await previewEntries({ text: markdown })).candidates).toMatchObject([{ text }]);
});

test('richText is used when text is absent', async () => {
  const contents = [{ text: 'Cold ' }, { embeddedObjects: [] }, { text: 'lake.' }];

  const { candidates } = await previewEntries({ richText: JSON.stringify({ contents }) });

  expect(candidates).toMatchObject([{ text: 'Cold lake.' }]);
});

test('photos are found by MD5 and ordered by orderInEntry', async () => {
  const photos = [
    { md5: 'aa', orderInEntry: 1 },
    { md5: 'bb', type: 'png', orderInEntry: 0 },
  ];
  const zip = await buildZip({
    'Travel.json': buildJournal({ photos }),
    'photos/aa.jpeg': 'first',
    'photos/bb.png': 'second',
  });

  expect((await previewContent(services, zip)).candidates).toMatchObject([
    { journalName: 'Travel', photoPaths: ['photos/bb.png', 'photos/aa.jpeg'] },
  ]);
});

test('a photo that is not in the file produces a warning', async () => {
  const { candidates } = await previewEntries({ text: 'A', photos: [{ md5: 'aa' }] });

  expect(candidates[0].warnings).toEqual([{ code: 'photosMissing', value: '1' }]);
});

test('an entry with a wrongly typed field does not stop the others', async () => {
  expect(await previewEntries({ text: { a: 1 } }, { text: 'B' })).toMatchObject({
    candidates: [{ text: 'B' }],
    skipCodes: ['malformedRecord'],
  });
});

test('entries of one date are listed by their time', async () => {
  const entries = [3, 1, 5, 2, 4].map((hour) => ({
    text: `At ${hour}`,
    creationDate: `2021-06-10T1${hour}:00:00Z`,
  }));
  const phone = await createPhone();

  await importContent(phone, buildJournal(...entries));

  const storedEntries = await phone.library.select('entry', 'ORDER BY date DESC, id DESC');
  expect(storedEntries.map(({ text }) => text)).toEqual(['At 5', 'At 4', 'At 3', 'At 2', 'At 1']);
});
