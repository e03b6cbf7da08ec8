import { createPhone } from '@/test/support/phone';

import { buildZip, LOOP_FILES } from './fixtures';
import { previewContent } from './run-import';

let services;
beforeAll(async () => (services = await createPhone()));

const previewZip = async (files) => previewContent(services, await buildZip(files));

test('only a manual yes is a check-in', async () => {
  const { candidates } = await previewZip(LOOP_FILES);

  expect(candidates[0].checkInDates).toEqual(['2027-01-05', '2027-01-06']);
});

test("a numeric habit's amount is compared with its target", async () => {
  expect((await previewZip(LOOP_FILES)).candidates[1].checkInDates).toEqual(['2027-01-03']);
});

test('an archived habit stays archived', async () => {
  const { candidates } = await previewZip(LOOP_FILES);

  expect(candidates).toMatchObject([{ isArchived: false }, { isArchived: true }]);
});

test('the preview says that streaks may be shorter', async () => {
  expect((await previewZip(LOOP_FILES)).noticeCodes).toEqual(['streaksMayDiffer']);
});

test('an older export without checkmark headers is read from inside a directory', async () => {
  const { candidates } = await previewZip({
    'export/Habits.csv': 'Position,Name,Question\n001,Walk/run,',
    'export/001 Walkrun/Checkmarks.csv': '2020-03-02,2\n2020-03-01,1\n2020-02-29,2\n',
  });

  expect(candidates).toMatchObject([{ checkInDates: ['2020-02-29', '2020-03-02'] }]);
});

test('a history that a spreadsheet saved again is read', async () => {
  const { candidates } = await previewZip({
    ...LOOP_FILES,
    '001 Stretch/Checkmarks.csv': 'sep=;\nVALUE;DATE\n2;25.12.2026\n\n2;04.12.2026',
  });

  expect(candidates[0].checkInDates).toEqual(['2026-12-04', '2026-12-25']);
});

test('a habit without its history file is reported', async () => {
  const preview = await previewZip({ 'Habits.csv': 'Position,Name\n001,Walk' });

  expect(preview.skipCodes).toEqual(['missingCheckmarks']);
});
