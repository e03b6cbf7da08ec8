import { installApp, launchApp } from './rig';

const YEARLESS = { repeat: 'yearly', yearKnown: false, occasion: 'birthday' };
/** Lunar month 8 of 2026 has 29 days. */
const LUNAR_DAY_30 = { date: '2026-10-09', isLunar: true, lunarMonth: 8, lunarDay: 30 };

async function editDay(fields) {
  const days = [{ title: 'Mum', ...fields }];
  const app = await launchApp('android', 'days', { seed: { days } });
  app.tap(/^Mum, /);
  app.tap('Edit');
  return app;
}

async function startBirthday() {
  const app = await launchApp('android', 'days/new');
  app.type('Title', 'Mum');
  app.tap('Birthday');
  return app;
}

test("a typed date follows the order of the device's locale", async () => {
  const app = await installApp('android');
  app.device.system.locale = { languageTag: 'pt-BR', regionCode: 'BR' };
  app.open();
  app.tap('Add a day');
  app.type('Or type a date', '03/04/2027');

  expect(app).toShow(/^Date, Sat,? (Apr 3,|3 Apr) 2027$/);
});

test('a birthday typed as "9 May" has no age', async () => {
  const app = await startBirthday();
  app.type('Or type a date', '9 May');
  expect(app).toShow('Date, 9 May');
  app.tap('Save');

  expect(app).toShow(/^Mum, 122 days left, Sunday,? 9 May 2027$/);
});

test('a year typed after "9 May" is known', async () => {
  const app = await startBirthday();
  for (const text of ['9 May', '9 May 19', '9 May 1962']) app.type('Or type a date', text);
  app.tap('Save');

  expect(app).toShow(/^Mum, .*, turns 65$/);
});

test("a birthday picked later in this year's calendar has no year", async () => {
  const app = await startBirthday();
  app.tap(/ 20 January 2027$/);

  expect(app).toShow('Date, 20 January');
});

test('a yearless Day set to None counts to its next date', async () => {
  const app = await editDay({ ...YEARLESS, date: '2026-06-20' });
  app.tap('None');
  app.tap('Save');

  expect(app).toShow(/^Mum, 164 days left, Sunday,? 20 June 2027$/);
});

test("a yearless Day's weekday rule takes the weekday of its next date", async () => {
  const app = await editDay({ ...YEARLESS, date: '2000-05-09' });
  for (const label of ['Custom', /^On, /, 'the 2nd Sunday of May']) app.tap(label);

  expect(app).toShow('Next: 9 May 2027 · 14 May 2028 · 13 May 2029');
});

test("a yearless Day's interval counts from its next date", async () => {
  const app = await editDay({ ...YEARLESS, date: '2000-05-09' });
  for (const label of ['Custom', 'Every, 1 year']) app.tap(label);
  app.type('Number of years', '2');

  expect(app).toShow('Next: 9 May 2027 · 9 May 2029 · 9 May 2031');
});

test('"I know the year" stores no year until one is picked', async () => {
  const app = await editDay({ ...YEARLESS, date: '2000-06-20' });
  app.tap(/^I know the year/);
  app.tap('Save');

  expect(app).toShow(/^Mum, .* 20 June 2027$/);
});

test.each([/^I know the year/, 'Lunar year'])(
  'lunar day 30 survives a year that is added through %s',
  async (control) => {
    const app = await editDay({ ...YEARLESS, ...LUNAR_DAY_30 });
    for (const label of [control, '1960s', '1962']) app.tap(label);

    expect(app).toShow(/^Date, Month 8, day 30 · 28 Sept? 1962$/);
  },
);

test('without a repeat, a lunar day 30 that does not exist becomes day 29', async () => {
  const app = await editDay({ ...LUNAR_DAY_30, repeat: 'yearly' });
  app.tap('None');

  expect(app).toShow('Date, Month 8, day 29 · 9 Oct 2026');
});
