import { createPhone } from '@/test/support/phone';

import { previewContent } from './run-import';

let services;
beforeAll(async () => (services = await createPhone()));

const previewCsv = (text, options?) => previewContent(services, text, options);
const listDates = ({ candidates }) => candidates.map(({ schedule }) => schedule.date);

test.each([
  ['commas', 'title,date\nTrip,2027-01-17'],
  ['semicolons', 'title;date\r\nTrip;17.01.2027\r\n'],
  ['tabs', 'date\tname\n1/17/2027\tTrip'],
  ['a byte order mark', '\ufeff"Title","Date"\n"Trip","January 17, 2027"'],
  ['carriage returns', 'TITLE, DATE \rTrip, 17-Jan-2027'],
  ['title rows', 'sep=;\nMy dates, 2027\n;\nTitle;Date (d/m/y)\nTrip;17/1/2027'],
  ['empty rows and a repeated header', 'title,date\n\n,\nTrip,20270117\ntitle,date\n'],
  ['a time of day', 'title,date\nTrip,1/17/2027 12:00:00 AM'],
  ['Chinese headers', '标题,日期\nTrip,2027年1月17日'],
])('a file with %s gives the same Day', async (_description, text) => {
  expect(await previewCsv(text)).toMatchObject({
    candidates: [{ title: 'Trip', schedule: { date: '2027-01-17', repeat: 'none' } }],
    skipCodes: [],
  });
});

test('the optional columns are read', async () => {
  const { candidates } = await previewCsv(
    'title,date,category,repeat,lunar,note\nNew Year,2027-02-06,Family,Yearly,YES,"Red, gold"',
  );

  expect(candidates).toMatchObject([
    {
      categoryName: 'Family',
      note: 'Red, gold',
      schedule: { date: '2027-02-06', repeat: 'yearly', lunarMonth: 1, lunarDay: 1 },
    },
  ]);
});

test('lunar rows can be read as lunar dates', async () => {
  const text = 'title,date,lunar\nMoon,1990-08-15,yes\nSpring,2023-02-30,yes\nTrip,2027-01-17,no';

  const preview = await previewCsv(text, { lunarRowCalendar: 'lunar' });

  expect(listDates(preview)).toEqual(['1990-10-03', '2023-03-21', '2027-01-17']);
});

test.each([
  ['农历1990年8月15日', { date: '1990-10-03', lunarMonth: 8, lunarDay: 15 }],
  ['2020年闰4月5日', { date: '2020-05-27', lunarMonth: 4, lunarLeap: true }],
  ['一九五〇年正月廿三', { date: '1950-03-11', lunarMonth: 1, lunarDay: 23 }],
  ['闰四月初十', { lunarMonth: 4, lunarDay: 10, lunarLeap: true }],
  ['二月三十', { lunarMonth: 2, lunarDay: 30 }],
  ['十一月二十', { lunarMonth: 11, lunarDay: 20 }],
  ['农历8月15日', { lunarMonth: 8, lunarDay: 15, yearKnown: false, repeat: 'yearly' }],
])('%s is read as a lunar date', async (dateText, schedule) => {
  const { candidates } = await previewCsv(`title,date\nMum,${dateText}`);

  expect(candidates).toMatchObject([{ schedule }]);
});

describe('dates whose day and month could be swapped', () => {
  const AMBIGUOUS_CSV = 'title,date\nA,03/04/2027';

  test('produce a question', async () => {
    expect(await previewCsv(AMBIGUOUS_CSV)).toMatchObject({
      kind: 'question',
      interpretations: { dayFirst: '2027-04-03', monthFirst: '2027-03-04' },
    });
  });

  test('follow the answer', async () => {
    const preview = await previewCsv(AMBIGUOUS_CSV, { dateOrder: 'monthFirst' });

    expect(listDates(preview)).toEqual(['2027-03-04']);
  });

  test('follow the order that the other rows use', async () => {
    const preview = await previewCsv(`${AMBIGUOUS_CSV}\nB,12/25/2027`);

    expect(listDates(preview)).toEqual(['2027-03-04', '2027-12-25']);
  });

  test('produce a question when the other rows disagree', async () => {
    const preview = await previewCsv(`${AMBIGUOUS_CSV}\nB,12/25/2027\nC,25/12/2027`);

    expect(preview.kind).toBe('question');
  });
});

test.each([
  ['Bad,2027-02-30,', 'invalidDate'],
  ['Bad,17/01/27,', 'twoDigitYear'],
  ['Bad,46404,', 'serialDate'],
  ['Bad,,', 'missingDate'],
  [',2027-01-17,', 'missingTitle'],
  ['Bad,2027-01-17,hourly', 'invalidRepeat'],
  ['Bad,2027-01-17,every 0 days', 'invalidInterval'],
  ['Bad,12/27,', 'missingYear'],
  ['Bad,۱۴۰۶/۰۱/۰۱,', 'unsupportedCalendar'],
  ['Bad,Jan 17, 2027,none', 'extraCells'],
])('the row %s is reported as %s', async (row, expectedCode) => {
  expect(await previewCsv(`title,date,repeat\n${row}\nTrip,2027-01-17,`)).toMatchObject({
    candidates: [{ title: 'Trip' }],
    skippedRecords: [{ label: expect.stringMatching(/^#2/), reason: { code: expectedCode } }],
  });
});

test('an unbalanced quote does not absorb the following rows', async () => {
  const preview = await previewCsv('title,date\n"Open,2027-01-15\nB,2027-01-16\n"C",2027-01-17');

  expect(listDates(preview)).toEqual(['2027-01-15', '2027-01-16', '2027-01-17']);
});

test('rows that differ only in their note are both kept', async () => {
  const preview = await previewCsv('title,date,note\nExam,2027-01-17,Maths\nExam,2027-01-17,Art');

  expect(preview.candidates).toMatchObject([{ note: 'Maths' }, { note: 'Art' }]);
});

test('columns that are not imported are named', async () => {
  const { notices } = await previewCsv('title,date,Budget,Type,Empty\nTrip,2027-01-17,300,Work,');

  expect(notices).toEqual([{ code: 'columnsOmitted', value: 'Budget, Type' }]);
});

test.each([
  ['weekly', { repeat: 'weekly', repeatInterval: 1 }],
  ['Every 10 days', { repeat: 'daily', repeatInterval: 10 }],
  ['每3个月', { repeat: 'monthly', repeatInterval: 3 }],
])('the repeat %s is read', async (cell, schedule) => {
  const { candidates } = await previewCsv(`title,date,repeat\nBins,2027-01-17,${cell}`);

  expect(candidates).toMatchObject([{ schedule }]);
});

test.each([
  ['Name,Last Name,Birthday\nAnn Lee,Lee,1990-04-12', { title: 'Ann Lee' }],
  [
    'First Name,Last Name,Event,Date\nAnn,Lee,Graduation,2027-07-01',
    { title: 'Ann Lee: Graduation' },
  ],
  [
    'Name,Birth Year,Birth Month,Birth Day\nAnn,,4,3',
    { schedule: { date: '2000-04-03', yearKnown: false } },
  ],
  ['First Name,Last Name,Birthday\n小明,王,1990-04-12', { title: '王小明' }],
  ['Name,Last Name,Birthday\n王小明,王,1990-04-12', { title: '王小明' }],
  ['Name,Event,Date\nAnn,Annual dinner,2027-07-01', { title: 'Ann: Annual dinner' }],
  ["Name,Event,Date\nAnn,Ann's party,2027-07-01", { title: "Ann's party" }],
  ['Name,Date,Type\nGrandpa,2015-01-31,Death anniversary', { occasion: 'memorial' }],
  ['Name,Birthday\nAnn,2027-05-09', { schedule: { yearKnown: false } }],
  ['Name,Month,Day,Year\nTrip,April,3,2027', { schedule: { date: '2027-04-03' } }],
  ['Name,Year,Month,Day\nTrip,2027.0,4.0,3.0', { schedule: { date: '2027-04-03' } }],
  ['Title,Month,Day,Date\nTrip,April,Saturday,2027-04-03', { schedule: { date: '2027-04-03' } }],
  ['Title,Due Date\nTax,2027-01-31', { occasion: 'deadline' }],
  [
    'Title,Date,Occasion\nGrandpa,2015-01-31,Memorial',
    { occasion: 'memorial', schedule: { repeat: 'yearly' } },
  ],
])('the columns of %j are read', async (text, candidate) => {
  expect((await previewCsv(text)).candidates).toMatchObject([candidate]);
});

test('a birthday without a year whose day and month could be swapped produces a question', async () => {
  expect(await previewCsv('Name,Birthday\nAnn,3/4')).toMatchObject({
    kind: 'question',
    yearKnown: false,
  });
});

test('a birthday column repeats yearly', async () => {
  const { candidates } = await previewCsv('First Name,Last Name,Birthday\nAnn,Lee,1980-03-22');

  expect(candidates).toMatchObject([{ title: 'Ann Lee', schedule: { repeat: 'yearly' } }]);
});

describe("Birday's export", () => {
  const BIRDAY_HEADER = 'type, name, surname, yearMatter, date, notes\n';

  test('keeps an unquoted note of several lines', async () => {
    const preview = await previewCsv(
      `${BIRDAY_HEADER}BIRTHDAY,Mia,Ross,true,1991-05-02,likes "jazz"\nand figs`,
    );

    expect(preview.candidates).toMatchObject([
      { title: "Mia Ross's birthday", note: 'likes "jazz"\nand figs' },
    ]);
  });

  test('ignores a year that does not matter', async () => {
    const preview = await previewCsv(`${BIRDAY_HEADER}NAME_DAY,Leo,,false,1970-11-10,`);

    expect(preview.candidates).toMatchObject([
      { title: "Leo's name day", schedule: { repeat: 'yearly', yearKnown: false } },
    ]);
  });
});

test('quoted line breaks survive in a file that is read in many parts', async () => {
  const rows = Array.from({ length: 4500 }, (_, index) => `Day ${index},2027-01-17,"a\r\n\r\nb"`);
  const content = ['title,date,note', ...rows].join('\r\n');

  const { candidates } = await previewCsv(content);

  expect(candidates.map(({ note }) => note)).toEqual(rows.map(() => 'a\n\nb'));
});

test('a CRLF across two decoded chunks is one line break', async () => {
  const start = 'title,date,unused,note\r\nTrip,2027-01-17,';
  const content = `${start.padEnd(64 * 1024 - ',"a\r'.length, 'x')},"a\r\nb"`;

  const { candidates } = await previewCsv(content);

  expect(candidates).toMatchObject([{ note: 'a\nb' }]);
});
