import { launchApp } from './rig';
import { readLabelsByRole } from './support';

const seed = {
  days: [{ title: 'Café opening', date: '2027-01-17' }],
  entries: [{ date: '2019-05-04', text: 'Coffee at the café' }],
};

test('a marked date shows its lunar day and lists its items', async () => {
  const app = await launchApp('ios', 'calendar', { seed });
  app.tap('Lunar dates');
  app.tap(/^Sunday,? 17 January 2027, Days/);

  expect(app.readTexts().join(' ')).toContain('17 初十');
  expect(app).toShow(/Café opening.*10 days left/);
});

test('the year picker offers the years with data and the next year', async () => {
  const app = await launchApp('ios', 'calendar', { seed });
  app.tap(/choose a year/);
  expect(readLabelsByRole(app, 'radio')).toEqual(['Month', 'Year', '2019', '2027', '2028']);

  app.tap('2019');
  app.tap('May');
  expect(app).toShow(/^Saturday,? 4 May 2019, Memories/);
});

test('lunar dates are hidden by default in English', async () => {
  const app = await launchApp('ios', 'calendar', { seed });
  expect(app.readTexts()).not.toContain('初十');
});

test('Chinese users see festivals and solar terms by default', async () => {
  const app = await launchApp('ios', 'calendar', { settings: { language: 'zh' } });
  expect(app.readTexts().join(' ')).toMatch(/ 5 小寒 .* 15 腊八 16 初九 .* 20 大寒 /);
});

test('the owner of a lunar Day sees the name of the selected festival', async () => {
  const days = [{ title: 'Gran', date: '2027-02-06', isLunar: true, lunarMonth: 1, lunarDay: 1 }];
  const app = await launchApp('ios', 'calendar', { seed: { days } });
  app.tap(/^Friday,? 15 January 2027/);

  expect(app).toShow('Lunar month 12, day 8 · Laba Festival');
});

test('a date lists the items below the window too', async () => {
  const days = Array.from({ length: 20 }, () => ({ title: 'Party', date: '2027-01-07' }));
  const app = await launchApp('ios', 'calendar', { seed: { days } });

  expect(app.findAll(/^Party /, { role: 'button' })).toHaveLength(20);
});

test('a month stays on screen while the next one is read', async () => {
  const app = await launchApp('ios', 'calendar', { seed });
  app.device.sqlite.latencyMs = 1000;
  app.tap('Next month');
  expect(app).toShow(/^Sunday,? 17 January 2027, Days/);

  app.wait(20_000);
  expect(app).toShow('February 2027');
});

test.each([
  ['Month', 'Next month', 'March 2027'],
  ['Year', 'Next year', 'Days in 2029'],
])(
  'in the %s view, a tap on an arrow counts while a read is pending',
  async (mode, arrow, title) => {
    const app = await launchApp('ios', 'calendar');
    app.tap(mode);
    app.device.sqlite.latencyMs = 300;
    app.doubleTap(arrow);
    app.wait(5000);

    expect(app).toShow(title);
  },
);
