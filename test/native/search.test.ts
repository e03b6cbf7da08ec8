import { shelvedItems } from '@/test/support/shelved-items';

import { launchApp } from './rig';
import { readLabelsByRole } from './support';

const DAY = { title: 'Café opening', date: '2027-01-17' };
const ENTRY = { date: '2019-05-04', text: 'Coffee at the café, then 看月亮.' };

test('search groups active items by kind and highlights the match', async () => {
  const seed = shelvedItems('Secret cafe', '2027-01-05');
  seed.days.push(DAY);
  seed.entries.push(ENTRY);
  const app = await launchApp('ios', 'days', { seed });
  app.tap('Search');
  app.type('Search', 'CAFE');

  const highlights = app.device.runtime.views
    .listNodes()
    .filter(({ name, props }) => name === 'RCTVirtualText' && props.backgroundColor)
    .map(({ children }) => children[0].props.text);
  expect(readLabelsByRole(app, 'heading')).toEqual(['Search', 'Days', 'Memories']);
  expect(highlights).toEqual(['Café', 'café']);
  expect(app).not.toShow(/Secret/);
});

test('Back from a search result returns to the same query', async () => {
  const app = await launchApp('ios', 'search', { seed: { entries: [ENTRY] } });
  app.type('Search', '月');
  app.tap(/4 May 2019/);
  expect(app).toShow('Edit');

  app.goBack();
  expect(app.getInputText('Search')).toBe('月');
});

test('a month and year find the memories of that month', async () => {
  const app = await launchApp('ios', 'search', { seed: { entries: [ENTRY] } });
  app.type('Search', 'May 2019');

  expect(app).toShow(/Coffee at the café/);
});
