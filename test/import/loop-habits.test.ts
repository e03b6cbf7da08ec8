import { createPhone } from '@/test/support/phone';

import { buildZip, LOOP_FILES } from './fixtures';
import { previewContent } from './run-import';

let services;
beforeAll(async () => (services = await createPhone()));

const previewZip = async (files) => previewContent(services, await buildZip(files));

const HABIT_HEADER =
  'Position,Name,Type,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value';

async function previewHabit(cells, checkmarkRows = []) {
  const { candidates } = await previewZip({
    'Habits.csv': `${HABIT_HEADER}\n001,Habit,${cells}`,
    '001 Habit/Checkmarks.csv': ['Date,Value,Notes', ...checkmarkRows].join('\n'),
  });
  return candidates[0];
}

const listDays = ({ checkIns }) => checkIns.map(({ day }) => day);

test('a manual yes is a check-in, a skip is a skip, and other days have no record', async () => {
  const { candidates } = await previewZip(LOOP_FILES);

  expect(candidates[0].checkIns).toMatchObject([
    { day: '2027-01-03', isSkipped: true },
    { day: '2027-01-05', isSkipped: false, amount: null },
    { day: '2027-01-06', isSkipped: false, amount: null },
  ]);
});

test('a note on a missed day is kept without completing it', async () => {
  const { checkIns } = await previewHabit('YES_NO,1,1', ['2027-01-05,NO,Sick']);

  expect(checkIns).toEqual([{ day: '2027-01-05', amount: 0, isSkipped: false, note: 'Sick' }]);
});

test('a daily target keeps its amounts, unit and colour', async () => {
  const habit = await previewHabit('NUMERICAL,1,1,#388E3C,km,AT_LEAST,2.5', ['2027-01-05,1500,']);

  expect(habit).toMatchObject({
    rule: { kind: 'daily', target: 2.5 },
    unit: 'km',
    color: '#35702E',
    checkIns: [{ amount: 1.5 }],
    warnings: [],
  });
});

test.each([
  ['3,7', { kind: 'weekly', times: 3, weekStart: 1 }, []],
  ['10,30', { kind: 'monthly', times: 10 }, []],
  ['1,2', { kind: 'monthly', times: 14 }, ['habitFrequencyChanged']],
  ['4,14', { kind: 'weekly', times: 2, weekStart: 1 }, ['habitFrequencyChanged']],
  ['1,90', { kind: 'monthly', times: 1 }, ['habitFrequencyChanged']],
])('the frequency %s becomes %j', async (frequency, expectedRule, expectedWarnings) => {
  const { rule, warnings } = await previewHabit(`YES_NO,${frequency}`);

  expect(rule).toEqual(expectedRule);
  expect(warnings.map(({ code }) => code)).toEqual(expectedWarnings);
});

test.each([
  ['AT_LEAST', 'habitPeriodTarget'],
  ['AT_MOST', 'habitPeriodLimit'],
])('a weekly %s total keeps its amounts and is reported', async (targetType, code) => {
  const rows = ['2027-01-05,6000,', '2027-01-04,500,'];

  expect(await previewHabit(`NUMERICAL,1,7,,km,${targetType},15`, rows)).toMatchObject({
    rule: { kind: 'weekly', times: 1, target: 0.5 },
    checkIns: [{ amount: 0.5 }, { amount: 6 }],
    warnings: [{ code, value: '15 km' }],
  });
});

test('a target with a thousands separator is reported instead of misread', async () => {
  const { skipCodes } = await previewZip({
    'Habits.csv': `${HABIT_HEADER}\n001,Walk,NUMERICAL,1,1,,steps,AT_LEAST,"10,000"`,
    '001 Walk/Checkmarks.csv': '',
  });

  expect(skipCodes).toEqual(['invalidTarget']);
});

test('a daily limit completes the days within it, and keeps each amount as a note', async () => {
  expect((await previewZip(LOOP_FILES)).candidates[1].checkIns).toMatchObject([
    { day: '2027-01-02', amount: 0, note: '3' },
    { day: '2027-01-03', amount: null, note: '2' },
  ]);
});

test.each(['001', '٠٠١'])('a position in Arabic digits matches directory %s', async (directory) => {
  const { candidates } = await previewZip({
    'Habits.csv': 'Position,Name\n٠٠١,Walk',
    [`${directory} Walk/Checkmarks.csv`]: '2027-01-06,2',
  });

  expect(candidates.map(listDays)).toEqual([['2027-01-06']]);
});

test('a Checkmarks.csv outside its zip is refused with its own message', async () => {
  await expect(previewContent(services, LOOP_FILES['001 Stretch/Checkmarks.csv'])).rejects.toThrow(
    'loopExportPart',
  );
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

  expect(candidates.map(listDays)).toEqual([['2020-02-29', '2020-03-02']]);
});

test('a history that a spreadsheet saved again is read', async () => {
  const { candidates } = await previewZip({
    ...LOOP_FILES,
    '001 Stretch/Checkmarks.csv': 'sep=;\nVALUE;DATE\n2;25.12.2026\n\n2;04.12.2026',
  });

  expect(listDays(candidates[0])).toEqual(['2026-12-04', '2026-12-25']);
});

test('a habit without its history file is reported', async () => {
  const preview = await previewZip({ 'Habits.csv': 'Position,Name\n001,Walk' });

  expect(preview.skipCodes).toEqual(['missingCheckmarks']);
});
