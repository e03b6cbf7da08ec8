import { readFileSync } from 'node:fs';

import { ACCENTS, PALETTES } from '@/constants/tokens';
import widgetConfig from '@/config/widgets';
import { loadSample } from '@/dev/sample/load';
import { addDays } from '@/domain/calendar/iso-date';
import { countDay } from '@/domain/days/count';
import { createWidgetHost } from '@/lib/widget-host.ios';
import { describeCount } from '@/services/days/occasion-wording';
import { moveItem } from '@/services/items/move';
import { countText } from '@/services/language/wording';
import { applyPendingTaps } from '@/services/widgets/taps';
import { createSeededPhone } from '@/test/support/phone';
import { createTestKeyValue } from '@/test/support/ports/key-value';
import { renderMomentActivity } from '@/widgets/ios/live-activity';

import { loadIosRuntime } from './ios-runtime';
import {
  createDays,
  listNodes,
  listTexts,
  ONE_OF_EACH,
  READ,
  READ_STREAK,
  refreshAllWidgets,
  TEA,
  TRIP,
  WATER,
} from './support';

const mockStorage = new Map();

jest.mock('expo-widgets', () => ({
  createWidget: (name, layout) => ({
    updateTimeline: (entries) => mockStorage.set(name, { layout, entries }),
    updateSnapshot: (props) => mockStorage.set(name, props),
    getTimeline: async () => mockStorage.get(name)?.entries ?? [],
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
  const device = await createSeededPhone(records, {
    ports: { widgetHost: createWidgetHost(createTestKeyValue()) },
  });
  device.ports.lifecycle.become('background');
  mockStorage.clear();
  await refreshAllWidgets(device);
  return device;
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
    ...(name !== 'OverviewWidget' && {
      configuration: { titleQuery, choiceJson: findChoiceJson(name, titleQuery) },
    }),
  });
}

function findChoiceJson(name, titleQuery) {
  return mockStorage.get(`${name}Choices`).choices.find(({ id }) => id === titleQuery)?.json ?? '';
}

/** `WidgetUserInteraction.perform` in expo-widgets. */
function tapRing(goalId, now = NOW, entryIndex = null, overrides = {}) {
  const { layout, entries } = mockStorage.get('GoalsWidget');
  const entry = entries[entryIndex] ?? entries.findLast(({ date }) => date <= new Date(now));
  const environment = {
    widgetFamily: 'systemMedium',
    timestamp: +entry.date,
    target: goalId,
    ...overrides,
  };
  entry.props = {
    ...entry.props,
    ...runtime.pressButton(layout, entry.props, environment, Date.parse(now)),
  };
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
    ['systemSmall', ['10', 'DAYS LEFT', 'Trip']],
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
    expect(listTexts(tree)).toEqual(['17 Jan', '2027', 'Trip']);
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
    expect(listTexts(tree)).toEqual(['Reached', 'TODAY', 'Tea']);
  });

  test.each(['light', 'dark'])('the %s scheme has its page colour and accent', (colorScheme) => {
    const json = JSON.stringify(renderWidget('DaysWidget', 'systemMedium', { colorScheme }));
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
    ['automatic', 'Day 1'],
    ['day-25', 'Day 25'],
    ['deleted', 'Not found. Choose an item in Edit Widget.'],
  ])('the selection "%s" shows "%s"', (titleQuery, expected) => {
    expect(listTexts(renderWidget('DaysWidget', 'systemSmall', { titleQuery })).at(-1)).toBe(
      expected,
    );
  });
});

describe('with no items', () => {
  beforeAll(() => publishRecords({}));

  test.each(CONFIGURED_SIZES)('%s %s opens an editor', (name, family) => {
    expect(listWidgetUrls(renderWidget(name, family))).toEqual([expect.stringMatching(/\/new$/)]);
  });
});

describe('Edit Widget', () => {
  test('tells items with the same title apart', async () => {
    await publishRecords({ days: [TRIP, { title: 'Trip', date: '2027-05-01' }] });
    expect(mockStorage.get('DaysWidgetChoices').choices.map(({ label }) => label)).toEqual([
      'Automatic',
      'Trip',
      'Trip · 1 May 2027',
    ]);
  });

  test('a selection survives a rename', async () => {
    await publishRecords({ days: [...createDays(1), TRIP] });
    const { choices } = mockStorage.get('DaysWidgetChoices');
    const titleQuery = choices.find(({ label }) => label === 'Day 1').id;
    await publishRecords({ days: [{ ...createDays(1)[0], title: 'Renamed' }, TRIP] });
    expect(listTexts(renderWidget('DaysWidget', 'systemSmall', { titleQuery }))).toContain(
      'Renamed',
    );
  });

  test.each([
    ['event', '2027-01-17', 'none'],
    ['event', '2024-05-01', 'none'],
    ['event', '2027-01-07', 'weekly'],
    ['event', '2020-01-31', 'monthly'],
    ['birthday', '2026-10-20', 'none'],
    ['birthday', '1990-02-01', 'none'],
    ['birthday', '1962-02-01', 'yearly'],
    ['anniversary', '2019-02-01', 'none'],
  ])(
    'an unlisted %s on %s with repeat %s has the right wording for 60 days',
    async (occasion, date, repeat) => {
      const pinnedDays = createDays(12).map((day) => ({ ...day, pinned: true }));
      const device = await publishRecords({
        days: [...pinnedDays, { ...TRIP, occasion, date, repeat }],
      });
      const day = await device.library.get('day', TRIP.id);
      for (let offset = 0; offset <= 60; offset++) {
        const today = addDays('2027-01-07', offset);
        const tree = renderWidget('DaysWidget', 'accessoryRectangular', {
          now: `${today}T12:00Z`,
          titleQuery: TRIP.id,
        });
        const count = countDay(day, today);
        expect(listTexts(tree)).toEqual([
          describeCount(device.language(), day, count, today).headline,
          countText(device.language(), count),
        ]);
      }
    },
  );
});

describe('a Goal that ranks after 60 others', () => {
  const otherGoals = Array.from({ length: 60 }, (_, index) => ({
    ...READ,
    id: `goal-${index}`,
    title: `Goal ${index}`,
  }));
  const listGoalTexts = (titleQuery, now) =>
    listTexts(renderWidget('GoalsWidget', 'systemSmall', { titleQuery, now }));

  async function publishAfterOtherGoals(records) {
    const device = await publishRecords({ ...records, goals: [...otherGoals, ...records.goals] });
    const { items } = mockStorage.get('GoalsWidget').entries[0].props.content;
    expect(items.map(({ id }) => id)).not.toContain(records.goals[0].id);
    return device;
  }

  test.each([
    ['a streak', READ_STREAK],
    ['a target', { goals: [WATER] }],
    ['a future start', { goals: [{ ...READ, startDate: '2027-01-20' }] }],
  ])('with %s reads the same as a listed Goal on every day', async (_, records) => {
    const listDailyTexts = () =>
      Array.from({ length: 63 }, (_day, offset) =>
        listGoalTexts(records.goals[0].id, `${addDays('2027-01-07', offset)}T12:00Z`),
      );
    await publishRecords(records);
    const expectedTexts = listDailyTexts();
    await publishAfterOtherGoals(records);
    expect(listDailyTexts()).toEqual(expectedTexts);
  });

  test('shows and saves a tap on a later day', async () => {
    const device = await publishAfterOtherGoals({ goals: [WATER] });
    const now = '2027-01-12T08:00Z';
    const configuration = { choiceJson: findChoiceJson('GoalsWidget', 'water') };
    tapRing('water', now, null, { widgetFamily: 'systemSmall', configuration });
    expect(listGoalTexts('water', now)).toContain('1/8');
    device.ports.clock.set('2027-01-14T08:00Z');
    await device.widgets.refresh('GoalsWidget');
    expect(await device.library.select('checkIn')).toMatchObject([{ day: '2027-01-12' }]);
  });

  test('adds less than 2 kB to the feed', async () => {
    const measureFeed = () => JSON.stringify([...mockStorage.values()]).length;
    await publishRecords({ goals: otherGoals });
    const sizeBefore = measureFeed();
    await publishAfterOtherGoals(READ_STREAK);
    expect(measureFeed() - sizeBefore).toBeLessThan(2000);
  });
});

describe('a tap on a ring', () => {
  const listCheckIns = (device) => device.library.select('checkIn', 'ORDER BY day');

  test('shows before the app runs', async () => {
    await publishRecords({ goals: [WATER] });
    tapRing('water');
    tapRing('water');
    expect(listTexts(renderWidget('GoalsWidget', 'systemMedium'))).toEqual(['Water', '2/8']);
  });

  test('applies to the day on which it was made', async () => {
    const device = await publishRecords({ goals: [READ] });
    tapRing('read');
    tapRing('read', '2027-01-09T08:00Z');
    device.ports.clock.set('2027-01-12T08:00Z');
    await device.widgets.refresh('GoalsWidget');
    expect(await listCheckIns(device)).toMatchObject([
      { day: '2027-01-07' },
      { day: '2027-01-09' },
    ]);
  });

  test('applies to the day on which it was made if it reaches a later entry', async () => {
    const device = await publishRecords({ goals: [READ] });
    tapRing('read', NOW, 3);
    device.ports.clock.set('2027-01-12T08:00Z');
    await device.widgets.refresh('GoalsWidget');
    expect(await listCheckIns(device)).toMatchObject([{ day: '2027-01-07' }]);
  });

  test('is kept if it is stored before a tap that was already applied', async () => {
    const device = await publishRecords({ goals: [WATER] });
    tapRing('water', NOW, 3);
    await applyPendingTaps(device);
    tapRing('water', '2027-01-07T12:01Z');
    await device.widgets.refresh('GoalsWidget');
    expect(await listCheckIns(device)).toMatchObject([{ amount: 2 }]);
  });

  test('does not wait for the build of another widget', async () => {
    const device = await publishRecords({ goals: [READ] });
    jest.spyOn(device.ports.widgetHost, 'publishTimeline').mockReturnValue(new Promise(() => {}));
    tapRing('read');
    void refreshAllWidgets(device);
    await new Promise((resolve) => device.events.on('changed', resolve));
    expect(await listCheckIns(device)).toHaveLength(1);
  });

  test('is undone by a second tap', async () => {
    const device = await publishRecords({ goals: [READ] });
    tapRing('read');
    tapRing('read');
    await device.widgets.refresh('GoalsWidget');
    expect(await listCheckIns(device)).toEqual([]);
  });

  test('applies once if the app stops before it republishes', async () => {
    const device = await publishRecords({ goals: [WATER] });
    tapRing('water');
    await applyPendingTaps(device);
    await device.widgets.refresh('GoalsWidget');
    expect(await listCheckIns(device)).toMatchObject([{ amount: 1 }]);
  });

  test('is kept if it arrives during a rebuild', async () => {
    const device = await publishRecords({ goals: [WATER] });
    const { widgetHost } = device.ports;
    const { publishTimeline } = widgetHost;
    jest.spyOn(widgetHost, 'publishTimeline').mockImplementationOnce((name, timeline) => {
      tapRing('water');
      return publishTimeline(name, timeline);
    });
    await device.widgets.refresh('GoalsWidget');
    await device.widgets.refresh('GoalsWidget');
    expect(await listCheckIns(device)).toMatchObject([{ amount: 1 }]);
  });

  test('writes nothing for a Goal that has since been trashed', async () => {
    const device = await publishRecords({ goals: [READ] });
    tapRing('read');
    await moveItem(device, { kind: 'goal', id: 'read' }, 'trash');
    await device.widgets.refresh('GoalsWidget');
    expect(await listCheckIns(device)).toEqual([]);
  });
});

test('a birthday has the wording and symbol of its occasion', async () => {
  await publishRecords({
    days: [{ title: 'Mum', date: '1962-01-07', repeat: 'yearly', occasion: 'birthday' }],
  });
  const tree = renderWidget('DaysWidget', 'systemSmall');
  expect(listTexts(tree)).toEqual(['Today', 'Mum turns 65']);
  expect(JSON.stringify(tree)).toContain('birthday.cake');
});

test('the feed of the ten-year sample is under 1,000 kB', async () => {
  const device = await createSeededPhone({});
  device.ports.lifecycle.become('background');
  await loadSample(device, 'ten years');
  await refreshAllWidgets(device);
  const { timelines } = device.ports.widgetHost;
  expect(Object.keys(timelines)).toHaveLength(4);
  expect(Buffer.byteLength(JSON.stringify(timelines))).toBeLessThan(1_000_000);
}, 60_000);

test('a Goal has no check button before its start date', async () => {
  await publishRecords({ goals: [{ ...READ, startDate: '2027-01-08' }] });
  const listTypes = (now) =>
    listNodes(renderWidget('GoalsWidget', 'systemSmall', { now })).map(({ type }) => type);
  expect(listTypes(NOW)).not.toContain('Button');
  expect(listTypes('2027-01-08T12:00Z')).toContain('Button');
});

test("a Day without a cover takes its category's colour", async () => {
  const color = ACCENTS[3].light;
  await publishRecords({
    categories: [{ id: 'travel', name: 'Travel', color }],
    days: [{ ...TRIP, categoryId: 'travel' }],
  });
  expect(JSON.stringify(renderWidget('DaysWidget', 'systemSmall').props.modifiers)).toContain(
    color,
  );
});

test.each([
  [false, ['Tea']],
  [true, ['Tea', 'Reached']],
])('the Live Activity with isStale %s has the texts %j', (isStale, expected) => {
  const activity = {
    title: 'Tea',
    updatedAt: 1,
    targetAt: 2,
    reachedText: 'Reached',
    palette: { ...PALETTES.dark, accent: ACCENTS[0].dark },
  };
  const { banner } = runtime.renderLayout(renderMomentActivity, activity, { isStale });
  expect(listTexts(banner)).toEqual(expected);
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
  expect(nodes.flatMap(({ props }) => props.systemName ?? [])).toEqual(['checkmark']);
});
