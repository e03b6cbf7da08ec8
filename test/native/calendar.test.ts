import { launchApp } from './rig';
import { readLabelsByRole } from './support';

const seed = {
  days: [{ title: 'Café opening', date: '2027-01-17' }],
  entries: [{ date: '2019-05-04', text: 'Coffee at the café' }],
};

test('a marked date shows its lunar day and lists its items', async () => {
  const app = await launchApp('ios', 'calendar', { seed });
  app.tap(/^Sunday,? 17 January 2027, Days/);

  expect(app.readTexts().join(' ')).toContain('17 初十');
  expect(app).toShow(/Café opening.*10 days left/);
});

test('the year picker offers only years with data', async () => {
  const app = await launchApp('ios', 'calendar', { seed });
  app.tap(/choose a year/);
  expect(readLabelsByRole(app, 'radio')).toEqual(['2019', '2027']);

  app.tap('2019');
  app.tap('May');
  expect(app).toShow(/^Saturday,? 4 May 2019, Memories/);
});
