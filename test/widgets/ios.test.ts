import { readFileSync } from 'node:fs';

import { ACCENTS, PALETTES } from '@/constants/tokens';
import widgetConfig from '@/config/widgets';
import { createWidgetHost } from '@/lib/widget-host.ios';
import { createSeededPhone } from '@/test/support/phone';

import { loadIosRuntime } from './ios-runtime';
import {
  createDays,
  listNodes,
  listTexts,
  ONE_OF_EACH,
  READ_STREAK,
  refreshAllWidgets,
  TEA,
  TRIP,
} from './support';

const mockStorage = new Map();

jest.mock('expo-widgets', () => ({
  createWidget: (name, layout) => ({
    updateTimeline: (entries) => mockStorage.set(name, { layout, entries }),
  }),
}));

const NOW = '2027-01-07T12:00Z';

const CONFIGURED_SIZES = widgetConfig.plugins
  .filter(Array.isArray)
  .find(([name]) => name === 'expo-widgets')[1]
  .widgets.flatMap(({ name, ios }) => ios.supportedFamilies.map((family) => [name, family]));

const SUPPORTED_VIEW_TYPES = readFileSync(
  'node_modules/expo-widgets/ios/Widgets/DynamicView.swift',
  'utf8',
).match(/(?<=case ")[\w.]+/g);

let runtime;

beforeAll(async () => {
  runtime = await loadIosRuntime();
});

async function publishRecords(records) {
  const device = await createSeededPhone(records, { ports: { widgetHost: createWidgetHost() } });
  device.ports.lifecycle.become('background');
  mockStorage.clear();
  await refreshAllWidgets(device);
}

function renderWidget(
  name,
  widgetFamily,
  { now = NOW, colorScheme = 'light', titleQuery = '' } = {},
) {
  const { layout, entries } = mockStorage.get(name);
  const { date, props } = entries.findLast((entry) => entry.date <= new Date(now));
  return runtime.renderLayout(layout, props, {
    widgetFamily,
    colorScheme,
    timestamp: date.getTime(),
    ...(name !== 'OverviewWidget' && { configuration: { titleQuery } }),
  });
}

function listWidgetUrls(tree) {
  return listNodes(tree)
    .flatMap(({ props }) => props.modifiers ?? [])
    .filter(({ $type }) => $type === 'widgetURL')
    .map(({ url }) => url);
}

describe('with one item of each kind', () => {
  beforeAll(() => publishRecords(ONE_OF_EACH));

  test.each(CONFIGURED_SIZES)(
    '%s %s uses only views that the extension supports',
    (name, family) => {
      const viewTypes = listNodes(renderWidget(name, family)).map(({ type }) => type);
      expect(SUPPORTED_VIEW_TYPES).toEqual(expect.arrayContaining(viewTypes));
    },
  );

  test.each([
    ['systemSmall', ['Trip', '10', 'DAYS LEFT']],
    ['systemMedium', ['Days', 'THU 7 JAN', 'Trip', '10 days left']],
    ['systemLarge', ['Days', 'THU 7 JAN', 'Trip', '10 days left']],
    ['accessoryCircular', ['10', 'days left']],
    ['accessoryRectangular', ['Trip', '10 days left']],
    ['accessoryInline', ['10 days left · Trip']],
  ])('Days %s shows the count', (family, expected) => {
    expect(listTexts(renderWidget('DaysWidget', family))).toEqual(expected);
  });

  test('after the last entry a Day shows its date', () => {
    const tree = renderWidget('DaysWidget', 'systemSmall', { now: '2028-01-01' });
    expect(listTexts(tree)).toEqual(['Trip', '17 Jan', '2027']);
  });

  test.each([
    ['DaysWidget', 'days/trip'],
    ['MomentsWidget', 'moments/tea'],
    ['GoalsWidget', 'goals/read'],
  ])('a small %s opens %s', (name, path) => {
    expect(listWidgetUrls(renderWidget(name, 'systemSmall'))).toEqual([
      `countdownmemory://${path}`,
    ]);
  });

  test('each row opens its item', () => {
    const nodes = listNodes(renderWidget('OverviewWidget', 'systemLarge'));
    expect(nodes.flatMap(({ props }) => props.destination ?? [])).toEqual([
      'countdownmemory://moments/tea',
      'countdownmemory://goals/read',
      'countdownmemory://days/trip',
    ]);
  });

  test.each(['systemSmall', 'systemMedium', 'systemLarge'])('a Moment ticks in %s', (family) => {
    const nodes = listNodes(renderWidget('MomentsWidget', family));
    expect(nodes.flatMap(({ props }) => props.timerInterval ?? [])).toEqual([
      { lower: Date.parse(NOW), upper: Date.parse(TEA.targetAt) },
    ]);
  });

  test('a reached Moment replaces its timer with text', () => {
    const tree = renderWidget('MomentsWidget', 'systemSmall', { now: TEA.targetAt });
    expect(listTexts(tree)).toEqual(['Tea', 'Reached', 'TODAY']);
  });

  test.each(['light', 'dark'])('the %s scheme has its page colour and accent', (colorScheme) => {
    const json = JSON.stringify(renderWidget('DaysWidget', 'systemSmall', { colorScheme }));
    expect(json).toContain(PALETTES[colorScheme].page);
    expect(json).toContain(ACCENTS[0][colorScheme]);
  });

  test('the stored entries hold no null or undefined, which UserDefaults rejects', () => {
    const invalidKeys = [];
    JSON.stringify([...mockStorage.values()], (key, value) => {
      if (value === null || value === undefined) invalidKeys.push(key);
      return value;
    });
    expect(invalidKeys).toEqual([]);
  });

  test('the placeholder renders without props', () => {
    const { layout } = mockStorage.get('DaysWidget');
    expect(runtime.renderLayout(layout, {}, { widgetFamily: 'systemSmall' }).type).toBe(
      'SpacerView',
    );
  });
});

describe('with 25 Days', () => {
  beforeAll(() => publishRecords({ days: createDays(25) }));

  test.each([
    ['systemMedium', '22 more'],
    ['systemLarge', '19 more'],
  ])('%s ends in "%s"', (family, expected) => {
    expect(listTexts(renderWidget('DaysWidget', family)).at(-1)).toBe(expected);
  });

  test.each([
    ['', 'Day 1'],
    [' AY 12 ', 'Day 12'],
    ['Day 25', 'No match. Pin the day in the app to show it here.'],
  ])('the title query "%s" shows "%s"', (titleQuery, expected) => {
    expect(listTexts(renderWidget('DaysWidget', 'systemSmall', { titleQuery }))[0]).toBe(expected);
  });
});

describe('with no items', () => {
  beforeAll(() => publishRecords({}));

  test.each(CONFIGURED_SIZES)('%s %s opens an editor', (name, family) => {
    expect(listWidgetUrls(renderWidget(name, family))).toEqual([expect.stringMatching(/\/new$/)]);
  });
});

test('an exact title takes precedence over a nearer partial match', async () => {
  await publishRecords({ days: [{ title: 'Trip planning', date: '2027-01-08' }, TRIP] });
  expect(listTexts(renderWidget('DaysWidget', 'systemSmall', { titleQuery: 'trip' }))[0]).toBe(
    'Trip',
  );
});

test('a Moment after tomorrow uses the self-updating relative style', async () => {
  const targetAt = '2027-02-01T10:00:00.000Z';
  await publishRecords({ moments: [{ ...TEA, targetAt }] });
  expect(
    listNodes(renderWidget('MomentsWidget', 'systemSmall')).map(({ props }) => props),
  ).toContainEqual(expect.objectContaining({ date: Date.parse(targetAt), dateStyle: 'relative' }));
});

test('a checked Goal has a check mark', async () => {
  await publishRecords(READ_STREAK);
  const nodes = listNodes(renderWidget('GoalsWidget', 'systemMedium'));
  expect(nodes.flatMap(({ props }) => props.systemName ?? [])).toEqual(['checkmark.circle.fill']);
});
